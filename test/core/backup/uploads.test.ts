import { thumbnailPath, videoPath } from '@diary/protocol';
import { expect, test, vi } from 'vitest';
import { MediaError } from '../../../app/src/core/ports/MediaStore';
import { TestPhone } from '../../support/TestPhone';

/** Each video upload waits here until the test ends it. */
async function phoneWithSlowServer() {
  const phone = await TestPhone.open();
  const { server } = phone.account;
  const put = server.put.bind(server);
  const uploads: {
    path: string;
    signal?: AbortSignal;
    confirm(bytes: number): void;
    fail(): void;
    finish(): void;
  }[] = [];
  server.put = async (path, file, onProgress, signal) => {
    if (path.endsWith('.mp4')) {
      await new Promise<void>((finish, reject) =>
        uploads.push({
          path,
          signal,
          finish,
          confirm: (bytes) => onProgress(bytes, file.size),
          fail: () => reject(new MediaError('unavailable')),
        }),
      );
    }
    return put(path, file, onProgress, signal);
  };
  return { phone, uploads };
}

test('a clip waits as local, and is uploaded with its thumbnail and record once there is a network', async () => {
  const phone = await TestPhone.open();
  const { server, userId } = phone.account;
  phone.ports.network.set('none');
  const clip = await phone.saveClip();
  await phone.settle();
  expect([phone.uploadState(clip), phone.backup.waitingCount]).toEqual(['local', 1]);

  phone.ports.network.set('mobile');
  await phone.settle();
  expect([phone.uploadState(clip), phone.backup.waitingCount]).toEqual(['uploaded', 0]);
  expect([...server.files.keys()]).toEqual(
    expect.arrayContaining([videoPath(userId, clip.id), thumbnailPath(userId, clip.id)]),
  );
  expect((await TestPhone.open(phone.account)).uploadState(clip)).toBe('uploaded');
  expect(phone.session.clipFiles.hasVideo(clip)).toBe(true);
});

test('a refused upload is tried at 0, 5, 35 and 155 s, then fails until Retry', async () => {
  const phone = await TestPhone.open();
  const { clock } = phone.ports;
  const triedAt: number[] = [];
  const put = vi.spyOn(phone.account.server, 'put').mockImplementation(async () => {
    triedAt.push(clock.monotonic() / 1000);
    throw new MediaError('unavailable');
  });
  const clip = await phone.saveClip();
  await clock.advance(3_600_000);
  expect(triedAt).toEqual([0, 5, 35, 155]);
  expect(phone.backup.uploads.stateOf(clip)).toEqual({ state: 'failed', problem: 'unavailable' });

  put.mockRestore();
  phone.backup.uploads.retry(clip);
  await phone.settle();
  expect(phone.uploadState(clip)).toBe('uploaded');
});

test('newly confirmed bytes reset the count of attempts', async () => {
  const { phone, uploads } = await phoneWithSlowServer();
  const clip = await phone.saveClip({}, new Uint8Array(1e6));
  for (let attempt = 0; attempt < 8; attempt++) {
    await phone.ports.clock.advance(5000);
    uploads[attempt].confirm(100_000 * (attempt + 1));
    uploads[attempt].fail();
  }
  await phone.settle();
  expect(phone.uploadState(clip)).toBe('uploading');
});

test('clips go one at a time, oldest first, and one that is backing off holds up no other', async () => {
  const { phone, uploads } = await phoneWithSlowServer();
  phone.ports.network.set('none');
  const older = await phone.saveClip();
  await phone.settle();
  const newer = await phone.saveClip();
  phone.ports.network.set('wifi');
  await phone.settle();
  expect(uploads.map(({ path }) => path)).toEqual([expect.stringContaining(older.id)]);

  uploads[0].fail();
  await phone.settle();
  expect(uploads[1].path).toContain(newer.id);
});

test('losing the network in mid-upload is failed, and reconnecting resumes it', async () => {
  const { phone, uploads } = await phoneWithSlowServer();
  const clip = await phone.saveClip();
  await phone.settle();
  phone.ports.network.set('none');
  expect(phone.uploadState(clip)).toBe('failed');

  phone.ports.network.set('wifi');
  await phone.settle();
  uploads[1].finish();
  await phone.settle();
  expect(phone.uploadState(clip)).toBe('uploaded');
});

test('with Wi-Fi only, leaving Wi-Fi stops the upload and the clip is local again', async () => {
  const { phone, uploads } = await phoneWithSlowServer();
  phone.session.device.setWifiOnly(true);
  const clip = await phone.saveClip();
  await phone.settle();
  phone.ports.network.set('mobile');
  await phone.ports.clock.advance(600_000);
  expect(phone.uploadState(clip)).toBe('local');
  expect(uploads.map(({ signal }) => signal?.aborted)).toEqual([true]);
});

test.each(['quota-exceeded', 'unauthorized'] as const)(
  '%s fails at once, and resumes at launch',
  async (code) => {
    const phone = await TestPhone.open();
    phone.account.server.refusesUploads = code;
    const clip = await phone.saveClip();
    await phone.settle();
    phone.account.server.refusesUploads = null;
    await phone.ports.clock.advance(3_600_000);
    expect(phone.uploadState(clip)).toBe('failed');
    expect(phone.session.notices.latest?.text.includes('full') ?? false).toBe(
      code === 'quota-exceeded',
    );

    await phone.relaunch();
    await phone.settle();
    expect(phone.uploadState(clip)).toBe('uploaded');
  },
);

test.each([
  ['deleting the clip', (phone: TestPhone, id: string) => phone.diary.delete([id])],
  ['signing out', (phone: TestPhone) => phone.session.dispose()],
])('%s cancels its upload', async (_, end) => {
  const { phone, uploads } = await phoneWithSlowServer();
  const { id } = await phone.saveClip();
  await phone.settle();
  end(phone, id);
  uploads[0].finish();
  await phone.ports.clock.advance(600_000);
  expect(phone.account.server.files.has(videoPath(phone.account.userId, id))).toBe(false);
});

test('a failed upload resumes when the app returns to the foreground', async () => {
  const phone = await TestPhone.open();
  phone.account.server.refusesAll = 'unavailable';
  const clip = await phone.saveClip();
  await phone.ports.clock.advance(200_000);
  phone.account.server.refusesAll = null;
  phone.ports.presence.set('background');
  phone.ports.presence.set('active');
  await phone.settle();
  expect(phone.uploadState(clip)).toBe('uploaded');
});
