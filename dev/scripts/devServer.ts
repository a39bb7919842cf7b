import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { startServer, type RunningServer, type SettingsInput } from '@diary/server';
import { ensureDatabase } from './localPostgres';

/** For a browser on this computer, from which any number of accounts are made. */
export const localSettings = {
  admission: 'open',
  corsOrigins: ['http://localhost:*', 'http://127.0.0.1:*', 'http://[::1]:*'],
  signUpsPerAddress: 1e6,
  guessesPerAddress: 1e6,
  stopSeconds: 0,
} satisfies Partial<SettingsInput>;

/** The real server, on 127.0.0.1:8080 unless told otherwise, with data that outlives a restart. */
export async function startDevServer(
  overrides: Partial<SettingsInput> = {},
): Promise<RunningServer> {
  const { DATABASE_URL } = process.env as NodeJS.Dict<string>;
  const databaseUrl =
    overrides.databaseUrl || DATABASE_URL || (await ensureDatabase('video_diary_dev'));

  const folder = resolve('.data');
  const secretFile = join(folder, 'dev-secret');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!existsSync(secretFile))
    await writeFile(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });

  return startServer({
    ...localSettings,
    serverSecret: await readFile(secretFile, 'utf8'),
    dataDir: join(folder, 'dev-files'),
    logLevel: 'warn',
    ...overrides,
    databaseUrl,
  });
}
