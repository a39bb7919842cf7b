import type { ReactNode } from 'react';
import type { Entry } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import { TextButton } from '../../ui/Button';
import { useRoutes } from '../routes';
import { useOpenDiary } from '../useOpenDiary';
import { EntryCard } from './EntryCard';

const MAX_VISIBLE_ENTRIES = 5;

interface Props {
  /** The label of the Diary filter that "See all" applies. */
  filterLabel: string;
  entries: readonly Entry[];
  /** The singular noun in the "See all" label. */
  noun: string;
}

/** The first few of `entries`, with a link to all of them in the Diary's virtualized list. */
export function EntryPreviewList({ filterLabel, entries, noun }: Props): ReactNode {
  const navigation = useRoutes();
  const openDiary = useOpenDiary();
  const showAllEntries = (): void => {
    const ids = new Set(entries.map(({ id }) => id));
    openDiary({ only: { label: filterLabel, test: ({ id }) => ids.has(id) } });
  };

  return (
    <>
      {entries.slice(0, MAX_VISIBLE_ENTRIES).map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          showsYear
          onPress={({ id }) => navigation.navigate('Entry', { id })}
        />
      ))}
      {entries.length > MAX_VISIBLE_ENTRIES && (
        <TextButton label={`See all ${counted(entries.length, noun)}`} onPress={showAllEntries} />
      )}
    </>
  );
}
