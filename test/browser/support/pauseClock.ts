import type { Page } from '@playwright/test';

/** Stops a clock that was installed before launch. It skips a minute, as it can only stop ahead. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}
