import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import type { TestServer } from '../../support/server';
import type { Phone } from './Phone';
import { storedFiles } from './storedFiles';

/** Zeroes the authentication tag of meta.json on the server's disk, then adds an entry so that `phone` reads it. */
export async function corruptMetadata(phone: Phone, server: TestServer) {
  const TAG_LENGTH = 16;
  await phone.backedUp();
  const files = (await storedFiles(server)).filter(({ name }) => name.includes('meta.json'));
  for (const { name, read } of files) {
    const bytes = await read();
    await writeFile(join(server.dataDir, name), bytes.fill(0, bytes.length - TAG_LENGTH));
  }
  await phone.seed([{ mood: 3, title: 'Added after the corruption' }]);
  await expect
    .poll(() => phone.page.evaluate(() => window.dev.core.session!.backup.problem))
    .toBe('unreadable');
}
