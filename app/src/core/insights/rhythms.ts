import { wallTime, type Day } from '../diary/days';
import type { Entry } from '../diary/records';
import type { Filter } from '../diary/search';
import { Group } from './Group';
import { weekdayOf } from './units';

const HOUR_MS = 3_600_000;

/** A time that comes round again, such as Mondays. The Diary can be filtered by it as it is. */
export type Recurring = NonNullable<Filter['only']> & {
  /** Under its bar. */
  short: string;
  /** In a sentence. */
  when: string;
};

type Names = Omit<Recurring, 'test'>;

export interface WeekdayName {
  long: string;
  short: string;
}

/** Each lasts until the next begins. */
export const timesOfDay = [
  { label: 'Mornings', short: 'Morning', when: 'in the morning', fromHour: 5 },
  { label: 'Afternoons', short: 'Afternoon', when: 'in the afternoon', fromHour: 12 },
  { label: 'Evenings', short: 'Evening', when: 'in the evening', fromHour: 17 },
  { label: 'Nights', short: 'Night', when: 'at night', fromHour: 22 },
];

/** The small hours belong to the night. */
const timeOfHour = Array.from({ length: 24 }, (_, hour) => {
  const begun = timesOfDay.filter(({ fromHour }) => fromHour <= hour).length;
  return (begun || timesOfDay.length) - 1;
});

/** On the clock where the entry was made. */
const hourOf = (entry: Entry): number => ((Math.floor(wallTime(entry) / HOUR_MS) % 24) + 24) % 24;

/** `weekdayNames` and the result both start on Monday. */
export function groupByWeekday(
  entries: readonly Entry[],
  weekdayNames: WeekdayName[],
): Group<Recurring>[] {
  const groupNames = weekdayNames.map(({ long, short }) => ({
    label: long,
    short,
    when: `on a ${long}`,
  }));
  let known: { day: Day; weekday: number } | undefined;
  return grouped(entries, groupNames, ({ day }) => {
    if (known?.day !== day) known = { day, weekday: weekdayOf(day) };
    return known.weekday;
  });
}

/** An entry with no time is in none of them. */
export const byTimeOfDay = (entries: readonly Entry[]): Group<Recurring>[] =>
  grouped(entries, timesOfDay, (entry) => (entry.untimed ? -1 : (timeOfHour[hourOf(entry)] ?? -1)));

/** Counting and filtering share `indexOf`, so a bar opens exactly the entries that it counted. */
function grouped(
  entries: readonly Entry[],
  names: readonly Names[],
  indexOf: (entry: Entry) => number,
): Group<Recurring>[] {
  const groups = names.map(
    (name, index) => new Group({ ...name, test: (entry: Entry) => indexOf(entry) === index }),
  );
  entries.forEach((entry) => groups[indexOf(entry)]?.add(entry));
  return groups;
}
