import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { clockTime } from '../../../app/src/core/transfer/export/describeDiary';
import { plainText } from '../../../app/src/core/transfer/import/plainText';
import { readFile } from '../../../app/src/core/transfer/import/readFile';
import { noise } from '../../support/testBytes';
import { createBackupWithCustomMood, preview, sample, testPace } from './transfers';

const expected: Record<string, object> = JSON.parse(String(sample('expected.json')));

async function figures(file: string | Uint8Array) {
  const { entries, days, questions } = await preview(file);
  return {
    entries: entries.length,
    days: days.length,
    firstDay: days.at(0),
    lastDay: days.at(-1),
    moodSum: entries.reduce((sum, { mood }) => sum + (mood ?? 0), 0),
    tagUses: entries.flatMap(({ tagNames }) => tagNames).length,
    unknownMoods: questions.moodNames.map(({ name }) => name),
  };
}

describe('Daylio', () => {
  test.each(Object.keys(expected))('%s gives its figures', async (name) => {
    expect(await figures(sample(name))).toEqual(expected[name]);
  });

  const resavings: Record<string, (rows: string[][]) => string> = {
    semicolons: (rows) => `sep=;\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
    'tabs and old line ends': (rows) => Papa.unparse(rows, { delimiter: '\t', newline: '\r' }),
    'each row in one cell': (rows) =>
      Papa.unparse(
        rows.map((row) => [Papa.unparse([row])]),
        { delimiter: ';' },
      ),
    'a title and empty rows': (rows) => `Mood, by date\n,,\n${Papa.unparse(rows)}\n \n,,,\n`,
    'other headings and order': ([headings, ...rows]) =>
      Papa.unparse(
        [headings!.map((name) => `${name.toUpperCase().replace('_', ' ')} `), ...rows].map((row) =>
          row.reverse(),
        ),
      ),
    'day-first dates': (rows) => Papa.unparse(rows).replace(/20(\d\d)-(\d+)-(\d+)/g, '$3.$2.$1'),
    'month-first dates': (rows) => Papa.unparse(rows).replace(/(\d+)-0?(\d+)-0?(\d+)/g, '$2/$3/$1'),
    'this year added to dates with none': (rows) =>
      Papa.unparse(rows).replace(/(Jan|Dec)\w+ (\d+)/g, '$2-$1-27'),
  };
  test.each(Object.entries(resavings))('so does each CSV, saved with %s', async (_, resave) => {
    for (const name of Object.keys(expected).filter((name) => name.endsWith('.csv'))) {
      const rows = Papa.parse<string[]>(String(sample(name))).data;
      expect(await figures(resave(rows)), name).toEqual(expected[name]);
    }
  });

  test('a row keeps its time, note and scales', async () => {
    expect((await preview(sample('daylio-2026-scales.csv'))).entries.at(-1)).toMatchObject({
      createdAt: '2024-01-03T00:19:00.000Z',
      note: expect.stringMatching(/^Long day, short walk\n\nSleep\sQuality:\s7\/10\spoints$/),
    });
  });

  const legacyHeader = 'year,date,weekday,time,mood,activities,note';

  test('the weekday resolves the order of a date that a spreadsheet rewrote', async () => {
    expect(await preview(`${legacyHeader}\n2024,01/03/2027,Wednesday,00:19,bad,,`)).toMatchObject({
      questions: { dateOrder: null },
      days: ['2024-01-03'],
    });
  });

  test('a file is refused when a spreadsheet took its days for years', async () => {
    const csv = `${legacyHeader}\n2023,01/12/2031,Sunday,10:05,bad,,`;
    await expect(preview(csv)).rejects.toThrow(/“01\/12\/2031” is not a Sunday in 2023/);
  });

  test('a backup keeps the name of a custom mood in the note', async () => {
    expect((await preview(createBackupWithCustomMood())).entries).toMatchObject([
      { mood: 2, note: 'Slow start\n\nmood: foggy' },
    ]);
  });

  test('a backup keeps its own day and zone, and nothing of its PIN', async () => {
    const read = await preview(sample('backup.daylio'));
    expect(read.entries.at(-1)).toMatchObject({
      day: '2024-01-03',
      createdAt: '2024-01-02T23:19:00.000Z',
      utcOffsetMin: 60,
    });
    expect(clockTime(read.entries[0]!)).toBe('15:55');
    expect(JSON.stringify(read)).not.toContain('4821');
  });

  test('of a backup with photos and wrapped base64, little more than the entries is read', async () => {
    const encoded = Buffer.from(unzipSync(sample('backup.daylio'))['backup.daylio']!).toString();
    const zip = zipSync({
      'assets/photos/1': [noise(5e6), { level: 0 }],
      'backup.daylio': strToU8(encoded.replace(/.{76}/g, '$&\r\n')),
    });
    let bytesRead = 0;
    const read = async (offset: number, length: number) => {
      bytesRead += length;
      return zip.subarray(offset, offset + length);
    };
    expect((await readFile({ size: zip.length, read }, testPace())).rows).toHaveLength(14);
    expect(bytesRead).toBeLessThan(100_000);
  });

  test.each([
    ['One<br>two <b>bold</b><br><br>four', 'One\ntwo bold\n\nfour'],
    ['<p>To do</p><ul><li>tea &amp; toast</li><li>walk</li></ul>', 'To do\n• tea & toast\n• walk'],
    ['I <3 R&D, a<b and c>d <sigh> &not', 'I <3 R&D, a<b and c>d <sigh> &not'],
  ])('the note %s keeps its words', (html, text) => {
    expect(plainText(html)).toBe(text);
  });
});

describe('a refusal names the cause', () => {
  const csv = 'Date,Mood,Note\n2024-03-01,4,Café';
  const understated = () => {
    const zip = Buffer.from(zipSync({ 'backup.daylio': new Uint8Array(3e6).fill(65) }));
    zip.writeUInt32LE(1000, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  };

  test.each<[string, () => string | Uint8Array, RegExp]>([
    ['an empty file', () => '', /is empty/],
    ['headings alone', () => 'Date,Mood\n', /no entries/],
    ['other columns', () => 'Date,Amount\n2024-03-01,4', /“Date” and “Mood”/],
    ['Windows text', () => Buffer.from(csv, 'latin1'), /not UTF-8.*“CSV UTF-8”/],
    ['UTF-16', () => Buffer.from(`\uFEFF${csv}`, 'utf16le'), /not UTF-8.*“CSV UTF-8”/],
    ['a photo', () => noise(5000), /not UTF-8 text, a Daylio backup/],
    ['a workbook', () => zipSync({ 'xl/workbook.xml': noise(9) }), /save it as “CSV UTF-8”/],
    ['half a ZIP', () => sample('backup.daylio').subarray(0, 900), /damaged or incomplete/],
    ['a ZIP bomb', () => zipSync({ 'backup.daylio': new Uint8Array(9e6) }), /500 times/],
    ['a ZIP that understates its size', understated, /damaged/],
    ['a backup of rubbish', () => zipSync({ 'backup.daylio': strToU8('????') }), /is damaged/],
    ['other JSON', () => '{"entries": []}', /not a whole Video Diary export/],
    ['a later export', () => '{"format":"video-diary","version":2,"entries":[]}', /Update the app/],
    ['an open quote', () => `${csv}\n2024-03-02,3,"so\n2024-03-03,3,"fine"`, /Row 3 opens a quot/],
    ['an overlong row', () => csv + 'x'.repeat(2e6), /Row 2 is longer than 1,000,000 characters/],
    ['millions of empty rows', () => csv + '\n'.repeat(3e6), /more than 200,000 rows/],
    ['too many rows', () => csv + '\n2024-03-01,4'.repeat(200_000), /more than 200,000 rows/],
  ])('%s', async (_, file, reason) => {
    await expect(preview(file())).rejects.toThrow(reason);
  });

  test('a huge file, without reading it', async () => {
    const read = async (_: number, length: number) => noise(length);
    await expect(readFile({ size: 5e12, read }, testPace())).rejects.toThrow(/limit is 40 MB/);
  });
});

test('the command prints a preview, and fails with the reason for a refusal', async () => {
  const run = (name: string) =>
    promisify(execFile)('npm', ['run', '-s', 'import:preview', `test/fixtures/import/${name}`]);
  const name = 'daylio-2019-custom-moods.csv';
  expect(JSON.parse((await run(name)).stdout)).toMatchObject(expected[name]!);
  await expect(run('expected.json')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('not a whole Video Diary export'),
  });
});
