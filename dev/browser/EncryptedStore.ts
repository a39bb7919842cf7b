import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { openDB, type IDBPDatabase } from 'idb';
import type { KeyValueStore } from '../../app/src/core/ports/Stores';
import { localStore } from './localStore';

type Schema = { values: { key: string; value: Uint8Array } };

/** Undefined once removed. */
type Sealed = Uint8Array | undefined;

const REMOVED = '';
const cipher = managedNonce(xchacha20poly1305);

/**
 * Synchronous, as MMKV is, over IndexedDB, which is not. Reads come from memory, and each change
 * waits in a localStorage journal until IndexedDB has it, so that a reload straight after keeps it.
 */
export class EncryptedStore implements KeyValueStore {
  static async open(id: string, key: Uint8Array): Promise<EncryptedStore> {
    const database = await openDB<Schema>(id, 1, {
      upgrade: (created) => void created.createObjectStore('values'),
    });
    const { store } = database.transaction('values');
    const [names, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
    const sealed = new Map(names.map((name, index) => [name, values[index]!]));
    const opened = new EncryptedStore(key, database, localStore(`journal/${id}`), sealed);
    opened.replayJournal();
    return opened;
  }

  static async erase(id: string): Promise<void> {
    // Removing takes no key.
    const store = await EncryptedStore.open(id, new Uint8Array());
    for (const name of store.keys()) store.remove(name);
  }

  private readonly unsaved = new Map<string, Sealed>();

  private constructor(
    private readonly key: Uint8Array,
    private readonly database: IDBPDatabase<Schema>,
    private readonly journal: KeyValueStore,
    private readonly sealed: Map<string, Uint8Array>,
  ) {}

  get(name: string): string | undefined {
    const value = this.sealed.get(name);
    return value && bytesToUtf8(cipher(this.key).decrypt(value));
  }

  set(name: string, value: string): void {
    this.change(name, cipher(this.key).encrypt(utf8ToBytes(value)));
  }

  remove(name: string): void {
    this.change(name, undefined);
  }

  keys(): string[] {
    return [...this.sealed.keys()];
  }

  trim(): void {}

  private replayJournal() {
    for (const name of this.journal.keys()) {
      const noted = this.journal.get(name) ?? REMOVED;
      this.change(name, noted === REMOVED ? undefined : base64.decode(noted));
    }
  }

  private change(name: string, value: Sealed) {
    if (value) this.sealed.set(name, value);
    else this.sealed.delete(name);
    if (this.unsaved.size === 0) queueMicrotask(() => void this.save());
    this.unsaved.set(name, value);
  }

  /** Runs before the browser can do anything else, a reload included. */
  private async save() {
    const changes = [...this.unsaved];
    this.unsaved.clear();
    try {
      for (const [name, value] of changes) {
        this.journal.set(name, value ? base64.encode(value) : REMOVED);
      }
    } catch {
      // The journal is full. Older notes must not be replayed over what IndexedDB is about to hold.
      for (const [name] of changes) this.journal.remove(name);
    }

    const transaction = this.database.transaction('values', 'readwrite');
    const requests = changes.map(([name, value]) =>
      value ? transaction.store.put(value, name) : transaction.store.delete(name),
    );
    transaction.commit();
    await Promise.all([...requests, transaction.done]);
    for (const [name, value] of changes) {
      if (this.sealed.get(name) === value) this.journal.remove(name);
    }
  }
}
