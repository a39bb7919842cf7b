import type { Locator } from '@playwright/test';
import type { SampleEntry } from '../../dev/sample/addEntries';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const card = ({ page }: Phone, name: string) => page.getByRole('region', { name, exact: true });
const figure = (phone: Phone, title: string, name: RegExp) =>
  card(phone, title).getByRole('button', { name });

/** Taps a figure, checks the titles that the Diary then lists, and comes back. */
async function expectToOpen(phone: Phone, target: Locator, titles: string[]) {
  await target.click();
  await expect(phone.entries).toHaveCount(titles.length);
  for (const title of titles) await expect(phone.entries.filter({ hasText: title })).toBeVisible();
  await phone.openTab('Insights');
}

test.beforeEach(async ({ page, phone }) => {
  // A Thursday.
  await page.clock.setSystemTime('2026-03-12T20:00:00Z');
  await phone.signUp();
});

test('every point and bar opens its own entries', async ({ page, phone }) => {
  await phone.seed([
    { title: 'Tired', mood: 2, time: '07:00', tagNames: ['sleep'], durationSec: 1 },
    { title: 'Park', mood: 5, time: '18:00', tagNames: ['walk'] },
    { title: 'Desk', mood: 3, daysAgo: 1, time: '14:00' },
    { title: 'Awake', mood: 1, daysAgo: 3, time: '02:00', tagNames: ['sleep'] },
    { title: 'Hills', mood: 5, daysAgo: 5, untimed: true },
    { title: 'Rested', mood: 4, daysAgo: 7, tagNames: ['sleep'], durationSec: 1 },
  ]);
  await phone.set({ network: 'none' });
  await phone.openTab('Insights');
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(phone.text('These graphs are for your own reflection.')).toBeInViewport();
  await phone.expectAccessible();

  await test.step('the line joins only neighbouring days', async () => {
    const line = page.getByRole('group', { name: 'Mood by day' });
    await expect(line.locator('circle')).toHaveCount(4);
    const drawn = await line
      .locator('svg:has(circle) path:not([stroke=transparent])')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join(''));
    expect(drawn.match(/L/g)).toHaveLength(1);
  });

  const opens = (title: string, name: RegExp, titles: string[]) =>
    expectToOpen(phone, figure(phone, title, name), titles);
  await opens('Mood', /12 March 2026, Mood 3\.5, Good, 2 entries/, ['Tired', 'Park']);
  await opens('Mood by tag', /^sleep, Mood 1\.5, Low, 2 entries/, ['Tired', 'Awake']);
  await opens('Top tags', /^walk, 1 entry/, ['Park']);
  await opens('Clips per week', /^9 Mar – 12 Mar 2026, 1 clip/, ['Tired']);
  await opens('Clips per week', /^6 Mar – 8 Mar 2026, 0 clips/, []);
  await opens('Mood by weekday', /^Thursday, Mood 3\.5/, ['Tired', 'Park']);
  await opens('Mood by time of day', /^Mornings, Mood 2\.0/, ['Tired']);
  await expect(card(phone, 'Mood by time of day')).toBeInViewport();

  await test.step('the year opens a month, and the month a day', async () => {
    await figure(phone, 'Your year', /^March 2026, Mood 3\.3, Okay, 6 entries/).click();
    await phone.expectAccessible();
    const day = page.getByRole('dialog').getByRole('button', { name: / 5 March/ });
    await expectToOpen(phone, day, ['Rested']);
  });

  await test.step('the line is also a list, which a keyboard can open', async () => {
    await phone.button('Mood as a list').press('Enter');
    const list = page.getByRole('dialog', { name: 'Mood' });
    await expect(list.getByText('No entries')).toHaveCount(3);
    await phone.expectAccessible();
    await expectToOpen(phone, list.getByRole('button', { name: / 11 March/ }), ['Desk']);
  });
});

test('a quiet month offers a longer range, whose averages open into days', async ({
  page,
  phone,
}) => {
  const tooFew = phone.heading('Record a few more clips to see trends');
  await phone.seed([
    { title: 'First', mood: 1, day: '2025-01-10' },
    { title: 'Second', mood: 4, day: '2025-01-20' },
  ]);
  await phone.openTab('Insights');
  await expect(tooFew).toBeVisible();
  await expect(phone.button('Show all time')).toBeHidden();
  await phone.expectAccessible();

  await test.step('a change is drawn when the tab is next seen, and not before', async () => {
    await phone.openTab('Diary');
    await phone.seed([{ title: 'Third', mood: 5, day: '2026-02-01' }]);
    await expect(phone.entries).toHaveCount(3);
    await expect(page.getByText('Show all time')).toHaveCount(0);
    await phone.openTab('Insights');
    await phone.tap('Show all time');
  });

  await expect(phone.text('Each point is a month’s average')).toBeVisible();
  await expectToOpen(phone, figure(phone, 'Mood', /^January 2025, Mood 2\.5/), ['First', 'Second']);

  await card(phone, 'Mood').getByRole('radio', { name: 'Daily' }).click();
  await expect(phone.button('Mood: later')).toBeDisabled();
  await expect(figure(phone, 'Mood', /, Mood /)).toHaveCount(0);
  await phone.tap('Mood: earlier');
  await expectToOpen(phone, figure(phone, 'Mood', /1 February 2026, Mood 5\.0/), ['Third']);
  await phone.expectAccessible();

  await phone.tap('Your year: earlier');
  await figure(phone, 'Your year', /^January 2025/).click();
  await expectToOpen(phone, phone.button('Show 2 entries'), ['First', 'Second']);
});

test('an observation gives its counts, and a way into those entries', async ({ phone }) => {
  await phone.seed(
    Array.from({ length: 30 }, (_, daysAgo): SampleEntry =>
      daysAgo % 6 === 0
        ? { daysAgo, mood: 5, title: `Walk ${daysAgo / 6}`, tagNames: ['walk'] }
        : { daysAgo, mood: daysAgo % 2 === 0 ? 2 : 3 },
    ),
  );
  await phone.openTab('Insights');
  await expect(phone.text(/^You rated entries tagged walk higher than the rest/)).toBeVisible();
  await expect(phone.text('5.0 from 5 entries, and 2.6 from the other 25 entries')).toBeVisible();
  await phone.expectAccessible();
  const walks = [0, 1, 2, 3, 4].map((index) => `Walk ${index}`);
  await expectToOpen(phone, phone.button('See entries tagged walk'), walks);
});
