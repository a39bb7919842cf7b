import type { Day } from '../diary/days';
import { isClip, type Entry } from '../diary/records';
import type { Tally } from './tally';

export interface DailyMood extends Tally {
  day: Day;
  /** Check-ins count towards the mood, and not here. */
  clips: number;
}

/** One for each day that has an entry. Entries come newest first, and so do the days. */
export function dailyMoods(entries: readonly Entry[]): DailyMood[] {
  const days: DailyMood[] = [];
  let current: DailyMood | undefined;
  entries.forEach((entry) => {
    if (current?.day !== entry.day) {
      current = { day: entry.day, count: 0, sum: 0, clips: 0 };
      days.push(current);
    }
    current.count++;
    current.sum += entry.mood;
    if (isClip(entry)) current.clips++;
  });
  return days;
}

export const clipsOn = (days: readonly DailyMood[]): number =>
  days.reduce((sum, { clips }) => sum + clips, 0);
