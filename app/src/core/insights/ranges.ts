import { addDays, lastDays, type Day, type DayRange } from '../diary/days';
import type { Entry } from '../diary/records';

export const ranges = [7, 30, 90, 'all'] as const;
export type Range = (typeof ranges)[number];

const FEWEST_FOR_TRENDS = 3;

/** Flying west can leave an entry this far ahead. A later one comes from a wrong clock. */
export const getMaxValidDay = (today: Day): Day => addDays(today, 2);

export const daysOf = (range: Range, today: Day): DayRange =>
  range === 'all'
    ? { from: null, to: null }
    : { ...lastDays(range, today), to: getMaxValidDay(today) };

/** Entries come newest first, so recent days cost the same however long the diary is. */
export function entriesWithin(entries: readonly Entry[], { from, to }: DayRange): readonly Entry[] {
  const start = to === null ? 0 : entries.findIndex(({ day }) => day <= to);
  const end = from === null ? -1 : entries.findIndex(({ day }) => day < from);
  return start < 0 ? [] : entries.slice(start, end < 0 ? undefined : end);
}

export const showsTrends = (entries: readonly Entry[]): boolean =>
  entries.length >= FEWEST_FOR_TRENDS;

export const shortestWithTrends = (entries: readonly Entry[], today: Day): Range | undefined =>
  ranges.find((range) => showsTrends(entriesWithin(entries, daysOf(range, today))));
