import { momentOn, today, type Day } from '../diary/days';
import type { Preferences } from '../diary/records';
import { numberings, weekdayOf } from '../insights/units';
import type { Clock } from '../ports/Clock';
import type { LocalNotification } from '../ports/Notifications';

export type ReminderSettings = Preferences['reminder'];

/** Anyone may see it on the lock screen. */
export const REMINDER_TEXT = 'A moment for you, if you would like one.';

/** A repeating notification cannot skip a day, so each is scheduled alone, and iOS keeps only 64. */
export const WEEKS_AHEAD = 9;

export function upcomingReminders(
  { minuteOfDay, weekdays }: ReminderSettings,
  recordedDays: readonly Day[],
  clock: Clock,
): LocalNotification[] {
  const first = numberings.day.numberOf(today(clock));
  return Array.from(
    { length: 7 * WEEKS_AHEAD },
    (_, ahead) => numberings.day.spanOf(first + ahead).from,
  )
    .filter((day) => weekdays.includes(weekdayOf(day)) && !recordedDays.includes(day))
    .map((day) => Date.parse(momentOn(day, minuteOfDay, clock).createdAt))
    .filter((at) => at > clock.now())
    .map((at) => ({ at, text: REMINDER_TEXT }));
}
