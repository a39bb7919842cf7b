import { ScreenChecker } from './support/ScreenChecker';
import { screenScenarios } from './support/screenScenarios';
import { test } from './support/test';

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
