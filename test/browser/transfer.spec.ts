import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileChooser } from '@playwright/test';
import { unzip } from '../support/unzip';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function download(phone: Phone, button: string | RegExp) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return {
    name: file.suggestedFilename(),
    mimeType: '',
    buffer: await readFile(await file.path()),
  };
}

async function choose(phone: Phone, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (await chooser).setFiles(file);
}

const csv = (text: string) => ({ name: 'moods.csv', mimeType: '', buffer: Buffer.from(text) });

test('an export opens on its own, and gives another account the same diary', async ({
  phone,
  page,
  anotherPhone,
}) => {
  await phone.signUp();
  await phone.seed([
    { mood: 4, daysAgo: 1, durationSec: 2, title: 'Slept through', tagNames: ['sleep', 'walk'] },
    { mood: 1, daysAgo: 3, durationSec: 1, title: 'Just for me', private: true },
    { mood: 2, daysAgo: 40, title: 'After the call', note: '=Not <b>easy</b>' },
  ]);
  await page.evaluate(() => {
    const { crisisPlan } = window.dev.core.session!;
    const contacts = [{ ...crisisPlan.blankContact(), label: 'Sister', phoneText: '07700 900123' }];
    crisisPlan.save(crisisPlan.current, { noteIds: [], text: 'Put the kettle on.', contacts });
  });
  await phone.backedUp();
  await page.evaluate(() => window.dev.core.session!.backup.upkeep.run('free'));

  await phone.openTab('Settings');
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await phone.answerBiometrics();
  const [metadata] = await Promise.all([
    download(phone, /^Export metadata/),
    phone.answerBiometrics(),
  ]);
  expect(JSON.parse(String(metadata.buffer)).entries).toHaveLength(3);

  await phone.tap(/^Export everything/);
  await expect(phone.text('2 videos will be fetched from your backup first.')).toBeVisible();
  await phone.tap(/^Dates/);
  await page.getByRole('radio', { name: '90 days' }).click();
  await phone.tap('Use these dates');
  await phone.set({ freeBytes: 5e6 });
  await phone.tap('Make my export');
  await phone.answerBiometrics();
  await expect(phone.text(/your phone has 5 MB free. Choose fewer dates/)).toBeVisible();
  await phone.expectAccessible();
  await phone.set({ freeBytes: 5e9 });
  await phone.tap('Make my export');
  await phone.answerBiometrics();
  await expect(phone.button('Discard without saving')).toBeVisible();
  const zip = await download(phone, 'Save the ZIP');
  await phone.tap('Done');
  await expect
    .poll(() => page.evaluate(() => window.dev.core.ports.files.scratch.names()))
    .not.toContain(zip.name);

  const members = await unzip(zip.buffer);
  await test.step('the page plays its videos from a folder', async () => {
    for (const [path, content] of Object.entries(members)) {
      await mkdir(dirname(test.info().outputPath(path)), { recursive: true });
      await writeFile(test.info().outputPath(path), content);
    }
    await page.goto(pathToFileURL(test.info().outputPath('index.html')).href);
    await expect(phone.text('=Not <b>easy</b>')).toBeVisible();
    await expect(phone.text('Just for me')).toBeHidden();
    const video = page.locator('video').first();
    await video.evaluate((element: HTMLVideoElement) => element.play());
    await expect(video).toHaveJSProperty('ended', true);
  });

  const other = await anotherPhone();
  await other.signUp('other@example.com');
  await other.openTab('Settings');
  await other.tap(/^Import,/);
  await choose(other, zip);
  await other.tap('Import 3 entries');
  await other.tap('See my diary');
  await expect(other.entries).toHaveCount(3);
  await other.backedUp();

  await other.openTab('Settings');
  await other.tap(/^Export everything/);
  await other.tap('Make my export');
  const again = await unzip((await download(other, 'Save the ZIP')).buffer);
  expect(Object.keys(again)).toEqual(Object.keys(members));
  expect(String(again['index.html'])).toMatch(/Put the kettle on[^]*Sister: 07700 900123/);
  // The JSON holds ids, which are fresh, and each phone draws its own thumbnails.
  for (const path of Object.keys(members).filter((path) => !/\.(json|jpg)$/.test(path)))
    expect(again[path]!.equals(members[path]!), path).toBe(true);
});

test('a file is refused, asked about, previewed, imported once and undone', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.openTab('Settings');
  await phone.tap(/^Import,/);
  await choose(phone, csv('Date,Amount\n2024-03-01,4'));
  await expect(phone.text(/^No date column and mood column were found/)).toBeVisible();

  await choose(phone, csv('Date;Mood;Sleep\n01/02/2024;7;8 h\n03/02/2024;2;\nTotal;9;'));
  await expect(phone.button('See the preview')).toBeDisabled();
  await page.getByRole('radio', { name: /February/ }).click();
  await phone.field('The number for the worst mood').fill('1');
  await phone.field('The number for the best mood').fill('1');
  await phone.field('The number for the best mood').blur();
  await expect(phone.text(/^Enter two different numbers/)).toBeVisible();
  await phone.field('The number for the best mood').fill('10');
  await phone.expectAccessible();
  await phone.tap('See the preview');
  await expect(phone.text(/Feb.*Feb.*, on 2 days/)).toBeVisible();
  await expect(phone.text(/^“Total” is not a whole date/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Back');
  await expect(phone.field('The number for the best mood')).toHaveValue('10');
  await phone.tap('Back');

  const previewDaylio = async () => {
    await choose(phone, 'test/fixtures/import/daylio-2019-custom-moods.csv');
    for (const name of ['foggy', 'so-so'])
      await page.getByRole('group', { name }).getByRole('radio', { name: 'Okay' }).click();
    await page.getByRole('checkbox', { name: 'Leave out wired' }).click();
    await phone.tap('See the preview');
    await expect(phone.heading('3 rows will be left out')).toBeVisible();
  };
  await previewDaylio();
  await phone.tap('Import 17 entries');
  await expect(phone.heading('Imported')).toBeVisible();

  await phone.launch();
  await phone.openTab('Settings');
  await phone.tap(/^Import,/);
  await previewDaylio();
  await expect(phone.text(/^17 entries are in your diary already/)).toBeVisible();
  await phone.tap('Back to Import');
  await phone.expectAccessible();
  await phone.tap(/^Undo the import of daylio/);
  await expect(phone.text(/^This deletes the 17 entries that it added/)).toBeVisible();
  await phone.tap('Undo import');
  await expect(phone.heading('Earlier imports')).toBeHidden();
  await phone.tap('Back');
  await phone.openTab('Diary');
  await expect(phone.text(/^No entries yet/)).toBeVisible();

  await test.step('thousands of rows arrive behind a Diary that is out of sight', async () => {
    await phone.seed([{ mood: 3 }]);
    await phone.openTab('Settings');
    await phone.tap(/^Import,/);
    await choose(phone, csv(`Date,Mood${'\n2024-03-01,4'.repeat(2500)}`));
    await phone.tap('Import 2,500 entries');
    await phone.tap('See my diary');
    await expect(phone.heading('March 2024')).toBeVisible();
  });
});
