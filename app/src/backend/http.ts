import { errorBody, errorStatus, type ErrorCode } from '@diary/protocol';
import { concatBytes } from '@noble/hashes/utils.js';
import type { ZodType } from 'zod';
import type { Bearer } from '../core/ports/Backend';
import type { OnChunk } from '../core/ports/MediaStore';

const PATIENCE_MS = 30_000;
/** 128 kbit/s. A body is given the time that it would take on a link this slow. */
const SLOWEST_BYTES_PER_MS = 16;

const OUR_CONTENT = /^application\/(json|octet-stream)\b/;

/** The server's own refusal, or `network` for anything that is not its answer. */
export class HttpError extends Error {
  constructor(readonly code: ErrorCode | 'network' | 'cancelled') {
    super(code);
  }
}

export interface HttpRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  json?: unknown;
  bytes?: Uint8Array;
  signal?: AbortSignal;
  /** Receives the body of a 200 response while it downloads. */
  onChunk?: OnChunk;
}

export interface HttpReply {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

/** Resolves with a success or a 304, and otherwise rejects with an `HttpError`. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export function httpTo(address: string, fetch: Fetch): Http {
  return async (request) => {
    const reply = await exchange(fetch, address + request.path, request).catch(() => null);
    if (!reply || !isOurs(reply) || (request.method !== 'HEAD' && isCut(reply))) {
      throw new HttpError(request.signal?.aborted ? 'cancelled' : 'network');
    }
    if (reply.status < 400) return reply;
    throw new HttpError(
      request.method === 'HEAD' ? usualCode(reply.status) : jsonOf(reply, errorBody).code,
    );
  };
}

/** Sends the access token. When that is refused, renews it once and replays the request. */
export function withBearer(http: Http, bearer: Bearer): Http {
  return async (request) => {
    const send = (token: string) =>
      http({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
    const token = bearer.token();
    try {
      return await send(token);
    } catch (error) {
      if (!isRefusal(error, ['unauthorized', 'signed-out', 'account-deleted'])) throw error;
      const renewed = await bearer.renew(token).catch(() => {
        throw new HttpError('network');
      });
      if (renewed === null) throw error;
      return send(renewed);
    }
  };
}

export function jsonOf<T>({ bytes }: HttpReply, schema: ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new HttpError('network');
  }
}

/** The part of a header that matches `pattern`, which in our server's answer there always is. */
export function headerOf({ headers }: HttpReply, name: string, pattern = /.+/): string {
  const match = headers.get(name)?.match(pattern);
  if (!match) throw new HttpError('network');
  return match[0];
}

/** For `catch`, where these refusals are an answer and not a failure. */
export const nullOn =
  (...codes: ErrorCode[]) =>
  (error: unknown): null => {
    if (isRefusal(error, codes)) return null;
    throw error;
  };

async function exchange(fetch: Fetch, url: string, request: HttpRequest): Promise<HttpReply> {
  const { method, json, bytes, signal } = request;
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const deadline = (length = 0) => setTimeout(abort, PATIENCE_MS + length / SLOWEST_BYTES_PER_MS);
  // Not `AbortSignal.any`, which on the phone leaves a listener on `signal` for every request.
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  let timer = deadline(bytes?.length);
  try {
    const response = await fetch(url, {
      method,
      headers: { ...(json ? { 'Content-Type': 'application/json' } : {}), ...request.headers },
      body: json ? JSON.stringify(json) : (bytes as Uint8Array<ArrayBuffer> | undefined),
      credentials: 'omit',
      redirect: 'error',
      signal: attempt.signal,
    });
    const { status, headers } = response;
    clearTimeout(timer);
    timer = deadline(Number(headers.get('Content-Length')));
    return { status, headers, bytes: await readBody(response, request.onChunk) };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

async function readBody(response: Response, onChunk?: OnChunk): Promise<Uint8Array> {
  if (!onChunk || response.status !== 200 || !response.body)
    return new Uint8Array(await response.arrayBuffer());

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onChunk(result.value);
  }
  return concatBytes(...chunks);
}

/** A captive portal or a proxy can answer with any status, but not in one of these forms. */
function isOurs({ status, headers }: HttpReply): boolean {
  const type = headers.get('Content-Type');
  if (headers.has('Tus-Resumable')) return true;
  return type === null ? status === 204 || headers.has('ETag') : OUR_CONTENT.test(type);
}

/** On Android, Expo's `fetch` gives what it has of a body when the connection drops, with no error. */
const isCut = ({ status, headers, bytes }: HttpReply) =>
  status !== 304 &&
  !headers.has('Content-Encoding') &&
  bytes.length < Number(headers.get('Content-Length'));

/** The answer to a HEAD has no body to name its code. */
const usualCode = (status: number) =>
  errorBody.shape.code.options.find((code) => errorStatus[code] === status) ?? 'network';

const isRefusal = (error: unknown, codes: ErrorCode[]) =>
  error instanceof HttpError && codes.some((code) => code === error.code);
