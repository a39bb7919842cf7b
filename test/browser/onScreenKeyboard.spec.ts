import type { Locator } from '@playwright/test';
import { expect, test } from './support/test';

const VIEWPORT = { width: 375, height: 667 };
const KEYBOARD_HEIGHT = 300;

test.use({ viewport: VIEWPORT });

/** Shrinks the viewport, as `KeyboardAvoidingView` shrinks the screen on a phone. */
async function expectVisibleAboveKeyboard(field: Locator, submitButton: Locator) {
  await field.focus();
  await field.page().setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - KEYBOARD_HEIGHT });
  await expect(field).toBeInViewport({ ratio: 0.99 });
  await expect(submitButton).toBeInViewport({ ratio: 0.99 });
}

test('the keyboard covers neither the password nor Sign in', async ({ phone }) => {
  await phone.launch();
  await expectVisibleAboveKeyboard(phone.field('Password'), phone.button('Sign in'));
});

test('the keyboard covers neither a multiline note nor Save', async ({ phone }) => {
  await phone.signUp();
  await phone.tap('Check in without the camera');
  await phone.field('Note').fill('A long day.\n'.repeat(30));
  await expectVisibleAboveKeyboard(phone.field('Note'), phone.button('Save'));
});

test("the keyboard covers neither a sheet's field nor its button", async ({ phone }) => {
  await phone.launch();
  await phone.tap('Change server');
  await expectVisibleAboveKeyboard(phone.field('Server address'), phone.button('Use this server'));
});
