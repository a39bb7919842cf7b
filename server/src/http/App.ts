import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Settings } from '../settings';
import { loggerOptions, logRequest, type LogDestination } from './logging';
import { sendError } from './sendError';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The responses of a route that has nothing to say. */
export const done = { 204: z.void().describe('Done') };

const MAX_JSON_BYTES = 16_000;
const MAX_REQUEST_MS = 60 * 60_000;

/** Fastify with our limits, headers, logging and errors, and no routes yet. */
export async function createApp(settings: Settings, log?: LogDestination): Promise<App> {
  const app = Fastify({
    logger: loggerOptions(settings, log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: settings.idleSeconds * 1000,
    keepAliveTimeout: settings.idleSeconds * 1000,
    requestTimeout: MAX_REQUEST_MS,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.addHook('onResponse', logRequest);
  await app.register(helmet);
  if (settings.corsOrigins.length > 0) await allowOrigins(app, settings.corsOrigins);
  return app;
}

/** For the app in a browser; a phone needs none. `http://localhost:*` stands for any port. */
async function allowOrigins(app: App, origins: string[]) {
  await app.register(cors, {
    origin: async (origin: string = '') =>
      origins.includes(origin) || origins.includes(origin.replace(/:\d+$/, ':*')),
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [
      'Content-Range',
      'ETag',
      'Location',
      'Retry-After',
      'Tus-Resumable',
      'Upload-Length',
      'Upload-Metadata',
      'Upload-Offset',
    ],
    maxAge: 86_400,
    strictPreflight: false,
  });
}

/** Stops listening, gives the requests under way some time to finish, and then cuts them. */
export async function closeApp(app: App, graceSeconds: number): Promise<void> {
  const deadline = Date.now() + graceSeconds * 1000;
  const closing = setInterval(() => {
    if (Date.now() < deadline) app.server.closeIdleConnections();
    else app.server.closeAllConnections();
  }, 50);
  await app.close().finally(() => clearInterval(closing));
}
