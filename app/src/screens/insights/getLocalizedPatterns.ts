import type { Graphs } from '../../core/insights/graphs';
import { patternsOf, type Patterns } from '../../core/insights/patterns';
import type { Formats } from '../../ui/formats';
import { formatWeekday } from '../dates/weekdays';

/** `patternsOf(graphs)`, with the weekday names of the phone's locale. */
export function getLocalizedPatterns(graphs: Graphs, formats: Formats): Patterns {
  const patterns = patternsOf(graphs);
  // Updated in place, because `patterns.observations` references the same groups.
  patterns.weekdays.forEach(({ subject }, weekday) => {
    const name = formatWeekday(weekday, formats, 'weekday');
    subject.label = name;
    subject.short = formatWeekday(weekday, formats, 'shortWeekday');
    subject.when = `on a ${name}`;
  });
  return patterns;
}
