import { expect, test } from '@playwright/test';
import type { Phone } from './Phone';

type TextMatcher = string | RegExp;

/** Runs `assertScreen` on each screen or dialog that a scenario reaches. */
export class ScreenChecker {
  constructor(
    private readonly phone: Phone,
    private readonly assertScreen: () => Promise<void>,
  ) {}

  /** Waits for `expectedText`, which identifies the screen, and then runs the assertion. */
  async checkScreen(expectedText: TextMatcher) {
    await test.step(`screen with "${expectedText}"`, async () => {
      await expect(this.phone.text(expectedText).last()).toBeVisible();
      await this.assertScreen();
    });
  }

  async openScreen(buttonName: TextMatcher, expectedText: TextMatcher) {
    await this.phone.tap(buttonName);
    await this.checkScreen(expectedText);
  }

  async openAndCloseScreen(buttonName: TextMatcher, expectedText: TextMatcher) {
    await this.openScreen(buttonName, expectedText);
    const isDialog = await this.phone.page.getByRole('dialog').isVisible();
    await this.phone.tap(isDialog ? 'Close' : 'Back');
  }
}
