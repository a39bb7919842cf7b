import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { randomBytes } from '@noble/ciphers/utils.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { argon2id } from 'hash-wasm';
import type { Crypto } from '../../app/src/core/ports/Crypto';

export const browserCrypto: Crypto = {
  randomBytes,
  seal: (key, nonce, plaintext) => chacha20poly1305(key, nonce).encrypt(plaintext),
  open(key, nonce, sealed) {
    try {
      return chacha20poly1305(key, nonce).decrypt(sealed);
    } catch {
      return null;
    }
  },
  x25519: x25519.scalarMult,
  argon2id: (password, salt, { memoryKiB, passes }) =>
    argon2id({
      password,
      salt,
      memorySize: memoryKiB,
      iterations: passes,
      parallelism: 1,
      hashLength: 32,
      outputType: 'binary',
    }),
};
