import { moodWords } from '../../core/diary/mood';
import { counted } from '../../core/diary/text';
import type { Range } from '../../core/insights/ranges';
import { meanOf, moodOf, totalOf, type Tally } from '../../core/insights/tally';
import type { Span, Unit } from '../../core/insights/units';
import type { Formats } from '../../ui/formats';

export const rangeName = (range: Range): string => (range === 'all' ? 'All time' : `${range} days`);

/** 3.0 */
export const meanText = (tally: Tally): string => meanOf(tally).toFixed(1);

export const countText = ({ count }: Tally): string => counted(count, 'entry', 'entries');

/** Mood 3.3, Okay, 3 entries */
export const moodText = (tally: Tally): string =>
  tally.count === 0
    ? 'No entries'
    : `Mood ${meanText(tally)}, ${moodWords[moodOf(tally)]}, ${countText(tally)}`;

/** Average 3.0 on the 23 days you recorded */
export function averageText(days: readonly Tally[]): string {
  const recorded = days.length === 1 ? 'day' : counted(days.length, 'day');
  return `Average ${meanText(totalOf(days))} on the ${recorded} you recorded`;
}

export function periodName(span: Span, unit: Unit, formats: Formats): string {
  switch (unit) {
    case 'day':
      return formats.day(span.from, 'full');
    case 'week':
      return formats.range(span);
    case 'month':
      return formats.day(span.from, 'month');
    case 'year':
      return span.from.slice(0, 4);
  }
}

/** Short enough for an axis. */
export function periodTick({ from }: Span, unit: Unit, formats: Formats): string {
  const year = from.slice(0, 4);
  if (unit === 'year') return year;
  return unit === 'month'
    ? `${formats.day(from, 'shortMonth')} ${year}`
    : formats.day(from, 'short');
}
