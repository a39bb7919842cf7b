import { findLayoutErrors } from './support/findLayoutErrors';
import { ScreenChecker } from './support/ScreenChecker';
import { screenScenarios } from './support/screenScenarios';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ phone }) => {
  await phone.launch();
  await phone.set({ fontScale: 2 });
});

for (const [name, runScenario] of Object.entries(screenScenarios)) {
  test(`the ${name} screens fit 320 points with text at 200%`, async ({
    phone,
    page,
    anotherPhone,
    server,
  }) => {
    const checker = new ScreenChecker(phone, () =>
      expect.poll(() => page.evaluate(findLayoutErrors)).toEqual([]),
    );
    await runScenario({ phone, anotherPhone, server, checker });
  });
}

test('the dev page scales text up to its maxFontSizeMultiplier', async ({ phone }) => {
  await expect(phone.text('Sign in')).toHaveCSS('font-size', `${16 * 2}px`);
  await expect(phone.heading('Video Diary')).toHaveCSS('font-size', `${30 * 1.3}px`);
});

test('findLayoutErrors reports text that overflows a fixed height', async ({ phone, page }) => {
  await phone.button('Sign in').evaluate((button) => {
    Object.assign(button.style, { minHeight: '0', maxHeight: '12px', padding: '0' });
  });
  expect(await page.evaluate(findLayoutErrors)).toEqual(['text clipped vertically: Sign in']);
});
