import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { Gauge, Histogram, Registry } from 'prom-client';
import { z } from 'zod';
import type { Database } from '../db/Database';
import type { Storage } from '../media/storage/Storage';
import { Refusal } from '../Refusal';
import type { App } from './App';
import { routeOf } from './logging';

const READINESS_TIMEOUT_MS = 5000;
const healthy = { 200: z.object({ ok: z.boolean() }) };

export function serveMonitoring(app: App, db: Database, storage: Storage): void {
  const metrics = collectMetrics(app, db);

  app.get('/health', {
    config: { access: 'public' },
    logLevel: 'silent',
    schema: { summary: 'Whether the process answers', response: healthy },
    handler: () => ({ ok: true }),
  });

  app.get('/ready', {
    config: { access: 'public' },
    schema: { summary: 'Whether the database and the storage answer', response: healthy },
    async handler() {
      const checks = Promise.all([sql`select 1`.execute(db), storage.check()]);
      const timeout = sleep(READINESS_TIMEOUT_MS, 'timeout', { ref: false });
      if ((await Promise.race([checks, timeout])) === 'timeout') throw new Refusal('unavailable');
      return { ok: true };
    },
  });

  app.get('/metrics', {
    config: { access: 'operator' },
    schema: { summary: 'Prometheus metrics, for METRICS_TOKEN', response: { 200: z.string() } },
    handler: async (_, reply) => reply.type(metrics.contentType).send(await metrics.metrics()),
  });
}

function collectMetrics(app: App, db: Database) {
  const registry = new Registry();
  const registers = [registry];
  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });

  gauge('process_resident_memory_bytes', 'Resident memory', () => process.memoryUsage.rss());
  gauge('diary_failing_jobs', 'Background jobs whose last attempt failed', () =>
    sql`select from graphile_worker.jobs where last_error is not null and attempts < max_attempts`
      .execute(db)
      .then(
        ({ rows }) => rows.length,
        () => NaN,
      ),
  );

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async (request, reply) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
  });
  return registry;
}
