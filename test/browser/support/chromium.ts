import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = process.env.CHROMIUM || onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Put chromium on PATH, or set CHROMIUM to the path of its program.');
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  // A test card and a beep, which are recorded into real files.
  args: ['--use-fake-device-for-media-stream'],
};

export const phoneOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;
