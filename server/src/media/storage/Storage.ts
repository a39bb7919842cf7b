import type { Readable } from 'node:stream';

/** How far a file has got. The database keeps this, so any replica can go on from it. */
export interface Progress {
  received: number;
  /** The storage's own notes on what it has been given. */
  receipts: string[];
}

export interface StorageEntry {
  key: string;
  size: number;
  modifiedAtMs: number;
}

/** The storage answered, and does not have the bytes. */
export class BytesMissing extends Error {
  override name = 'BytesMissing';
}

/** Holds bytes under keys. Each key is written once, from start to end, and then only read. */
export interface Storage {
  begin(key: string): Promise<Progress>;
  /** Durably adds as much of `body` as it can keep, to a file that will be `size` long. */
  append(key: string, size: number, from: Progress, body: Readable): Promise<Progress>;
  /** Durably puts the file in place. Until then it is neither read nor listed. */
  finish(key: string, progress: Progress): Promise<void>;
  /** Whether the file is durably in place, at that size. */
  isFinished(key: string, size: number): Promise<boolean>;
  /** From `start` to `end`, both included. Rejects with `BytesMissing` if the file is shorter. */
  read(key: string, start: number, end: number): Promise<Readable>;
  /** The finished files in and below `directory`. */
  list(directory: string): AsyncIterable<StorageEntry>;
  /** The keys of the unfinished files in and below `directory`. */
  listUnfinished(directory: string): AsyncIterable<string>;
  /** Removes a key, or a folder if it ends in a slash, finished or not. Safe to repeat. */
  remove(keyOrFolder: string): Promise<void>;
  /** Rejects if the storage cannot be reached. */
  check(): Promise<void>;
}
