import { afterAll, beforeAll, describe, expect, vi } from 'vitest';
import { startServer, type SettingsInput } from '../../server/src';
import type { JobName } from '../../server/src/jobs';
import { startTestServer, type TestServer } from '../support/server';
import { WireClient } from '../support/serverClient';
import { storageKinds, testDisk, type TestStorage } from '../support/serverStorage';

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 50_000, interval: 100 });

/** A server that lasts for the enclosing suite. */
export function serverForSuite<Storage extends TestStorage>(
  settings: Partial<SettingsInput> = {},
  openStorage = testDisk as () => Promise<Storage>,
) {
  let server: TestServer;
  let storage: Storage;
  let replica: Awaited<ReturnType<typeof startServer>> | undefined;

  beforeAll(async () => {
    storage = await openStorage();
    server = await startTestServer({ ...storage.settings, ...settings });
  });
  afterAll(async () => {
    await replica?.stop();
    await server?.stop();
    await storage?.close();
  });

  return {
    get server() {
      return server;
    },
    get storage() {
      return storage;
    },
    signUp: () => WireClient.signUp(server.url),
    keysOf: ({ grant }: WireClient) => storage.keys(`users/${grant.userId}/`),

    /** The address of a second server on the same database and storage. */
    async replica() {
      replica ??= await startServer({ ...server.settings, logLevel: 'silent' });
      return replica.url;
    },

    /** Runs a job now, rather than at its next five-minute mark. */
    async runJob(name: JobName) {
      const [job] = await server.sql('select id from graphile_worker.add_job($1)', name);
      await eventually(async () =>
        expect(await server.sql('select from graphile_worker.jobs where id = $1', job!.id)).toEqual(
          [],
        ),
      );
    },

    /** Waits until a request holds that upload's lock. */
    untilLocked: (location: string) =>
      eventually(async () => {
        const locks = await server.sql(
          `select from pg_locks where locktype = 'advisory'
             and (classid::bigint << 32 | objid::bigint) = hashtextextended($1, 0)`,
          location.split('/').at(-1),
        );
        expect(locks).toHaveLength(1);
      }),
  };
}

export type Suite = ReturnType<typeof serverForSuite<TestStorage>>;

/** Declares the same tests on disk and on S3. */
export function onEachStorage(settings: Partial<SettingsInput>, declare: (suite: Suite) => void) {
  for (const { name, open, skip } of storageKinds)
    describe.skipIf(skip)(`on ${name}`, () => declare(serverForSuite(settings, open)));
}
