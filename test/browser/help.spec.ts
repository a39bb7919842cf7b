import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const PLAN = 'Sit by the window. It has passed before.';

async function writePlan(phone: Phone) {
  await phone.tap('Need help now?');
  await phone.tap('Add my plan');
  await phone.field('My plan').fill(PLAN);
  await phone.tap('Save');
}

async function toggleWhileLocked(phone: Phone) {
  await phone.tap('Need help now?');
  await phone.tap('Edit my plan');
  await phone.page.getByRole('switch', { name: /^Show while locked/ }).click();
  await phone.tap('Back');
}

/** From where the diary cannot be reached, so nothing may lead to editing. */
async function callForHelp(phone: Phone, { showsPlan }: { showsPlan: boolean }) {
  const before = await phone.linksOpened();
  await phone.tap('Need help now?');
  await phone.tap('Call 999');
  expect(await phone.linksOpened()).toEqual([...before, 'tel:999']);
  await expect(phone.text(PLAN)).toBeVisible({ visible: showsPlan });
  await expect(phone.button(/^(Edit|Add) /)).toHaveCount(0);
  await phone.tap('Close help');
}

test('promise 6: help dials while signed out and offline, for any country', async ({
  phone,
  page,
}) => {
  const moveTo = async (name: string) => {
    await phone.tap('Change country');
    await page.getByRole('radio', { name }).click();
  };
  await phone.launch();
  await phone.set({ network: 'none' });
  await phone.tap('Need help now?');
  await expect(phone.text('Numbers for the United Kingdom')).toBeVisible();
  await expect(phone.text('Nobody monitors this diary.')).toBeVisible();
  await phone.tap('Call 999');
  await phone.tap('Call Samaritans, 116 123');

  await moveTo('Canada');
  await phone.tap('Text the support line, 988');
  await moveTo('Somewhere else');
  await expect(phone.button(/^Call/)).toHaveCount(0);
  await phone.tap('Open findahelpline.com');
  expect(await phone.linksOpened()).toEqual([
    'tel:999',
    'tel:116123',
    'sms:988',
    'https://findahelpline.com',
  ]);

  await moveTo('Australia');
  await phone.launch();
  await page.evaluate(() => {
    window.dev.core.ports.links.open = () => Promise.reject(new Error('No dialler'));
  });
  await phone.tap('Need help now?');
  await phone.tap('Call 000');
  await expect(page.getByRole('alert')).toContainText('call 000 from any phone');
  await phone.tap('Change country');
  await phone.expectAccessible();
});

test('promise 6: help dials when the plan crashes, the app crashes or the store is unreadable', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await writePlan(phone);
  await page.evaluate(() => {
    Object.defineProperty(window.dev.core.session, 'crisisPlan', { value: undefined });
  });
  await callForHelp(phone, { showsPlan: false });

  await phone.openTab('Settings');
  await phone.tap(/^My plan and people/);
  await expect(phone.button('Back to my diary')).toBeVisible();
  await callForHelp(phone, { showsPlan: false });

  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Unreadable');
    };
  });
  await phone.launch();
  expect(await page.evaluate(() => window.dev.core.account.diary.unreadable)).toBe(true);
  await callForHelp(phone, { showsPlan: false });
});

test('the plan shows while locked or refused only by choice, and never after signing out', async ({
  phone,
  page,
  server,
}) => {
  const refuseRefresh = async () => {
    await phone.backedUp();
    await server.sql("update devices set state = 'refused'");
    await phone.launch();
    await expect(phone.heading('Video Diary')).toBeVisible();
  };
  const launchLocked = async () => {
    await phone.launch();
    await phone.answerBiometrics('Cancel');
  };
  await phone.signUp();
  await writePlan(phone);
  await refuseRefresh();
  await callForHelp(phone, { showsPlan: false });

  await phone.signIn();
  await toggleWhileLocked(phone);
  await refuseRefresh();
  await callForHelp(phone, { showsPlan: true });

  await phone.signIn();
  await page.evaluate(() => window.dev.core.account.signOut());
  await callForHelp(phone, { showsPlan: false });

  await phone.signIn();
  await phone.set({ network: 'none' });
  await phone.openTab('Settings');
  const appLock = page.getByRole('switch', { name: /^App lock/ });
  await appLock.click();
  await phone.answerBiometrics();
  await expect(appLock).toBeChecked();
  await launchLocked();
  await callForHelp(phone, { showsPlan: true });

  await phone.tap('Unlock');
  await phone.answerBiometrics();
  await toggleWhileLocked(phone);
  await phone.tap('Need help now?');
  await expect(phone.text(PLAN)).toBeVisible();
  await phone.leave();
  await phone.comeBack(3 * 60_000);
  await expect(phone.text(PLAN)).toBeHidden();
  await launchLocked();
  await callForHelp(phone, { showsPlan: false });
  await expect(phone.heading('Locked')).toBeVisible();
});

test('a chosen message reaches a new phone by itself, and plays there offline', async ({
  phone,
  anotherPhone,
}) => {
  await phone.signUp();
  const [id] = await phone.seed([
    { mood: 5, durationSec: 20, title: 'A good morning' },
    { mood: 2, durationSec: 1, daysAgo: 1 },
  ]);
  await phone.tap('Need help now?');
  await phone.tap('Add my plan');
  await phone.field('My plan').fill(PLAN);
  await phone.tap(/^A message from you/);
  await phone.tap('Choose a clip');
  await phone.expectAccessible();
  await phone.tap(/^A good morning/);
  await expect(phone.text('Waiting on Help now')).toBeVisible();
  await phone.expectAccessible();
  await phone.backedUp();

  const next = await anotherPhone();
  await next.signIn();
  await next.page.waitForFunction((id) => window.dev.core.session!.clipFiles.hasVideo({ id }), id!);
  await next.set({ network: 'none' });
  await next.tap('Need help now?');
  await expect(next.text(PLAN)).toBeVisible();
  await next.expectAccessible();
  await next.tap('Play a message from you');
  await expect(next.page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );

  await phone.tap('Record a new message');
  await phone.record();
  await phone.save({ title: 'Newer' });
  expect(await phone.page.evaluate(() => window.dev.core.session!.crisisPlan.message?.title)).toBe(
    'Newer',
  );
});
