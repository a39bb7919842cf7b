import { expect, test } from './support/test';

test.use({ locale: 'de-DE' });

test.beforeEach(async ({ phone, page }) => {
  await page.clock.setSystemTime('2026-03-12T20:00:00Z');
  await phone.signUp();
  await phone.seed([0, 1, 2].map((daysAgo) => ({ mood: 3, daysAgo, time: '15:30' })));
});

test("the Diary's dates and times follow the phone's locale", async ({ phone }) => {
  await expect(phone.heading('März 2026')).toBeVisible();
  await expect(phone.text('Do., 12. März, 15:30')).toBeVisible();
});

test("the calendar's month and day labels follow the phone's locale", async ({ phone }) => {
  await phone.tap('Dates');
  await expect(phone.text('März')).toBeVisible();
  await expect(phone.button('Mittwoch, 11. März 2026')).toBeVisible();
});

test("the weekday names in Insights follow the phone's locale", async ({ phone, page }) => {
  await phone.openTab('Insights');
  await expect(page.getByRole('region', { name: 'Mood by weekday' })).toContainText(
    'MoDiMiDoFrSaSo',
  );
  await expect(phone.button('Dienstag, Mood 3.0, Okay, 1 entry')).toBeVisible();
});
