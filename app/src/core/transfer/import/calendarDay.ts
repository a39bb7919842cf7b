import type { Day } from '../../diary/days';

/** Null for a day that does not exist, such as 30 February. Months count from 1. */
export function calendarDay(year: number, month: number, day: number): Day | null {
  if (!(year >= 1900 && year <= 9999)) return null;
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}
