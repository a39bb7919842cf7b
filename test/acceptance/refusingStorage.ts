import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import type { MemoryMediaStore } from '../support/MemoryMediaStore';
import type { TestServer } from '../support/server';

/** Storage that refuses every upload until it is mended. */
export interface RefusingStorage {
  attempts(): Promise<number>;
  mend(): Promise<void>;
}

/** The real server, with a file where the only account's folder of clips should go. */
export async function brokenDisk(page: Page, server: TestServer): Promise<RefusingStorage> {
  const [{ id }] = await server.sql('select id from accounts');
  const obstacle = join(server.dataDir, 'users', id, 'clips');
  await mkdir(dirname(obstacle), { recursive: true });
  await writeFile(obstacle, '');

  let attempts = 0;
  page.on('response', (response) => {
    if (response.url().includes('/uploads') && response.status() >= 500) attempts++;
  });
  return { attempts: async () => attempts, mend: () => rm(obstacle) };
}

/** The in-memory MediaStore, put into the page, where the next sign-in takes it for the server's. */
export async function refusingMemoryStore(page: Page): Promise<RefusingStorage> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, '../support/MemoryMediaStore.ts')],
    bundle: true,
    globalName: 'memory',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  const store = await page.evaluateHandle<MemoryMediaStore>('new memory.MemoryMediaStore()');

  const counter = await store.evaluateHandle((media) => {
    const counter = { attempts: 0 };
    const put = media.put.bind(media);
    media.put = (...upload) => put(...upload).finally(() => counter.attempts++);
    media.refusesUploads = 'unavailable';

    const { backend } = window.dev.core.ports;
    const connect = backend.connect.bind(backend);
    backend.connect = (address) => ({ ...connect(address), media: () => media });
    return counter;
  });
  return {
    attempts: () => counter.evaluate(({ attempts }) => attempts),
    mend: () => store.evaluate((media) => void (media.refusesUploads = null)),
  };
}
