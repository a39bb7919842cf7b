import { metaPath, recentMetaPath, videoPath } from '@diary/protocol';
import { expect, test, vi } from 'vitest';
import { addDays, momentOn } from '../../../app/src/core/diary/days';
import { MediaError } from '../../../app/src/core/ports/MediaStore';
import { TestAccount, TestPhone } from '../../support/TestPhone';

async function textOf({ decrypted }: TestAccount, path: string) {
  const file = await decrypted.read(path, null);
  return typeof file === 'string' ? '' : new TextDecoder().decode(file.bytes);
}

async function accountHolding(meta: unknown) {
  const account = new TestAccount();
  await account.decrypted.write(
    metaPath(account.userId),
    new TextEncoder().encode(JSON.stringify(meta)),
    null,
  );
  return account;
}

async function longDiary() {
  const phone = await TestPhone.open();
  phone.diary.addAll(
    Array.from({ length: 400 }, (_, n) => ({
      ...momentOn(addDays('2027-01-07', -n), 600, phone.ports.clock),
      mood: 3,
      title: `entry ${n}.`,
    })),
  );
  await phone.settle();
  return phone;
}

test('a fresh install that wrote before it could read overwrites nothing', async () => {
  const old = await longDiary();
  const fresh = new TestPhone(old.account);
  fresh.ports.network.set('none');
  await fresh.relaunch();
  fresh.checkIn();
  expect(fresh.backup.restored).toBe(false);

  fresh.ports.network.set('wifi');
  await fresh.settle();
  await old.backup.syncNow();
  expect([fresh.backup.restored, fresh.diary.entries.length, old.diary.entries.length]).toEqual([
    true,
    401,
    401,
  ]);
});

test('one edit of a long diary sends only itself, also after a relaunch', async () => {
  const phone = await (await longDiary()).relaunch();
  const write = vi.spyOn(phone.account.server, 'write');
  phone.diary.edit(phone.diary.entries[200].id, { mood: 5 });
  await phone.settle();
  expect(write.mock.calls.map(([path]) => path)).toEqual([recentMetaPath(phone.account.userId)]);
  expect(write.mock.calls[0][1].length).toBeLessThan(1500);
  expect((await TestPhone.open(phone.account)).diary.entries[200].mood).toBe(5);
});

test('a deletion takes its words out of both files, and beats a later edit on another phone', async () => {
  const phone = await longDiary();
  const { account } = phone;
  const other = await TestPhone.open(account);
  const { id } = phone.diary.entries[7];
  phone.diary.edit(id, { note: 'entry 7. again' });
  await phone.settle();

  phone.diary.delete([id]);
  other.ports.clock.wall += 1e9;
  other.diary.edit(id, { mood: 1 });
  for (const each of [phone, other]) await each.settle();
  expect(other.diary.entry(id)).toBeUndefined();
  for (const path of [metaPath, recentMetaPath])
    expect(await textOf(account, path(account.userId))).not.toContain('entry 7.');
});

test('remote files go only after the deletion has synced, and a failed removal resumes at launch', async () => {
  const phone = await TestPhone.open();
  const { server, userId } = phone.account;
  const { id } = await phone.saveClip();
  await phone.settle();
  phone.diary.delete([id]);

  for (const refused of ['write', 'delete'] as const) {
    const spy = vi.spyOn(server, refused).mockRejectedValue(new MediaError('unavailable'));
    await phone.relaunch();
    await phone.settle();
    expect(server.files.has(videoPath(userId, id))).toBe(true);
    spy.mockRestore();
  }
  await phone.relaunch();
  await phone.settle();
  expect([...server.files.keys()].join()).not.toContain(id);
});

test.each([
  ['lost', () => undefined],
  ['garbled into other valid JSON', (value: string) => value.replace('entry', 'zntry')],
])('a month that is %s comes back from the backup', async (_, damage) => {
  const phone = await longDiary();
  const before = phone.diary.entries;
  const key = 'v1/entries/2026-06';
  const damaged = damage(phone.store.get(key)!);
  if (damaged) phone.store.set(key, damaged);
  else phone.store.remove(key);

  await phone.relaunch();
  await phone.settle();
  expect(phone.diary.entries).toEqual(before);
});

