import { bech32 } from '@scure/base';
import { deriveKey } from './derive';

/** The X25519 secret that every file of the account is addressed to. */
export const identityKey = (root: Uint8Array): Uint8Array => deriveKey(root, 'age-identity');

/** What `age --decrypt --identity` takes. It opens the whole backup, and reveals no other key. */
export const ageIdentity = (root: Uint8Array): string =>
  bech32.encodeFromBytes('age-secret-key-', identityKey(root)).toUpperCase();
