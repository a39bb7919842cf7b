import { listPage, mediaRoutes } from '@diary/protocol';
import { UploadNotes } from '../core/media/UploadNotes';
import type { Bearer } from '../core/ports/Backend';
import type { ByteSource, VersionedSource } from '../core/ports/ByteSource';
import {
  MediaError,
  type MediaErrorCode,
  type MediaStore,
  type OnChunk,
  type OnProgress,
  type SmallFile,
  type StoredFile,
} from '../core/ports/MediaStore';
import type { KeyValueStore } from '../core/ports/Stores';
import {
  headerOf,
  HttpError,
  httpTo,
  jsonOf,
  nullOn,
  withBearer,
  type Fetch,
  type Http,
} from './http';
import { openRemoteFile } from './openRemoteFile';
import { TusUpload } from './TusUpload';

export class HttpMediaStore implements MediaStore {
  private readonly http: Http;
  private readonly notes: UploadNotes;

  constructor(
    private readonly address: string,
    bearer: Bearer,
    memory: KeyValueStore,
    fetch: Fetch,
  ) {
    this.http = withBearer(httpTo(address, fetch), bearer);
    this.notes = new UploadNotes(memory, 'tus-upload');
  }

  put(
    path: string,
    file: VersionedSource,
    onProgress: OnProgress,
    signal?: AbortSignal,
  ): Promise<void> {
    return this.call(signal, (http) =>
      new TusUpload(http, this.notes, path, file, onProgress).run(),
    );
  }

  /** Holds no token, so it serves only a request that brings its owner's. */
  async getUrl(path: string): Promise<string> {
    return this.address + route(path);
  }

  async delete(path: string, signal?: AbortSignal): Promise<void> {
    this.notes.forget(path);
    const reply = await this.call(signal, (http) => http({ method: 'DELETE', path: route(path) }));
    if (reply.status !== 204) throw new MediaError('network');
  }

  list(prefix: string, signal?: AbortSignal): Promise<StoredFile[]> {
    return this.call(signal, async (http) => {
      const firstPage = `${mediaRoutes.files}?prefix=${encodeURIComponent(prefix)}`;
      const pages: StoredFile[][] = [];
      for (let path = firstPage; ;) {
        const { files, next } = jsonOf(await http({ method: 'GET', path }), listPage);
        pages.push(files);
        if (next === null) return pages.flat();
        path = `${firstPage}&after=${encodeURIComponent(next)}`;
      }
    });
  }

  async open(path: string, signal?: AbortSignal): Promise<ByteSource> {
    const file = await this.call(signal, (http) => openRemoteFile(http, route(path)));
    return { size: file.size, read: (...range) => file.read(...range).catch(asMediaError) };
  }

  read(
    path: string,
    knownEtag: string | null,
    signal?: AbortSignal,
    onChunk?: OnChunk,
  ): Promise<SmallFile | 'unchanged' | 'absent'> {
    return this.call(signal, async (http) => {
      const headers = knownEtag === null ? undefined : { 'If-None-Match': knownEtag };
      const reading = http({ method: 'GET', path: route(path), headers, onChunk });
      const reply = await reading.catch(nullOn('not-found'));
      if (!reply) return 'absent';
      if (reply.status === 304) return 'unchanged';
      return { bytes: reply.bytes, etag: headerOf(reply, 'ETag') };
    });
  }

  write(
    path: string,
    bytes: Uint8Array,
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<string> {
    const headers = {
      'Content-Type': 'application/octet-stream',
      ...(etag === null ? { 'If-None-Match': '*' } : { 'If-Match': etag }),
    };
    return this.call(signal, async (http) =>
      headerOf(await http({ method: 'PUT', path: route(path), headers, bytes }), 'ETag'),
    );
  }

  /** Every request that `work` makes is cancelled by `signal`, and fails with a `MediaError`. */
  private call<T>(signal: AbortSignal | undefined, work: (http: Http) => Promise<T>): Promise<T> {
    return work((request) => this.http({ ...request, signal })).catch(asMediaError);
  }
}

const route = (path: string) =>
  [mediaRoutes.files, ...path.split('/').map(encodeURIComponent)].join('/');

const mediaCodes: Partial<Record<HttpError['code'], MediaErrorCode>> = {
  unauthorized: 'unauthorized',
  'signed-out': 'unauthorized',
  'account-deleted': 'unauthorized',
  forbidden: 'forbidden',
  'not-found': 'not-found',
  'precondition-failed': 'conflict',
  'too-large': 'too-large',
  'quota-exceeded': 'quota-exceeded',
  network: 'network',
  cancelled: 'cancelled',
};

/** An error from the caller's own file or callback passes through as it is. */
function asMediaError(error: unknown): never {
  throw error instanceof HttpError
    ? new MediaError(mediaCodes[error.code] ?? 'unavailable')
    : error;
}
