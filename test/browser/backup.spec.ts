import { corruptMetadata } from './support/corruptMetadata';
import { storedFiles } from './support/storedFiles';
import { EMAIL, PASSWORD } from './support/Phone';
import { expect, test } from './support/test';

test('a clip recorded on one phone plays and seeks on another, and the server can read none of it', async ({
  phone,
  anotherPhone,
  server,
}) => {
  await phone.signUp();
  await phone.recordClip({
    seconds: 4,
    mood: 2,
    title: 'Marmalade thoughts',
    tags: ['nightingale'],
  });
  await phone.page.evaluate(() => {
    const { replica } = window.dev.core.session!.diary;
    replica.add({
      crisisNotes: [{ id: 'note', text: 'Ring the lighthouse', createdAt: replica.now() }],
    });
  });
  await phone.backedUp();

  const second = await anotherPhone();
  await second.signIn();
  await expect(second.entries).toHaveAccessibleName(/^Marmalade thoughts.*nightingale/);
  await expect(second.entries.locator('img')).toBeVisible();
  await second.entries.click();

  const video = second.page.locator('video');
  const position = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await second.tap('Play');
  await expect.poll(position).toBeGreaterThan(0);
  await expect(second.button(/^Play/)).toBeVisible();
  await second.page.getByRole('slider', { name: 'Position' }).click();
  const length = await video.evaluate((element: HTMLVideoElement) => element.duration);
  await expect.poll(async () => Math.abs((await position()) / length - 0.5)).toBeLessThan(0.2);
  await expect(video).toHaveJSProperty('seeking', false);

  await second.set({ network: 'none' });
  await second.tap('Back');
  await expect(second.entries).toContainText('Available when online');
  await second.set({ network: 'wifi' });
  await second.entries.click();
  await second.tap('Keep on this phone');
  await expect(second.text(/and on this phone/)).toBeVisible();

  const files = await Promise.all((await storedFiles(server)).map(({ read }) => read()));
  const tables = await server.sql(
    `select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`,
  );
  const rows = await Promise.all(
    tables.map(({ name }) => server.sql(`select t::text from ${name} t`)),
  );
  const everything = [
    ...files.map((bytes) => bytes.toString('latin1')),
    JSON.stringify(rows),
    ...server.logs,
  ].join();
  expect(files.map((bytes) => bytes.toString('latin1', 0, 21))).toEqual(
    Array(4).fill('age-encryption.org/v1'),
  );
  expect(everything).toContain(EMAIL);
  for (const secret of [
    'Marmalade',
    'nightingale',
    'lighthouse',
    PASSWORD,
    'ftypisom',
    'JFIF\0',
    '"mood"',
  ]) {
    expect(everything.includes(secret), secret).toBe(false);
  }
  expect(server.logs.join()).not.toContain(EMAIL);
});

test('a new phone says that it could not restore, then checks the backup and frees space', async ({
  phone,
  anotherPhone,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 3, title: 'Kept safe', durationSec: 2 }]);
  await phone.backedUp();

  const second = await anotherPhone();
  await second.page.context().route('**/meta*.json', (route) => route.abort());
  await second.signIn();
  await expect(second.heading('Your diary could not be restored yet')).toBeVisible();
  await second.page.context().unrouteAll();
  await second.page.evaluate(() => window.dev.core.session!.backup.syncQuietly());
  await expect(second.entries).toHaveAccessibleName(/^Kept safe/);

  await phone.openTab('Settings');
  await phone.tap(/^Backup and space, Last backed up/);
  await phone.tap('Check my backup');
  await expect(phone.text('Your backup is sound. 1 clip read back whole.')).toBeVisible();
  await phone.tap('Free up space');
  await expect(phone.text(/^Freed [1-9]\d* KB\.$/)).toBeVisible();
  await expect(phone.button('Free up space')).toBeDisabled();
});

test('Diary counts the clips that are not backed up yet', async ({ phone }) => {
  await phone.signUp();
  await phone.set({ network: 'none' });
  await phone.seed([{ mood: 3, durationSec: 1 }, { mood: 4, durationSec: 1 }, { mood: 5 }]);
  await expect(phone.button('2 clips not backed up yet')).toBeVisible();

  await phone.set({ network: 'wifi' });
  await expect(phone.button(/not backed up yet$/)).toBeHidden();
});

test('a new phone shows "Restoring your diary…" until the metadata arrives', async ({
  phone,
  anotherPhone,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 3, title: 'Kept safe' }]);
  await phone.backedUp();

  const newPhone = await anotherPhone();
  let resumeRequests = () => {};
  const requestsResumed = new Promise<void>((resolve) => (resumeRequests = resolve));
  await newPhone.page.context().route('**/meta*.json', async (route) => {
    await requestsResumed;
    await route.continue();
  });
  await newPhone.signIn();
  await expect(newPhone.heading('Restoring your diary…')).toBeVisible();

  resumeRequests();
  await expect(newPhone.entries).toHaveAccessibleName(/^Kept safe/);
  await expect(newPhone.text('Restoring your diary…')).toBeHidden();
});

test('Storage used counts a clip on the server only after its upload', async ({ phone }) => {
  await phone.signUp();
  await phone.openTab('Settings');
  await expect(phone.text(/^On this phone: 0 KB\sOn the server: \d KB of 50 GB$/)).toBeVisible();

  await phone.set({ network: 'none' });
  await phone.seed([{ mood: 3, durationSec: 4 }]);
  await expect(phone.text(/^On this phone: \d{2,} KB\sOn the server: \d KB/)).toBeVisible();

  await phone.set({ network: 'wifi' });
  await expect(phone.text(/^On this phone: \d{2,} KB\sOn the server: \d{2,} KB/)).toBeVisible();
});

test('with "Upload on Wi-Fi only", a clip waits on mobile data', async ({ phone }) => {
  await phone.signUp();
  await phone.set({ network: 'mobile' });
  await phone.openTab('Settings');
  await phone.tapOption(/^Upload on Wi-Fi only/);
  await phone.seed([{ mood: 3, durationSec: 1 }]);
  await phone.openTab('Diary');
  await phone.entries.click();
  await expect(phone.text('Saved on this phone. It will be backed up on Wi-Fi.')).toBeVisible();

  await phone.set({ network: 'wifi' });
  await expect(phone.text('Uploaded')).toBeVisible();
});

test('a diary opened without its server says that backup needs a sign-in', async ({
  phone,
  server,
}) => {
  await phone.signUp();
  await phone.backedUp();
  await server.sql("update devices set state = 'refused'");
  await phone.launch();
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Open the diary on this phone');
  await expect(phone.heading('Diary')).toBeVisible();
  await phone.seed([{ mood: 3, durationSec: 1 }]);

  await phone.tap('1 clip not backed up yet');
  await expect(phone.text('Stopped while signed out')).toBeVisible();
  await phone.entries.click();
  await expect(phone.text(/Nothing is backed up while you are signed out\.$/)).toBeVisible();
});

test('replacing corrupt metadata makes the backup restorable again', async ({
  phone,
  anotherPhone,
  server,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 4, title: 'Added before the corruption', daysAgo: 1 }]);
  await corruptMetadata(phone, server);

  await phone.tap('Your backup needs a look');
  await phone.tap('Replace the damaged copy');
  await phone.tap('Replace');
  await expect(phone.text('Up to date')).toBeVisible();

  const newPhone = await anotherPhone();
  await newPhone.signIn();
  await expect(newPhone.entries).toContainText([
    'Added after the corruption',
    'Added before the corruption',
  ]);
});
