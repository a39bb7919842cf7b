import { action, makeObservable, observable } from 'mobx';
import { readChecked, writeChecked } from '../diary/checkedValue';
import type { KeyValueStore } from '../ports/Stores';
import type { Draft } from './Draft';

const PREFIX = 'draft/';

/** The drafts in the account's store, one to a value. They belong to this phone and are not synced. */
export class DraftStore {
  private readonly byId = observable.map<string, Draft>({}, { deep: false });

  constructor(private readonly store: KeyValueStore) {
    makeObservable(this, { add: action, update: action, remove: action });
    for (const key of store.keys()) {
      const draft = key.startsWith(PREFIX) && readChecked<Draft>(store, key)?.value;
      if (draft) this.byId.set(draft.id, draft);
    }
  }

  get all(): Draft[] {
    return [...this.byId.values()];
  }

  get(id: string): Draft | undefined {
    return this.byId.get(id);
  }

  add(draft: Draft): void {
    writeChecked(this.store, PREFIX + draft.id, draft);
    this.byId.set(draft.id, draft);
  }

  /** A change that cannot be stored is still held, and goes with the next one. False when it was not. */
  update(id: string, changes: Partial<Draft>): boolean {
    const before = this.byId.get(id);
    if (!before) return false;
    const draft = { ...before, ...changes };
    this.byId.set(id, draft);
    try {
      this.add(draft);
      return true;
    } catch {
      return false;
    }
  }

  remove(id: string): void {
    this.store.remove(PREFIX + id);
    this.byId.delete(id);
  }

  /** Also trims, since the file holds every version of what was typed. That is too slow for each Save. */
  erase(id: string): void {
    this.remove(id);
    this.store.trim();
  }
}
