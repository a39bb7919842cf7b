import { concatBytes } from '@noble/hashes/utils.js';
import type { Crypto } from '../core/ports/Crypto';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTES = 16;

interface Cipher {
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

type Settings = [typeof ALGORITHM, key: Uint8Array, nonce: Uint8Array, { authTagLength: number }];

interface NodeStyleCiphers {
  createCipheriv(...settings: Settings): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(...settings: Settings): Cipher & { setAuthTag(tag: Uint8Array): unknown };
}

/** Over Node's API, which react-native-quick-crypto shares, so that tests run this very code. */
export function cipherOver(library: NodeStyleCiphers): Pick<Crypto, 'seal' | 'open'> {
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
  };
}
