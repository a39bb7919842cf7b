import type { Day } from '../diary/days';

const DAY_MS = 86_400_000;
const A_MONDAY = Date.parse('1970-01-05');

const dayNumber = (day: Day): number => (Date.parse(day) - A_MONDAY) / DAY_MS;
const dayAt = (number: number): Day =>
  new Date(A_MONDAY + number * DAY_MS).toISOString().slice(0, 10);

/** Counts from Monday as 0. */
export const weekdayOf = (day: Day): number => ((dayNumber(day) % 7) + 7) % 7;

/** Both ends count. */
export interface Span {
  from: Day;
  to: Day;
}

/** Numbering the periods lets a graph reach any of them without walking through the rest. */
interface Numbering {
  numberOf(day: Day): number;
  spanOf(number: number): Span;
}

const inDays = (length: number): Numbering => ({
  numberOf: (day) => Math.floor(dayNumber(day) / length),
  spanOf: (number) => ({ from: dayAt(number * length), to: dayAt((number + 1) * length - 1) }),
});

function inMonths(length: number): Numbering {
  const start = (number: number): number => (Date.UTC(1970, number * length) - A_MONDAY) / DAY_MS;
  return {
    numberOf: (day) =>
      Math.floor(((Number(day.slice(0, 4)) - 1970) * 12 + Number(day.slice(5, 7)) - 1) / length),
    spanOf: (number) => ({ from: dayAt(start(number)), to: dayAt(start(number + 1) - 1) }),
  };
}

/** Finest first. */
export const units = ['day', 'week', 'month', 'year'] as const;
export type Unit = (typeof units)[number];

export const numberings: Record<Unit, Numbering> = {
  day: inDays(1),
  week: inDays(7),
  month: inMonths(1),
  year: inMonths(12),
};
