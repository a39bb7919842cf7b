import { concatBytes } from '@noble/hashes/utils.js';
import type { ByteSource } from '../ports/ByteSource';
import type { Crypto } from '../ports/Crypto';
import type { OnChunk } from '../ports/MediaStore';
import { HEADER_BYTES, type AgeHeader } from './AgeHeaders';
import { unreadable } from './unreadable';

const CHUNK = 64 * 1024;
const TAG = 16;
const SEALED_CHUNK = CHUNK + TAG;

/** The age file of `plain`, made as it is read. One header must never serve two different sources. */
export function encrypted(plain: ByteSource, header: AgeHeader, crypto: Crypto): ByteSource {
  const count = Math.max(1, Math.ceil(plain.size / CHUNK));
  const size = HEADER_BYTES + plain.size + count * TAG;
  return assembled(size, async (start, end, place) => {
    place(header.bytes, 0);
    if (end <= HEADER_BYTES) return;
    const first = Math.max(0, Math.floor((start - HEADER_BYTES) / SEALED_CHUNK));
    const until = Math.ceil((end - HEADER_BYTES) / SEALED_CHUNK);
    const length = Math.min(until * CHUNK, plain.size) - first * CHUNK;
    const bytes = await plain.read(first * CHUNK, length);
    if (bytes.length !== length) throw new Error('The file changed while it was being read.');
    for (let index = first; index < until; index++) {
      const chunk = nth(bytes, index - first, CHUNK);
      place(crypto.seal(header.payloadKey, nonce(index, count), chunk), sealedOffset(index));
    }
  });
}

/** The contents of an age file. Opens the last chunk first, as only that vouches for the size. */
export async function decrypted(
  file: ByteSource,
  header: AgeHeader,
  crypto: Crypto,
): Promise<ByteSource> {
  const count = Math.max(1, Math.ceil((file.size - HEADER_BYTES) / SEALED_CHUNK));
  const last = count - 1;
  const open = (sealed: Uint8Array, index: number) => {
    const chunk = crypto.open(header.payloadKey, nonce(index, count), sealed);
    if (!chunk) throw unreadable('damaged');
    return chunk;
  };
  const lastChunk = open(await file.read(sealedOffset(last), SEALED_CHUNK), last);

  return assembled(last * CHUNK + lastChunk.length, async (start, end, place) => {
    place(lastChunk, last * CHUNK);
    const first = Math.floor(start / CHUNK);
    const until = Math.min(Math.ceil(end / CHUNK), last);
    const bytes = await file.read(sealedOffset(first), (until - first) * SEALED_CHUNK);
    for (let index = first; index < until; index++) {
      place(open(nth(bytes, index - first, SEALED_CHUNK), index), index * CHUNK);
    }
  });
}

/**
 * Decrypts an age file while it downloads, and passes each authenticated chunk except the last to
 * `onPlaintext`. It stops at invalid data without throwing: `decrypted` reports that afterwards.
 */
export function createStreamDecryptor(
  openHeader: (bytes: Uint8Array) => AgeHeader,
  crypto: Crypto,
  onPlaintext: OnChunk,
): OnChunk {
  let buffer: Uint8Array = new Uint8Array(0);
  let header: AgeHeader | undefined;
  let index = 0;
  let hasFailed = false;

  function decryptBuffer(): void {
    if (!header) {
      if (buffer.length < HEADER_BYTES) return;
      header = openHeader(buffer.subarray(0, HEADER_BYTES));
      buffer = buffer.subarray(HEADER_BYTES);
    }
    // A chunk is known not to be the last only once a byte follows it.
    while (buffer.length > SEALED_CHUNK) {
      const sealed = buffer.subarray(0, SEALED_CHUNK);
      const plaintext = crypto.open(header.payloadKey, nonce(index++, Infinity), sealed);
      if (!plaintext) throw unreadable('damaged');
      onPlaintext(plaintext);
      buffer = buffer.subarray(SEALED_CHUNK);
    }
  }

  return (ciphertext) => {
    if (hasFailed) return;
    buffer = concatBytes(buffer, ciphertext);
    try {
      decryptBuffer();
    } catch {
      hasFailed = true;
    }
  };
}

/** Puts bytes at their offset in the whole. Whatever falls outside the current read is dropped. */
type Place = (bytes: Uint8Array, offset: number) => void;

/** A source whose reads can begin and end anywhere, though `fill` deals only in whole chunks. */
function assembled(
  size: number,
  fill: (start: number, end: number, place: Place) => Promise<void>,
): ByteSource {
  return {
    size,
    async read(start, length) {
      const end = Math.min(start + length, size);
      if (end <= start) return new Uint8Array(0);
      const result = new Uint8Array(end - start);
      await fill(start, end, (bytes, offset) => {
        const from = Math.max(start, offset);
        if (from < end) result.set(bytes.subarray(from - offset, end - offset), from - start);
      });
      return result;
    },
  };
}

const sealedOffset = (index: number) => HEADER_BYTES + index * SEALED_CHUNK;

const nth = (bytes: Uint8Array, index: number, length: number) =>
  bytes.subarray(index * length, (index + 1) * length);

/** An 11-byte counter, then a byte that marks the last chunk. */
function nonce(index: number, count: number): Uint8Array {
  const bytes = new Uint8Array(12);
  new DataView(bytes.buffer).setUint32(7, index);
  bytes[11] = index === count - 1 ? 1 : 0;
  return bytes;
}
