import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../core/ports/Keychain';

/** The default class throws while the phone is locked, and travels to other phones in a backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  async remove(key) {
    await SecureStore.deleteItemAsync(key, OPTIONS);
    // On iOS a failed removal resolves too.
    if ((await keychain.get(key)) !== null) throw new Error('The keychain kept a removed value.');
  },
};
