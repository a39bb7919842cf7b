import { mediaRoutes, UPLOAD_PART_BYTES } from '@diary/protocol';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { readAhead } from '../core/media/pieces';
import type { UploadNotes } from '../core/media/UploadNotes';
import type { VersionedSource } from '../core/ports/ByteSource';
import { MediaError, type OnProgress } from '../core/ports/MediaStore';
import { headerOf, nullOn, type Http, type HttpReply } from './http';

const TUS = { 'Tus-Resumable': '1.0.0' };
const TUS_PART = { ...TUS, 'Content-Type': 'application/offset+octet-stream' };
const UPLOAD_ID = /[\w-]+$/;
/** A file this small is not worth resuming, so it goes in the request that creates its upload. */
const ONE_REQUEST_BYTES = 256 * 1024;
/** How often one attempt may send a part and end up no further on. */
const MAX_SETBACKS = 3;

/** An upload on the server, and how much of it the server holds. */
interface Position {
  id: string;
  offset: number;
}

/** One file on its way to the server, over tus 1.0. The server alone says how far it has got. */
export class TusUpload {
  private prepared?: { offset: number; bytes: Promise<Uint8Array> };

  constructor(
    private readonly http: Http,
    private readonly notes: UploadNotes,
    private readonly path: string,
    private readonly file: VersionedSource,
    private readonly onProgress: OnProgress,
  ) {}

  async run(): Promise<void> {
    const { size } = this.file;
    const earlierId = this.notes.recall(this.path, this.file)?.match(UPLOAD_ID)?.[0];
    let position = await (earlierId ? this.resume(earlierId) : this.create());
    let setbacks = 0;
    while (position.offset < size) {
      const { id, offset } = position;
      this.onProgress(offset, size);
      position = (await this.sendPart(position)) ?? (await this.resume(id));
      if (position.offset <= offset && ++setbacks > MAX_SETBACKS) {
        throw new MediaError('retry-limit-exceeded');
      }
    }
    this.notes.forget(this.path);
    this.onProgress(size, size);
  }

  private async create(): Promise<Position> {
    const { size } = this.file;
    this.onProgress(0, size);
    const bytes = size <= ONE_REQUEST_BYTES ? await this.part(0) : undefined;
    const reply = await this.http({
      method: 'POST',
      path: mediaRoutes.uploads,
      headers: {
        ...(bytes ? TUS_PART : TUS),
        'Upload-Length': String(size),
        'Upload-Metadata': `path ${base64.encode(utf8ToBytes(this.path))}`,
      },
      bytes,
    });
    const id = headerOf(reply, 'Location', UPLOAD_ID);
    this.notes.remember(this.path, this.file, id);
    return { id, offset: bytes ? offsetOf(reply) : 0 };
  }

  /** Starts again if the server no longer has the upload. */
  private async resume(id: string): Promise<Position> {
    const reply = await this.http({ method: 'HEAD', path: route(id), headers: TUS }).catch(
      nullOn('not-found', 'forbidden'),
    );
    return reply ? { id, offset: offsetOf(reply) } : this.create();
  }

  /** Null when the server does not agree about the position. */
  private async sendPart({ id, offset }: Position): Promise<Position | null> {
    const bytes = await this.part(offset);
    const headers = { ...TUS_PART, 'Upload-Offset': String(offset) };
    const sending = this.http({ method: 'PATCH', path: route(id), headers, bytes });
    const next = offset + bytes.length;
    if (next < this.file.size) void this.part(next);
    const reply = await sending.catch(nullOn('offset-conflict', 'not-found'));
    return reply && { id, offset: offsetOf(reply) };
  }

  /** Keeps one part, so that the next is read and encrypted while the last is on the wire. */
  private part(offset: number): Promise<Uint8Array> {
    if (this.prepared?.offset !== offset) {
      this.prepared = { offset, bytes: readAhead(this.file, offset, UPLOAD_PART_BYTES) };
    }
    return this.prepared.bytes;
  }
}

const route = (id: string) => `${mediaRoutes.uploads}/${id}`;

const offsetOf = (reply: HttpReply) => Number(headerOf(reply, 'Upload-Offset', /^\d+$/));
