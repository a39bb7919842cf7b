import { action, computed, makeObservable } from 'mobx';
import type { Entry, Tag } from './records';
import type { Replica } from './Replica';
import { compareText, fold, oneLine } from './text';

export const tagColors = ['sage', 'sky', 'sand', 'lilac', 'rose', 'slate'] as const;
export type TagColor = (typeof tagColors)[number];

/**
 * Records whose names fold alike read as one tag, the oldest. So the same name made on two phones is
 * one tag, and renaming onto an existing name merges them without touching an entry.
 */
export class Tags {
  constructor(private readonly replica: Replica) {
    const cached = computed({ keepAlive: true });
    makeObservable<this, 'byName'>(this, {
      byName: cached,
      byId: cached,
      all: cached,
      uses: cached,
      delete: action,
    });
  }

  /** In alphabetical order. */
  get all(): Tag[] {
    return [...this.byName].sort(([a], [b]) => compareText(a, b)).map(([, tag]) => tag);
  }

  /** The tag that each id in an entry's `tagIds` reads as. Two ids can give the same tag. */
  get byId(): ReadonlyMap<string, Tag> {
    const byId = new Map<string, Tag>();
    for (const { id, name } of this.replica.tables.tags.all) {
      const tag = this.named(name);
      if (tag) byId.set(id, tag);
    }
    return byId;
  }

  /** How many entries have each tag, by its id. An unused tag is absent. */
  get uses(): ReadonlyMap<string, number> {
    const { byId } = this;
    const uses = new Map<string, number>();
    const lastSeenOn = new Map<Tag, Entry>();
    for (const entry of this.replica.tables.entries.all) {
      for (const id of entry.tagIds) {
        const tag = byId.get(id);
        if (!tag || lastSeenOn.get(tag) === entry) continue;
        lastSeenOn.set(tag, entry);
        uses.set(tag.id, (uses.get(tag.id) ?? 0) + 1);
      }
    }
    return uses;
  }

  named(name: string): Tag | undefined {
    return this.byName.get(fold(name));
  }

  of(entry: { tagIds: readonly string[] }): Tag[] {
    const tags = new Set(entry.tagIds.flatMap((id) => this.byId.get(id) ?? []));
    return [...tags].sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()));
  }

  /** Tags in use whose name holds `typed`, most used first. */
  matching(typed: string): Tag[] {
    const usesOf = (tag: Tag): number => this.uses.get(tag.id) ?? 0;
    const part = fold(typed);
    return this.all
      .filter((tag) => usesOf(tag) > 0 && fold(tag.name).includes(part))
      .sort((a, b) => usesOf(b) - usesOf(a));
  }

  /** The sorted ids for these names, creating in one write the tags that are new. */
  idsFor(names: readonly string[]): string[] {
    const created = new Map<string, Tag>();
    for (const name of names) {
      if (fold(name) === '' || this.named(name) || created.has(fold(name))) continue;
      created.set(fold(name), {
        id: this.replica.newId(),
        name: oneLine(name),
        color: tagColors[(this.byName.size + created.size) % tagColors.length] as TagColor,
        createdAt: this.replica.now(),
      });
    }
    if (created.size > 0) this.replica.add({ tags: [...created.values()] });
    return [...new Set(names.flatMap((name) => this.named(name)?.id ?? []))].sort();
  }

  rename(tag: Tag, name: string): void {
    if (fold(name) === '') return;
    const existing = this.named(name);
    const joins = existing && existing.id !== tag.id;
    this.edit(
      tag,
      joins ? { name: existing.name, color: existing.color } : { name: oneLine(name) },
    );
  }

  recolor(tag: Tag, color: TagColor): void {
    this.edit(tag, { color });
  }

  /** Takes the tag off every entry and forgets its name. */
  delete(tag: Tag): void {
    const ids = new Set(this.idsOf(tag.id));
    const tagged = this.replica.tables.entries.all.filter(({ tagIds }) =>
      tagIds.some((id) => ids.has(id)),
    );
    this.replica.editEach(
      'entries',
      tagged.map(({ id }) => id),
      ({ tagIds }) => ({
        tagIds: tagIds.filter((id) => !ids.has(id)),
      }),
    );
    this.edit(tag, { name: '' });
  }

  /** One phone can delete a tag while another uses it. It lives on, under a name from `versions`. */
  reviveUsed(versions: readonly Tag[]): void {
    const { tags, entries } = this.replica.tables;
    for (const { id, name } of versions) {
      if (name === '' || tags.get(id)?.name !== '') continue;
      if (entries.all.some(({ tagIds }) => tagIds.includes(id)))
        this.replica.edit('tags', id, { name });
    }
  }

  /** Every id that reads as the same tag as this one. */
  idsOf(tagId: string): string[] {
    const tag = this.byId.get(tagId);
    return [...this.byId].filter(([, other]) => other === tag).map(([id]) => id);
  }

  private get byName(): ReadonlyMap<string, Tag> {
    const byName = new Map<string, Tag>();
    const oldestFirst = this.replica.tables.tags.all.sort((a, b) =>
      compareText(a.createdAt, b.createdAt),
    );
    for (const tag of oldestFirst) {
      const name = fold(tag.name);
      if (name !== '' && !byName.has(name)) byName.set(name, tag);
    }
    return byName;
  }

  private edit(tag: Tag, changes: Partial<Tag>): void {
    this.replica.editEach('tags', this.idsOf(tag.id), () => changes);
  }
}
