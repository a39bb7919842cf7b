import type { KeyValueStore, Stores } from '../../app/src/core/ports/Stores';

export class MemoryStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** As in MMKV, what was replaced or removed stays in the file until it is trimmed. */
  residue: string[] = [];
  refusesWrites = false;

  get(key: string) {
    return this.values.get(key);
  }

  set(key: string, value: string) {
    this.remove(key);
    this.values.set(key, value);
  }

  remove(key: string) {
    if (this.refusesWrites) throw new Error('No space left on device');
    const old = this.values.get(key);
    if (old !== undefined) this.residue.push(old);
    this.values.delete(key);
  }

  keys() {
    return [...this.values.keys()];
  }

  trim() {
    this.residue = [];
  }

  /** All that someone with the file and its key could read. */
  everything() {
    return [...this.values.values(), ...this.residue].join('\n');
  }
}

export class MemoryStores implements Stores {
  readonly plain = new MemoryStore();
  readonly encrypted = new Map<string, { key: string; store: MemoryStore }>();

  /** As in MMKV, a wrong key gives an empty store and loses the old one. */
  async openEncrypted(id: string, key: Uint8Array) {
    if (this.encrypted.get(id)?.key !== key.join()) {
      this.encrypted.set(id, { key: key.join(), store: new MemoryStore() });
    }
    return this.encrypted.get(id)!.store;
  }

  async erase(id: string) {
    this.encrypted.delete(id);
  }
}
