import { exerciseById } from '../exercises/catalogue';
import type { Day } from './days';
import { moodWords } from './mood';
import { isClip, type Entry } from './records';
import { compareText } from './text';

export type Sort = 'newest' | 'oldest' | 'highestMood' | 'lowestMood' | 'exercise';

/** A month's heading carries a day in it, for the screen to spell in the phone's locale. */
export type Heading = { id: string; heading: string } | { id: string; month: Day };

export type Row = Heading | Entry;

export const isEntry = (row: Row): row is Entry => 'mood' in row;

type Month = readonly Entry[];

/** The Diary's list: entries under headings that follow the sort. `months` come newest first. */
export function rowsOf(months: readonly Month[], sort: Sort): Row[] {
  switch (sort) {
    case 'newest':
      return underMonths(months);
    case 'oldest':
      return underMonths(months.map((month) => [...month].reverse()).reverse());
    case 'highestMood':
      return grouped(
        months,
        (entry) => moodWords[entry.mood],
        (a, b) => b.mood - a.mood,
      );
    case 'lowestMood':
      return grouped(
        months,
        (entry) => moodWords[entry.mood],
        (a, b) => a.mood - b.mood,
      );
    case 'exercise':
      return grouped(
        months,
        getExerciseHeading,
        (a, b) =>
          getExerciseHeadingRank(a) - getExerciseHeadingRank(b) ||
          compareText(getExerciseHeading(a), getExerciseHeading(b)),
      );
  }
}

/** Private entries share one heading, so that the heading does not reveal their exercise. */
function getExerciseHeading(entry: Entry): string {
  if (entry.private) return 'Private';
  return exerciseById(entry.exerciseId)?.title ?? (isClip(entry) ? 'Free recordings' : 'Check-ins');
}

/** Returns -1 for an exercise heading, so that exercises sort first. */
const getExerciseHeadingRank = (entry: Entry): number =>
  ['Free recordings', 'Check-ins', 'Private'].indexOf(getExerciseHeading(entry));

const joined = (parts: (Row | Month)[]): Row[] => ([] as Row[]).concat(...parts);

function underMonths(months: readonly Month[]): Row[] {
  return joined(
    months.flatMap((month) => {
      const day = month[0]?.day;
      return day === undefined ? [] : [{ id: `month ${day.slice(0, 7)}`, month: day }, month];
    }),
  );
}

function grouped(
  months: readonly Month[],
  headingOf: (entry: Entry) => string,
  order: (a: Entry, b: Entry) => number,
): Row[] {
  const groups = new Map<string, [Entry, ...Entry[]]>();
  for (const month of months) {
    for (const entry of month) {
      const heading = headingOf(entry);
      if (!groups.get(heading)?.push(entry)) groups.set(heading, [entry]);
    }
  }
  return joined(
    [...groups]
      .sort(([, [a]], [, [b]]) => order(a, b))
      .flatMap(([heading, entries]) => [{ id: `heading ${heading}`, heading }, entries]),
  );
}
