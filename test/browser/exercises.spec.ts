import { exerciseById } from '../../app/src/core/exercises/catalogue';
import { expect, test } from './support/test';

test('one prompt is answered alone, offline, and joins the earlier answers', async ({
  phone,
  page,
}) => {
  const { id, title, prompts } = exerciseById('relationships-01')!;
  await phone.signUp();
  await phone.set({ network: 'none' });
  await phone.seed([
    ...[1, 2, 3, 4, 5].map((daysAgo) => ({
      mood: 3 as const,
      daysAgo,
      durationSec: 1,
      exerciseId: id,
    })),
    { mood: 2, daysAgo: 1 },
  ]);

  await phone.openTab('Exercises');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Well-being',
    'Relationships',
    'Diet',
    'Crisis',
  ]);
  await expect(phone.text(/are not treatment/)).toBeVisible();
  await phone.expectAccessible();
  await page.getByRole('checkbox', { name: 'Relationships' }).click();
  await expect(phone.heading('Diet')).toBeHidden();

  await phone.tap(new RegExp(`^${title}, 3 prompts · about 3 minutes, Last answered`));
  await phone.tap(`Answer just this: ${prompts[1]}`);
  await expect(phone.button('Start recording')).toBeVisible();
  await expect(phone.text(prompts[1]!)).toBeVisible();
  await phone.record();
  await phone.save({ title: 'Heard' });

  await phone.openTab('Exercises');
  await phone.tap(new RegExp(`^${title}, 3 prompts`));
  await expect(phone.entries).toHaveCount(5);
  await phone.tap(/^Heard/);
  await expect(phone.button(`${title}, ${prompts[1]}`)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('See all 6 answers');
  await expect(phone.heading('Diary')).toBeVisible();
  await expect(phone.entries).toHaveCount(6);
});

test('a crisis exercise holds the plan and people, and leads to a message', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await phone.openTab('Exercises');
  await phone.tap(/^A message for a hard night/);
  await expect(
    phone.text('If you are in danger, contact your local emergency services.'),
  ).toBeVisible();

  await phone.tap('Add my plan');
  await phone.field('My plan').fill('Put the kettle on.');
  for (let added = 0; added < 5; added++) await phone.tap('Add a person');
  await expect(phone.button('Add a person')).toBeHidden();
  const first = page.getByRole('group', { name: 'Person 1' });
  await first.getByLabel('Name').fill('Sister');
  await phone.tap('Save');
  await expect(first.getByRole('alert')).toHaveText('Add a number, in digits.');
  await phone.expectAccessible();
  await first.getByLabel('Phone number').fill('07700 900123?body=hi');
  await expect(first).toContainText('Calls and texts will go to 07700900123.');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');

  await expect(phone.text('Put the kettle on.')).toBeVisible();
  await phone.expectAccessible();
  await phone.tap('Text Sister');
  await phone.tap('Call Sister');
  expect(await phone.linksOpened()).toEqual(['sms:07700900123', 'tel:07700900123']);

  await phone.tap('Record answer');
  await phone.record();
  await phone.save();
  await phone.tap('Need help now?');
  await expect(phone.button('Play a message from you')).toBeVisible();
});
