import crypto from 'node:crypto';
import { hashRaw } from '@node-rs/argon2';
import type { Crypto } from '../../app/src/core/ports/Crypto';
import { cipherOver } from '../../app/src/phone/cipher';

export const nodeCrypto: Crypto = {
  ...cipherOver(crypto),
  randomBytes: (length) => crypto.randomFillSync(new Uint8Array(length)),
  argon2id: async (password, salt, { memoryKiB, passes }) =>
    new Uint8Array(
      await hashRaw(password, {
        salt,
        memoryCost: memoryKiB,
        timeCost: passes,
        parallelism: 1,
        outputLen: 32,
      }),
    ),
};
