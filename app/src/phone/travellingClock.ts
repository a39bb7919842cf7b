import type { Clock } from '../core/ports/Clock';
import type { Presence, Signal } from '../core/ports/Signals';
import { systemClock } from '../core/systemClock';

/** Hermes's `Date` keeps the zone that the app started in, so after travel the offset comes from `Intl`. */
export function travellingClock(readZone: () => string | null, presence: Signal<Presence>): Clock {
  const startedIn = readZone();
  let offsetAt = (at: number): number => systemClock.utcOffsetMin(at);
  const atHome = offsetAt;
  presence.subscribe(() => {
    const zone = readZone();
    offsetAt = zone === null || zone === startedIn ? atHome : (offsetsIn(zone) ?? atHome);
  });
  return { ...systemClock, utcOffsetMin: (at) => offsetAt(at) };
}

/** Null for a zone that `Intl` does not know. */
function offsetsIn(timeZone: string): ((at: number) => number) | null {
  const digits = 'numeric';
  const fields = {
    year: digits,
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
  } as const;
  try {
    const wallClock = new Intl.DateTimeFormat('en-GB', { ...fields, hourCycle: 'h23', timeZone });
    return (at) => {
      const [day, month = 1, year = 0, hour, minute] = wallClock
        .format(at)
        .split(/\D+/)
        .map(Number);
      return Date.UTC(year, month - 1, day, hour, minute) / 60_000 - Math.floor(at / 60_000);
    };
  } catch {
    return null;
  }
}
