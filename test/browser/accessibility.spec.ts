import { findAxeViolations } from './support/findAxeViolations';
import { ScreenChecker } from './support/ScreenChecker';
import { screenScenarios } from './support/screenScenarios';
import { expect, test } from './support/test';

for (const [name, runScenario] of Object.entries(screenScenarios)) {
  test(`the ${name} screens have no axe violations, light or dark`, async ({
    phone,
    anotherPhone,
    server,
  }) => {
    const checker = new ScreenChecker(phone, () => phone.expectAccessible());
    await runScenario({ phone, anotherPhone, server, checker });
  });
}

test('findAxeViolations reports text with too little contrast', async ({ phone, page }) => {
  await phone.launch();
  await phone.text('Sign in').evaluate(({ style }) => style.setProperty('color', 'white'));
  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^color-contrast: /)]);
});
