import { userPrefix, videoPath } from '@diary/protocol';
import { expect, test, vi } from 'vitest';
import { TestPhone } from '../../support/TestPhone';

const video = Uint8Array.from({ length: 200_000 }, (_, n) => n % 251);

async function phoneWithClips(count: number) {
  const phone = await TestPhone.open();
  const clips = [];
  while (clips.length < count) clips.push(await phone.saveClip({}, video));
  await phone.settle();
  const rot = (id: string) =>
    phone.account.server.files.get(videoPath(phone.account.userId, id))!.bytes[100_000]++;
  return { phone, clips, rot };
}

test('Free up space removes only clips that read back whole and are not being kept', async () => {
  const { phone, clips, rot } = await phoneWithClips(4);
  const [plain, rotten, message, forAppointment] = clips;
  rot(rotten.id);
  phone.diary.setPreferences({ messageClipId: message.id });
  phone.diary.replica.add({
    extracts: [{ id: 'extract', clipId: forAppointment.id, bounds: null, position: 0 }],
  });

  await phone.backup.upkeep.run('free');
  const { clipFiles } = phone.session;
  expect(clips.map((clip) => clipFiles.hasVideo(clip))).toEqual([false, true, true, true]);
  expect(clipFiles.thumbnailUri(plain)).not.toBeNull();
  expect(phone.backup.upkeep.outcome).toMatchObject({
    freedBytes: video.length,
    repairing: 1,
    problem: null,
  });

  await phone.backup.downloads.keep(plain);
  expect(Buffer.compare(phone.ports.files.bytesAt(clipFiles.videoUri(plain)!), video)).toBe(0);
});

test('Free up space removes nothing when the server cannot be read', async () => {
  const { phone, clips } = await phoneWithClips(1);
  phone.account.server.refusesAll = 'network';
  await phone.backup.upkeep.run('free');
  expect(phone.session.clipFiles.hasVideo(clips[0])).toBe(true);
  expect(phone.backup.upkeep.outcome?.problem).toBe('network');
});

test('Check my backup repairs what this phone has, and names what is gone', async () => {
  const { phone, clips, rot } = await phoneWithClips(3);
  const [, repairable, gone] = clips;
  await phone.session.clipFiles.removeVideo(gone);
  rot(repairable.id);
  rot(gone.id);

  const { upkeep } = phone.backup;
  await upkeep.run('check');
  expect(upkeep.outcome).toMatchObject({ sound: 1, repairing: 1 });
  await phone.settle();
  await upkeep.run('check');
  expect(upkeep.outcome).toMatchObject({ sound: 2, repairing: 0 });
  expect(upkeep.gone.map(({ id }) => id)).toEqual([gone.id]);
});

test('a new phone fetches a thumbnail only when asked, and a damaged download leaves nothing', async () => {
  const { phone, clips, rot } = await phoneWithClips(1);
  const other = await TestPhone.open(phone.account);
  const clip = other.diary.clip(clips[0].id)!;
  expect(other.ports.files.disk.size).toBe(0);

  await other.backup.downloads.fetchThumbnail(clip, new AbortController().signal);
  rot(clip.id);
  await expect(other.backup.downloads.keep(clip)).rejects.toMatchObject({ code: 'unreadable' });
  expect([...other.ports.files.disk.keys()]).toEqual([other.session.clipFiles.thumbnailUri(clip)]);
});

test('a corrupt video detected during a download is re-uploaded by another device', async () => {
  const { phone, clips, rot } = await phoneWithClips(1);
  const other = await TestPhone.open(phone.account);
  rot(clips[0].id);
  await expect(other.backup.downloads.keep(clips[0])).rejects.toThrow();
  await other.backup.syncNow();
  await phone.backup.syncNow();
  await phone.settle();
  await expect(other.backup.downloads.keep(clips[0])).resolves.toBeUndefined();
});

test('Free up space succeeds when every store write fails', async () => {
  const { phone } = await phoneWithClips(1);
  phone.store.refusesWrites = true;
  await phone.backup.upkeep.run('free');
  expect(phone.backup.upkeep.outcome).toMatchObject({ freedBytes: video.length, problem: null });
});

test('a lost video that the server still lists stays missing after the daily comparison', async () => {
  const {
    phone,
    clips: [clip],
  } = await phoneWithClips(1);
  const { server, userId } = phone.account;
  const staleListing = await server.list(userPrefix(userId));
  vi.spyOn(server, 'list').mockResolvedValue(staleListing);
  server.files.delete(videoPath(userId, clip.id));
  await phone.session.clipFiles.removeVideo(clip);
  await phone.backup.upkeep.run('check');

  phone.ports.clock.wall += 2 * 24 * 3600_000;
  await phone.backup.syncNow();
  expect(phone.diary.clip(clip.id)?.remote).toBe('missing');
});
