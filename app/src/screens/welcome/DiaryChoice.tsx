import type { ReactNode } from 'react';
import type { FoundDiary } from '../../core/account/SpareKeys';
import { List, ListRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { serverName } from '../account/serverName';
import { useDateOf } from '../account/useDateOf';
import { useCore } from '../context';

interface Props {
  diaries: FoundDiary[];
  onClose: () => void;
}

export function DiaryChoice({ diaries, onClose }: Props): ReactNode {
  const { waysBack } = useCore();
  const dateOf = useDateOf();
  return (
    <Sheet title="Which diary?" onClose={onClose}>
      <Text tone="muted">That email and password open more than one on this phone.</Text>
      <List>
        {diaries.map((diary, index) => (
          <ListRow
            key={diary.wrappedRoot}
            icon="book-outline"
            title={index === 0 ? 'The latest diary' : 'An earlier diary'}
            detail={`Last signed in ${dateOf(diary.usedAt)}, at ${serverName(diary.address)}`}
            onPress={() => void waysBack.visit(diary)}
          />
        ))}
      </List>
    </Sheet>
  );
}
