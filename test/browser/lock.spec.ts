import { PASSWORD, type Phone } from './support/Phone';
import { expect, test } from './support/test';

const lockSwitch = (phone: Phone) => phone.page.getByRole('switch', { name: /^App lock/ });

async function expectLocked(phone: Phone) {
  await expect(phone.heading('Locked')).toBeVisible();
  await expect(phone.page.getByText('By the canal')).toBeHidden();
  await expect(phone.page.getByRole('tab')).toHaveCount(0);
}

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
  await phone.seed([{ mood: 4, durationSec: 1, title: 'By the canal' }]);
  await phone.openTab('Settings');
  await lockSwitch(phone).click();
  await phone.answerBiometrics();
  await expect(lockSwitch(phone)).toBeChecked();
  await phone.openTab('Diary');
});

test('Cancel, Back, a reload and a changed clock all leave the diary locked', async ({
  phone,
  page,
}) => {
  await phone.leave();
  await phone.comeBack(10_000);
  await expect(phone.entries).toHaveCount(1);

  await phone.leave();
  await page.clock.setSystemTime(Date.now() - 3_600_000);
  await phone.comeBack();
  await phone.answerBiometrics('Cancel');
  await expectLocked(phone);

  await page.keyboard.press('Escape');
  await expectLocked(phone);
  await page.goBack();
  await page.goForward();
  await phone.answerBiometrics('Cancel');
  await expectLocked(phone);
  await page.reload();
  await phone.answerBiometrics('Cancel');
  await expectLocked(phone);

  await phone.tap('Unlock');
  await phone.answerBiometrics();
  await expect(phone.entries).toHaveCount(1);
});

test('a phone whose passcode was removed takes the account password', async ({ phone }) => {
  await phone.set({ passcode: false, network: 'none' });
  await phone.launch();
  await phone.field('Password').fill('a guess');
  await phone.tap('Unlock');
  await expect(phone.text('That is not the right password.')).toBeVisible();
  await expectLocked(phone);
  await phone.expectAccessible();
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Unlock');

  await phone.openTab('Settings');
  await lockSwitch(phone).click();
  await phone.field('Password').fill(PASSWORD);
  await phone.expectAccessible();
  await phone.tap('Continue');
  await expect(lockSwitch(phone)).not.toBeChecked();
});

test('an error raised while locked is shown after unlocking', async ({ phone, page }) => {
  await phone.leave();
  await phone.comeBack(180_000);
  await expectLocked(phone);
  await page.evaluate(() => window.dev.core.notices.problem('Your storage is full.'));
  await expect(page.getByRole('alert')).toHaveCount(0);

  await phone.answerBiometrics();
  await expect(page.getByRole('alert')).toContainText('Your storage is full.');
});
