import { exerciseById } from '../../app/src/core/exercises/catalogue';
import { expect, test } from './support/test';

test('an answer is recorded unseen, survives a call and a relaunch, and is discarded only on asking', async ({
  phone,
  page,
}) => {
  const { title, prompts } = exerciseById('diet-01')!;
  await phone.signUp();
  await phone.openTab('Exercises');
  await phone.tap(new RegExp(`^${title}`));
  await phone.tap('Record answer');
  await expect(phone.heading(prompts[0]!)).toBeVisible();
  await phone.tap('Switch to the back camera');
  await phone.tap('Switch to the front camera');
  await phone.expectAccessible();

  await phone.tap('Start recording');
  await phone.tap('Next prompt');
  await expect(phone.heading(prompts[1]!)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(phone.button(/^Switch to/)).toBeHidden();
  await phone.tap('Hide prompt');
  await expect(phone.heading(prompts[1]!)).toBeHidden();
  await phone.tap('Hide self-view');
  await expect(phone.text(/^Your picture is hidden/)).toBeVisible();
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[0-2]/);
  await phone.expectAccessible();

  await phone.leave();
  await phone.comeBack();
  await phone.describe({ mood: 2, title: 'Half a thought' });
  await phone.expectAccessible();

  await phone.launch();
  await expect(phone.heading('An unsaved recording')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Review recording');
  await expect(phone.field('Title')).toHaveValue('Half a thought');
  await phone.tap('Discard');
  await phone.expectAccessible();
  await phone.tap('Decide later');
  await phone.tap('Review recording');
  await phone.tap('Discard');
  await phone.tap('Discard recording');
  await expect(phone.text('Recording discarded')).toBeVisible();
  await expect(phone.heading('Diary')).toBeVisible();
  await expect(phone.button('Review recording')).toBeHidden();
});

test('a full phone offers to free up space, and records once it has', async ({ phone }) => {
  await phone.signUp();
  await phone.set({ freeBytes: 199e6 });
  await phone.openTab('Record');
  await expect(phone.heading('Not enough storage to record')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Free up space');
  await phone.set({ freeBytes: 200e6 });
  await phone.tap('Back');
  await expect(phone.button('Start recording')).toBeEnabled();
});

test('a remote clip streams, keeps its place out of sight, and is downloaded if streaming fails', async ({
  phone: first,
  anotherPhone,
}) => {
  await first.signUp();
  await first.seed([{ mood: 3, durationSec: 60 }]);
  await first.backedUp();
  const phone = await anotherPhone();
  const video = phone.page.locator('video');
  await phone.signIn();
  await phone.entries.click();

  await expect(phone.button('Play')).toBeVisible();
  await phone.page.getByRole('slider', { name: 'Position' }).press('ArrowRight');
  await expect(video).toHaveJSProperty('currentTime', 5);
  await phone.expectAccessible();
  await phone.tap('Edit');
  await expect(video).toHaveCount(0);
  await phone.tap('Back');
  await expect(video).toHaveJSProperty('currentTime', 5);

  await phone.page.getByRole('slider').click();
  await expect(phone.page.getByRole('slider')).toHaveAttribute('aria-valuenow', '30');
  await phone.tap('Play');
  await phone.leave();
  await expect(video).toHaveCount(0);
  await phone.comeBack();
  await expect(phone.button('Play')).toBeVisible();

  await phone.set({ network: 'none' });
  await expect(phone.text('Available when online')).toBeVisible();
  await phone.expectAccessible();
  await phone.page.evaluate(() => {
    window.dev.core.ports.streams.serve = () => Promise.reject(new Error('No listener'));
  });
  await phone.set({ network: 'wifi' });
  await expect(phone.text('Encrypted in your backup, and on this phone.')).toBeVisible();
  await expect(phone.button('Play')).toBeVisible();

  await phone.page.evaluate(() => {
    const { diary, clipFiles } = window.dev.core.session!;
    return clipFiles.writeVideo(diary.entries[0]!, (append) => append(new Uint8Array(999)));
  });
  await phone.launch();
  await phone.entries.click();
  await expect(phone.text('This video could not be played')).toBeVisible();
  await phone.expectAccessible();
});

test.describe('the selected exercise', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signUp();
    await phone.openTab('Exercises');
    await phone.tap(/^Mealtimes lately/);
  });

  test('is kept after a visit to Free up space', async ({ phone }) => {
    await phone.set({ freeBytes: 150e6 });
    await phone.tap('Record answer');
    await phone.tap('Free up space');
    await phone.set({ freeBytes: 20e9 });
    await phone.tap('Back');
    await expect(phone.text('Mealtimes lately · 1 of 3')).toBeVisible();
  });

  test('is cleared by switching tabs', async ({ phone }) => {
    await phone.tap('Record answer');
    await expect(phone.text('Mealtimes lately · 1 of 3')).toBeVisible();
    await phone.openTab('Diary');
    await phone.openTab('Record');
    await expect(phone.button('Start recording')).toBeVisible();
    await expect(phone.text('Mealtimes lately · 1 of 3')).toBeHidden();
  });
});
