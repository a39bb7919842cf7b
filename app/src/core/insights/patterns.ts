import type { Tag } from '../diary/records';
import type { Graphs } from './graphs';
import type { Group } from './Group';
import { observationsOf, type Observation } from './observations';
import { byTimeOfDay, byWeekday, type Recurring } from './rhythms';

export interface Patterns {
  weekdays: Group<Recurring>[];
  times: Group<Recurring>[];
  observations: Observation<Tag | Recurring>[];
}

export function patternsOf(graphs: Graphs): Patterns {
  const [weekdays, times] = [byWeekday(graphs.entries), byTimeOfDay(graphs.entries)];
  const groups = [...graphs.tags, ...weekdays, ...times];
  return { weekdays, times, observations: observationsOf<Tag | Recurring>(graphs, groups) };
}
