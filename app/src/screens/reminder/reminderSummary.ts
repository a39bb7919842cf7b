import type { Reminder } from '../../core/care/Reminder';
import type { Formats } from '../../ui/formats';
import { formatWeekday, weekdays } from '../dates/weekdays';

/** Gives a time only when this phone will really remind. */
export function reminderSummary({ settings, state }: Reminder, formats: Formats): string {
  if (!settings.on) return 'Off';
  if (state !== 'scheduled') return 'Not set up on this phone';
  const selectedWeekdays = weekdays.filter((weekday) => settings.weekdays.includes(weekday));
  if (selectedWeekdays.length === 0) return 'No days chosen';
  const names = selectedWeekdays.map((weekday) => formatWeekday(weekday, formats, 'shortWeekday'));
  const days = selectedWeekdays.length === weekdays.length ? 'Every day' : names.join(', ');
  return `${days} at ${formats.time(settings.minuteOfDay)}`;
}
