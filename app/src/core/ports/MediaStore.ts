import type { ByteSource, VersionedSource } from './ByteSource';

export type MediaErrorCode =
  /** Still refused after one refresh. */
  | 'unauthorized'
  | 'forbidden'
  | 'not-found'
  | 'quota-exceeded'
  | 'too-large'
  /** The connection failed or timed out, or something other than our server answered. */
  | 'network'
  /** The server could not do it just now. */
  | 'unavailable'
  /** An upload kept losing its place. */
  | 'retry-limit-exceeded'
  /** The file is no longer the version that the caller read. */
  | 'conflict'
  /** The file is cut, altered, from another path or not encrypted. */
  | 'unreadable'
  | 'cancelled';

export class MediaError extends Error {
  constructor(
    readonly code: MediaErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}

export interface StoredFile {
  path: string;
  /** As the server holds it, encrypted. */
  size: number;
}

export interface SmallFile {
  bytes: Uint8Array;
  etag: string;
}

/** `confirmed` counts the bytes that the store durably holds. Throwing stops the upload with that error. */
export type OnProgress = (confirmed: number, total: number) => void;

/** Receives consecutive chunks from the start of a file, and may not get them all. Must not throw. */
export type OnChunk = (chunk: Uint8Array) => void;

/** Every failure of the store is a `MediaError`. */
export interface MediaStore {
  /** Resumes an earlier upload of the same version. Reports progress before each part and at the end. */
  put(
    path: string,
    file: VersionedSource,
    onProgress: OnProgress,
    signal?: AbortSignal,
  ): Promise<void>;
  /** An address for streaming, which works for nobody else, until `signal` aborts. */
  getUrl(path: string, contentType: string, signal: AbortSignal): Promise<string>;
  /** Also drops a partial upload. Succeeds when there is nothing to remove. */
  delete(path: string, signal?: AbortSignal): Promise<void>;
  /** Every finished file, however many pages that takes. */
  list(prefix: string, signal?: AbortSignal): Promise<StoredFile[]>;
  /** For ranged reads, which `signal` also cancels. */
  open(path: string, signal?: AbortSignal): Promise<ByteSource>;
  /** Reads a small file whole, unless it still has `knownEtag`. `onChunk` is called as it arrives. */
  read(
    path: string,
    knownEtag: string | null,
    signal?: AbortSignal,
    onChunk?: OnChunk,
  ): Promise<SmallFile | 'unchanged' | 'absent'>;
  /** Writes a small file only if it still has `etag` (null: only if absent), and gives the new one. */
  write(
    path: string,
    bytes: Uint8Array,
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<string>;
}
