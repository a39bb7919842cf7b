import { createAtom } from 'mobx';
import type { KeyValueStore } from '../ports/Stores';
import { readChecked, writeChecked, type Checked } from './checkedValue';

export interface Paging<T> {
  pageOf(record: T): string;
  order(a: T, b: T): number;
}

/**
 * The records of one kind, stored a page to a value, so that a save costs the same however long the
 * diary is. Pages and records are immutable, and memory changes only after the store has.
 */
export class Table<T extends { id: string }> {
  private readonly stored = new Map<string, Checked<readonly T[]>>();
  private readonly byId = new Map<string, T>();
  private readonly unread: Set<string>;
  private readonly damaged: string[] = [];
  private readonly atom = createAtom('Table');

  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly paging: Paging<T>,
  ) {
    const keys = store.keys().filter((key) => key.startsWith(prefix));
    this.unread = new Set(newestFirst(keys.map((key) => key.slice(prefix.length))));
  }

  get(id: string): T | undefined {
    this.atom.reportObserved();
    return this.byId.get(id);
  }

  get count(): number {
    this.atom.reportObserved();
    return this.byId.size;
  }

  get pages(): (readonly T[])[] {
    this.atom.reportObserved();
    return newestFirst([...this.stored.keys()]).map((name) => this.page(name));
  }

  get all(): T[] {
    return ([] as T[]).concat(...this.pages);
  }

  get storedPages(): Checked<unknown>[] {
    return [...this.stored.values()];
  }

  /** One task for each page that is still unread, newest first. `announce` shows what they read. */
  readTasks(): (() => void)[] {
    return [...this.unread].map((name) => () => {
      if (!this.unread.has(name)) return;
      const page = readChecked<T[]>(this.store, this.prefix + name);
      this.unread.delete(name);
      if (!page) return void this.damaged.push(name);
      // A kill can leave a record that was moving to a later page in both.
      const value = page.value.filter(({ id }) => !this.byId.has(id));
      this.stored.set(name, { ...page, value });
      for (const record of value) this.byId.set(record.id, record);
    });
  }

  byPage(records: Iterable<T>): Map<string, T[]> {
    const pages = new Map<string, T[]>();
    for (const record of records) {
      const name = this.paging.pageOf(record);
      if (!pages.get(name)?.push(record)) pages.set(name, [record]);
    }
    return pages;
  }

  announce(): void {
    this.atom.reportChanged();
  }

  /** Adds or replaces `records`, and removes `dropped`. Every page must have been read. */
  write(records: readonly T[], dropped: readonly { id: string }[]): void {
    // A damaged page is no use to us, and may hold the words of what is being deleted.
    if (dropped.length > 0)
      for (const name of this.damaged.splice(0)) this.save(name, this.page(name));

    const leaving = new Set([...records, ...dropped].flatMap(({ id }) => this.byId.get(id) ?? []));
    const arriving = this.byPage(records);
    for (const name of this.byPage(leaving).keys()) if (!arriving.has(name)) arriving.set(name, []);

    for (const [name, added] of arriving) {
      const before = this.page(name);
      const kept = before.filter((record) => !leaving.has(record));
      this.save(
        name,
        added.concat(kept).sort((a, b) => this.paging.order(a, b)),
      );
      for (const record of before) {
        if (leaving.has(record) && this.byId.get(record.id) === record) this.byId.delete(record.id);
      }
      for (const record of added) this.byId.set(record.id, record);
      this.announce();
    }
  }

  private page(name: string): readonly T[] {
    return this.stored.get(name)?.value ?? [];
  }

  private save(name: string, page: readonly T[]): void {
    if (page.length > 0) {
      this.stored.set(name, writeChecked(this.store, this.prefix + name, page));
    } else {
      this.store.remove(this.prefix + name);
      this.stored.delete(name);
    }
  }
}

const newestFirst = (names: string[]): string[] => names.sort().reverse();

/** Remembers a result for each page, so that after an edit only one month is worked out again. */
export function perPage<T, R>(work: (page: readonly T[]) => R): (page: readonly T[]) => R {
  const results = new WeakMap<readonly T[], R>();
  return (page) => {
    if (!results.has(page)) results.set(page, work(page));
    return results.get(page) as R;
  };
}
