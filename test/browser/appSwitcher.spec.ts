import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

/** Sends the app to the background without the dev page's home screen, which would hide the cover. */
async function takeBackgroundScreenshot({ page }: Phone) {
  const setVisibility = (value: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await setVisibility('hidden');
  await expect(page.getByTestId('cover')).toBeVisible();
  const screenshot = await page.screenshot();
  await setVisibility('visible');
  return screenshot;
}

test('the app switcher shows the same blank cover whatever was on screen', async ({ phone }) => {
  await phone.launch();
  const signedOutScreenshot = await takeBackgroundScreenshot(phone);

  await phone.signUp();
  await phone.seed([{ mood: 4, title: 'By the canal', tagNames: ['walk'] }]);
  await phone.tap('Tags');
  await expect(phone.heading('Tags')).toBeVisible();
  const diaryScreenshot = await takeBackgroundScreenshot(phone);

  expect(diaryScreenshot.equals(signedOutScreenshot)).toBe(true);
});