test('a minimal record loads, and fields and lists from a later version are kept', async () => {
  const record = {
    id: 'c1a9',
    createdAt: '2024-03-02T08:15:00Z',
    durationSec: 42,
    mood: 3,
    tagIds: ['t-sleep'],
    exerciseId: 'diet-01',
    title: 'Morning check-in',
  };
  const account = await accountHolding({
    format: 1,
    entries: [{ ...record, weather: 'rain' }],
    dreams: [1],
  });
  const phone = await TestPhone.open(account);
  expect(phone.diary.entries).toMatchObject([{ ...record, day: '2024-03-02', private: false }]);

  phone.diary.edit('c1a9', { mood: 4 });
  await phone.settle();
  expect(JSON.parse(await textOf(account, metaPath(account.userId)))).toMatchObject({
    entries: [{ mood: 4, weather: 'rain' }],
    dreams: [1],
  });
});

test.each([
  ['newer-format', { format: 2 }],
  ['unreadable', { format: 1, entries: [{ id: 'a', mood: 9 }] }],
  ['unreadable', { format: 1, entries: 7 }],
])('a backup that is %s is never overwritten', async (problem, meta) => {
  const account = await accountHolding(meta);
  const before = new Map(account.server.files);
  const phone = await TestPhone.open(account);
  phone.checkIn();
  await phone.ports.clock.advance(600_000);
  expect([phone.backup.problem, phone.backup.restored]).toEqual([problem, false]);
  expect(account.server.files).toEqual(before);
});

test('what a restored server lost is uploaded again, and an empty server deletes nothing', async () => {
  const phone = await TestPhone.open();
  const clip = await phone.saveClip();
  await phone.settle();
  const paths = [...phone.account.server.files.keys()].sort();

  phone.account.server.files.clear();
  await phone.relaunch();
  await phone.settle();
  expect([...phone.account.server.files.keys()].sort()).toEqual(paths);
  expect(phone.uploadState(clip)).toBe('uploaded');
});

test('replaceCorruptMetadata restores backup after meta.json is corrupted on the server', async () => {
  const phone = await TestPhone.open();
  phone.checkIn();
  await phone.settle();
  phone.account.server.files.get(metaPath(phone.account.userId))!.bytes[300]++;
  const clip = await phone.saveClip();
  await phone.ports.clock.advance(200_000);
  expect([phone.backup.problem, phone.uploadState(clip)]).toEqual(['unreadable', 'failed']);

  await phone.backup.replaceCorruptMetadata();
  await phone.settle();
  expect(phone.uploadState(clip)).toBe('uploaded');
  expect((await TestPhone.open(phone.account)).diary.entries).toHaveLength(2);
});

/** Restores a long diary on a new phone, which loses its connection after 100 KB of meta.json. */
async function interruptRestore() {
  const original = await longDiary();
  const { server, userId } = original.account;
  const read = server.read.bind(server);
  const spy = vi.spyOn(server, 'read').mockImplementation(async (path, etag, signal, onChunk) => {
    if (path !== metaPath(userId)) return read(path, etag, signal, onChunk);
    onChunk?.(server.files.get(path)!.bytes.subarray(0, 100_000));
    throw new MediaError('network');
  });
  const phone = await TestPhone.open(original.account);
  spy.mockRestore();
  return { phone, expectedEntries: original.diary.entries };
}

test('an interrupted restore shows the newest entries and is not marked as restored', async () => {
  const { phone, expectedEntries } = await interruptRestore();

  expect(phone.diary.entries.slice(0, 100)).toEqual(expectedEntries.slice(0, 100));
  expect(phone.backup.restored).toBe(false);
});

test('a deletion after an interrupted restore keeps the entries that had not arrived', async () => {
  const { phone, expectedEntries } = await interruptRestore();

  phone.diary.delete([expectedEntries[0].id]);
  await phone.settle();

  expect((await TestPhone.open(phone.account)).diary.entries).toEqual(expectedEntries.slice(1));
});

test('the next round restores an edit lost to a rollback between the two writes of a round', async () => {
  const phone = await longDiary();
  const { server, userId } = phone.account;
  const [editedEntry, deletedEntry] = phone.diary.entries;
  phone.diary.edit(editedEntry.id, { mood: 5 });
  await phone.backup.syncNow();
  const previousMetaFile = server.files.get(metaPath(userId))!;

  // A deletion moves the edit into meta.json and then empties meta.recent.json.
  phone.diary.delete([deletedEntry.id]);
  await phone.backup.syncNow();
  server.files.set(metaPath(userId), previousMetaFile);

  await phone.backup.syncNow();
  const newPhone = await TestPhone.open(phone.account);
  expect(newPhone.diary.entry(editedEntry.id)?.mood).toBe(5);
});
