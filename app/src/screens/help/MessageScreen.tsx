import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { isClip } from '../../core/diary/records';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { useSession } from '../context';
import { UploadRows } from '../entry/UploadRows';
import { ClipPlayer } from '../player/ClipPlayer';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';
import { ClipChooser } from './ClipChooser';

/** Where the user records, chooses or takes away the clip that waits on Help now. */
export const MessageScreen = observer(function MessageScreen({
  navigation,
}: ScreenProps<'Message'>) {
  const { crisisPlan, clipFiles, diary } = useSession();
  const attempt = useAttempt();
  const [choosing, setChoosing] = useState(false);
  const { message } = crisisPlan;

  const choose = (messageClipId: string | null): void => {
    if (attempt(() => diary.setPreferences({ messageClipId }))) setChoosing(false);
  };
  const record = (): void =>
    navigation.popTo('Tabs', { screen: 'Record', params: { asMessage: true } });

  if (choosing) {
    return (
      <ClipChooser
        clips={diary.entries.filter(isClip)}
        onChoose={({ id }) => choose(id)}
        onBack={() => setChoosing(false)}
      />
    );
  }
  return (
    <Screen
      title="A message from you"
      onBack={() => navigation.goBack()}
      footer={
        <>
          <Button
            icon="videocam"
            label={message ? 'Record a new message' : 'Record a message'}
            onPress={record}
          />
          {diary.entries.some(isClip) && (
            <Button kind="secondary" label="Choose a clip" onPress={() => setChoosing(true)} />
          )}
        </>
      }
    >
      {message ? (
        <>
          <ClipPlayer clip={message} />
          <List>
            <ListRow
              icon="help-buoy-outline"
              title="Waiting on Help now"
              detail={
                clipFiles.hasVideo(message)
                  ? 'It stays on this phone, so it plays with no signal.'
                  : 'It is not on this phone yet, so for now it needs a connection.'
              }
            />
            <UploadRows clip={message} />
          </List>
          <TextButton tone="muted" label="Keep it in my diary only" onPress={() => choose(null)} />
        </>
      ) : (
        <EmptyState
          icon="moon-outline"
          title="What would you want to hear on a hard night?"
          detail="Say it on a better day, in your own voice. It will wait on Help now, and play with no signal."
        />
      )}
    </Screen>
  );
});
