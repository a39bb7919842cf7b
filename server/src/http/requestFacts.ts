import { finished, PassThrough, type Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { Refusal } from '../Refusal';

/** The client's network address. One household holds a whole IPv6 /64, so that counts as one. */
export function sourceOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

const idParameter = z.object({ id: z.uuid().lowercase() });

/** The route's `:id`. Whatever is not spelt as we spell ids cannot be the caller's. */
export function idInPath({ params }: FastifyRequest): string {
  const { data } = idParameter.safeParse(params);
  if (!data) throw new Refusal('forbidden');
  return data.id;
}

/** Ends cleanly where the connection drops. Giving up on it leaves the connection open to answer. */
export function bodyOf({ raw }: FastifyRequest): Readable {
  const body = raw.pipe(new PassThrough(), { end: false });
  finished(raw, () => {
    raw.unpipe(body);
    body.end();
  });
  return body;
}
