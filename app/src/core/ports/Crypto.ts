export interface Argon2Cost {
  memoryKiB: number;
  passes: number;
}

/** The primitives that are too slow in JavaScript on Hermes. */
export interface Crypto {
  randomBytes(length: number): Uint8Array;
  /** ChaCha20-Poly1305: the ciphertext, then its 16-byte tag. */
  seal(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** Null when the tag does not match. */
  open(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array): Uint8Array | null;
  x25519(scalar: Uint8Array, point: Uint8Array): Uint8Array;
  /** 32 bytes, on one lane. */
  argon2id(password: Uint8Array, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array>;
}
