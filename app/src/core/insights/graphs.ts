import type { Day } from '../diary/days';
import type { Entry, Tag } from '../diary/records';
import { compareText } from '../diary/text';
import { dailyMoods, type DailyMood } from './dailyMoods';
import { Group } from './Group';
import { daysOf, entriesWithin, showsTrends, type Range } from './ranges';
import { overviewOf, seriesOf, type Series } from './series';
import type { Span } from './units';

/** As many as can be told apart across a phone. Fourteen weeks hold any 90 days. */
const MOST_POINTS = 35;
const MOST_BARS = 14;

export interface Graphs {
  span: Span;
  entries: readonly Entry[];
  days: DailyMood[];
  mood: Series;
  clips: Series;
  /** Most used first. */
  tags: Group<Tag>[];
}

/** The mood line, clips per week, top tags and mood by tag. Null when the range has too few entries. */
export function graphsOf(
  diary: readonly Entry[],
  tagsById: ReadonlyMap<string, Tag>,
  range: Range,
  today: Day,
): Graphs | null {
  const bounds = daysOf(range, today);
  const entries = entriesWithin(diary, bounds);
  if (!showsTrends(entries)) return null;

  const days = dailyMoods(entries);
  const [newest, oldest] = [days[0]?.day ?? today, days[days.length - 1]?.day ?? today];
  const span = { from: bounds.from ?? oldest, to: newest > today ? newest : today };
  return {
    span,
    entries,
    days,
    mood: overviewOf(days, span, MOST_POINTS),
    clips: seriesOf(days, span, { unit: 'week', size: MOST_BARS, page: 0 }),
    tags: byTag(entries, tagsById),
  };
}

function byTag(entries: readonly Entry[], tagsById: ReadonlyMap<string, Tag>): Group<Tag>[] {
  // Ids that read as the same tag share its group. Hermes reads this faster than a Map.
  const groups = Object.create(null) as Record<string, Group<Tag>>;
  for (const [id, tag] of tagsById) groups[id] = groups[tag.id] ??= new Group(tag);
  // On Hermes, starting a for-of for each entry takes as long as all the rest of the graphs.
  entries.forEach((entry) => {
    const { tagIds } = entry;
    for (let at = 0; at < tagIds.length; at++) groups[tagIds[at] as string]?.add(entry);
  });
  return [...new Set(Object.values(groups))]
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || compareText(a.subject.name, b.subject.name));
}
