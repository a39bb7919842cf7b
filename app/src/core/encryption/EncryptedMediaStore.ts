import { base64 } from '@scure/base';
import { bytesSource } from '../media/bytesSource';
import { UploadNotes } from '../media/UploadNotes';
import type { ByteSource, VersionedSource } from '../ports/ByteSource';
import type { MediaStore, OnChunk, OnProgress, SmallFile, StoredFile } from '../ports/MediaStore';
import type { Ports } from '../ports/Ports';
import type { KeyValueStore } from '../ports/Stores';
import { AgeHeaders, HEADER_BYTES, type AgeHeader } from './AgeHeaders';
import { createStreamDecryptor, decrypted, encrypted } from './agePayload';

/** Encrypts all that goes into `inner`, under the same paths, and accepts nothing else back. */
export class EncryptedMediaStore implements MediaStore {
  private readonly headers: AgeHeaders;
  private readonly notes: UploadNotes;

  constructor(
    private readonly inner: MediaStore,
    root: Uint8Array,
    memory: KeyValueStore,
    private readonly ports: Pick<Ports, 'crypto' | 'streams'>,
  ) {
    this.headers = new AgeHeaders(root, ports.crypto);
    this.notes = new UploadNotes(memory, 'age-header');
  }

  async put(
    path: string,
    file: VersionedSource,
    onProgress: OnProgress,
    signal?: AbortSignal,
  ): Promise<void> {
    const header = this.earlierHeader(path, file) ?? this.headers.create(path);
    // As the version, a new header also keeps `inner` from resuming what an old one began.
    const version = base64.encode(header.bytes);
    this.notes.remember(path, file, version);
    await this.inner.put(
      path,
      { ...encrypted(file, header, this.ports.crypto), version },
      (confirmed, total) => onProgress(Math.floor((confirmed / total) * file.size), file.size),
      signal,
    );
    this.notes.forget(path);
  }

  async getUrl(path: string, contentType: string, signal: AbortSignal): Promise<string> {
    return this.ports.streams.serve(await this.open(path, signal), contentType, signal);
  }

  delete(path: string, signal?: AbortSignal): Promise<void> {
    this.notes.forget(path);
    return this.inner.delete(path, signal);
  }

  list(prefix: string, signal?: AbortSignal): Promise<StoredFile[]> {
    return this.inner.list(prefix, signal);
  }

  async open(path: string, signal?: AbortSignal): Promise<ByteSource> {
    return this.decrypt(path, await this.inner.open(path, signal));
  }

  async read(
    path: string,
    knownEtag: string | null,
    signal?: AbortSignal,
    onChunk?: OnChunk,
  ): Promise<SmallFile | 'unchanged' | 'absent'> {
    const openHeader = (bytes: Uint8Array): AgeHeader => this.headers.open(path, bytes);
    const decryptor = onChunk && createStreamDecryptor(openHeader, this.ports.crypto, onChunk);
    const file = await this.inner.read(path, knownEtag, signal, decryptor);
    if (typeof file === 'string') return file;
    const plain = await this.decrypt(path, bytesSource(file.bytes));
    return { bytes: await plain.read(0, plain.size), etag: file.etag };
  }

  async write(
    path: string,
    bytes: Uint8Array,
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<string> {
    const file = encrypted(bytesSource(bytes), this.headers.create(path), this.ports.crypto);
    return this.inner.write(path, await file.read(0, file.size), etag, signal);
  }

  private async decrypt(path: string, file: ByteSource): Promise<ByteSource> {
    const header = this.headers.open(path, await file.read(0, HEADER_BYTES));
    return decrypted(file, header, this.ports.crypto);
  }

  /** The header of an unfinished upload of these very bytes, unless its note is lost or garbled. */
  private earlierHeader(path: string, file: VersionedSource): AgeHeader | null {
    const note = this.notes.recall(path, file);
    try {
      return note ? this.headers.open(path, base64.decode(note)) : null;
    } catch {
      return null;
    }
  }
}
