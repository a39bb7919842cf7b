import { expect, test } from './support/test';

test('a playlist plays in order, shows nothing else, and ends on a neutral card', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.seed([
    { mood: 2, durationSec: 2, title: 'Short night', tagNames: ['sleep'] },
    { mood: 4, durationSec: 3, title: 'Long walk', daysAgo: 1 },
  ]);
  await phone.tap('Select clips');
  await page.getByRole('checkbox', { name: /^Long walk/ }).click();
  await page.getByRole('checkbox', { name: /^Short night/ }).click();
  await phone.tap('Present 2 clips');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:03');
  await expect(phone.text(/Long walk|Short night|sleep|Good/)).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await phone.expectAccessible();
  await phone.tap('Play');
  await expect(phone.heading('That is everything')).toBeVisible();
  await phone.expectAccessible();

  await phone.tap('Hold to leave');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.button('Hold to leave').press('Enter');
  await phone.tap('Leave');
  await expect(phone.heading('Diary')).toBeVisible();
});

test('a private clip is asked about, and neither a relaunch nor a refused unlock leaves it', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 2, durationSec: 5, private: true }]);
  await phone.openTab('Settings');
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await phone.answerBiometrics();
  await phone.openTab('Diary');
  await phone.entries.click();
  await phone.tap('Present');
  await expect(phone.heading('Present this private clip?')).toBeVisible();
  await phone.tap('Present it');
  await expect(phone.button('Hold to leave')).toBeVisible();

  await phone.launch();
  await expect(phone.heading('Locked')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await phone.answerBiometrics();

  for (const answer of ['Cancel', 'Approve'] as const) {
    await phone.button('Hold to leave').hover();
    await page.mouse.down();
    await expect(phone.biometrics).toBeVisible();
    await page.mouse.up();
    await phone.answerBiometrics(answer);
  }
  await expect(phone.heading('Clip')).toBeVisible();
});
