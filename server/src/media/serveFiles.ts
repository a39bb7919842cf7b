import { listPage, listQuery, mediaRoutes } from '@diary/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { done, type App } from '../http/App';
import { bodyOf } from '../http/requestFacts';
import { Refusal } from '../Refusal';
import type { FileVersion } from './fileIndex';
import type { Files } from './Files';
import { ownPath } from './ownPath';
import type { Precondition, Uploads } from './Uploads';

export function serveFiles(app: App, files: Files, uploads: Uploads): void {
  const url = `${mediaRoutes.files}/*`;

  app.get(mediaRoutes.files, {
    config: { access: 'signed-in' },
    schema: { summary: 'List files', querystring: listQuery, response: { 200: listPage } },
    handler: ({ caller, query }) => files.list(caller, query.prefix, query.after),
  });

  app.route({
    method: ['GET', 'HEAD'],
    url,
    config: { access: 'lately-signed-in' },
    schema: {
      summary: 'Read a file. Takes Range, If-Range, If-Match and If-None-Match',
      response: { '2xx': z.unknown().describe('Its bytes, and its ETag') },
    },
    handler: (request, reply) => sendFile(files, request, reply),
  });

  app.put(url, {
    config: { access: 'signed-in' },
    schema: { summary: 'Write a file whole. Needs If-Match or If-None-Match: *', response: done },
    async handler(request, reply) {
      const path = pathOf(request);
      const holds = precondition(request);
      const file = { path, size: declaredSize(request) };
      const id = await uploads.writeWhole(request.caller, file, bodyOf(request), holds);
      return reply.code(204).header('etag', etag(id)).send();
    },
  });

  app.delete(url, {
    config: { access: 'signed-in' },
    schema: { summary: 'Delete a file, and any upload to its path', response: done },
    handler: async (request, reply) =>
      reply.code(204).send(await files.delete(request.caller, pathOf(request))),
  });
}

async function sendFile(
  files: Files,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { 'if-match': ifMatch, 'if-none-match': ifNoneMatch } = request.headers;
  const file = await files.find(request.caller, pathOf(request));
  if (ifMatch && !names(ifMatch, file.id)) throw new Refusal('precondition-failed');
  if (names(ifNoneMatch, file.id)) return reply.code(304).header('etag', etag(file.id)).send();

  const range = requestedRange(request, reply, file);
  const { start, end } = range ?? { start: 0, end: file.size - 1 };
  const length = end - start + 1;
  const body =
    request.method === 'GET' && length > 0
      ? await files.read(request.caller, file, start, end)
      : undefined;
  if (body === null) return sendFile(files, request, reply);

  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${file.size}`);
  return reply
    .headers({ etag: etag(file.id), 'accept-ranges': 'bytes', 'content-length': length })
    .type('application/octet-stream')
    .send(body);
}

/** As HTTP allows, the whole file answers a malformed range, or several. */
function requestedRange({ headers }: FastifyRequest, reply: FastifyReply, file: FileVersion) {
  const { range, 'if-range': ifRange = etag(file.id) } = headers;
  if (!range?.startsWith('bytes=') || ifRange !== etag(file.id)) return undefined;
  // HTTP gives the whole file for a suffix that is longer than it, where range-parser refuses.
  const suffix = Number(/^bytes=-(\d+)$/.exec(range)?.[1]);
  const ranges = parseRange(file.size, suffix > file.size ? 'bytes=0-' : range);
  if (ranges === -1) {
    reply.header('content-range', `bytes */${file.size}`);
    throw new Refusal('range-not-satisfiable');
  }
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/** Taken as it was sent, undecoded, so that each file has exactly one address. */
const pathOf = ({ url, caller }: FastifyRequest) =>
  ownPath(caller, url.slice(mediaRoutes.files.length + 1).replace(/\?.*/, ''));

function precondition({ headers }: FastifyRequest): Precondition {
  if (headers['if-match']) return (id) => id !== undefined && names(headers['if-match'], id);
  if (headers['if-none-match'] === '*') return (id) => id === undefined;
  throw new Refusal('precondition-required');
}

function declaredSize({ headers }: FastifyRequest) {
  if (!headers['content-length']) throw new Refusal('bad-request', 'Send Content-Length.');
  return Number(headers['content-length']);
}

const etag = (id: string) => `"${id}"`;
const names = (header: string | undefined, id: string) =>
  header === '*' || (header?.includes(etag(id)) ?? false);
