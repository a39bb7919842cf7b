import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { preview } from './transfers';

describe('headers', () => {
  test('a data row above the header is listed as skipped', async () => {
    expect(await preview('My moods\n2024-03-01,4\nDate,Mood\n2024-03-03,4')).toMatchObject({
      days: ['2024-03-03'],
      skipped: [{ where: 'Row 2', reason: expect.stringContaining('above the headings in row 3') }],
    });
  });

  test('a repeated header is ignored', async () => {
    expect(await preview('Date,Mood\n2024-03-01,4\nDATE,MOOD\n2024-04-01,2')).toMatchObject({
      days: ['2024-03-01', '2024-04-01'],
      skipped: [],
    });
  });

  test('a second header with another column order is refused', async () => {
    const csv = 'Date,Mood,Sleep\n2024-03-01,3,5\nDate,Sleep,Mood\n2024-04-01,5,1';
    await expect(preview(csv)).rejects.toThrow(/Row 3 starts a second table/);
  });

  test('tables side by side are refused', async () => {
    const csv = 'Date,Mood,,Date,Mood\n2024-03-01,4,,2024-04-01,2';
    await expect(preview(csv)).rejects.toThrow(/tables side by side/);
  });

  test('a data row whose text mentions a date and a mood is not a header', async () => {
    const { entries } = await preview('Date,Mood,Tags,Title\n1 March 2024,4,mood,First date');
    expect(entries).toMatchObject([{ title: 'First date', tagNames: ['mood'] }]);
  });
});

describe('columns', () => {
  test('the date that a form asked for takes precedence over its timestamp', async () => {
    expect(
      await preview('Timestamp,For which date?,Mood\n2024/03/05 9:00,2024-03-01,4'),
    ).toMatchObject({
      days: ['2024-03-01'],
      remarks: [expect.stringContaining('Dates come from “For which date?”')],
    });
  });

  test('text in a Day column is kept in the note', async () => {
    const { entries } = await preview('Date,Day,Mood\n2024-03-01,At the beach,3');
    expect(entries).toMatchObject([{ note: 'Day: At the beach' }]);
  });

  test('the German Tag column holds weekdays and not tags', async () => {
    const { entries } = await preview('Datum;Tag;Stimmung\n31.03.2024;Sonntag;4');
    expect(entries).toMatchObject([{ note: '', tagNames: [] }]);
  });

  test.each([
    ['WAHR', { private: true, note: '' }],
    ['FALSCH', { private: false, note: '' }],
    ['only for me', { private: true, note: 'Private: only for me' }],
  ])('%s in a Private column gives %j', async (value, expected) => {
    const { entries } = await preview(`Date,Mood,Private\n2024-03-01,3,${value}`);
    expect(entries).toMatchObject([expected]);
  });

  test('a column of free text is refused as tags', async () => {
    const rows = Array.from({ length: 2001 }, (_, index) => `2024-03-01,3,Activity ${index}`);
    const csv = ['Date,Mood,Activities', ...rows].join('\n');
    await expect(preview(csv)).rejects.toThrow(/“Activities” has over 2,000 different tags/);
  });
});

describe('quotes', () => {
  test.each([
    ['"Fine" she said,"walk"', /hides where a cell ends/],
    [' "tea, toast"', /space before an opening quotation mark/],
  ])('a row that ends in %s is skipped', async (cells, expectedReason) => {
    const { skipped } = await preview(`Date,Mood,Note,Tags\n2024-03-01,3,${cells}\n`);
    expect(skipped).toEqual([{ where: 'Row 2', reason: expect.stringMatching(expectedReason) }]);
  });

  test('unescaped quotes inside a quoted cell are kept', async () => {
    const { entries } = await preview('Date,Mood,Note\n2024-03-01,3,"Said "no" today"\n');
    expect(entries).toMatchObject([{ note: 'Said "no" today' }]);
  });

  test('rows merged by two ditto marks are reported', async () => {
    const { remarks } = await preview('Date,Mood,Note\n2024-03-02,3,"\n2024-03-03,3,"\n');
    expect(remarks).toEqual([expect.stringContaining('row 2 seems to hold other rows')]);
  });

  test('a comma file that a spreadsheet split at semicolons is restored', async () => {
    const rows = [
      ['Date,Mood,Note', ''],
      ['2024-03-01,3,Fine', ''],
      ['2024-03-02,4,"Tea, toast', ' a walk"'],
    ];
    const { entries } = await preview(Papa.unparse(rows, { delimiter: ';' }));
    expect(entries.map(({ note }) => note)).toEqual(['Fine', 'Tea, toast; a walk']);
  });
});
