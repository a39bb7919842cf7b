import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { localSettings } from '../../dev/scripts/devServer';
import { ensureDatabase, findPostgres, query } from '../../dev/scripts/localPostgres';
import { startServer, type SettingsInput } from '../../server/src';
import { admissionCode } from '../../server/src/accounts/admissionCode';

/** A throwaway database and folder, and the settings of a server that uses them. */
export async function createTestSite(overrides: Partial<SettingsInput> = {}) {
  const name = `video_diary_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await ensureDatabase(name);
  const dataDir = await mkdtemp(join(tmpdir(), 'video-diary-'));
  const serverSecret = randomBytes(32).toString('hex');
  const settings = { ...localSettings, databaseUrl, dataDir, serverSecret, port: 0, ...overrides };
  return {
    settings,
    databaseUrl,
    dataDir,
    sql: (text: string, ...values: unknown[]) => query(databaseUrl, text, values),
    /** The code that the operator would hand out under `admission: 'invitation'`. */
    invite: (email: string) =>
      admissionCode(settings.serverSecret, 'invitation', email, Date.now()),
    cutDatabaseConnections: async () =>
      query(
        await findPostgres(),
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user`,
        [name],
      ),
    remove: async () => {
      await query(await findPostgres(), `drop database if exists ${name} with (force)`);
      await rm(dataDir, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, on a port, a database and a folder of its own. */
export async function startTestServer(overrides: Partial<SettingsInput> = {}) {
  const { remove, ...site } = await createTestSite({ databaseConnections: 5, ...overrides });
  const logs: string[] = [];
  const start = (changes: Partial<SettingsInput>) =>
    startServer({ ...site.settings, ...changes }, { write: (line) => logs.push(line) });

  const first = await start({});
  const { url } = first;
  let running: typeof first | undefined = first;

  async function halt() {
    const server = running;
    running = undefined;
    await server?.stop();
  }

  return {
    ...site,
    url,
    logs,
    /** Stops answering, and keeps the data. */
    halt,
    /** Comes back at the same address. */
    restart: async (changes: Partial<SettingsInput> = {}) => {
      await halt();
      running = await start({ ...changes, port: new URL(url).port });
    },
    /** Stops, and removes the database and the folder. */
    stop: () => halt().finally(remove),
  };
}
