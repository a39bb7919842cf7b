import { pauseClock } from './support/pauseClock';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

/** Shows a toast, and returns its container 50 ms of fake time into the 220 ms entry animation. */
async function showToast(phone: Phone, reducedMotion: 'reduce' | 'no-preference') {
  const { page } = phone;
  await page.emulateMedia({ reducedMotion });
  await page.clock.install();
  await phone.launch();
  await expect(phone.button('Sign in')).toBeVisible();
  await pauseClock(page);
  await page.evaluate(() => window.dev.core.notices.info('Saved'));
  await expect(page.getByRole('alert')).toHaveText('Saved');
  await page.clock.runFor(50);
  return page.getByTestId('toastAnimatedContainer');
}

test('a toast fades in by default', async ({ phone }) => {
  const toast = await showToast(phone, 'no-preference');
  await expect(toast).not.toHaveCSS('opacity', '1');
});

test('with reduced motion, a toast appears without animation', async ({ phone }) => {
  const toast = await showToast(phone, 'reduce');
  await expect(toast).toHaveCSS('opacity', '1');
});
