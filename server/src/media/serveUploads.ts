import { randomUUID } from 'node:crypto';
import { ReadableStream } from 'node:stream/web';
import { mediaRoutes, type ErrorCode } from '@diary/protocol';
import { ERRORS, Server, TUS_RESUMABLE, type Locker } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../http/App';
import { bodyOf, idInPath } from '../http/requestFacts';
import { Refusal } from '../Refusal';
import { TusStore } from './TusStore';
import type { Uploads } from './Uploads';

const all = mediaRoutes.uploads;
const one = `${all}/:id`;
const routes = [
  { method: 'OPTIONS', url: all, status: 204, summary: 'Describe what of tus 1.0 is supported' },
  { method: 'POST', url: all, status: 201, summary: 'Begin an upload to the metadata\'s "path"' },
  { method: 'HEAD', url: one, status: 200, summary: 'Ask how far an upload has got' },
  { method: 'PATCH', url: one, status: 204, summary: 'Add to an upload' },
  { method: 'DELETE', url: one, status: 204, summary: 'Drop an unfinished upload' },
] as const;

const tusRefusals: Record<number, ErrorCode> = {
  409: 'offset-conflict',
  412: 'precondition-failed',
  413: 'too-large',
};

/** @tus/server speaks the protocol. Access, errors and CORS stay those of every other route. */
export function serveUploads(app: App, uploads: Uploads, locker: Locker, maxSize: number): void {
  async function handler(request: FastifyRequest, reply: FastifyReply) {
    reply.header('tus-resumable', TUS_RESUMABLE);
    // Before the lock, or a stranger who knew the id could interrupt the owner.
    const upload =
      request.routeOptions.url === one && (await uploads.find(request.caller, idInPath(request)));

    const tus = new Server({
      path: all,
      datastore: new TusStore(uploads, request.caller),
      locker,
      maxSize,
      namingFunction: () => randomUUID(),
      relativeLocation: true,
      disableTerminationForFinishedUploads: true,
      // A request that is asked to stop has stalled, so there is little to wait for.
      lockDrainTimeout: 10,
      onResponseError: (_, error) => rethrowUnlessClientsFault(error),
    });
    const { ok, status, headers } = await tus.handleWeb(
      webRequest(request, upload ? upload.id : ''),
    );
    if (!ok) throw new Refusal(tusRefusals[status] ?? 'bad-request');
    if (keptNothing(request, headers))
      throw new Refusal('bad-request', 'Send at least 5 MiB at a time, except at the end.');
    for (const [name, value] of headers)
      if (/^(tus-|upload-|location|connection)/.test(name)) reply.header(name, value);
    return reply.code(status).send();
  }

  for (const { method, url, status, summary } of routes) {
    const response = { [status]: z.void().describe('As tus 1.0 specifies') };
    app.route({
      method,
      url,
      config: { access: 'signed-in' },
      schema: { summary, response },
      handler,
    });
  }
}

function rethrowUnlessClientsFault(error: Error | { status_code: number }): undefined {
  // It lost its lock before it could write, and is worth repeating.
  if (error === ERRORS.ABORTED) throw new Refusal('unavailable');
  if (!('status_code' in error)) throw error;
}

/** Of a part that was not interrupted. It was too small for S3, and its sender would loop for ever. */
const keptNothing = ({ method, headers: sent }: FastifyRequest, answered: Headers) =>
  method === 'PATCH' &&
  sent['content-length'] !== '0' &&
  sent['upload-offset'] === answered.get('upload-offset') &&
  answered.get('connection') !== 'close';

function webRequest(request: FastifyRequest, id: string) {
  const { method } = request;
  const headers = Object.entries(request.headers)
    .filter(([name]) => /^(tus-|upload-|content-)/.test(name))
    .map(([name, value]): [string, string] => [name, String(value)]);
  const body = ['POST', 'PATCH'].includes(method) ? ReadableStream.from(bodyOf(request)) : null;
  const init = { method, headers, body, duplex: 'half' };
  return new Request(`http://localhost${all}/${id}`, init as RequestInit);
}
