import { expect, test } from './support/test';

test('an appointment gathered on one phone plays offline on another, each extract within its bounds', async ({
  phone: first,
  anotherPhone,
}) => {
  await first.signUp();
  await first.seed([
    { mood: 2, durationSec: 6, daysAgo: 1, title: 'Awake at four', tagNames: ['sleep'] },
    { mood: 4, durationSec: 2, daysAgo: 3, title: 'A better day' },
    { mood: 3, daysAgo: 4, tagNames: ['sleep'] },
    { mood: 1, daysAgo: 6, tagNames: ['secret'], private: true },
  ]);

  await test.step('mark two clips, and trim one', async () => {
    for (const title of [/^A better day/, /^Awake at four/]) {
      await first.tap(title);
      await first.page.getByRole('switch', { name: 'For my next appointment' }).click();
      await first.tap('Back');
    }
    await first.tap('Next appointment');
    await first.tap(/^Awake at four/);
    await first.page.getByRole('slider', { name: 'Start' }).click();
    await first.tap('End a second earlier');
    await first.expectAccessible();
    await first.tap('Done');
    await first.tap('Move Awake at four up');
    await first.field('Add something to say').fill('I keep waking early');
    await first.tap('Add');
    await first.field('Add something to say').fill('Can we talk about the dose?');
    await first.tap('Back');
    await expect(first.heading('Diary')).toBeVisible();
    await first.backedUp();
  });

  const phone = await anotherPhone();
  const { page } = phone;
  await test.step('prepare it on a phone that has neither', async () => {
    await phone.signIn();
    await phone.tap('Next appointment');
    await expect(phone.text('2 clips · running time 0:04')).toBeVisible();
    await expect(phone.text('2 clips are not on this phone yet')).toBeVisible();
    await phone.expectAccessible();
    await phone.tap('Download to play offline');
    await expect(phone.text('Everything is on this phone')).toBeVisible();
    await phone.set({ network: 'none' });
  });

  await test.step('preview the summary', async () => {
    await phone.tap('Preview and present');
    await expect(phone.text(/recorded on 3 of 30 days$/)).toBeVisible();
    await expect(phone.text(/sleep/)).toBeHidden();
    await page.getByRole('switch', { name: 'Show my tags' }).click();
    await phone.expectAccessible();
  });

  await test.step('present it', async () => {
    await phone.tap('Present');
    await expect(phone.heading('Summary')).toBeVisible();
    await expect(phone.text('Can we talk about the dose?')).toBeVisible();
    await expect(phone.text('sleep · 2')).toBeVisible();
    await expect(phone.text(/secret/)).toBeHidden();
    await phone.expectAccessible();

    const videos = await page.evaluateHandle(() => {
      const started = new Set<HTMLVideoElement>();
      addEventListener('play', ({ target }) => started.add(target as HTMLVideoElement), true);
      return started;
    });
    await phone.tap('Play 2 clips');
    await expect(phone.heading('That is everything')).toBeVisible();
    const played = await videos.evaluate((started) =>
      [...started].map(({ played }) =>
        [played.start(0), played.end(played.length - 1)].map(Math.round),
      ),
    );
    expect(played).toEqual([
      [3, 5],
      [0, 2],
    ]);
  });

  await test.step('finish it', async () => {
    await phone.button('Hold to leave').hover();
    await page.mouse.down();
    await expect(phone.heading('Is the appointment over?')).toBeVisible();
    await page.mouse.up();
    await phone.field('What was agreed').fill('Come back in four weeks');
    await phone.expectAccessible();
    await phone.tap('Finish');
    await expect(phone.heading('Past appointments')).toBeVisible();
    await expect(phone.text('Come back in four weeks')).toBeVisible();
    await expect(phone.text(/Awake at four|waking early/)).toHaveCount(0);
    await phone.expectAccessible();

    await phone.tap(/^Delete, /);
    await phone.tap('Delete appointment');
    await expect(phone.heading('Past appointments')).toBeHidden();
  });
});
