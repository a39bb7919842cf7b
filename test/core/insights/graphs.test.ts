import { describe, expect, test } from 'vitest';
import { addDays } from '../../../app/src/core/diary/days';
import { calendarOf, cellsOf } from '../../../app/src/core/insights/calendar';
import { shortestWithTrends } from '../../../app/src/core/insights/ranges';
import { byTimeOfDay, groupByWeekday } from '../../../app/src/core/insights/rhythms';
import { seriesOf } from '../../../app/src/core/insights/series';
import { meanOf } from '../../../app/src/core/insights/tally';
import { diaryOf, graphsFor, TODAY, type Sketch } from './diaryOf';
import { WEEKDAY_NAMES } from './weekdayNames';

const ago = (days: number, sketch?: Sketch) => ({ day: addDays(TODAY, -days), ...sketch });
const threeToday: Sketch[] = [{ mood: 2 }, { mood: 3 }, { mood: 5 }];

describe('the mood line', () => {
  test('plots each day’s mean, and nothing for a day without entries', () => {
    const { mood } = graphsFor([...threeToday, ago(6, { mood: 1 }), ago(7, { mood: 5 })], 7);
    const plotted = mood.periods.map((day) => (day.count > 0 ? meanOf(day) : null));
    expect(plotted).toEqual([1, null, null, null, null, null, 3.3]);
  });

  test('rounds a half upwards', () => {
    expect(meanOf({ sum: 41, count: 20 })).toBe(2.1);
  });

  test('takes in a day that flying west left ahead, but not a wrong clock’s', () => {
    const sketches = [...threeToday, ago(-1), ago(-400)];
    expect(graphsFor(sketches, 7).span).toEqual({ from: '2027-01-01', to: '2027-01-08' });
    expect(graphsFor(sketches, 'all').entries).toHaveLength(5);
  });

  test.each([
    [34, 'day', 35],
    [89, 'week', 14],
    [400, 'month', 14],
    [3650, 'year', 11],
  ])('shows a diary begun %i days ago by %s', (days, unit, points) => {
    const { mood } = graphsFor([...threeToday, ago(days)]);
    expect([mood.unit, mood.periods.length, mood.pages]).toEqual([unit, points, 1]);
  });

  test('draws only a page of a diary with absurd dates', () => {
    const { mood, clips } = graphsFor([{ day: '0001-01-01' }, {}, { day: '9999-12-31' }]);
    expect([mood.periods.length, clips.periods.length]).toEqual([35, 14]);
    expect(clips.periods.at(-1)).toMatchObject({ count: 1, span: { to: '9999-12-31' } });
  });

  test('falls back to the oldest page when the one that was open has gone', () => {
    const { days, span } = graphsFor([...threeToday, ago(9)]);
    const series = seriesOf(days, span, { unit: 'day', size: 7, page: 5 });
    expect(series.periods.map(({ count }) => count)).toEqual([1, 0, 0]);
  });
});

test('fewer than three entries in the range give no graphs, and a range that has enough', () => {
  const sketches = [ago(0), ago(6), ago(30)];
  expect(graphsFor(sketches, 30)).toBeNull();
  expect(shortestWithTrends(diaryOf(sketches), TODAY)).toBe(90);
  expect(shortestWithTrends(diaryOf(sketches.slice(1)), TODAY)).toBeUndefined();
});

test('weeks start on Monday, stop at the range, can be zero, and count clips alone', () => {
  const clip = { durationSec: 10 };
  const { clips } = graphsFor([{}, ago(3, clip), ago(4, clip), ago(29, clip), ago(30, clip)], 30);
  expect(clips.periods.map(({ span, clips }) => [span.from, span.to, clips])).toEqual([
    ['2026-12-09', '2026-12-13', 1],
    ['2026-12-14', '2026-12-20', 0],
    ['2026-12-21', '2026-12-27', 0],
    ['2026-12-28', '2027-01-03', 1],
    ['2027-01-04', '2027-01-07', 1],
  ]);
});

test('tags come most used first, without those used only outside the range', () => {
  const { tags } = graphsFor(
    [
      { mood: 5, tagIds: ['walk', 'constructor'] },
      { mood: 4, tagIds: ['walk'] },
      { mood: 1 },
      ago(7, { tagIds: ['work'] }),
    ],
    7,
  );
  expect(tags.map((tag) => [tag.subject.name, tag.count, meanOf(tag)])).toEqual([
    ['walk', 2, 4.5],
    ['constructor', 1, 5],
  ]);
});

describe('weekday and time of day', () => {
  function placeOf(sketch: Sketch) {
    const entries = diaryOf([sketch]);
    const groups = [...groupByWeekday(entries, WEEKDAY_NAMES), ...byTimeOfDay(entries)];
    return groups.filter(({ count }) => count > 0).map(({ subject }) => subject.label);
  }

  test.each([
    ['04:59', 0, 'Nights'],
    ['05:00', 0, 'Mornings'],
    ['06:15', 345, 'Afternoons'],
    ['01:00', -480, 'Evenings'],
    ['22:00', 0, 'Nights'],
  ])('%s UTC, %i minutes east, is in %s', (time, utcOffsetMin, label) => {
    expect(placeOf({ createdAt: `${TODAY}T${time}:00Z`, utcOffsetMin })).toContain(label);
  });

  test('00:30 on a Monday in Auckland stays there', () => {
    const sketch = { createdAt: '2027-01-03T11:30:00Z', utcOffsetMin: 780, day: '2027-01-04' };
    expect(placeOf(sketch)).toEqual(['Monday', 'Nights']);
  });

  test('an untimed entry has a weekday and no time', () => {
    expect(placeOf({ untimed: true })).toEqual(['Thursday']);
  });
});

test('the calendar pages back twelve months at a time, to the first entry', () => {
  const year = calendarOf(diaryOf([{}, { day: '2024-02-29', mood: 5 }]), TODAY, 2);
  expect([year.periods.length, year.pages]).toEqual([12, 3]);
  const february = cellsOf(year.periods[0]!);
  expect(february[0]).toEqual({ day: '2024-02-01', week: 0, weekday: 3, tally: undefined });
  expect(february.at(-1)).toMatchObject({ day: '2024-02-29', week: 4, tally: { sum: 5 } });
});
