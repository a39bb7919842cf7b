import type { Day } from '../diary/days';
import type { Entry } from '../diary/records';
import { dailyMoods } from './dailyMoods';
import { entriesWithin } from './ranges';
import { seriesOf, type Period, type Series } from './series';
import type { Tally } from './tally';
import { numberings, weekdayOf } from './units';

const MONTHS = 12;

/** Twelve whole months. Page 0 ends with this one, so that January does not show an empty year. */
export function calendarOf(entries: readonly Entry[], today: Day, page: number): Series {
  const { month } = numberings;
  const now = month.numberOf(today);
  const last = now - page * MONTHS;
  const span = { from: month.spanOf(last - MONTHS + 1).from, to: month.spanOf(last).to };
  const days = dailyMoods(entriesWithin(entries, span));
  const earliest = month.numberOf(entries[entries.length - 1]?.day ?? today);
  return {
    ...seriesOf(days, span, { unit: 'month', size: MONTHS, page: 0 }),
    page,
    pages: Math.ceil((now - earliest + 1) / MONTHS),
  };
}

interface Cell {
  day: Day;
  week: number;
  weekday: number;
  tally: Tally | undefined;
}

/** Every day of a whole month, placed in weeks that start on Monday. */
export function cellsOf({ span, days }: Period): Cell[] {
  const tallies = new Map(days.map((tally) => [tally.day, tally]));
  const blanks = weekdayOf(span.from);
  return Array.from({ length: Number(span.to.slice(8)) }, (_, index) => {
    const day = span.from.slice(0, 8) + String(index + 1).padStart(2, '0');
    const place = blanks + index;
    return { day, week: Math.floor(place / 7), weekday: place % 7, tally: tallies.get(day) };
  });
}
