import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import type { Crypto } from '../core/ports/Crypto';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTES = 16;
/** What RFC 8410 puts before the 32 bytes of an X25519 key. */
const DER_PREFIXES = {
  pkcs8: hexToBytes('302e020100300506032b656e04220420'),
  spki: hexToBytes('302a300506032b656e032100'),
};

interface Cipher {
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type Settings = [typeof ALGORITHM, key: Uint8Array, nonce: Uint8Array, { authTagLength: number }];

interface NodeStyleCrypto {
  createCipheriv(...settings: Settings): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(...settings: Settings): Cipher & { setAuthTag(tag: Uint8Array): unknown };
  createPrivateKey(key: unknown): object;
  createPublicKey(key: unknown): object;
  diffieHellman(keys: { privateKey: unknown; publicKey: unknown }): Uint8Array | void;
}

const der = (type: keyof typeof DER_PREFIXES, key: Uint8Array) => ({
  key: concatBytes(DER_PREFIXES[type], key),
  format: 'der',
  type,
});

/** Over Node's API, which react-native-quick-crypto shares, so that tests run this very code. */
export function cipherOver(library: NodeStyleCrypto): Pick<Crypto, 'seal' | 'open' | 'x25519'> {
  return {
    seal(key, nonce, plaintext) {
      const cipher = library.createCipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },
    open(key, nonce, sealed) {
      if (sealed.length < TAG_BYTES) return null;
      const decipher = library.createDecipheriv(ALGORITHM, key, nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const plaintext = decipher.update(sealed.subarray(0, -TAG_BYTES));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
    x25519(scalar, point) {
      const secret = library.diffieHellman({
        privateKey: library.createPrivateKey(der('pkcs8', scalar)),
        publicKey: library.createPublicKey(der('spki', point)),
      });
      if (!secret) throw new Error('The key exchange gave no secret.');
      return new Uint8Array(secret);
    },
  };
}
