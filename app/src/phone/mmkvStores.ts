import { base64 } from '@scure/base';
import { createMMKV, deleteMMKV, type Configuration, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore, Stores } from '../core/ports/Stores';

/** MMKV takes its key as text and reads 32 characters of it, which in base64 hold 24 bytes. */
const KEY_BYTES = 24;

const PAGE_BYTES = 16_384;

/**
 * MMKV's own trim skips a file of one page, and otherwise leaves old bytes in up to as much free space
 * as it has data. Filling that space is the only way to cover them.
 */
function scrub(mmkv: MMKV): void {
  mmkv.trim();
  try {
    mmkv.set('filler', new ArrayBuffer(mmkv.byteSize + PAGE_BYTES));
  } catch {
    // A full phone must still be able to delete. The next deletion covers this one too.
    return;
  }
  mmkv.remove('filler');
  mmkv.trim();
}

export function mmkvStores(): Stores {
  const opened = new Map<string, MMKV>();

  function open(configuration: Configuration): KeyValueStore {
    // The default strategy answers one damaged bit by discarding every value.
    const mmkv =
      opened.get(configuration.id) ??
      createMMKV({ ...configuration, recoveryStrategy: 'recover-on-error' });
    opened.set(configuration.id, mmkv);
    return {
      get: (key) => mmkv.getString(key),
      set: (key, value) => mmkv.set(key, value),
      remove: (key) => void mmkv.remove(key),
      keys: () => mmkv.getAllKeys(),
      trim: () => scrub(mmkv),
    };
  }

  return {
    // Opened when it is used, where a failure is caught, so that it cannot stop the app from starting.
    get plain() {
      return open({ id: 'settings' });
    },
    openEncrypted: async (id, key) =>
      open({
        id,
        encryptionType: 'AES-256',
        encryptionKey: base64.encode(key.subarray(0, KEY_BYTES)),
      }),
    async erase(id) {
      // Deleting an open store frees memory that the library's own listeners go on using.
      const mmkv = opened.get(id);
      if (mmkv) mmkv.clearAll();
      else deleteMMKV(id);
    },
  };
}
