import { useState, type ReactNode } from 'react';
import { TextButton } from '../../ui/Button';
import { List, ListRow } from '../../ui/List';

const AT_FIRST = 5;
const EACH_TIME = 100;

interface Props<T> {
  title: string;
  items: readonly T[];
  wordsFor: (item: T) => { title: string; detail: string };
}

/** Names each thing that was left out, and why. Draws nothing when there is none. */
export function Reasons<T>({ title, items, wordsFor }: Props<T>): ReactNode {
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  const more = Math.min(items.length - shown, EACH_TIME);
  return (
    <List title={title}>
      {items.slice(0, shown).map((item, index) => (
        <ListRow key={index} {...wordsFor(item)} />
      ))}
      {more > 0 && (
        <TextButton label={`Show ${more} more`} onPress={() => setShown(shown + more)} />
      )}
    </List>
  );
}
