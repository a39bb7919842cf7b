import { exerciseById, type Category } from '../exercises/catalogue';
import { isWithin, type DayRange } from './days';
import type { Entry } from './records';
import { getSearchTexts } from './searchTexts';
import type { Tags } from './Tags';
import { fold } from './text';

/** Tags combine with AND, categories with OR, and the different kinds with AND. */
export interface Filter {
  query: string;
  tagIds: readonly string[];
  categories: readonly Category[];
  days: DayRange | null;
  /** A further condition, such as "Mondays", from the figure that was tapped in Insights. */
  only: { label: string; test: (entry: Entry) => boolean } | null;
}

export const noFilter: Filter = { query: '', tagIds: [], categories: [], days: null, only: null };

type Month = readonly Entry[];
type Test = (entry: Entry, index: number) => boolean;

export function filterMonths(months: readonly Month[], filter: Filter, tags: Tags): Month[] {
  const { query, tagIds, categories, days, only } = filter;
  const tests = tagIds.map((id) => hasAnyOf(tags.idsOf(id)));
  if (days) tests.push(({ day }) => isWithin(day, days));
  if (only) tests.push(only.test);
  if (categories.length > 0) {
    tests.push(({ exerciseId }) =>
      categories.some((wanted) => wanted === exerciseById(exerciseId)?.category),
    );
  }

  const words = [...new Set(fold(query).split(' '))].filter(Boolean);
  if (tests.length === 0 && words.length === 0) return [...months];

  return months.map((month) => {
    const wordTests = words.map((word): Test => {
      const texts = getSearchTexts(month, tags.byId);
      return (_entry, index) => (texts[index] as string).includes(word);
    });
    return month.filter([...tests, ...wordTests].reduce(both));
  });
}

const both =
  (first: Test, second: Test): Test =>
  (entry, index) =>
    first(entry, index) && second(entry, index);

function hasAnyOf(tagIds: string[]): (entry: Entry) => boolean {
  const wanted = new Set(tagIds);
  const isWanted = (id: string): boolean => wanted.has(id);
  return wanted.size === 0 ? () => false : (entry) => entry.tagIds.some(isWanted);
}
