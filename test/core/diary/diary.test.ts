import { expect, test } from 'vitest';
import { addDays, lastDays, momentOn, wallTime } from '../../../app/src/core/diary/days';
import { Replica } from '../../../app/src/core/diary/Replica';
import { TestPhone } from '../../support/TestPhone';

const utc = { utcOffsetMin: () => 0 };

test('a clip recorded at 00:30 in Auckland keeps its day when opened and edited in London', async () => {
  const auckland = await TestPhone.open();
  Object.assign(auckland.ports.clock, {
    wall: Date.parse('2027-01-31T11:30:00Z'),
    offsetMin: 13 * 60,
  });
  const { id } = await auckland.saveClip();
  await auckland.settle();

  const london = await TestPhone.open(auckland.account);
  london.diary.edit(id, { title: 'Edited in London' });
  await london.relaunch();

  const clip = london.diary.entry(id)!;
  expect(clip).toMatchObject({ day: '2027-02-01', title: 'Edited in London' });
  expect(new Date(wallTime(clip)).toISOString()).toContain('T00:30');
  expect(london.session.browsing.rows[0]).toMatchObject({ month: '2027-02-01' });
});

test('ranges count calendar days', () => {
  expect(lastDays(7, '2027-03-03')).toEqual({ from: '2027-02-25', to: null });
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test('saving twice gives one entry', async () => {
  const phone = await TestPhone.open();
  const { id } = phone.checkIn({ title: 'once' });
  phone.checkIn({ id, title: 'twice' });
  expect(phone.diary.entries.map(({ title }) => title)).toEqual(['once']);
});

test('a save that the store refuses throws, and changes nothing', async () => {
  const phone = await TestPhone.open();
  const entry = phone.checkIn();
  phone.store.refusesWrites = true;
  expect(() => phone.diary.edit(entry.id, { mood: 1 })).toThrow();
  expect(() => phone.diary.delete([entry.id])).toThrow();
  expect(phone.diary.entries).toEqual([entry]);
});

test('the newest entries show at once, and an early save into an unread month keeps that month', async () => {
  const phone = await TestPhone.open();
  phone.diary.addAll(
    Array.from({ length: 400 }, (_, n) => ({
      ...momentOn(addDays('2027-01-07', -n), 600, utc),
      mood: 3,
    })),
  );
  const oldest = phone.diary.entries.at(-1)!;

  const replica = new Replica(phone.store, phone.ports);
  expect(replica.tables.entries.all[0].day).toBe('2027-01-07');
  expect(replica.tables.entries.count).toBeLessThan(100);
  replica.add({ entries: [{ ...oldest, id: 'another' }] });
  expect(replica.tables.entries.count).toBe(401);
});

test('nothing is saved over a month that could not be read', async () => {
  const phone = await TestPhone.open();
  phone.diary.addAll(
    Array.from({ length: 100 }, (_, n) => ({
      ...momentOn(addDays('2027-01-07', -n), 600, utc),
      mood: 3,
    })),
  );
  const replica = new Replica(phone.store, phone.ports);
  const before = new Map(phone.store.values);

  phone.store.get = () => {
    throw new Error('unreadable');
  };
  await expect(replica.loading).rejects.toThrow();
  expect(() =>
    replica.add({ entries: [{ ...phone.diary.entries.at(-1)!, id: 'another' }] }),
  ).toThrow();
  expect(phone.store.values).toEqual(before);
});

test('a deleted clip leaves no words or files on the phone, even offline', async () => {
  const phone = await TestPhone.open();
  phone.ports.network.set('none');
  const { id } = await phone.saveClip({ title: 'first title' });
  phone.diary.edit(id, { title: 'second title' });
  phone.diary.delete([id]);
  await phone.settle();
  expect(phone.store.everything()).not.toMatch(/first title|second title/);
  expect(phone.ports.files.disk.size).toBe(0);
});

test('a deletion that a kill cut short is finished at the next launch', async () => {
  const phone = await TestPhone.open();
  phone.ports.network.set('none');
  const { id } = await phone.saveClip({ title: 'half deleted' });
  const [values, files] = [new Map(phone.store.values), new Map(phone.ports.files.disk)];
  phone.diary.delete([id]);
  values.forEach((value, key) => phone.store.values.set(key, value));
  files.forEach((file, uri) => phone.ports.files.disk.set(uri, file));

  await phone.relaunch();
  expect(phone.diary.entries).toEqual([]);
  expect(phone.store.everything()).not.toContain('half deleted');
  expect(phone.ports.files.disk.size).toBe(0);
});
