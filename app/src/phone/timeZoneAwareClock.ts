import type { Clock } from '../core/ports/Clock';
import type { Presence, Signal } from '../core/ports/Signals';
import { systemClock } from '../core/systemClock';

const MS_PER_MINUTE = 60_000;

/**
 * Hermes caches the time zone of `Date` at startup. When `getTimeZone` later returns another zone,
 * this clock computes the UTC offset with `Intl` instead.
 */
export function createTimeZoneAwareClock(
  getTimeZone: () => string | null,
  presence: Signal<Presence>,
): Clock {
  const startupTimeZone = getTimeZone();
  let formatter: Intl.DateTimeFormat | null = null;
  presence.subscribe(() => {
    const timeZone = getTimeZone();
    formatter = timeZone && timeZone !== startupTimeZone ? createFormatter(timeZone) : null;
  });
  return {
    ...systemClock,
    utcOffsetMin: (timestamp) =>
      formatter ? computeOffsetMinutes(formatter, timestamp) : systemClock.utcOffsetMin(timestamp),
  };
}

/** Returns null if `Intl` does not support `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}

/** `formatter` must produce the en-GB field order, as in "31/01/2027, 23:59". */
function computeOffsetMinutes(formatter: Intl.DateTimeFormat, timestamp: number): number {
  const fields = formatter.format(timestamp).split(/\D+/).map(Number);
  const [day, month = 1, year = 0, hour, minute] = fields;
  const localMinutes = Date.UTC(year, month - 1, day, hour, minute) / MS_PER_MINUTE;
  return localMinutes - Math.floor(timestamp / MS_PER_MINUTE);
}
