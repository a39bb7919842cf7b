import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import { deriveKey } from '../encryption/derive';
import { AccountError, type Secret } from '../ports/AuthService';
import type { Crypto } from '../ports/Crypto';

const KEY_BYTES = 16;
const CHECKSUM_BYTES = 4;

const withChecksum = (key: Uint8Array) =>
  concatBytes(key, deriveKey(key, 'recovery-checksum').subarray(0, CHECKSUM_BYTES));

export const newRecoveryKey = (crypto: Crypto): Uint8Array => crypto.randomBytes(KEY_BYTES);

/** Eight groups of four, in an alphabet that forgives handwriting: O reads as 0, I and L as 1. */
export const writeRecoveryCode = (key: Uint8Array): string =>
  base32crockford.encode(withChecksum(key)).replace(/.{4}(?!$)/g, '$&-');

/** Refuses a mistyped code on the phone, so that a slip never counts as a guess on the server. */
export function readRecoveryCode(typed: string): Secret {
  const characters = typed.normalize('NFKC').replace(/[^a-z\d]/gi, '');
  if (/^[^u]{32}$/i.test(characters)) {
    const bytes = base32crockford.decode(characters);
    const key = bytes.slice(0, KEY_BYTES);
    if (equalBytes(bytes, withChecksum(key))) return { kind: 'recovery', key };
  }
  throw new AccountError('bad-recovery-code');
}
