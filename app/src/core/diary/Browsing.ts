import equal from 'fast-deep-equal';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { Diary } from './Diary';
import type { Entry } from './records';
import { rowsOf, type Row, type Sort } from './rows';
import { filterMonths, noFilter, type Filter } from './search';

/** What the Diary tab is showing. */
export class Browsing {
  sort: Sort = 'newest';
  /** The clips chosen for a playlist, in order. Null when the user is not choosing. */
  playlist: readonly string[] | null = null;
  private chosen: Filter = noFilter;

  constructor(private readonly diary: Diary) {
    makeObservable<this, 'chosen' | 'matches'>(this, {
      sort: observableRef,
      playlist: observableRef,
      chosen: observableRef,
      filter: computed,
      matches: computed,
      rows: computed,
      setSort: action,
      refine: action,
      show: action,
      setPlaylist: action,
    });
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

  get matchCount(): number {
    return this.matches.reduce((count, month) => count + month.length, 0);
  }

  setSort(sort: Sort): void {
    this.sort = sort;
  }

  refine(changes: Partial<Filter>): void {
    this.chosen = { ...this.chosen, ...changes };
  }

  /** Replaces the whole filter, so that a figure opens exactly its own entries. */
  show(filter: Partial<Filter>): void {
    this.chosen = { ...noFilter, ...filter };
  }

  setPlaylist(clipIds: readonly string[] | null): void {
    this.playlist = clipIds;
  }

  private get matches(): (readonly Entry[])[] {
    return filterMonths(this.diary.months, this.filter, this.diary.tags);
  }
}
