import { beforeAll, expect, test } from 'vitest';
import { momentOn } from '../../../app/src/core/diary/days';
import { isEntry, type Sort } from '../../../app/src/core/diary/rows';
import type { Filter } from '../../../app/src/core/diary/search';
import { exerciseById } from '../../../app/src/core/exercises/catalogue';
import { TestPhone } from '../../support/TestPhone';

let phone: TestPhone;

beforeAll(async () => {
  phone = await TestPhone.open();
  const on = (day: string) => momentOn(day, 600, phone.ports.clock);
  phone.diary.addAll([
    {
      ...on('2026-12-30'),
      mood: 2,
      title: 'Große Straße (a.*)',
      tagNames: ['sleep'],
      durationSec: 5,
    },
    {
      ...on('2027-01-02'),
      mood: 5,
      title: 'Lunch',
      tagNames: ['work'],
      durationSec: 5,
      exerciseId: 'diet-01',
    },
    {
      ...on('2027-01-05'),
      mood: 2,
      title: 'Tired',
      tagNames: ['sleep', 'work'],
      note: 'A long\nmeeting',
      private: true,
    },
  ]);
});

function shown(filter: Partial<Filter>, sort: Sort = 'newest') {
  const { browsing } = phone.session;
  browsing.show(filter);
  browsing.setSort(sort);
  return browsing.rows;
}
const titles = (filter: Partial<Filter>) =>
  shown(filter)
    .filter(isEntry)
    .map(({ title }) => title.slice(0, 5));

test.each([
  ['SLE', ['Tired', 'Große']],
  ['strasse', ['Große']],
  ['wor tir', ['Tired']],
  ['long meeting', ['Tired']],
  ['(a.*)', ['Große']],
  ['l.nch', []],
  ['   ', ['Tired', 'Lunch', 'Große']],
])('searching for %j', (query, expected) => expect(titles({ query })).toEqual(expected));

test('tags combine with AND, categories with OR, and different kinds with AND', () => {
  const tagIds = phone.diary.tags.idsFor(['sleep', 'work']);
  expect(titles({ tagIds })).toEqual(['Tired']);
  expect(titles({ categories: ['crisis', 'diet'] })).toEqual(['Lunch']);
  expect(titles({ days: { from: '2026-12-30', to: '2027-01-02' } })).toEqual(['Lunch', 'Große']);
  expect(titles({ query: 'sleep', days: { from: '2027-01-01', to: null } })).toEqual(['Tired']);
});

test('headings follow the sort', () => {
  const outline = (sort: Sort) =>
    shown({}, sort).map((row) =>
      isEntry(row) ? row.title[0] : 'month' in row ? row.month.slice(0, 7) : row.heading,
    );
  expect(outline('newest')).toEqual(['2027-01', 'T', 'L', '2026-12', 'G']);
  expect(outline('oldest')).toEqual(['2026-12', 'G', '2027-01', 'L', 'T']);
  expect(outline('highestMood')).toEqual(['Very good', 'L', 'Low', 'T', 'G']);
  expect(outline('lowestMood')).toEqual(['Low', 'T', 'G', 'Very good', 'L']);
  expect(outline('exercise')).toEqual([
    exerciseById('diet-01')!.title,
    'L',
    'Free recordings',
    'G',
    'Private',
    'T',
  ]);
});

test('search matches the new name of a renamed tag, and not the old one', async () => {
  const { diary, session, ports } = await TestPhone.open();
  diary.add({ ...momentOn('2027-01-02', 600, ports.clock), mood: 3, tagNames: ['sleep'] });
  const countMatches = (query: string) => {
    session.browsing.show({ query });
    return session.browsing.matchCount;
  };
  expect(countMatches('sleep')).toBe(1);

  diary.tags.rename(diary.tags.named('sleep')!, 'Rest');

  expect(countMatches('rest')).toBe(1);
  expect(countMatches('sleep')).toBe(0);
});
