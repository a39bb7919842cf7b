import equal from 'fast-deep-equal';
import { action, computed, makeObservable, observableRef } from 'mobx';
import { inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import type { Diary } from './Diary';
import type { Entry } from './records';
import { rowsOf, type Row, type Sort } from './rows';
import { filterMonths, noFilter, type Filter } from './search';
import { getSearchTexts } from './searchTexts';

const FIRST_REACH = 100;

/** What the Diary tab is showing. */
export class Browsing {
  sort: Sort = 'newest';
  /** The clips chosen for a playlist, in order. Null when the user is not choosing. */
  playlist: readonly string[] | null = null;
  private chosen: Filter = noFilter;
  private reach = FIRST_REACH;

  constructor(
    private readonly diary: Diary,
    clock: Clock,
  ) {
    makeObservable<this, 'chosen' | 'matches' | 'reach'>(this, {
      sort: observableRef,
      playlist: observableRef,
      chosen: observableRef,
      reach: observableRef,
      filter: computed,
      matches: computed,
      rows: computed,
      // A change further down the list, such as a page loading, must not render it again.
      rowsInReach: computed({ equals: equal }),
      reachFurther: action,
      setSort: action,
      refine: action,
      show: action,
      setPlaylist: action,
    });
    // Warms the search cache, so that the first keystroke does not have to fill it.
    diary.replica.loading
      .then(() => inSlices(diary.months, clock, (month) => getSearchTexts(month, diary.tags.byId)))
      .catch(() => {});
  }

  /** A tag that has since been deleted or merged no longer counts as itself. */
  get filter(): Filter {
    return {
      ...this.chosen,
      tagIds: this.diary.tags.of(this.chosen).map(({ id }) => id),
    };
  }

  /** A new value each time the user asks for something, which is when the list returns to its top. */
  get question(): object {
    return [this.sort, this.chosen];
  }

  get isFiltered(): boolean {
    return !equal(this.filter, noFilter);
  }

  get rows(): Row[] {
    return rowsOf(this.matches, this.sort);
  }

  /** A list does some work for every row that it is given, so it gets them as it nears them. */
  get rowsInReach(): Row[] {
    return this.rows.slice(0, this.reach);
  }

  reachFurther(): void {
    if (this.reach < this.rows.length) this.reach *= 2;
  }

  get matchCount(): number {
    return this.matches.reduce((count, month) => count + month.length, 0);
  }

  setSort(sort: Sort): void {
    this.sort = sort;
    this.reach = FIRST_REACH;
  }

  refine(changes: Partial<Filter>): void {
    this.show({ ...this.chosen, ...changes });
  }

  /** Replaces the whole filter, so that a figure opens exactly its own entries. */
  show(filter: Partial<Filter>): void {
    this.chosen = { ...noFilter, ...filter };
    this.reach = FIRST_REACH;
  }

  setPlaylist(clipIds: readonly string[] | null): void {
    this.playlist = clipIds;
  }

  private get matches(): (readonly Entry[])[] {
    return filterMonths(this.diary.months, this.filter, this.diary.tags);
  }
}
