import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Clock } from '../ports/Clock';
import type { Entry } from './records';

dayjs.extend(utc);

const MINUTE_MS = 60_000;

/** A calendar date, YYYY-MM-DD. It has no zone, so days compare as text. */
export type Day = string;

/** Both ends count. Null leaves that end open. */
export interface DayRange {
  from: Day | null;
  to: Day | null;
}

/** When an entry was made, fixed for good. */
export type Moment = Pick<Entry, 'createdAt' | 'day' | 'utcOffsetMin' | 'untimed'>;

export function momentAt(at: number, clock: Pick<Clock, 'utcOffsetMin'>): Moment {
  const utcOffsetMin = clock.utcOffsetMin(at);
  const day = new Date(at + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
  return { createdAt: new Date(at).toISOString(), day, utcOffsetMin };
}

/** A local time on `day`, in the phone's zone. With no time it is untimed, and sorts as midday. */
export function momentOn(
  day: Day,
  minuteOfDay: number | null,
  clock: Pick<Clock, 'utcOffsetMin'>,
): Moment {
  const wall = Date.parse(day) + (minuteOfDay ?? 12 * 60) * MINUTE_MS;
  const utcOffsetMin = clock.utcOffsetMin(wall - clock.utcOffsetMin(wall) * MINUTE_MS);
  const createdAt = new Date(wall - utcOffsetMin * MINUTE_MS).toISOString();
  return { createdAt, day, utcOffsetMin, ...(minuteOfDay === null && { untimed: true }) };
}

/** What the clock on the wall said, as if it were UTC. */
export const wallTime = ({ createdAt, utcOffsetMin }: Moment): number =>
  Date.parse(createdAt) + utcOffsetMin * MINUTE_MS;

export const today = (clock: Clock): Day => momentAt(clock.now(), clock).day;

/** dayjs takes 0.1 ms a call on Hermes: fine for a range, too slow for every entry. */
export const addDays = (day: Day, days: number): Day =>
  dayjs.utc(day).add(days, 'day').format('YYYY-MM-DD');

/** Today and the days before it. The end is open, as flying west can leave an entry in tomorrow. */
export const lastDays = (count: number, today: Day): DayRange => ({
  from: addDays(today, 1 - count),
  to: null,
});

export const isWithin = (day: Day, { from, to }: DayRange): boolean =>
  (from === null || day >= from) && (to === null || day <= to);
