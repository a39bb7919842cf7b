import type { ByteSource } from '../ports/ByteSource';

/** One encrypted chunk. Pieces end on multiples of it, so that no chunk is fetched twice. */
const SMALLEST = 64 * 1024;
const LARGEST = 16 * SMALLEST;

/** Null once there are no more. To stop early, just stop calling it. */
export type NextPiece = () => Promise<Uint8Array | null>;

/** Starts a read that may never be awaited, so that its failure matters only if it is. */
export function readAhead(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  const read = source.read(offset, length);
  read.catch(() => undefined);
  return read;
}

/**
 * Reads from `start` up to `end`, one piece ahead of the caller. The pieces begin small, for a
 * quick first frame and a cheap seek, and double until round trips no longer matter.
 */
export function pieces(source: ByteSource, start = 0, end = source.size): NextPiece {
  const reads: Promise<Uint8Array>[] = [];
  let offset = start;
  let length = SMALLEST;
  return async () => {
    while (reads.length < 2 && offset < end) {
      const until = Math.min(end, offset - (offset % SMALLEST) + length);
      reads.push(readAhead(source, offset, until - offset));
      offset = until;
      length = Math.min(2 * length, LARGEST);
    }
    return reads.shift() ?? null;
  };
}
