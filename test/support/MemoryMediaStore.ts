import { isOwnPath, UPLOAD_PART_BYTES, userPrefix } from '@diary/protocol';
import type { VersionedSource } from '../../app/src/core/ports/ByteSource';
import {
  MediaError,
  type MediaErrorCode,
  type MediaStore,
  type OnChunk,
  type OnProgress,
  type SmallFile,
} from '../../app/src/core/ports/MediaStore';

/** The server's store as a map keyed by path. It needs nothing of Node, so a browser can use it. */
export class MemoryMediaStore implements MediaStore {
  readonly files = new Map<string, SmallFile>();
  /** Uploads that have begun and not finished. */
  readonly partial = new Map<string, { version: string; bytes: Uint8Array; offset: number }>();
  /** While set, `put` fails with this code before its next part. */
  refusesUploads: MediaErrorCode | null = null;
  /** While set, every call fails with this code. */
  refusesAll: MediaErrorCode | null = null;
  partBytes = UPLOAD_PART_BYTES;

  /** Given a user, it refuses every path but theirs. */
  constructor(private readonly userId?: string) {}

  async put(path: string, file: VersionedSource, onProgress: OnProgress, signal?: AbortSignal) {
    this.admit(signal, path);
    const { size, version } = file;
    if (this.partial.get(path)?.version !== version) {
      this.partial.set(path, { version, bytes: new Uint8Array(size), offset: 0 });
    }
    const upload = this.partial.get(path)!;
    let { offset } = upload;
    do {
      onProgress(offset, size);
      const part = await file.read(offset, this.partBytes);
      this.admit(signal);
      if (this.refusesUploads) throw new MediaError(this.refusesUploads);
      if (this.partial.get(path) !== upload) throw new MediaError('retry-limit-exceeded');
      upload.bytes.set(part, offset);
      upload.offset = offset += part.length;
    } while (offset < size);
    this.partial.delete(path);
    this.store(path, upload.bytes);
    onProgress(size, size);
  }

  async getUrl(path: string, _contentType: string, signal: AbortSignal) {
    await this.open(path, signal);
    return `memory:${path}`;
  }

  async delete(path: string, signal?: AbortSignal) {
    this.admit(signal, path);
    this.files.delete(path);
    this.partial.delete(path);
  }

  async list(prefix: string, signal?: AbortSignal) {
    this.admit(signal);
    if (this.userId && !prefix.startsWith(userPrefix(this.userId))) {
      throw new MediaError('forbidden');
    }
    return [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, { bytes }]) => ({ path, size: bytes.length }))
      .sort((a, b) => (a.path < b.path ? -1 : 1));
  }

  async open(path: string, signal?: AbortSignal) {
    const current = () => {
      this.admit(signal, path);
      const file = this.files.get(path);
      if (!file) throw new MediaError('not-found');
      return file;
    };
    const { bytes, etag } = current();
    return {
      size: bytes.length,
      read: async (offset: number, length: number) => {
        if (current().etag !== etag) throw new MediaError('conflict');
        return bytes.slice(offset, offset + length);
      },
    };
  }

  async read(path: string, knownEtag: string | null, signal?: AbortSignal, onChunk?: OnChunk) {
    this.admit(signal, path);
    const file = this.files.get(path);
    if (!file) return 'absent' as const;
    if (file.etag === knownEtag) return 'unchanged' as const;
    onChunk?.(file.bytes.slice());
    return { bytes: file.bytes.slice(), etag: file.etag };
  }

  async write(path: string, bytes: Uint8Array, etag: string | null, signal?: AbortSignal) {
    this.admit(signal, path);
    if ((this.files.get(path)?.etag ?? null) !== etag) throw new MediaError('conflict');
    return this.store(path, new Uint8Array(bytes));
  }

  /** Puts a file in place under a new ETag, as the operator could. */
  store(path: string, bytes: Uint8Array) {
    const etag = `"${Math.random()}"`;
    this.files.set(path, { bytes, etag });
    return etag;
  }

  private admit(signal?: AbortSignal, path?: string) {
    if (signal?.aborted) throw new MediaError('cancelled');
    if (this.refusesAll) throw new MediaError(this.refusesAll);
    if (this.userId && path !== undefined && !isOwnPath(this.userId, path)) {
      throw new MediaError('forbidden');
    }
  }
}
