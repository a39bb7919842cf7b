/** Any call can throw, and after damage a value can be missing, stale or garbled. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Rewrites the file, which until then still holds removed and replaced values. */
  trim(): void;
}

export interface Stores {
  /** Not encrypted: only for this phone's settings, never for an address or anything from a diary. */
  readonly plain: KeyValueStore;
  /** A wrong key opens as an empty store and one write wipes it, so `id` must depend on the 32-byte key. */
  openEncrypted(id: string, key: Uint8Array): Promise<KeyValueStore>;
  erase(id: string): Promise<void>;
}
