import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from './db/Database';

export type JobName = 'purgeAccounts' | 'runErasures' | 'sweepFiles' | 'forgetAttempts';

/** Asks for a run as soon as the transaction commits. */
export async function enqueue(db: Database, name: JobName): Promise<void> {
  await sql`select graphile_worker.add_job(${name}, job_key => ${name})`.execute(db);
}

/**
 * Runs each job now and every five minutes, on one of the replicas. A job finds its work in the
 * tables, so the next run finishes whatever a failed or killed one left. Gives the way to stop.
 */
export async function startJobs(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  jobs: Record<JobName, () => Promise<void>>,
): Promise<() => Promise<void>> {
  const names = Object.keys(jobs);
  const report = (err: unknown): undefined => void log.error({ err }, 'background work failed');
  const start = () =>
    run({
      pgPool: pool,
      taskList: jobs,
      crontab: names.map((name) => `*/5 * * * * ${name} ?jobKey=${name}`).join('\n'),
      concurrency: 2,
      pollInterval: 10_000,
      noHandleSignals: true,
      // If it cannot record how a job ended, this stops only the runner rather than the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      // Its own messages quote errors, which can name a file.
      logger: new Logger(() => (level: string, _message, details) => {
        if (level === 'error') report(details?.error ?? details?.fatalError);
      }),
    });

  const stopping = new AbortController();
  const stopRequested = once(stopping.signal, 'abort');

  async function keepRunning(runner: Runner | undefined): Promise<void> {
    await Promise.race([stopRequested, runner?.promise]);
    await runner?.stop().catch(() => {});
    await Promise.race([stopRequested, sleep(2000, undefined, { ref: false })]);
    if (!stopping.signal.aborted) return keepRunning(await start().catch(report));
  }

  const first = await start();
  for (const name of names) await first.addJob(name, {}, { jobKey: name });
  const running = keepRunning(first);
  return () => {
    stopping.abort();
    return running;
  };
}
