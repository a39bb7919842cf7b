import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { clockTime } from '../../../app/src/core/transfer/export/describeDiary';
import { preview } from './transfers';

const withDates = (...dates: string[]) =>
  Papa.unparse(dates.map((date) => ({ Date: date, Mood: 3 })));
const withMoods = (moods: unknown[], heading = 'Mood') =>
  Papa.unparse(moods.map((mood) => ({ Date: '2024-03-01', [heading]: mood })));
const createCsvWithTimes = (...times: string[]) =>
  Papa.unparse(times.map((time) => ({ Date: '2024-03-01', Time: time, Mood: 3 })));
const moodsOf = ({ entries }: { entries: { mood: unknown }[] }) => entries.map(({ mood }) => mood);

describe('dates', () => {
  test.each([
    ...['2024-03-31', '2024/3/31', '20240331', '31/03/2024', '3/31/24', '31.03.24', '45382'],
    ...['31 Mar 2024', '31-Mar-24', 'Sunday, March 31st, 2024', '31 marca 2024', '31. März 2024'],
    ...['dom, 31 de marzo de 2024', '2024年3月31日', '２０２４-03-31'],
  ])('%s', async (date) => {
    expect(await preview(withDates(date))).toMatchObject({
      questions: { dateOrder: null },
      entries: [{ day: '2024-03-31', untimed: true }],
    });
  });

  test.each([
    ...['2024-03-31 23:30', '2024-03-31T23:30:00.000Z', '2024-03-31T23:30:00-08:00'],
    ...['3/31/2024 11:30:00 PM', 'March 31, 2024 at 11:30\u202Fp.m.', '45382.97916667'],
    ...[
      '31.3.2024 23.30',
      '31/03/2024 23.30.00',
      '2024. 3. 31. 오후 11:30:00',
      '2024/3/31 下午11:30',
    ],
  ])('%s keeps its day and time', async (date) => {
    const [entry] = (await preview(withDates(date))).entries;
    expect([entry!.day, clockTime(entry!)]).toEqual(['2024-03-31', '23:30']);
  });

  test.each(['15/3 20h', '15. März 20 Uhr', '15 March 10 p.m.'])(
    'the hour in %s is not parsed as a year',
    async (date) => {
      const { entries, skipped } = await preview(withDates('2024-03-31', date));
      expect(entries).toHaveLength(1);
      expect(skipped).toHaveLength(1);
    },
  );

  test('a column of times, where one that is not a time goes into the note', async () => {
    const times = ['9:03', '12:19 am', '12:05 PM', '8pm', '18.20', '7h05', '0.34375', 'morning'];
    const { entries } = await preview(
      Papa.unparse(times.map((Time) => ({ Year: 2024, Month: 'May', Day: 2, Time, Mood: 3 }))),
    );
    expect(entries.map(clockTime).join()).toBe('09:03,00:19,12:05,20:00,18:20,07:05,08:15,');
    expect(entries.at(-1)).toMatchObject({ day: '2024-05-02', note: 'Time: morning' });
  });

  test.each(['오후 8:05', '下午8:05', '午後8:05', '8:05 nachm.', 'ÖS 8:05', '20 h 05'])(
    'the localized time %s is 20:05',
    async (time) => {
      expect((await preview(createCsvWithTimes(time))).entries.map(clockTime)).toEqual(['20:05']);
    },
  );

  test.each(['evening 8:30', '8:00 - 9:00'])(
    'the time %s is reported and not truncated',
    async (time) => {
      expect(await preview(createCsvWithTimes(time))).toMatchObject({
        entries: [{ untimed: true, note: `Time: ${time}` }],
        remarks: [expect.stringContaining(time)],
      });
    },
  );

  test.each([
    ['0.34375', '06:00'],
    ['18.20', '00:25'],
  ])('in a column with %s, the time 0.25 is %s', async (otherTime, expected) => {
    const { entries } = await preview(createCsvWithTimes('0.25', otherTime));
    expect(clockTime(entries[0]!)).toBe(expected);
  });

  test('hour, minute and AM/PM columns form one time', async () => {
    const { entries } = await preview('Date,Hour,Minute,AM/PM,Mood\n2024-03-01,8,5,PM,3');
    expect(entries.map(clockTime)).toEqual(['20:05']);
  });

  test('a date that contradicts the Year column is skipped', async () => {
    expect(await preview('Date,Year,Mood\n2024-12-30,2025,3\n2 Jan,2025,3')).toMatchObject({
      days: ['2025-01-02'],
      skipped: [{ where: 'Row 2', reason: expect.stringContaining('a date in 2025') }],
    });
  });

  test('a six-digit date that lost its leading zero is not read as a serial number', async () => {
    await expect(preview(withDates('10324', '150324'))).rejects.toThrow(/without separators/);
  });

  test('the date order question offers each day once', async () => {
    const { questions } = await preview(withDates('01/01/03'));
    expect(questions.dateOrder?.options.map(({ day }) => day)).toEqual([
      '2003-01-01',
      '2001-01-03',
    ]);
  });

  test('one date that reads only one way settles the column', async () => {
    expect(await preview(withDates('01/02/2024', '13/02/2024'))).toMatchObject({
      questions: { dateOrder: null },
      days: ['2024-02-01', '2024-02-13'],
    });
  });

  test.each([
    [['01/02/2024', '03/03/2024'], 2],
    [['01/02/2024', '13/02/2024', '02/14/2024'], 2],
    [['01/02/03'], 3],
  ])('%j asks', async (dates, count) => {
    const { options } = (await preview(withDates(...dates))).questions.dateOrder!;
    expect(new Set(options.map(({ day }) => day)).size).toBe(count);
    for (const { order, day } of options) {
      const { days } = await preview(withDates(...dates), { dateOrder: order });
      expect([days[0], days.length]).toEqual([day, dates.length]);
    }
  });
});

