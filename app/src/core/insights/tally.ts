import type { Mood } from '../diary/mood';

/** Some entries: how many, and their moods added up. */
export interface Tally {
  count: number;
  sum: number;
}

/** To one decimal place. Scaling comes before dividing, or 41/20 would round down. */
export const meanOf = ({ count, sum }: Tally): number => Math.round((10 * sum) / count) / 10;

/** Follows the mean as it is shown, so that one number always has the same word and colour. */
export const moodOf = (tally: Tally): Mood => Math.round(meanOf(tally)) as Mood;

export function totalOf(tallies: readonly Tally[]): Tally {
  const total = { count: 0, sum: 0 };
  for (const { count, sum } of tallies) {
    total.count += count;
    total.sum += sum;
  }
  return total;
}
