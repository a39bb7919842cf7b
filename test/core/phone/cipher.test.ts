import crypto from 'node:crypto';
import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { expect, test } from 'vitest';
import { cipherOver } from '../../../app/src/phone/cipher';

const cipher = cipherOver(crypto);

/** A view into the middle of a larger buffer, as the chunks of a file are. */
const view = (length: number, seed: number) =>
  Uint8Array.from({ length: length + 10 }, (_, at) => at * seed).subarray(5, 5 + length);

const key = view(32, 3);
const nonce = view(12, 5);

test.each([0, 1, 65_536])('seals %i bytes as an independent implementation does', (length) => {
  const plaintext = view(length, 7);
  const sealed = cipher.seal(key, nonce, plaintext);
  expect(sealed).toEqual(chacha20poly1305(key, nonce).encrypt(plaintext));
  expect(cipher.open(key, nonce, sealed)).toEqual(plaintext);
});

test('refuses sealed bytes that were altered or cut anywhere', () => {
  const sealed = cipher.seal(key, nonce, view(20, 7));
  sealed.forEach((byte, at) => {
    expect(cipher.open(key, nonce, sealed.with(at, byte ^ 1))).toBeNull();
    expect(cipher.open(key, nonce, sealed.subarray(0, at))).toBeNull();
  });
});

test('agrees on an X25519 secret with an independent implementation', () => {
  const point = x25519.getPublicKey(view(32, 11));
  expect(cipher.x25519(key, point)).toEqual(x25519.scalarMult(key, point));
});
