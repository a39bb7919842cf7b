import { expect, test } from './support/test';

test('a reminder is refused, allowed, moved, skipped, and cleared on signing out', async ({
  phone,
  page,
}) => {
  const nextTwo = async () =>
    (await phone.reminders()).slice(0, 2).map(({ at }) => new Date(at).toISOString().slice(5, 16));
  // A Thursday.
  await page.clock.setFixedTime('2027-01-07T07:00Z');
  await phone.signUp();
  await phone.set({ network: 'none', notificationsAllowed: false });
  await phone.openTab('Settings');
  await phone.tap('Reminder, Off');

  await page.getByRole('switch', { name: 'Remind me, Off' }).click();
  await expect(page.getByRole('alert')).toContainText('No reminder will come');
  await phone.expectAccessible();
  await phone.tap('Open settings');
  expect(await phone.linksOpened()).toEqual(['app-settings:']);
  await phone.tap('Back');
  await expect(phone.button('Reminder, Not set up on this phone')).toBeVisible();
  expect(await nextTwo()).toEqual([]);

  await phone.leave();
  await phone.set({ notificationsAllowed: true });
  await phone.comeBack();
  await phone.tap('Reminder, Every day at 20:00');
  await page.getByRole('radio', { name: 'Morning' }).click();
  await phone.tap('1 hour later');
  await phone.tap('5 min earlier');
  for (const name of ['Saturday', 'Sunday']) await page.getByRole('checkbox', { name }).click();
  await expect.poll(nextTwo).toEqual(['01-07T08:55', '01-08T08:55']);

  await phone.seed([{ mood: 3 }]);
  await expect.poll(nextTwo).toEqual(['01-08T08:55', '01-11T08:55']);

  await page.evaluate(() => window.dev.core.account.signOut());
  await expect.poll(nextTwo).toEqual([]);
});
