import { action, computed, makeObservable, runInAction } from 'mobx';
import { inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import type { Moment } from './days';
import {
  defaultPreferences,
  isClip,
  type Clip,
  type Entry,
  type Preferences,
  type Snapshot,
} from './records';
import type { Replica } from './Replica';
import { Tags } from './Tags';
import { oneLine } from './text';

/** What the user writes and chooses about an entry. */
export type EntryFields = Pick<Entry, 'mood' | 'title' | 'note' | 'private'> & {
  readonly tagNames: readonly string[];
};

/** A check-in needs only a moment and a mood. A clip also brings the id that its files have. */
export type NewEntry = Moment &
  Pick<EntryFields, 'mood'> &
  Partial<EntryFields> &
  Partial<
    Pick<
      Entry,
      'id' | 'durationSec' | 'container' | 'exerciseId' | 'promptIndex' | 'importId' | 'stamps'
    >
  >;

/** The entries, tags and preferences. Every change is stored before it returns, or throws. */
export class Diary {
  readonly tags: Tags;

  constructor(readonly replica: Replica) {
    this.tags = new Tags(replica);
    const cached = computed({ keepAlive: true });
    makeObservable(this, {
      months: cached,
      entries: cached,
      isEmpty: computed,
      addAll: action,
      edit: action,
      setPreferences: action,
    });
  }

  /** False for the first moments, while only the newest entries have been read. */
  get loaded(): boolean {
    return this.replica.loaded;
  }

  /** Newest first. A month that has not changed is the same array, which `perPage` relies on. */
  get months(): readonly (readonly Entry[])[] {
    return this.replica.tables.entries.pages;
  }

  /** Newest first. */
  get entries(): readonly Entry[] {
    return this.replica.tables.entries.all;
  }

  /** Unlike `months`, this does not notify its observers of every edit. */
  get isEmpty(): boolean {
    return this.months.length === 0;
  }

  entry(id: string): Entry | undefined {
    return this.replica.tables.entries.get(id);
  }

  clip(id: string): Clip | undefined {
    const entry = this.entry(id);
    return entry && isClip(entry) ? entry : undefined;
  }

  /** An id that is already here adds nothing, so saving twice gives one clip. */
  add(entry: NewEntry): void {
    this.addAll([entry]);
  }

  /** Writes each month once, so give it many entries at a time, sorted by day. */
  addAll(entries: readonly NewEntry[]): void {
    const fresh = entries.filter(({ id }) => id === undefined || !this.entry(id));
    const names = [...new Set(fresh.flatMap(({ tagNames = [] }) => tagNames))];
    this.tags.idsFor(names);
    const tagIdOf = new Map(names.map((name) => [name, this.tags.named(name)?.id]));

    const toRecord = (entry: NewEntry): Entry => ({
      id: entry.id ?? this.replica.newId(),
      createdAt: entry.createdAt,
      day: entry.day,
      utcOffsetMin: entry.utcOffsetMin,
      mood: entry.mood,
      title: oneLine(entry.title ?? ''),
      note: entry.note?.trim() ?? '',
      tagIds: [...new Set(entry.tagNames?.flatMap((name) => tagIdOf.get(name) ?? []))].sort(),
      private: entry.private ?? false,
      durationSec: entry.durationSec ?? null,
      exerciseId: entry.exerciseId ?? null,
      promptIndex: entry.promptIndex ?? null,
      ...(entry.untimed && { untimed: true }),
      ...(entry.container === 'mov' && { container: entry.container }),
      ...(entry.importId !== undefined && { importId: entry.importId }),
      ...(entry.stamps && { stamps: entry.stamps }),
    });
    this.replica.add({ entries: fresh.map(toRecord) });
  }

  edit(id: string, { tagNames, ...fields }: Partial<EntryFields>): void {
    this.replica.editEach('entries', [id], (entry) => ({
      ...fields,
      ...(fields.title !== undefined && { title: oneLine(fields.title) }),
      ...(fields.note !== undefined && { note: fields.note.trim() }),
      ...(tagNames && { tagIds: this.retagged(entry, tagNames) }),
    }));
  }

  delete(ids: string[]): void {
    this.replica.delete(ids);
  }

  get preferences(): Preferences {
    return this.replica.tables.preferences.get(defaultPreferences.id) ?? defaultPreferences;
  }

  setPreferences(changes: Partial<Preferences>): void {
    this.replica.add({ preferences: [this.preferences] });
    this.replica.edit('preferences', defaultPreferences.id, changes);
  }

  /** Merges a complete metadata file. Records that `mergePartial` already merged change nothing. */
  async merge(snapshot: Snapshot, clock: Clock): Promise<void> {
    await this.mergePartial(snapshot, clock);

    // Only now is it known whether a tag that they deleted is still in use.
    const { tags = [] } = snapshot;
    runInAction(() => {
      const tagsBefore = this.replica.tables.tags.all;
      this.replica.add({ tags }, 'backup');
      this.tags.reviveUsed([...tagsBefore, ...tags]);
    });
  }

  /** Merges some records of a metadata file, a page at a time. Tag deletions are left to `merge`. */
  async mergePartial(snapshot: Snapshot, clock: Clock): Promise<void> {
    const { deleted = [], entries = [], tags = [], ...rest } = snapshot;
    const { tables } = this.replica;
    const parts: Snapshot[] = [
      { ...rest, tags: tags.filter(({ name }) => name !== '') },
      ...[...tables.deleted.byPage(deleted).values()].map((page) => ({ deleted: page })),
      ...[...tables.entries.byPage(entries).values()].map((page) => ({ entries: page })),
    ];
    await inSlices(parts, clock, (part) => this.replica.add(part, 'backup'));
  }

  /** Leaves alone the ids of tags that stay, and any whose tag has not arrived yet. */
  private retagged(entry: Entry, names: readonly string[]): string[] {
    const wanted = this.tags.idsFor(names);
    const readsAs = (id: string): string | undefined => this.tags.byId.get(id)?.id;
    const kept = entry.tagIds.filter((id) => [undefined, ...wanted].includes(readsAs(id)));
    return [...kept, ...wanted.filter((id) => !kept.map(readsAs).includes(id))].sort();
  }
}
