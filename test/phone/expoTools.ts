import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const root = join(import.meta.dirname, '../..');
export const app = join(root, 'app');

/** Inherits little, as the test runner's NODE_ENV or a developer's APP_VARIANT would alter the build. */
const offline = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: tmpdir(),
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export async function run(tool: string, args: string[], { cwd = app, env = {} } = {}) {
  const { stdout } = await promisify(execFile)(join(root, 'node_modules/.bin', tool), args, {
    cwd,
    env: { ...offline, ...env },
  });
  return stdout;
}

export const autolinking = async (...args: string[]) =>
  JSON.parse(await run('expo-modules-autolinking', [...args, '--json']));

interface NativeModule {
  name: string;
  path: string;
  duplicates: unknown[];
}

export const nativeModules = async () =>
  Object.values<NativeModule[]>(await autolinking('verify')).flat();

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'diary-phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
