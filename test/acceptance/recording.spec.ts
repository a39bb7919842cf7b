import { pauseClock } from '../browser/support/pauseClock';
import { expect, test } from '../browser/support/test';

test('check 1: a new user signs up and finds an empty Diary with a Record button', async ({
  phone,
}) => {
  await phone.createAccount();

  await expect(phone.text('No entries yet. Record your first clip.')).toBeVisible();
  await phone.tap('Record');
  await expect(phone.button('Start recording')).toBeEnabled();
});

test('check 2: with the camera denied, Record explains and offers the settings', async ({
  anotherPhone,
}) => {
  const phone = await anotherPhone({ permissions: ['microphone'] });
  await phone.createAccount();
  await phone.openTab('Record');

  await expect(phone.text(/does not have permission to use the camera/)).toBeVisible();
  await expect(phone.button('Start recording')).toBeHidden();
  await phone.tap('Open settings');
  await expect.poll(() => phone.linksOpened()).toEqual(['app-settings:']);

  await phone.leave();
  await phone.page.context().grantPermissions(['camera']);
  await phone.comeBack();
  await expect(phone.button('Start recording')).toBeEnabled();
});

test('check 3: a free clip of 10 s is listed with mood 4 and the tag "sleep"', async ({
  phone,
}) => {
  await phone.createAccount();
  await phone.recordClip({ seconds: 10, mood: 4, tags: ['sleep'] });

  // A busy machine is late to press Stop.
  await expect(phone.entries).toHaveAccessibleName(/, 0:(09|[12]\d), mood 4, Good, sleep, /);
  await expect(phone.entries.getByText('🙂')).toBeVisible();
  await expect(phone.entries.getByText('sleep', { exact: true })).toBeVisible();
});

test('check 4: the answer to a Diet exercise shows its name in Clip Detail', async ({ phone }) => {
  await phone.createAccount();
  await phone.openTab('Exercises');
  await phone.tap(/^Mealtimes lately/);
  await phone.tap('Record answer');
  await expect(phone.text(/^Mealtimes lately · 1 of/)).toBeVisible();
  await phone.record();
  await phone.save();

  await phone.entries.click();
  await expect(phone.heading('Clip')).toBeVisible();
  await expect(phone.text('Mealtimes lately')).toBeVisible();
  await expect(phone.text('Diet exercise')).toBeVisible();
});

test('check 5: recording stops by itself at 300 s and Review opens', async ({ phone, page }) => {
  await page.clock.install();
  await phone.createAccount();
  await phone.openTab('Record');
  await expect(phone.button('Start recording')).toBeEnabled();

  await pauseClock(page);
  await phone.tap('Start recording');
  await expect(phone.button('Stop recording')).toBeVisible();
  // The file holds only the seconds that really pass.
  await page.waitForTimeout(2000);
  await page.clock.fastForward(299_000);
  await expect(page.getByRole('timer')).toHaveText('4:59 of 5:00');
  await expect(phone.button('Stop recording')).toBeEnabled();

  await page.clock.runFor(1000);
  await expect(phone.heading('Review')).toBeVisible();
});
