import type { FastifyLoggerOptions, FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

export interface LogDestination {
  write(line: string): void;
}

/** The pattern, never the URL, which names a user and a clip. */
export const routeOf = (request: FastifyRequest): string => request.routeOptions.url ?? 'unknown';

/** An error's message can quote an address or a path, so only its kind and origin are kept. */
export const loggerOptions = (
  settings: Settings,
  stream?: LogDestination,
): FastifyLoggerOptions => ({
  level: settings.logLevel,
  stream,
  serializers: {
    req: ({ method }) => ({ method }),
    err: ({ name, code, stack = '' }) => ({
      type: name,
      message: code,
      stack: stack.match(/(?<=^ {4})at .*/gm)?.join('\n') ?? '',
    }),
  },
});

export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const { method, log } = request;
  const ms = Math.round(reply.elapsedTime);
  log.info({ method, route: routeOf(request), status: reply.statusCode, ms }, 'request');
}
