import { pauseClock } from '../browser/support/pauseClock';
import type { Phone } from '../browser/support/Phone';
import { storedFiles } from '../browser/support/storedFiles';
import { expect, test } from '../browser/support/test';
import type { TestServer } from '../support/server';
import { brokenDisk, refusingMemoryStore, type RefusingStorage } from './refusingStorage';

/** The kind of each file in the server's folder of clips. */
async function clipFilesOn(server: TestServer) {
  const files = await storedFiles(server);
  return files.flatMap(({ name }) => /clips\/[\w-]+\.(\w+)/.exec(name)?.[1] ?? []).sort();
}

test('check 8: a clip saved in airplane mode is local, then uploaded', async ({
  phone,
  context,
  server,
}) => {
  await phone.createAccount();
  await context.setOffline(true);
  await phone.recordClip();
  await phone.entries.click();
  await expect(phone.text('Local')).toBeVisible();
  expect(await clipFilesOn(server)).toEqual([]);

  await context.setOffline(false);
  await expect(phone.text('Uploaded')).toBeVisible();
  expect(await clipFilesOn(server)).toEqual(['jpg', 'mp4']);
});

async function expectThreeRetriesThenRetry(phone: Phone, storage: RefusingStorage) {
  // The upload is held back until the clock is in the test's hands.
  await phone.set({ network: 'none' });
  await phone.recordClip();
  await phone.entries.click();
  await pauseClock(phone.page);
  await phone.set({ network: 'wifi' });

  for (const [retries, backoffMs] of [5_000, 30_000, 120_000].entries()) {
    await expect(phone.text(/will try again/)).toBeVisible();
    await phone.page.clock.runFor(backoffMs - 1);
    await expect(phone.text(/will try again/)).toBeVisible();
    expect(await storage.attempts()).toBe(1 + retries);
    await phone.page.clock.runFor(1);
    await expect.poll(storage.attempts).toBe(2 + retries);
  }
  await expect(phone.text('Upload failed')).toBeVisible();

  await storage.mend();
  await phone.tap('Retry');
  await expect(phone.text('Uploaded')).toBeVisible();
}

test('check 9: an upload that the server refuses fails after 3 retries, with Retry', async ({
  phone,
  page,
  server,
}) => {
  await page.clock.install();
  await phone.createAccount();
  await expectThreeRetriesThenRetry(phone, await brokenDisk(page, server));
});

test('check 9: an upload that the in-memory MediaStore refuses fails the same way', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  const storage = await refusingMemoryStore(page);
  await phone.createAccount();
  await expectThreeRetriesThenRetry(phone, storage);
});

test('check 11: a deleted clip is gone from Diary and from the server', async ({
  phone,
  server,
}) => {
  await phone.createAccount();
  await phone.recordClip();
  await phone.entries.click();
  await expect(phone.text('Uploaded')).toBeVisible();
  expect(await clipFilesOn(server)).toEqual(['jpg', 'mp4']);

  await phone.tap('Delete');
  await phone.tap('Delete clip');
  await expect(phone.text('No entries yet. Record your first clip.')).toBeVisible();
  await expect.poll(() => clipFilesOn(server)).toEqual([]);
});
