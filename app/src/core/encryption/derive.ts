import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A 32-byte key for one purpose. Stored data depends on each label, so none may change. */
export function deriveKey(secret: Uint8Array, label: string, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, utf8ToBytes(`video-diary/v1/${label}`), 32);
}

export const storeKey = (root: Uint8Array): Uint8Array => deriveKey(root, 'store');

/** Names a store, and its folder, after its key, so that a wrong key can never open and wipe it. */
export const fingerprint = (key: Uint8Array): string =>
  bytesToHex(deriveKey(key, 'fingerprint').subarray(0, 16));
