import type { Locator } from '@playwright/test';
import { EMAIL, PASSWORD } from './support/Phone';
import { expect, test } from './support/test';

const MAX_TAB_PRESSES = 60;

const isFocused = (target: Locator) => target.evaluate((element) => element.matches(':focus'));

async function focusWithTab(target: Locator) {
  await expect(target).toBeEnabled();
  for (let count = 0; count < MAX_TAB_PRESSES && !(await isFocused(target)); count++) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function pressWithSpace(target: Locator) {
  await focusWithTab(target);
  await target.page().keyboard.press('Space');
}

async function typeText(field: Locator, text: string) {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
}

/** The accessibility labels of the app's controls, in the order that Tab visits them after `start`. */
async function getTabOrder(start: Locator) {
  const page = start.page();
  const labels = [];
  await start.focus();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    await page.keyboard.press('Tab');
    const label = await page.evaluate(() => document.querySelector('.app :focus')?.ariaLabel);
    if (label) labels.push(label);
    if (await isFocused(start)) break;
  }
  return labels;
}

test('a user signs up, records, saves and presents a clip by keyboard alone', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await typeText(phone.field('Email'), EMAIL);
  await typeText(phone.field('Password'), PASSWORD);
  await pressWithSpace(phone.button('Create account'));

  await pressWithSpace(page.getByRole('tab', { name: 'Record' }));
  await pressWithSpace(phone.button('Start recording'));
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await pressWithSpace(phone.button('Stop recording'));
  await pressWithSpace(page.getByRole('radio', { name: 'Very good' }));
  await typeText(phone.field('Add a tag'), 'walk\n');
  await pressWithSpace(phone.button('Save'));
  await expect(phone.entries).toHaveAccessibleName(/mood 5, Very good, walk/);

  await pressWithSpace(phone.entries);
  await pressWithSpace(phone.button('Present'));
  await pressWithSpace(phone.button('Hold to leave'));
  await pressWithSpace(phone.button('Leave'));
  await expect(phone.heading('Clip')).toBeVisible();
});

test('the emergency number is dialled by keyboard alone', async ({ phone }) => {
  await phone.launch();
  await pressWithSpace(phone.button('Need help now?'));
  await pressWithSpace(phone.button('Call 999'));
  expect(await phone.linksOpened()).toEqual(['tel:999']);
});

test('Escape closes a sheet and returns focus to the button that opened it', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await pressWithSpace(phone.button('Change server'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(phone.button('Change server')).toBeFocused();
});

test('Tab skips the controls of a covered layer', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Need help now?');
  expect(await getTabOrder(phone.button('Close help'))).toEqual([
    'Call 999',
    expect.stringContaining('Call Samaritans'),
    'Change country',
    'Close help',
  ]);
});

test('Tab skips the controls of an inactive tab', async ({ phone }) => {
  await phone.signUp();
  await phone.openTab('Insights');
  const tabOrder = await getTabOrder(phone.button('Need help now?'));
  expect(tabOrder).toContain('7 days');
  expect(tabOrder).not.toContain('Check in without the camera');
});
