import type { Day } from '../../diary/days';
import { compareText } from '../../diary/text';
import { planKinds } from '../diaryFile';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';
import type { Answers, Incoming, Reading, Skipped } from './Reading';

/** What a file holds, in the light of the user's answers. */
export interface Preview {
  /** Oldest day first. */
  entries: Incoming[];
  skipped: Skipped[];
  /** The days that have an entry, in order. */
  days: Day[];
}

export async function previewOf(reading: Reading, answers: Answers, pace: Pace): Promise<Preview> {
  const { rows, head } = reading;
  if (rows.length === 0 && !planKinds.some((kind) => head?.[kind].length))
    throw new Refusal('There are no entries in this file. Check that it is the right one.');

  const byDay = new Map<Day, Incoming[]>();
  const skipped: Skipped[] = [];
  await pace.each(rows, (read) => {
    const row = read(answers);
    if ('reason' in row) return void skipped.push(row);
    if (!byDay.get(row.day)?.push(row)) byDay.set(row.day, [row]);
  });
  const days = [...byDay.keys()].sort(compareText);
  return { entries: days.flatMap((day) => byDay.get(day) ?? []), skipped, days };
}
