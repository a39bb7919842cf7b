import { EMAIL, PASSWORD } from './support/Phone';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel adds a sample diary and cuts the network, and dialogs stay on the phone', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await page.getByRole('radio', { name: 'None' }).check();
  await phone.tap('Add a sample diary');
  await expect(phone.entries.first()).toHaveAccessibleName(/^Slept through, finally.*Local$/);
  await expect(phone.text(/^Added \d+ entries/)).toBeVisible({ timeout: 0 });

  await phone.entries.first().click();
  await phone.tap('Delete');
  const screen = await page.locator('.phone').boundingBox();
  expect(screen).toMatchObject({ width: 390, height: 844 });
  expect(await page.getByRole('dialog').boundingBox()).toEqual(screen);
});

test('the stand-ins keep a last-moment change, and work after a hard reload and offline', async ({
  phone,
  page,
  context,
}) => {
  const length = () =>
    page.evaluate(() => {
      const { clipFiles, ports } = window.dev.core.session!;
      return ports.videoTools.durationSec(clipFiles.videoUri(clipFiles.videos[0])!);
    });
  await phone.signUp();
  const [id] = await phone.seed([{ mood: 3, durationSec: 7 }]);

  await page.evaluate((id) => {
    const { diary } = window.dev.core.session!;
    addEventListener('pagehide', () => diary.edit(id, { title: 'Last moment' }));
  }, id);
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.reload', { ignoreCache: true });
  await expect(phone.entries).toHaveAccessibleName(/^Last moment/);
  expect(await length()).toBeCloseTo(7, 0);

  await context.setOffline(true);
  await phone.launch();
  await expect(phone.entries).toHaveAccessibleName(/^Last moment/);
  expect(await length()).toBeCloseTo(7, 0);
});

test('losing the network fails a request that is under way', async ({ phone, page }) => {
  await page.route('**/sign-in', () => {});
  await phone.launch();
  await phone.field('Email').fill(EMAIL);
  await phone.field('Password').fill(PASSWORD);
  await Promise.all([page.waitForRequest('**/sign-in'), phone.tap('Sign in')]);

  await page.getByRole('radio', { name: 'None' }).check();
  await expect(phone.text("Can't reach sign-in, try again")).toBeVisible();
});
