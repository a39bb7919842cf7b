import fc from 'fast-check';
import { expect, test } from 'vitest';
import { momentAt } from '../../../app/src/core/diary/days';
import { moods } from '../../../app/src/core/diary/mood';
import { isClip } from '../../../app/src/core/diary/records';
import { filterMonths, noFilter, type Filter } from '../../../app/src/core/diary/search';
import { calendarOf } from '../../../app/src/core/insights/calendar';
import { graphsOf } from '../../../app/src/core/insights/graphs';
import { computePatterns } from '../../../app/src/core/insights/patterns';
import { ranges } from '../../../app/src/core/insights/ranges';
import { seriesOf } from '../../../app/src/core/insights/series';
import { totalOf, type Tally } from '../../../app/src/core/insights/tally';
import { units } from '../../../app/src/core/insights/units';
import { TestPhone } from '../../support/TestPhone';
import { TODAY } from './diaryOf';
import { WEEKDAY_NAMES } from './weekdayNames';

const HOUR_MS = 3_600_000;

const anyEntry = fc
  .record({
    hoursAgo: fc.oneof(fc.integer({ min: -30, max: 24 * 8 }), fc.nat(24 * 400)),
    offset: fc.constantFrom(-600, 0, 345, 780),
    mood: fc.constantFrom(...moods),
    tagNames: fc.subarray(['sleep', 'rest', 'work']),
    durationSec: fc.constantFrom(null, 10),
    untimed: fc.boolean(),
    private: fc.boolean(),
  })
  .map(({ hoursAgo, offset, ...fields }) => ({
    ...momentAt(Date.parse(TODAY) - hoursAgo * HOUR_MS, { utcOffsetMin: () => offset }),
    ...fields,
  }));

test('every plotted number can be worked out from the entries that it opens', async () => {
  const anyDiary = fc.array(anyEntry, { minLength: 30 });
  const holds = fc.asyncProperty(anyDiary, fc.constantFrom(...ranges), async (entries, range) => {
    const { diary, session } = await TestPhone.open();
    diary.addAll(entries);
    // From here two ids read as one tag, and some entries have both.
    diary.tags.rename(diary.tags.named('rest')!, 'Sleep');

    const opened = (filter: Partial<Filter>) =>
      filterMonths(diary.months, { ...noFilter, ...filter }, diary.tags).flat();
    const expectToOpen = ({ count, sum }: Tally, filter: Partial<Filter>) =>
      expect({ count, sum }).toEqual(
        totalOf(opened(filter).map(({ mood }) => ({ count: 1, sum: mood }))),
      );

    const graphs = graphsOf(diary.entries, diary.tags.byId, range, TODAY)!;
    const { weekdays, times } = computePatterns(graphs, WEEKDAY_NAMES);
    const days = graphs.span;
    for (const tag of graphs.tags) expectToOpen(tag, { days, tagIds: [tag.subject.id] });
    for (const time of [...weekdays, ...times]) expectToOpen(time, { days, only: time.subject });
    for (const week of graphs.clips.periods)
      expect(opened({ days: week.span }).filter(isClip)).toHaveLength(week.clips);
    for (const month of calendarOf(diary.entries, TODAY, 0).periods)
      expectToOpen(month, { days: month.span });

    for (const unit of units) {
      const pageOf = (page: number) => seriesOf(graphs.days, days, { unit, size: 10, page });
      const pages = Array.from({ length: pageOf(0).pages }, (_, page) => pageOf(page).periods);
      for (const period of pages.flat()) expectToOpen(period, { days: period.span });
      expectToOpen(totalOf(pages.flat()), { days });
    }
    session.dispose();
  });
  await fc.assert(holds, { seed: 7, numRuns: 30 });
});
