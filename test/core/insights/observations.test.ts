import { describe, expect, test } from 'vitest';
import { addDays } from '../../../app/src/core/diary/days';
import type { Mood } from '../../../app/src/core/diary/mood';
import { computePatterns } from '../../../app/src/core/insights/patterns';
import { Dice } from '../../support/histories/Dice';
import { graphsFor, TODAY, type Sketch } from './diaryOf';
import { WEEKDAY_NAMES } from './weekdayNames';

const DIARIES = 1000;
const PLANTED = 30;

const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

/** Newest first, so every seventh is a Thursday. */
const days = times(210, (ago) => addDays(TODAY, -ago));
const twelveTags = times(12, (index) => `tag-${index}`);

function chance(seed: number) {
  const dice = new Dice(seed);
  const below = (limit: number) => dice.below(limit);
  const uniform = () => below(2 ** 30) / 2 ** 30;
  const normal = () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
  const mood = (mean: number, spread = 1) =>
    Math.min(5, Math.max(1, Math.round(mean + spread * normal()))) as Mood;
  const entry = () => ({
    day: days[below(days.length)]!,
    utcOffsetMin: below(24 * 60) - 12 * 60,
    mood: mood(3),
    tagIds: twelveTags.filter(() => uniform() < 1 / 6),
  });
  return { below, normal, mood, entry };
}

const observed = (sketches: Sketch[]) =>
  computePatterns(graphsFor(sketches), WEEKDAY_NAMES).observations.map(
    ({ group: { subject }, direction }) =>
      `${'name' in subject ? subject.name : subject.label} ${direction}`,
  );

/** The share of seeded diaries that show `wanted`, or without it, any observation. */
function shareShowing(diaryFrom: (dice: ReturnType<typeof chance>) => Sketch[], wanted?: string) {
  const shown = times(DIARIES, (seed) => observed(diaryFrom(chance(seed))));
  return shown.filter((all) => (wanted ? all.includes(wanted) : all.length > 0)).length / DIARIES;
}

describe('on 1,000 diaries of 200 entries', () => {
  test('fewer than 5% show an observation when moods are random', () => {
    expect(shareShowing(({ entry }) => times(200, entry))).toBeLessThan(0.05);
  });

  test('nor when the entries of one day share a mood, and so repeat each other', () => {
    const share = shareShowing(({ entry, mood, normal }) =>
      days.slice(0, 50).flatMap((day) => {
        const ofTheDay = 3 + normal();
        return times(4, () => ({ ...entry(), day, mood: mood(ofTheDay, 0.4) }));
      }),
    );
    expect(share).toBeLessThan(0.05);
  });

  test('a tag rated a point higher on 30 entries is found in at least 80%', () => {
    const share = shareShowing(
      ({ entry, mood }) =>
        times(200, entry).map((plain, index) =>
          index < PLANTED ? { ...plain, mood: mood(4), tagIds: [...plain.tagIds, 'walk'] } : plain,
        ),
      'walk higher',
    );
    expect(share).toBeGreaterThanOrEqual(0.8);
  });

  test('so is a weekday rated a point lower on 30 entries', () => {
    const share = shareShowing(
      ({ entry, mood, below }) =>
        times(200, (index) =>
          index < PLANTED
            ? { ...entry(), day: days[7 * below(30)], mood: mood(2) }
            : { ...entry(), day: days[7 * below(30) + 1 + below(6)] },
        ),
      'Thursday lower',
    );
    expect(share).toBeGreaterThanOrEqual(0.8);
  });
});

test('an observation carries its own count and that of the rest', () => {
  const sketches = times(30, (ago): Sketch => ({
    day: days[ago],
    ...(ago < 9 && { mood: 5, tagIds: ['walk'] }),
  }));
  expect(computePatterns(graphsFor(sketches), WEEKDAY_NAMES).observations).toMatchObject([
    { group: { count: 9, sum: 45 }, rest: { count: 21, sum: 63 }, direction: 'higher' },
  ]);
});

test('one hard night, however many entries it has, is not a pattern', () => {
  const night = times(20, (): Sketch => ({ mood: 1, tagIds: ['work'] }));
  expect(observed([...night, ...days.map((day): Sketch => ({ day, mood: 4 }))])).toEqual([]);
});

test('a difference too small to feel is left out, however certain', () => {
  const sketches = times(10_000, (index): Sketch => ({
    day: days[index % 209],
    tagIds: index % 2 === 0 ? ['walk'] : [],
    mood: index % 10 === 0 ? 4 : 3,
  }));
  expect(observed(sketches)).toEqual([]);
});
