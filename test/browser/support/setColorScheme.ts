import { expect, type Page } from '@playwright/test';

type ColorScheme = 'light' | 'dark';

/** Resolves to whether the app has re-rendered, by comparing its background with the dev page's. */
async function emulateColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const [appBackground, pageBackground] = ['.app > div', '.phone'].map(
      (selector) => getComputedStyle(document.querySelector(selector)!).backgroundColor,
    );
    return appBackground === pageBackground;
  });
}

/** Retries, because the app can miss a media query change that arrives while it is rendering. */
export async function setColorScheme(page: Page, colorScheme: ColorScheme) {
  if (await emulateColorScheme(page, colorScheme)) return;
  await expect(async () => {
    await emulateColorScheme(page, colorScheme === 'dark' ? 'light' : 'dark');
    expect(await emulateColorScheme(page, colorScheme)).toBe(true);
  }).toPass();
}
