import { normaliseEmail, type Credential, type SetSlotRequest } from '@diary/protocol';
import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { deriveKey } from '../encryption/derive';
import type { Secret } from '../ports/AuthService';
import type { Crypto } from '../ports/Crypto';

/** Fixed in the app, so that a server cannot ask for a hash that is cheaper to guess. */
const PASSWORD_COST = { memoryKiB: 64 * 1024, passes: 5 };
const NONCE_BYTES = 12;
const MARK_BYTES = 16;

interface SlotKeys {
  /** Sent to the server, and unwraps nothing. */
  proof: string;
  /** Never sent. */
  wrappingKey: Uint8Array;
}

export const passwordSecret = (email: string, password: string): Secret => ({
  kind: 'password',
  email,
  password,
});

export async function slotKeys(crypto: Crypto, secret: Secret): Promise<SlotKeys> {
  const key =
    secret.kind === 'password'
      ? await crypto.argon2id(
          utf8ToBytes(secret.password.normalize('NFKC')),
          deriveKey(utf8ToBytes(normaliseEmail(secret.email)), 'password-salt'),
          PASSWORD_COST,
        )
      : secret.key;
  return {
    proof: base64urlnopad.encode(deriveKey(key, `slot/${secret.kind}/proof`)),
    wrappingKey: deriveKey(key, `slot/${secret.kind}/wrap`),
  };
}

export const credentialFor = (secret: Secret, proof: string): Credential =>
  secret.kind === 'device'
    ? { kind: secret.kind, proof, deviceId: secret.deviceId }
    : { kind: secret.kind, proof };

/** Its wrapping is the sealed root, then a mark that only a holder of the root can make. */
export async function makeSlot(
  crypto: Crypto,
  root: Uint8Array,
  secret: Secret,
): Promise<SetSlotRequest['slot']> {
  const { proof, wrappingKey } = await slotKeys(crypto, secret);
  const sealed = seal(crypto, wrappingKey, root);
  const wrappedRoot = base64urlnopad.encode(concatBytes(sealed, mark(root, sealed)));
  return secret.kind === 'recovery'
    ? { kind: secret.kind, proof, wrappedRoot, sealedCode: sealCode(crypto, root, secret.key) }
    : { kind: secret.kind, proof, wrappedRoot };
}

/** Null when the key is wrong or the wrapping is damaged. */
export function unwrapRoot(
  crypto: Crypto,
  wrappingKey: Uint8Array,
  wrappedRoot: string,
): Uint8Array | null {
  return open(crypto, wrappingKey, bytesOf(wrappedRoot).subarray(0, -MARK_BYTES));
}

/** Lets a phone follow a password that was changed elsewhere, without taking the server's word. */
export function isWrappingOf(root: Uint8Array, wrappedRoot: string): boolean {
  const bytes = bytesOf(wrappedRoot);
  return equalBytes(bytes.subarray(-MARK_BYTES), mark(root, bytes.subarray(0, -MARK_BYTES)));
}

/** The recovery key under the root, so that any signed-in phone can show the code. */
export const sealCode = (crypto: Crypto, root: Uint8Array, key: Uint8Array): string =>
  base64urlnopad.encode(seal(crypto, codeKey(root), key));

export const openCode = (crypto: Crypto, root: Uint8Array, sealed: string): Uint8Array | null =>
  open(crypto, codeKey(root), bytesOf(sealed));

const codeKey = (root: Uint8Array) => deriveKey(root, 'recovery-code');

const mark = (root: Uint8Array, sealed: Uint8Array) =>
  deriveKey(root, 'wrapping-mark', sealed).subarray(0, MARK_BYTES);

function seal(crypto: Crypto, key: Uint8Array, plaintext: Uint8Array) {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  return concatBytes(nonce, crypto.seal(key, nonce, plaintext));
}

function open(crypto: Crypto, key: Uint8Array, sealed: Uint8Array) {
  if (sealed.length <= NONCE_BYTES) return null;
  return crypto.open(key, sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES));
}

/** Text that is not base64url holds no bytes, so it fails like any other damage. */
function bytesOf(text: string) {
  try {
    return base64urlnopad.decode(text);
  } catch {
    return new Uint8Array();
  }
}
