import { isWithin, type Day, type DayRange } from '../diary/days';
import type { Entry, Tag } from '../diary/records';
import { compareText } from '../diary/text';
import { dailyMoods } from '../insights/dailyMoods';
import { entriesWithin, getMaxValidDay } from '../insights/ranges';
import { overviewOf, type Series } from '../insights/series';
import { numberings, type Span } from '../insights/units';

/** Three months still show day by day. */
const MOST_POINTS = 92;
const MOST_TAGS = 6;

/** The figures that a clinician is shown. */
export interface Summary {
  span: Span;
  days: number;
  daysRecorded: number;
  mood: Series;
  /** The most used, with how many entries have each. */
  tags: [Tag, number][];
}

/** Private entries leave no trace in it. `diary` is newest first, and `tagsOf` gives the tags that may show. */
export function summaryOf(
  diary: readonly Entry[],
  range: DayRange,
  today: Day,
  tagsOf: (entry: Entry) => Tag[],
): Summary {
  const to = range.to ?? getMaxValidDay(today);
  const entries = entriesWithin(diary, { ...range, to }).filter((entry) => !entry.private);
  const days = dailyMoods(entries);
  const known = [range.from, range.to, today, days[0]?.day, days.at(-1)?.day]
    .flatMap((day) => (day && isWithin(day, range) ? day : []))
    .sort();
  const span = { from: known[0] ?? today, to: known.at(-1) ?? today };

  const uses = new Map<Tag, number>();
  for (const tag of entries.flatMap(tagsOf)) uses.set(tag, (uses.get(tag) ?? 0) + 1);

  return {
    span,
    days: numberings.day.numberOf(span.to) - numberings.day.numberOf(span.from) + 1,
    daysRecorded: days.length,
    mood: overviewOf(days, span, MOST_POINTS),
    tags: [...uses]
      .sort(([a, ofA], [b, ofB]) => ofB - ofA || compareText(a.name, b.name))
      .slice(0, MOST_TAGS),
  };
}
