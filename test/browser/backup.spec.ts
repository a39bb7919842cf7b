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
