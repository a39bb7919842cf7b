import { addDays } from '../../core/diary/days';
import type { WeekdayName } from '../../core/insights/rhythms';
import type { Formats } from '../../ui/formats';

const A_MONDAY = '2024-01-01';

export const weekdays = [0, 1, 2, 3, 4, 5, 6];

export const formatWeekday = (
  weekday: number,
  formats: Formats,
  style: 'weekday' | 'shortWeekday' | 'narrowWeekday',
): string => formats.day(addDays(A_MONDAY, weekday), style);

export const getWeekdayNames = (formats: Formats): WeekdayName[] =>
  weekdays.map((weekday) => ({
    long: formatWeekday(weekday, formats, 'weekday'),
    short: formatWeekday(weekday, formats, 'shortWeekday'),
  }));
