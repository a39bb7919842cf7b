import type { TestServer } from '../support/server';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

/** Revokes the phone's tokens, and sends requests until the app has received the refusal. */
async function refuseTokenRefresh(phone: Phone, server: TestServer) {
  await server.sql("update devices set state = 'refused'");
  const fetchAccountState = () =>
    phone.page.evaluate(async () => {
      await window.dev.core.account.refreshStatus();
      return window.dev.core.account.standing;
    });
  await expect.poll(fetchAccountState).toBe('refused');
}

test('a refused refresh during Record signs out only after the clip is saved', async ({
  phone,
  page,
  server,
}) => {
  await phone.signUp();
  await phone.openTab('Record');
  await phone.tap('Start recording');
  await refuseTokenRefresh(phone, server);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await phone.tap('Stop recording');
  await phone.describe({ title: 'Not interrupted' });
  await phone.tap('Save');
  await expect(phone.heading('Please sign in again')).toBeVisible();

  await phone.signIn();
  await expect(phone.entries).toHaveAccessibleName(/^Not interrupted/);
});

test('a refused refresh during Presentation signs out only after it ends', async ({
  phone,
  server,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 3, durationSec: 2 }]);
  await phone.entries.click();
  await phone.tap('Present');
  await expect(phone.button('Hold to leave')).toBeVisible();
  await refuseTokenRefresh(phone, server);
  await expect(phone.heading('Clip 1 of 1')).toBeVisible();

  await phone.button('Hold to leave').press('Enter');
  await phone.tap('Leave');
  await expect(phone.heading('Please sign in again')).toBeVisible();
});
