import type { Day } from '../diary/days';
import type { Entry } from '../diary/records';
import { dailyMoods } from './dailyMoods';
import { entriesWithin } from './ranges';
import { seriesOf, type Series } from './series';
import { numberings } from './units';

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
