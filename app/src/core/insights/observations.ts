import type { Graphs } from './graphs';
import type { Group } from './Group';
import { totalOf, type Tally } from './tally';

const MOST_SHOWN = 3;
/** Days in the group, and entries outside it. */
const FEWEST = 5;
/** A long diary can prove a difference too small to feel. */
const SMALLEST_DIFFERENCE = 0.3;
/** How often chance alone may give an observation, however many groups are compared. */
const FALSE_ALARMS = 0.03;

/** A group that the user rated differently from their other entries. */
export interface Observation<Subject> {
  group: Group<Subject>;
  rest: Tally;
  direction: 'higher' | 'lower';
}

/**
 * Those of `groups` that differ from the rest by more than chance explains, clearest first. Each has
 * a z-test, with Bonferroni's correction for their number and Kish's for entries that share a day.
 */
export function observationsOf<Subject>(
  diary: Pick<Graphs, 'entries' | 'days'>,
  groups: readonly Group<Subject>[],
): Observation<Subject>[] {
  const total = totalOf(diary.days);
  const { variance, sameDayLikeness } = spreadOf(diary, exactMean(total));
  const compared = groups.filter(
    ({ onePerDay, count }) => onePerDay.count >= FEWEST && total.count - count >= FEWEST,
  );

  return compared
    .flatMap((group) => {
      const rest = { count: total.count - group.count, sum: total.sum - group.sum };
      const difference = exactMean(group) - exactMean(rest);
      const standsOut = (tally: Tally): boolean =>
        Math.sign(difference) * (exactMean(tally) - exactMean(rest)) >= SMALLEST_DIFFERENCE;
      // Ten entries on one hard night must not speak for every Thursday.
      if (!standsOut(group) || !standsOut(group.onePerDay)) return [];

      const repetition = 1 + (sameDayLikeness * 2 * group.sameDayPairs) / group.count;
      const error = Math.sqrt(variance * repetition * (1 / group.count + 1 / rest.count));
      const z = Math.abs(difference) / error;
      return chanceOf(z) * compared.length < FALSE_ALARMS ? { group, rest, difference, z } : [];
    })
    .sort((a, b) => b.z - a.z)
    .slice(0, MOST_SHOWN)
    .map(({ group, rest, difference }) => ({
      group,
      rest,
      direction: difference > 0 ? 'higher' : 'lower',
    }));
}

const exactMean = ({ count, sum }: Tally): number => sum / count;

/** Mills' upper bound on a normal value lying further than `z` from zero, on either side. */
const chanceOf = (z: number): number => (Math.sqrt(2 / Math.PI) * Math.exp((-z * z) / 2)) / z;

/** The variance of the moods, and the correlation between two of the same day, from 0 to 1. */
function spreadOf(
  { entries, days }: Pick<Graphs, 'entries' | 'days'>,
  mean: number,
): { variance: number; sameDayLikeness: number } {
  let [squares, daySquares, pairs] = [0, 0, 0];
  for (const { mood } of entries) squares += (mood - mean) ** 2;
  for (const { count, sum } of days) {
    daySquares += (sum - count * mean) ** 2;
    pairs += count * (count - 1);
  }
  const variance = squares / entries.length;
  const correlation = pairs > 0 && variance > 0 ? (daySquares - squares) / (pairs * variance) : 0;
  return { variance, sameDayLikeness: Math.min(1, Math.max(0, correlation)) };
}
