import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

/** Plays the video on screen, and gives its length and the peak of its sound. */
async function play(phone: Phone) {
  const video = phone.page.locator('video[src]');
  await phone.tap('Play');
  await expect
    .poll(() => video.evaluate(({ currentTime }: HTMLVideoElement) => currentTime))
    .toBeGreaterThan(0.5);
  return video.evaluate(async ({ src, duration }: HTMLVideoElement) => {
    const file = await (await fetch(src)).arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(file);
    return { duration, peak: sound.getChannelData(0).reduce((peak, at) => Math.max(peak, at)) };
  });
}

test('a new user records ten seconds with sound, sees it uploaded, reloads and plays it', async ({
  phone,
}) => {
  await phone.createAccount();
  await phone.recordClip({ seconds: 10, mood: 4, tags: ['sleep'] });

  await expect(phone.entries.locator('img')).toHaveJSProperty('naturalWidth', 360);
  await expect(phone.entries).toHaveAccessibleName(/mood 4, Good, sleep, Uploaded$/);

  await phone.launch();
  await phone.entries.click();
  const { duration, peak } = await play(phone);
  expect(duration).toBeGreaterThan(8.5);
  expect(peak).toBeGreaterThan(0.01);
});

test('reloading on Review brings the draft back', async ({ phone, page }) => {
  await phone.signUp();
  await phone.openTab('Record');
  await phone.record();
  await phone.describe({ mood: 2, title: 'Half a thought', tags: ['work'] });

  await phone.launch();
  await phone.tap(/^Review recording/);
  await expect(phone.field('Title')).toHaveValue('Half a thought');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Low');
  await phone.tap('Save');
  await expect(phone.entries).toHaveAccessibleName(/^Half a thought, .*mood 2, Low, work, /);
});

test('reloading in mid-take keeps what had been recorded', async ({ phone, page }) => {
  await phone.signUp();
  await phone.openTab('Record');
  await phone.tap('Start recording');
  await expect(page.getByRole('timer')).toHaveText(/0:(0[5-9]|[1-5]\d) of/);

  await phone.launch();
  await phone.tap(/^Review recording/);
  expect((await play(phone)).duration).toBeGreaterThan(0.9);
  await phone.save();
  await expect(phone.entries).toHaveCount(1);
});

test('a computer with no webcam records a generated picture and a tone', async ({
  phone,
  page,
}) => {
  await page.addInitScript(() => {
    if (navigator.mediaDevices) navigator.mediaDevices.enumerateDevices = async () => [];
  });
  await phone.signUp();
  await phone.openTab('Record');
  await phone.record();

  expect((await play(phone)).peak).toBeGreaterThan(0.01);
  await expect(page.locator('video[src]')).toHaveJSProperty('videoHeight', 960);
});
