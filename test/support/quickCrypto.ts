import type { Crypto } from '../../app/src/core/ports/Crypto';
import { nodeCrypto } from './nodeCrypto';

/** Argon2id at a trifling cost, for tests that sign in many times. */
export const quickCrypto: Crypto = {
  ...nodeCrypto,
  argon2id: (password, salt) => nodeCrypto.argon2id(password, salt, { memoryKiB: 64, passes: 1 }),
};
