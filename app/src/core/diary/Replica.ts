import { action, makeObservable, observableRef } from 'mobx';
import { v4 as uuid } from 'uuid';
import { giveWay, inSlices } from '../inSlices';
import type { Ports } from '../ports/Ports';
import type { KeyValueStore } from '../ports/Stores';
import { edited, merged } from './merge';
import {
  kinds,
  type Entry,
  type Kind,
  type RecordOf,
  type Snapshot,
  type Stamped,
} from './records';
import { Table, type Paging } from './Table';
import { compareText } from './text';

const STORE_FORMAT = 'v1';
const FIRST_SCREEN_ENTRIES = 30;

const byId = (a: Stamped, b: Stamped): number => compareText(a.id, b.id);

const pagings: { [K in Kind]?: Paging<RecordOf<K>> } = {
  entries: {
    pageOf: (entry) => entry.day.slice(0, 7),
    order: (a, b) =>
      compareText(b.day, a.day) || compareText(b.createdAt, a.createdAt) || byId(a, b),
  },
  // Undoing an import leaves thousands, which no later deletion should have to write again.
  deleted: { pageOf: ({ deletedAt }) => deletedAt, order: byId },
};
const onePage: Paging<Stamped> = { pageOf: () => 'all', order: byId };

export interface Change {
  origin: 'here' | 'backup';
  ids: string[];
  deletedEntries: Entry[];
}

/** This phone's copy of every record. All changes pass through it, and it knows nothing of the network. */
export class Replica {
  readonly tables: { [K in Kind]: Table<RecordOf<K>> };
  /** The newest entries are there at once, and the rest when this resolves. */
  readonly loading: Promise<void>;
  loaded = false;
  private readonly listeners: ((change: Change) => void)[] = [];
  private readonly loadListeners: (() => void)[] = [];

  constructor(
    private readonly store: KeyValueStore,
    private readonly ports: Pick<Ports, 'clock' | 'crypto'>,
  ) {
    const open = (kind: Kind): Table<Stamped> =>
      new Table<Stamped>(store, `${STORE_FORMAT}/${kind}/`, pagings[kind] ?? onePage);
    this.tables = Object.fromEntries(kinds.map((kind) => [kind, open(kind)])) as typeof this.tables;
    makeObservable<this, 'commit' | 'finishLoading'>(this, {
      loaded: observableRef,
      commit: action,
      finishLoading: action,
    });

    for (const read of this.readTasks(kinds.filter((kind) => !pagings[kind]))) read();
    for (const read of this.readTasks(['entries'])) {
      if (this.tables.entries.count < FIRST_SCREEN_ENTRIES) read();
    }
    this.loading = giveWay(ports.clock)
      .then(() => inSlices(this.readTasks(kinds), ports.clock, (read) => read()))
      .then(() => this.finishLoading());
  }

  newId(): string {
    return uuid({ random: this.ports.crypto.randomBytes(16) });
  }

  now(): string {
    return new Date(this.ports.clock.now()).toISOString();
  }

  isDeleted(id: string): boolean {
    return this.tables.deleted.get(id) !== undefined;
  }

  /** Called once every page has been read, before any is written. */
  onLoaded(listener: () => void): void {
    this.loadListeners.push(listener);
  }

  onChange(listener: (change: Change) => void): void {
    this.listeners.push(listener);
  }

  /** Adds new records. One that is already here is merged, and one that was deleted stays deleted. */
  add(snapshot: Snapshot, origin: Change['origin'] = 'here'): void {
    this.finishLoading();
    const deleted = new Set(snapshot.deleted?.map(({ id }) => id));
    const news = mapKinds((kind) =>
      ((snapshot[kind] ?? []) as readonly Stamped[]).flatMap((theirs) => {
        if (kind !== 'deleted' && (deleted.has(theirs.id) || this.isDeleted(theirs.id))) return [];
        const ours = this.table(kind).get(theirs.id);
        const result = ours ? merged(ours, theirs) : theirs;
        return result === ours ? [] : result;
      }),
    );
    this.commit(news, origin);
  }

  /** Does nothing if the record has gone. */
  edit<K extends Kind>(kind: K, id: string, changes: Partial<RecordOf<K>>): void {
    this.editEach(kind, [id], () => changes);
  }

  editEach<K extends Kind>(
    kind: K,
    ids: string[],
    changesTo: (record: RecordOf<K>) => Partial<RecordOf<K>>,
  ): void {
    this.finishLoading();
    const now = this.ports.clock.now();
    const records = ids.flatMap((id) => {
      const before = this.tables[kind].get(id);
      const after = before && edited(before, changesTo(before), now);
      return after && after !== before ? [after] : [];
    });
    this.commit({ [kind]: records }, 'here');
  }

  delete(ids: string[]): void {
    const deletedAt = this.now();
    this.add({ deleted: ids.map((id) => ({ id, deletedAt })) });
  }

  /** Every record, or those with the given ids. */
  snapshot(ids?: Iterable<string>): Snapshot {
    const wanted = ids && [...ids].sort();
    return mapKinds(
      (kind) => wanted?.flatMap((id) => this.table(kind).get(id) ?? []) ?? this.table(kind).all,
    );
  }

  /** `digest` differs if any stored page does, which is how a silent loss is noticed. */
  measure(): { digest: number; length: number } {
    let [digest, length] = [0, 0];
    for (const page of kinds.flatMap((kind) => this.table(kind).storedPages)) {
      digest += page.checksum;
      length += page.length;
    }
    return { digest, length };
  }

  private table(kind: Kind): Table<Stamped> {
    return this.tables[kind];
  }

  private readTasks(ofKinds: Kind[]): (() => void)[] {
    return ofKinds.flatMap((kind) => this.table(kind).readTasks());
  }

  /** Comes before every write, so that nothing is saved over a page that could not be read. */
  private finishLoading(): void {
    if (this.loaded) return;
    for (const read of this.readTasks(kinds)) read();
    for (const listener of this.loadListeners) listener();
    this.loaded = true;
    for (const kind of kinds) this.table(kind).announce();

    // A kill can come between saving a tombstone and removing its record.
    const lingers = ({ id }: Stamped): boolean =>
      kinds.some((kind) => kind !== 'deleted' && this.table(kind).get(id));
    this.commit({ deleted: this.tables.deleted.all.filter(lingers) }, 'here');
  }

  private commit(changed: Snapshot, origin: Change['origin']): void {
    const ids = kinds.flatMap((kind) => changed[kind]?.map(({ id }) => id) ?? []);
    if (ids.length === 0) return;
    const tombstones = changed.deleted ?? [];
    const doomed = tombstones.flatMap(({ id }) => this.tables.entries.get(id) ?? []);
    try {
      for (const kind of kinds)
        this.table(kind).write(changed[kind] ?? [], kind === 'deleted' ? [] : tombstones);
      if (tombstones.length > 0) this.store.trim();
    } finally {
      // After a failure too, since some pages may have been saved.
      const deletedEntries = doomed.filter(({ id }) => this.isDeleted(id));
      for (const listener of this.listeners) listener({ origin, ids, deletedEntries });
    }
  }
}

const mapKinds = (recordsOf: (kind: Kind) => readonly Stamped[]): Snapshot =>
  Object.fromEntries(kinds.map((kind) => [kind, recordsOf(kind)]));