describe('moods', () => {
  test('1 to 5 needs no question, however it is spelled', async () => {
    const read = await preview(withMoods([1, '2.0', '3/5', '4E+00', '５'], 'Mood score (1-5)'));
    expect(moodsOf(read)).toEqual([1, 2, 3, 4, 5]);
    expect(read.entries.map(({ note }) => note).join('')).toBe('');
  });

  test.each<[unknown[], string?]>([
    [[2, 7]],
    [[0, 3]],
    [[2, '3,5']],
    [['2/10', '4/10']],
    [[2, 4], 'Mood (1-10)'],
    [[2, 4], 'Mood (1 = best)'],
    [[2, 4], 'Mood (1 best, 5 worst)'],
    [[2, 4], 'Mood (max 10)'],
    [[2, 4], 'Mood (-5 to 5)'],
    [[2, 4], 'Stimmung (1 bis 10)'],
    [[2, 4], 'mood_1_10'],
    [[2, 4], 'Mood %'],
  ])('%j %s asks for the scale', async (moods, heading) => {
    expect(moodsOf(await preview(withMoods(moods, heading)))).toEqual([null, null]);
  });

  test.each([
    ['a title', 'My moods out of 10\nDate,Mood\n2024-03-01,4'],
    ['a row of units', 'Date,Mood\n,(0-10)\n2024-03-01,4'],
  ])('another scale in %s asks for the scale', async (_, csv) => {
    expect(moodsOf(await preview(csv))).toEqual([null]);
  });

  test.each(['Exported 1-10-2024', 'Moods (1-5)'])('the title %s asks nothing', async (title) => {
    expect(moodsOf(await preview(`${title}\nDate,Mood\n2024-03-01,4`))).toEqual([4]);
  });

  test('a mood with another denominator than the scale is skipped', async () => {
    expect(
      await preview(withMoods(['4/10', '4/5']), { scale: { worst: 1, best: 10 } }),
    ).toMatchObject({
      entries: [{ mood: 2 }],
      skipped: [{ where: 'Row 3', reason: 'The mood 4/5 is not out of 10.' }],
    });
  });

  test('a scale is cut into five, and the note keeps the number', async () => {
    const file = withMoods([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 44]);
    const read = await preview(file, { scale: { worst: 1, best: 10 } });
    expect(moodsOf(read)).toEqual([1, 1, 2, 2, 3, 3, 4, 4, 5, 5]);
    expect(read.entries[6]!.note).toBe('Mood: 7');
    expect(read.skipped).toEqual([
      { where: 'Row 12', reason: 'The mood 44 is not between 1 and 10.' },
    ]);
    const reversed = await preview(withMoods([1, 4]), { scale: { worst: 5, best: 1 } });
    expect(moodsOf(reversed)).toEqual([5, 2]);
  });

  test('names are known in one language to a file, and the rest are asked', async () => {
    expect(moodsOf(await preview(withMoods(['super', 'mouais', 'Bien.'])))).toEqual([5, 3, 4]);
    const file = withMoods(['good', 'meh', 'super', 'Super ', 'constructor']);
    expect((await preview(file)).questions.moodNames).toEqual([
      { name: 'constructor', rows: 1 },
      { name: 'super', rows: 2 },
    ]);
    const moods = new Map().set('super', 4).set('constructor', 'leave-out');
    const answered = await preview(file, { moods });
    expect(moodsOf(answered)).toEqual([4, 3, 4, 4]);
    expect(answered.skipped).toHaveLength(1);
  });
});

