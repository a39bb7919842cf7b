import { observer } from 'mobx-react-lite';
import { counted } from '../../core/diary/text';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { GUTTER, radius } from '../../ui/theme';
import { useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { PresentButton } from '../presentation/PresentButton';
import { useRoutes } from '../routes';
import { EmptyDiary } from './EmptyDiary';
import { EntryList } from './EntryList';

export const DiaryScreen = observer(function DiaryScreen() {
  const { diary, browsing } = useSession();
  const navigation = useRoutes();

  if (diary.isEmpty) {
    return (
      <Screen title="Diary" action={<HelpLink />}>
        <EmptyDiary />
      </Screen>
    );
  }
  return (
    <Screen
      title="Diary"
      action={<HelpLink />}
      scrolls={false}
      footer={browsing.playlist && <PlaylistBar clipIds={browsing.playlist} />}
    >
      <Search />
      {/* Before the list, so that a keyboard or screen reader reaches it without passing every entry. */}
      {!browsing.playlist && (
        <Button
          icon="add"
          label="Check in"
          onPress={() => navigation.navigate('CheckIn')}
          style={{
            position: 'absolute',
            right: GUTTER,
            bottom: GUTTER,
            zIndex: 1,
            paddingRight: 20,
            borderRadius: radius.round,
            boxShadow: '0 4px 12px #00000033',
          }}
        />
      )}
      <EntryList />
    </Screen>
  );
});

const Search = observer(function Search() {
  const { browsing } = useSession();
  const { query } = browsing.filter;
  return (
    <Column style={{ paddingHorizontal: GUTTER, paddingBottom: 4 }}>
      <TextField
        label="Search"
        placeholder="Search tags, titles and notes"
        value={query}
        limit={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={(typed) => browsing.refine({ query: typed })}
        before={<Icon name="search-outline" size={20} tone="muted" />}
        after={
          query !== '' && (
            <IconButton
              label="Clear text"
              icon="close-circle"
              size={20}
              tone="muted"
              onPress={() => browsing.refine({ query: '' })}
            />
          )
        }
      />
    </Column>
  );
});

const PlaylistBar = observer(function PlaylistBar({ clipIds }: { clipIds: readonly string[] }) {
  const { diary, browsing } = useSession();
  const clips = clipIds.flatMap((id) => diary.clip(id) ?? []).filter((clip) => !clip.private);
  return (
    <Row gap={16}>
      <Column grow>
        {clips.length > 0 ? (
          <PresentButton clips={clips} label={`Present ${counted(clips.length, 'clip')}`} />
        ) : (
          <Text variant="small" tone="muted">
            Choose clips in the order you want them to play.
          </Text>
        )}
      </Column>
      <TextButton label="Cancel" onPress={() => browsing.setPlaylist(null)} />
    </Row>
  );
});
