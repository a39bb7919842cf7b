import { expect, test } from './support/test';

test.beforeEach(async ({ phone, page }) => {
  await page.clock.setSystemTime('2026-03-12T20:00:00Z');
  await phone.signUp();
  const days = ['2025-02-02', '2025-02-03', '2026-03-11', '2026-03-12'];
  await phone.seed(days.map((day) => ({ mood: 3, day, title: day })));
  await phone.tap('Dates');
});

test('two taps select an inclusive range, even with the later day first', async ({ phone }) => {
  await phone.tap(/ 11 March 2026$/);
  await phone.tap('Year: earlier');
  await phone.tap('Month: earlier');
  await phone.tap(/ 3 February 2025$/);
  await phone.tap('Show 2 entries');
  await expect(phone.entries).toContainText(['2026-03-11', '2025-02-03']);
});

test('future days cannot be selected', async ({ phone }) => {
  await expect(phone.button(/ 12 March 2026$/)).toBeEnabled();
  await expect(phone.button(/ 13 March 2026$/)).toBeDisabled();
  await expect(phone.button('Month: later')).toBeDisabled();
});
