import { expect, test } from './support/test';

test('a flat day: a check-in takes three taps, and can be for an earlier day', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 4, daysAgo: 3 }]);
  await phone.set({ network: 'none' });

  await phone.tap('Check in');
  await phone.save({ mood: 1 });
  await expect(phone.entries.first()).toHaveAccessibleName(/^Check-in.*Very low/);

  await phone.tap('Check in');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await phone.field('Note').fill('Stayed in <b>bed</b>');
  await phone.field('Add a tag').fill('tired');
  await phone.tap('Save');
  await expect(phone.text(/^Choose a mood first/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.save({ mood: 2 });

  await expect(phone.entries).toHaveCount(3);
  await phone.field('Search').fill('BED stayed');
  await expect(phone.entries).toHaveAccessibleName(/mood 2, Low, Stayed in <b>bed<\/b>, tired$/);
  await phone.field('Search').fill('nothing like it');
  await expect(phone.heading('No entries match')).toBeVisible();
});

test('sorting, filtering, editing, and tidying tags', async ({ phone, page }) => {
  await phone.signUp();
  await phone.seed([
    { mood: 2, daysAgo: 1, title: 'Long day', tagNames: ['sleep', 'work'], durationSec: 1 },
    {
      mood: 5,
      daysAgo: 2,
      title: 'Lunch',
      tagNames: ['job'],
      durationSec: 1,
      exerciseId: 'diet-01',
    },
    { mood: 3, daysAgo: 60, title: 'Autumn', tagNames: ['sleep'] },
  ]);
  const filter = async (chip: string, role: 'radio' | 'checkbox', ...choices: string[]) => {
    await phone.tap(chip);
    for (const name of choices) await page.getByRole(role, { name }).click();
    await phone.tap(/^Show \d/);
  };

  await phone.tap(/^Sort/);
  await page.getByRole('radio', { name: 'Highest mood first' }).click();
  await expect(phone.heading('Very good')).toBeVisible();

  await filter('Tags', 'checkbox', 'sleep', 'work');
  await expect(phone.entries).toHaveAccessibleName(/^Long day/);
  await phone.tap('Clear filters');
  await filter('Dates', 'radio', '7 days');
  await expect(phone.entries).toHaveCount(2);
  await filter('Exercise', 'checkbox', 'Diet');
  await expect(phone.entries).toHaveAccessibleName(/^Lunch/);

  await phone.entries.click();
  await phone.tap('Edit');
  await phone.field('Title').fill('🌧'.repeat(90));
  await expect(phone.field('Title')).toHaveValue('🌧'.repeat(80));
  await phone.describe({ mood: 4, title: 'Secret lunch' });
  await page.getByRole('switch', { name: /^Private/ }).click();
  await phone.tap('Save');
  await expect(phone.heading('Secret lunch')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Clear filters');
  await phone.field('Search').fill('secret');
  await expect(phone.entries).toHaveAccessibleName(/^Private clip.*mood 4/);
  await expect(phone.entries).not.toContainText(/lunch|job|Mealtimes/i);
  await expect(phone.entries.locator('img')).toHaveCount(0);

  await phone.tap('Tags');
  await phone.tap('Manage tags');
  await phone.tap('job, 1 entry');
  await phone.field('Name').fill('WORK');
  await phone.tap('Merge tags');
  await expect(phone.button('work, 2 entries')).toBeVisible();
  await phone.tap('sleep, 2 entries');
  await phone.tap('Delete tag');
  await phone.tap('Remove from every entry');

  await phone.launch();
  await expect(phone.button(/^Long day/)).toHaveAccessibleName(/Low, work, /);
});

test('an unexpected error shows a calm screen with help and a way back, and loses nothing', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.seed([{ mood: 3, title: 'Still here' }]);
  await expect(phone.entries).toHaveCount(1);
  await page.evaluate(() => {
    window.dev.core.session!.diary.tags.of = () => {
      throw new Error('unexpected');
    };
  });
  await phone.entries.click();
  await expect(phone.heading('Something went wrong in the app')).toBeVisible();
  await phone.tap('Need help now?');
  await expect(phone.heading('Help now')).toBeVisible();
  await phone.tap(/^Close/);

  await page.evaluate(() => Reflect.deleteProperty(window.dev.core.session!.diary.tags, 'of'));
  await phone.tap('Back to my diary');
  await expect(phone.entries).toHaveAccessibleName(/^Still here/);
});
