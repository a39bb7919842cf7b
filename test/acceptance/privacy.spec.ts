import { expect, test } from '../browser/support/test';

test('check 10: a tap does not leave Presentation, and a long press returns to Clip Detail', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.createAccount();
  await phone.recordClip({ title: 'For my GP', tags: ['sleep'] });
  await phone.entries.click();
  await phone.tap('Present');
  const leave = phone.button('Hold to leave');
  await expect(leave).toBeVisible();

  await page.mouse.click(195, 300);
  await leave.click();
  await page.clock.runFor(3000);
  await expect(leave).toBeVisible();
  await expect(phone.text(/For my GP|sleep/)).toHaveCount(0);

  await leave.hover();
  await page.mouse.down();
  await expect(phone.heading('Clip')).toBeVisible();
  await page.mouse.up();
  await expect(phone.text('For my GP')).toBeVisible();
});

test('check 12: with the app lock on, 3 minutes in the background require biometrics', async ({
  phone,
  page,
}) => {
  await phone.createAccount();
  await phone.openTab('Settings');
  const appLock = page.getByRole('switch', { name: 'App lock' });
  await appLock.click();
  await phone.answerBiometrics('Approve');
  await expect(appLock).toBeChecked();

  await phone.leave();
  await phone.tap('1 minute later');
  await phone.openTab('Diary');

  await phone.leave();
  await phone.tap('3 minutes later');
  await phone.answerBiometrics('Cancel');
  await expect(phone.heading('Locked')).toBeVisible();
  await expect(phone.heading('Diary')).toBeHidden();

  await phone.tap('Unlock');
  await phone.answerBiometrics('Approve');
  await expect(phone.heading('Diary')).toBeVisible();
});
