import { expect, test } from '../browser/support/test';

test('check 6: searching "sle" shows only the clips tagged "sleep"', async ({ phone }) => {
  await phone.createAccount();
  await phone.recordClip({ title: 'Monday', tags: ['sleep'] });
  await phone.recordClip({ title: 'Tuesday', tags: ['work'] });
  await phone.recordClip({ title: 'Wednesday', tags: ['sleep', 'work'] });
  await expect(phone.entries).toHaveCount(3);

  await phone.field('Search').fill('sle');
  await expect(phone.entries).toHaveCount(2);
  await expect(phone.button(/^Monday/)).toBeVisible();
  await expect(phone.button(/^Wednesday/)).toBeVisible();
});

test('check 7: clips rated 2, 3 and 5 on one day plot as 3.3', async ({ phone, page }) => {
  await page.clock.install({ time: '2026-03-12T12:00:00Z' });
  await phone.createAccount();
  for (const mood of [2, 3, 5] as const) await phone.recordClip({ mood });

  await phone.openTab('Insights');
  await page.getByRole('radio', { name: '7 days' }).click();
  const line = page.getByRole('group', { name: 'Mood by day' });
  await expect(line.getByText('3.3')).toBeVisible();
  await expect(line.getByRole('button')).toHaveAccessibleName(/12 March 2026, Mood 3\.3,/);

  await line.getByRole('button').click();
  await expect(phone.entries).toHaveCount(3);
});
