import { createCipheriv, createHash } from 'node:crypto';
import { bytesSource } from '../../app/src/core/media/bytesSource';
import { copy } from '../../app/src/core/media/copy';
import type { ByteSource } from '../../app/src/core/ports/ByteSource';

/** Bytes that look random and are the same for the same seed. */
export function noise(length: number, seed = 0) {
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  return new Uint8Array(stream.update(Buffer.alloc(length)));
}

/** Compare these: a deep comparison of megabytes takes seconds. */
export const digest = (bytes: Uint8Array) =>
  `${bytes.length} bytes, ${createHash('sha256').update(bytes).digest('hex')}`;

/** A file to upload, which notes each read as `[offset, length]`. */
export function fileOf(bytes: Uint8Array, version = 'first') {
  const reads: [number, number][] = [];
  const read = (offset: number, length: number) => {
    reads.push([offset, length]);
    return bytesSource(bytes).read(offset, length);
  };
  return { size: bytes.length, version, reads, read };
}

export async function readAll(source: ByteSource) {
  const pieces: Uint8Array[] = [];
  await copy(source, async (piece) => void pieces.push(piece));
  return new Uint8Array(Buffer.concat(pieces));
}
