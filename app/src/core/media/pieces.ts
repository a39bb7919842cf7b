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
 * Reads from `start` up to `end`, one piece ahead of the caller. Each piece is half as long as all
 * before it together. A player abandons its first request to fetch the index at the end of the
 * file, and faster growth would queue that request behind unused read-ahead.
 */
export function pieces(source: ByteSource, start = 0, end = source.size): NextPiece {
  const reads: Promise<Uint8Array>[] = [];
  let offset = start;
  return async () => {
    while (reads.length < 2 && offset < end) {
      const length = Math.min(Math.max((offset - start) / 2, SMALLEST), LARGEST);
      const until = Math.min(end, Math.floor((offset + length) / SMALLEST) * SMALLEST);
      reads.push(readAhead(source, offset, until - offset));
      offset = until;
    }
    return reads.shift() ?? null;
  };
}
