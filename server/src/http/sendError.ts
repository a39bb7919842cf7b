import { finished } from 'node:stream';
import { errorStatus, UPLOAD_PART_BYTES } from '@diary/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { ATTEMPT_WINDOW_MINUTES } from '../accounts/Attempts';
import { Refusal } from '../Refusal';

type Failure = Error & Partial<FastifyError>;

export function sendError(error: Failure, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = refusalFor(error);
  if (code === 'internal' || code === 'unavailable') request.log.error({ err: error }, code);
  if (error instanceof Refusal && error.cause) request.log.error({ err: error.cause }, code);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  if (code === 'rate-limited') reply.header('retry-after', ATTEMPT_WINDOW_MINUTES * 60);
  const send = () =>
    void reply.code(errorStatus[code]).type('application/json').send({ code, message });

  // Clients read no answer until they have sent their body, and a proxy that gets one early hangs
  // up on them. So a body is always read, and one no longer than a part is read first.
  const body = request.raw.unpipe().resume();
  if (Number(request.headers['content-length']) <= UPLOAD_PART_BYTES) finished(body, send);
  else send();
}

function refusalFor(error: Failure) {
  if (error instanceof Refusal) return error;
  const { validation, statusCode = 500 } = error;
  if (validation) {
    const fields = validation.map(({ instancePath }) => instancePath);
    return new Refusal('bad-request', `Missing or malformed: ${[...new Set(fields)].join(', ')}`);
  }
  if (statusCode < 500) return new Refusal(statusCode === 413 ? 'too-large' : 'bad-request');
  return new Refusal(isOurMistake(error) ? 'internal' : 'unavailable');
}

/** As against a failure of the database, the storage or the mail server, which may pass. */
function isOurMistake(error: Failure) {
  const badDataOrQuery = /^(22|23|42)/;
  return error instanceof pg.DatabaseError
    ? badDataOrQuery.test(error.code ?? '')
    : ['TypeError', 'RangeError', 'ReferenceError', 'FastifyError'].includes(error.name);
}
