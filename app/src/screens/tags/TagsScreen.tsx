import { LegendList } from '@legendapp/list/react-native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { counted } from '../../core/diary/text';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TagPill } from '../../ui/TagPill';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { GUTTER, useTheme } from '../../ui/theme';
import { useSession } from '../context';
import type { ScreenProps } from '../routes';
import { TagSheet } from './TagSheet';

export const TagsScreen = observer(function TagsScreen({ navigation }: ScreenProps<'Tags'>) {
  const { tags } = useSession().diary;
  const theme = useTheme();
  const [openId, setOpenId] = useState('');
  const open = tags.byId.get(openId);
  const rows = tags.all.map((tag) => {
    const uses = tags.uses.get(tag.id);
    return { ...tag, uses: uses ? counted(uses, 'entry', 'entries') : 'Not used' };
  });

  return (
    <Screen title="Tags" onBack={() => navigation.goBack()} scrolls={false}>
      <LegendList
        data={rows}
        keyExtractor={({ id }) => id}
        recycleItems
        estimatedItemSize={56}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER }}
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title="No tags yet"
            detail="Add one when you save a clip or a check-in. You can rename, merge and delete them here."
          />
        }
        renderItem={({ item: { id, name, color, uses } }) => (
          <Tap
            label={`${name}, ${uses}`}
            onPress={() => setOpenId(id)}
            style={{ minHeight: 56, borderBottomWidth: 1, borderColor: theme.line }}
          >
            <Row wrap spread style={{ paddingVertical: 8 }}>
              <TagPill name={name} color={color} />
              <Row>
                <Text variant="small" tone="muted">
                  {uses}
                </Text>
                <Icon name="chevron-forward" size={18} tone="muted" />
              </Row>
            </Row>
          </Tap>
        )}
      />
      {open && <TagSheet tag={open} onClose={() => setOpenId('')} />}
    </Screen>
  );
});