test('each row that cannot be read is named, with the reason', async () => {
  const rows = ['2024-03-01,4,"two\nlines"', '2024-02-30,4,', '', '3 March,4,', '2099-01-01,4,'];
  const more = [',4,', '2024-03-02,#N/A,', '2024-03-03,4,tea, toast', 'Total,19,'];
  const { entries, skipped } = await preview(['Date,Mood,Note', ...rows, ...more].join('\n'));
  expect(entries).toMatchObject([{ mood: 4, note: 'two\nlines' }]);
  expect(skipped.map(({ where, reason }) => `${where}: ${reason}`)).toEqual([
    'Row 3: “2024-02-30” is not a whole date, such as 2024-01-31.',
    'Row 5: “3 March” is not a whole date, such as 2024-01-31.',
    'Row 6: “2099-01-01” is in the future.',
    'Row 7: It has no date.',
    'Row 8: It has no mood.',
    'Row 9: It has more cells than there are headings. Put its text in quotes.',
    'Row 10: “Total” is not a whole date, such as 2024-01-31.',
  ]);
});

test('other columns go into the note unless the user says not, and its text is not HTML', async () => {
  const file = 'Day,Date,Mood,Comments,Sleep,Unused\nFri,2024-03-01,4,<b>so</b>,7 h,';
  expect(await preview(file)).toMatchObject({
    questions: { otherColumns: ['Sleep'] },
    entries: [{ note: '<b>so</b>\n\nSleep: 7 h' }],
  });
  expect((await preview(file, { keepsOtherColumns: false })).entries[0]!.note).toBe('<b>so</b>');
});

test('a long file loses nothing where it is cut into pieces', async () => {
  const notes = Array.from({ length: 9000 }, (_, n) => `"${n}", 🐢\n${'ż'.repeat(n % 90)}.`);
  const file = Papa.unparse(notes.map((Note) => ({ Date: '2024-03-01', Note, Mood: 3 })));
  expect((await preview(file)).entries.map(({ note }) => note)).toEqual(notes);
});

test('mood names that are not specific to one language require a mapping', async () => {
  const { questions } = await preview(withMoods(['bien', 'horrible', 'regular']));
  expect(questions.moodNames.map(({ name }) => name)).toEqual(['bien', 'horrible', 'regular']);
});
