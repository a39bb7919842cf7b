import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/Caller';
import { keyedHash } from '../accounts/keyedHash';
import type { Sessions } from '../accounts/Sessions';
import type { Claims } from '../accounts/TokenSigner';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import type { App } from './App';

type Access = 'public' | 'signed-in' | 'lately-signed-in' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** How long reads go on trusting a token that was found good. */
const LATELY_MS = 4000;

const tokenIn = ({ headers }: FastifyRequest) =>
  /^Bearer (.+)/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Holds every route to the `access` that it states, before its body is read. */
export function guardRoutes(app: App, sessions: Sessions, settings: Settings): void {
  let lately = { until: 0, verified: new Map<string, Claims['access']>() };
  const blinded = (token: string) => keyedHash(settings.serverSecret, 'compare', token);

  const checks: Record<Access, (token: string, request: FastifyRequest) => Promise<void>> = {
    async public() {},

    async 'signed-in'(token, request) {
      request.caller = await sessions.authenticate(token);
    },

    async 'lately-signed-in'(token, request) {
      const now = performance.now();
      if (now > lately.until) lately = { until: now + LATELY_MS, verified: new Map() };
      const { verified } = lately;
      const claims = verified.get(token) ?? (await sessions.authenticate(token));
      if (claims.exp * 1000 <= Date.now()) throw new Refusal('unauthorized');
      verified.set(token, claims);
      request.caller = claims;
    },

    async operator(token) {
      const { metricsToken } = settings;
      if (!metricsToken || !blinded(token).equals(blinded(metricsToken)))
        throw new Refusal('unauthorized');
    },
  };

  app.decorateRequest('caller');
  app.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) throw new Error(`${url} does not state its access`);
  });
  // Anything else under /v1 might be a misspelling of someone's upload, and is refused as one.
  app.setNotFoundHandler(async (request) => {
    if (!request.url.startsWith('/v1/')) throw new Refusal('not-found');
    await sessions.authenticate(tokenIn(request));
    throw new Refusal('forbidden');
  });
  app.addHook('onRequest', (request, reply) => {
    reply.header('cache-control', 'no-store, no-transform');
    return checks[request.routeOptions.config.access ?? 'public'](tokenIn(request), request);
  });
}
