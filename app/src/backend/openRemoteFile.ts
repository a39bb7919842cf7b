import { bytesSource } from '../core/media/bytesSource';
import type { ByteSource } from '../core/ports/ByteSource';
import { headerOf, HttpError, nullOn, type Http, type HttpReply } from './http';

/** The request that learns the size brings this much too: a whole thumbnail, or a clip's start. */
const OPENING_BYTES = 200_000;

/** Ranged reads of the file at `path`, which fail rather than mix two versions of it. */
export async function openRemoteFile(http: Http, path: string): Promise<ByteSource> {
  const get = (start: number, end: number, headers?: Record<string, string>) =>
    http({ method: 'GET', path, headers: { Range: `bytes=${start}-${end - 1}`, ...headers } });

  const reply = await get(0, OPENING_BYTES).catch(nullOn('range-not-satisfiable'));
  if (!reply) return bytesSource(new Uint8Array(0));
  const size = Number(headerOf(reply, 'Content-Range', /\d+$/));
  const sameVersion = { 'If-Match': headerOf(reply, 'ETag') };
  const opening = exactly(Math.min(size, OPENING_BYTES), reply);

  return {
    size,
    async read(start, length) {
      const end = Math.min(start + length, size);
      if (end <= Math.max(start, opening.length)) return opening.subarray(start, end);
      return exactly(end - start, await get(start, end, sameVersion));
    },
  };
}

/** A proxy that ignores the range must not make the file look damaged. */
function exactly(length: number, { bytes }: HttpReply): Uint8Array {
  if (bytes.length !== length) throw new HttpError('network');
  return bytes;
}
