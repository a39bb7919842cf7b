import type { Tag } from '../diary/records';
import type { Graphs } from './graphs';
import type { Group } from './Group';
import { observationsOf, type Observation } from './observations';
import { byTimeOfDay, groupByWeekday, type Recurring, type WeekdayName } from './rhythms';

export interface Patterns {
  weekdays: Group<Recurring>[];
  times: Group<Recurring>[];
  observations: Observation<Tag | Recurring>[];
}

export function computePatterns(graphs: Graphs, weekdayNames: WeekdayName[]): Patterns {
  const weekdays = groupByWeekday(graphs.entries, weekdayNames);
  const times = byTimeOfDay(graphs.entries);
  const groups = [...graphs.tags, ...weekdays, ...times];
  return { weekdays, times, observations: observationsOf<Tag | Recurring>(graphs, groups) };
}
