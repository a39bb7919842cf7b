import { Accounts } from './accounts/Accounts';
import { Attempts } from './accounts/Attempts';
import { purgeDeletedAccounts, runDueErasures } from './accounts/deletion';
import { serveAccounts } from './accounts/serveAccounts';
import { Sessions } from './accounts/Sessions';
import { openDatabase } from './db/openDatabase';
import { closeApp, createApp, type App } from './http/App';
import { guardRoutes } from './http/guardRoutes';
import type { LogDestination } from './http/logging';
import { serveMonitoring } from './http/serveMonitoring';
import { serveOpenApi } from './http/serveOpenApi';
import { startJobs } from './jobs';
import { Files } from './media/Files';
import { PostgresLocker } from './media/PostgresLocker';
import { serveFiles } from './media/serveFiles';
import { serveUploads } from './media/serveUploads';
import { openStorage } from './media/storage/openStorage';
import { Sweeper } from './media/Sweeper';
import { Uploads } from './media/Uploads';
import { settingsSchema, type SettingsInput } from './settings';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Puts the server together and listens. Logs go to standard output unless `log` is given. */
export async function startServer(
  given: SettingsInput,
  log?: LogDestination,
): Promise<RunningServer> {
  const settings = settingsSchema.parse(given);
  const app = await createApp(settings, log);
  const storage = await openStorage(settings);
  const { db, pool } = await openDatabase(settings);

  const attempts = new Attempts(db, settings);
  const sessions = new Sessions(db, settings);
  const sweeper = new Sweeper(db, storage);
  const uploads = new Uploads(db, storage, sweeper, settings);
  const locker = new PostgresLocker(pool);

  guardRoutes(app, sessions, settings);
  await serveOpenApi(app);
  serveMonitoring(app, db, storage);
  serveAccounts(app, new Accounts(db, sessions, attempts, settings), sessions);
  await app.register(async (media: App) => {
    // These routes stream their bodies themselves.
    media.removeAllContentTypeParsers();
    media.addContentTypeParser('*', async () => {});
    serveFiles(media, new Files(db, storage, sweeper), uploads);
    serveUploads(media, uploads, locker, settings.maxFileBytes);
  });

  const stopJobs = await startJobs(pool, app.log, {
    purgeAccounts: () => purgeDeletedAccounts(db, storage),
    runErasures: () => runDueErasures(db),
    sweepFiles: () => sweeper.sweep(settings.uploadExpiryDays),
    forgetAttempts: () => attempts.forgetOld(),
  });

  async function stop() {
    await Promise.all([closeApp(app, settings.stopSeconds), stopJobs()]);
    await Promise.all([locker.close(), pool.end()]);
  }

  try {
    return { url: await app.listen({ host: settings.host, port: settings.port }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
