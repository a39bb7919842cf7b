import type { Entry } from '../diary/records';
import type { Tally } from './tally';

/** Counts the entries that share a tag, a weekday or a time of day. Add them in the diary's order. */
export class Group<Subject> implements Tally {
  count = 0;
  sum = 0;
  /** Only the latest of them on each day. */
  readonly onePerDay: Tally = { count: 0, sum: 0 };
  /** How many pairs of them fall on the same day. */
  sameDayPairs = 0;
  private last: Entry | null = null;
  private onLastDay = 0;

  constructor(readonly subject: Subject) {}

  /** An entry that has just been added is not counted again. */
  add(entry: Entry): void {
    if (entry === this.last) return;
    if (entry.day !== this.last?.day) {
      this.onePerDay.count++;
      this.onePerDay.sum += entry.mood;
      this.onLastDay = 0;
    }
    this.count++;
    this.sum += entry.mood;
    this.sameDayPairs += this.onLastDay++;
    this.last = entry;
  }
}
