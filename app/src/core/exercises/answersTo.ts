import type { Entry } from '../diary/records';
import { perPage } from '../diary/Table';

type Month = readonly Entry[];

const answersIn = perPage((month: Month) => {
  const answers = new Map<string, Entry[]>();
  for (const entry of month) {
    const id = entry.exerciseId;
    if (id !== null && !answers.get(id)?.push(entry)) answers.set(id, [entry]);
  }
  return answers;
});

/** In the order of `months`. */
export const answersTo = (exerciseId: string, months: readonly Month[]): Entry[] =>
  months.flatMap((month) => answersIn(month).get(exerciseId) ?? []);
