import type { KeyValueStore } from '../../app/src/core/ports/Stores';

/** One corner of localStorage, which is synchronous but holds only about 5 MB. */
export function localStore(name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    trim() {},
  };
}
