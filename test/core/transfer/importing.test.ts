import { reaction } from 'mobx';
import { expect, test } from 'vitest';
import { Importer } from '../../../app/src/core/transfer/import/Importer';
import { TestAccount, TestPhone } from '../../support/TestPhone';
import { choose, createBackupWithCustomMood, importInto, sample } from './transfers';

const daylio = sample('daylio-2021.csv');
const levels = (level: number) => ({
  moods: new Map().set('foggy', level).set('so-so', level).set('wired', level),
});
const manyRows = `Date,Mood,Note${Array.from({ length: 2500 }, (_, n) => `\n2024-03-${10 + (n % 20)},3,${n % 7}`).join('')}`;

test('nothing is written before the preview is accepted, and nothing is cut', async () => {
  const phone = await TestPhone.open();
  const before = phone.store.everything();
  const importer = await choose(phone, sample('daylio-2019-custom-moods.csv'));
  await importer.showPreview();
  await importer.import();
  expect(importer.stage.at).toBe('questions');
  await importer.showPreview(levels(2));
  expect(importer.stage.at).toBe('preview');
  expect(phone.store.everything()).toBe(before);

  await importer.import();
  expect(phone.diary.entries).toHaveLength(20);
  expect(Math.max(...phone.diary.entries.map(({ tagIds }) => tagIds.length))).toBe(12);
  expect(phone.diary.entries[0]).toMatchObject({ day: '2024-01-03', mood: 2, durationSec: null });
  expect(await phone.ports.files.scratch.names()).toEqual([]);
  expect(phone.ports.display.holds).toBe(0);
});

test('a second import adds nothing, even in another zone and with other answers', async () => {
  const phone = await TestPhone.open();
  await importInto(phone, sample('daylio-2019-custom-moods.csv'), levels(2));
  phone.ports.clock.offsetMin = -480;
  const importer = await importInto(phone, sample('daylio-2019-custom-moods.csv'), levels(4));
  expect(phone.diary.entries).toHaveLength(20);
  expect(importer.past).toHaveLength(1);
});

test.each([true, false])(
  'a second import adds nothing after keepsOtherColumns was %s',
  async (keepsOtherColumns) => {
    const phone = await TestPhone.open();
    const csv = 'Date,Mood,Note,Sleep\n2024-03-01,3,Fine,7 h\n2024-03-02,4,,8 h';
    await importInto(phone, csv, { keepsOtherColumns });
    await importInto(phone, csv, { keepsOtherColumns: !keepsOtherColumns });
    expect(phone.diary.entries).toHaveLength(2);
  },
);

test('rows that differ in the value of another column are not duplicates', async () => {
  const phone = await TestPhone.open();
  await importInto(phone, 'Date,Mood,Sleep\n2024-03-01,3,1');
  await importInto(phone, 'Date,Mood,Sleep\n2024-03-01,3,10');
  expect(phone.diary.entries).toHaveLength(2);
});

test('a Daylio backup adds nothing after the CSV of the same diary', async () => {
  const phone = await TestPhone.open();
  const csv =
    'full_date,time,mood,activities,scales,note\n2024-03-01,08:15,foggy,,Sleep: 7/10,Slow start';
  await importInto(phone, csv, levels(2));
  await importInto(phone, createBackupWithCustomMood());
  expect(phone.diary.entries).toHaveLength(1);
});

test('closing the preview returns to the questions with their answers', async () => {
  const importer = await choose(await TestPhone.open(), sample('daylio-2019-custom-moods.csv'));
  await importer.showPreview(levels(2));
  importer.closePreview();
  expect(importer.stage).toMatchObject({ at: 'questions', file: { answers: levels(2) } });
});

test('undo deletes the entries that had not loaded when it was requested', async () => {
  const phone = await TestPhone.open();
  const importer = await importInto(phone, daylio);
  const past = importer.past[0]!;
  await importer.undo({ ...past, entries: past.entries.slice(0, 2) });
  expect(phone.diary.entries).toEqual([]);
});

test('an entry that was changed here is not added again, and one that was deleted is', async () => {
  const phone = await TestPhone.open();
  const { diary } = phone;
  await importInto(phone, daylio);
  diary.edit(diary.entries[0]!.id, { mood: 5, note: 'Looking back', tagNames: ['new'] });
  diary.tags.rename(diary.tags.named('walk')!, 'stroll');
  diary.tags.delete(diary.tags.named('work')!);
  diary.delete([diary.entries[1]!.id]);
  expect((await importInto(phone, daylio)).stage).toMatchObject({ outcome: { added: 1 } });
  expect(diary.entries).toHaveLength(15);
});

test('identical rows are as many entries', async () => {
  const phone = await TestPhone.open();
  const rows = (count: number) => `Date,Mood${'\n2024-03-01,3'.repeat(count)}`;
  for (const [count, total] of [
    [2, 2],
    [1, 2],
    [3, 3],
  ] as const) {
    await importInto(phone, rows(count));
    expect(phone.diary.entries).toHaveLength(total);
  }
});

test('an import can be undone later on another phone, and then made again', async () => {
  const phone = await TestPhone.open();
  const own = phone.checkIn({ tagNames: ['walk'] });
  await importInto(phone, daylio);
  await phone.settle();

  const other = await TestPhone.open(phone.account);
  await other.settle();
  const importer = new Importer(other.session);
  expect(importer.past).toMatchObject([{ fileName: 'history', entries: { length: 15 } }]);
  await importer.undo(importer.past[0]!);
  expect(importer.past).toEqual([]);
  expect(other.diary.entries).toEqual([own]);
  expect(other.diary.tags.all.map(({ name }) => name)).toEqual(['walk']);
  expect(other.store.everything()).not.toMatch(/Long day|garden|history/);

  await importInto(other, daylio);
  await other.settle();
  await phone.backup.syncNow();
  expect(phone.diary.entries).toHaveLength(16);
  expect(phone.diary.entries.flatMap((entry) => phone.diary.tags.of(entry))).toHaveLength(33);
});

test.each(['stopped', 'killed', 'out of space'])(
  'an import that is %s part-way is finished by the next',
  async (fault) => {
    const phone = await TestPhone.open();
    const importer = await choose(phone, manyRows);
    const stopWatching = reaction(
      () => phone.diary.entries.length,
      () => {
        if (fault === 'stopped') importer.job.stop();
        else if (fault === 'killed') phone.session.dispose();
        else phone.store.refusesWrites = true;
      },
    );
    await importer.import();
    stopWatching();
    expect(importer.stage.at).toBe('start');
    expect(importer.job.failure !== null).toBe(fault === 'out of space');

    phone.store.refusesWrites = false;
    await phone.relaunch();
    const { past } = await importInto(phone, manyRows);
    expect(past.map(({ entries }) => entries.length).sort()).toEqual([1000, 1500]);
  },
);

test('it waits for a new phone to be restored, as doubles could not be told before', async () => {
  const phone = new TestPhone(new TestAccount());
  phone.ports.network.set('none');
  await phone.relaunch();
  await expect(importInto(phone, daylio)).rejects.toThrow(/not been restored/);
});
