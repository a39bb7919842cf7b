import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare const window: { axe?: typeof axe };

/** Returns "rule: element" for each violation. Injects axe once per document, as that takes longer than a run. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const isInjected = await page.evaluate(() => window.axe !== undefined);
  if (!isInjected) await page.addScriptTag({ content: axe.source });
  return page.evaluate(async () => {
    // A toast has low contrast until it has finished fading in.
    const exclude = '[data-testid=toastAnimatedContainer]:not([style*="opacity: 1;"])';
    const { violations } = await window.axe!.run({ exclude }, { resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}
