import type { RecordOf } from '../diary/records';
import type { Replica } from '../diary/Replica';
import { compareText } from '../diary/text';

type Listed = 'extracts' | 'points';

/** Two phones can give two records the same position. */
export const inOrder = <K extends Listed>(replica: Replica, kind: K): RecordOf<K>[] =>
  replica.tables[kind].all.sort((a, b) => a.position - b.position || compareText(a.id, b.id));

export const nextPosition = (replica: Replica, kind: Listed): number =>
  (inOrder(replica, kind).at(-1)?.position ?? -1) + 1;

/** `items` with one of them a place earlier or later, if there is one. */
export function moved<T>(items: readonly T[], item: T, by: -1 | 1): T[] {
  const others = items.filter((other) => other !== item);
  others.splice(Math.max(0, items.indexOf(item) + by), 0, item);
  return others;
}
