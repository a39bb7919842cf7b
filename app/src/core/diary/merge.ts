import equal from 'fast-deep-equal';
import type { Stamped } from './records';

type Fields = Stamped & { tagIds?: string[]; [field: string]: unknown };

/** An entry's tags are stamped one by one, so that additions on two phones both survive. */
const tagField = (tagId: string): string => `tag:${tagId}`;

const stampOf = (record: Stamped, field: string): number => record.stamps?.[field] ?? 0;

/** Applies an edit, stamped to beat what it replaces even when the clock is behind. */
export function edited<T extends Stamped>(record: T, changes: Partial<T>, now: number): T {
  const before: Fields = record;
  const after: Fields = { ...record, ...changes };
  const touched = Object.keys(changes).flatMap((field) => {
    if (field === 'tagIds') return inOnlyOne(before.tagIds, after.tagIds).map(tagField);
    return equal(before[field], after[field]) ? [] : field;
  });
  if (touched.length === 0) return record;

  const stamps = { ...record.stamps };
  for (const field of touched) stamps[field] = Math.max(now, stampOf(record, field) + 1);
  return { ...after, stamps } as Fields & T;
}

/**
 * Merges two versions of a record, field by field, unknown fields too. Order and repetition make no
 * difference, which is why phones converge. Gives `ours` itself when `theirs` adds nothing.
 */
export function merged<T extends Stamped>(ours: T, theirs: T): T {
  if (equal(ours, theirs)) return ours;
  const [a, b]: [Fields, Fields] = [ours, theirs];
  const later = (field: string): Fields | null => {
    const lead = stampOf(a, field) - stampOf(b, field);
    return lead === 0 ? null : lead > 0 ? a : b;
  };

  const result: Record<string, unknown> = {};
  for (const field of Object.keys({ ...a, ...b })) {
    if (field === 'stamps') {
      const stamped = Object.keys({ ...a.stamps, ...b.stamps });
      result.stamps = Object.fromEntries(
        stamped.map((name) => [name, stampOf(later(name) ?? a, name)]),
      );
    } else if (field === 'tagIds') {
      result.tagIds = union(a.tagIds, b.tagIds).filter(
        (id) => later(tagField(id))?.tagIds?.includes(id) ?? true,
      );
    } else {
      result[field] = (later(field) ?? (spelling(a[field]) > spelling(b[field]) ? a : b))[field];
    }
  }
  return equal(result, ours) ? ours : (result as T);
}

const spelling = (value: unknown): string => (value === undefined ? '' : JSON.stringify(value));

const union = (a: string[] = [], b: string[] = []): string[] => [...new Set([...a, ...b])].sort();

const inOnlyOne = (a: string[] = [], b: string[] = []): string[] =>
  union(a, b).filter((id) => a.includes(id) !== b.includes(id));
