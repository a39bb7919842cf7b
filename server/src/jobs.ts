import type { FastifyBaseLogger } from 'fastify';
import { Logger, run } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Database } from './db/Database';

export type JobName = 'purgeAccounts' | 'runErasures' | 'sweepFiles' | 'forgetAttempts';

/** Left to itself, the runner stops for good when the database goes away in the middle of a job. */
const replaceLostWorkers: GraphileConfig.Plugin = {
  name: 'replaceLostWorkers',
  worker: { middleware: { poolWorkerPrematureExit: (_, event) => event.replaceWithNewWorker() } },
};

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
  const runner = await run({
    pgPool: pool,
    taskList: jobs,
    crontab: names.map((name) => `*/5 * * * * ${name} ?jobKey=${name}`).join('\n'),
    concurrency: 2,
    pollInterval: 10_000,
    noHandleSignals: true,
    preset: { plugins: [replaceLostWorkers] },
    // Its own messages quote errors, which can name a file.
    logger: new Logger(() => (level: string, _message, details) => {
      if (level === 'error') log.error({ err: details?.error }, 'background work failed');
    }),
  });
  for (const name of names) await runner.addJob(name, {}, { jobKey: name });
  return () => runner.stop();
}
