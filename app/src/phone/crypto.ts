import QuickCrypto from 'react-native-quick-crypto';
import type { Crypto } from '../core/ports/Crypto';
import { cipherOver } from './cipher';

export const crypto: Crypto = {
  ...cipherOver(QuickCrypto),
  randomBytes: (length) => QuickCrypto.randomFillSync(new Uint8Array(length)),
  argon2id: (message, nonce, { memoryKiB, passes }) =>
    new Promise((resolve, reject) =>
      QuickCrypto.argon2(
        'argon2id',
        { message, nonce, memory: memoryKiB, passes, parallelism: 1, tagLength: 32 },
        (error, hash) => (error ? reject(error) : resolve(new Uint8Array(hash))),
      ),
    ),
};
