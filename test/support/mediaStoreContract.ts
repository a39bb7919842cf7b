import { metaPath, thumbnailPath, UPLOAD_PART_BYTES, userPrefix, videoPath } from '@diary/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { EncryptedMediaStore } from '../../app/src/core/encryption/EncryptedMediaStore';
import {
  MediaError,
  type MediaErrorCode,
  type MediaStore,
} from '../../app/src/core/ports/MediaStore';
import { MemoryStore } from './MemoryStores';
import { digest, fileOf, noise, readAll } from './testBytes';
import { testPorts } from './testPorts';

/** A new account with nothing stored. Each call of `launch` is its app, started again. */
type NewAccount = () => Promise<{ userId: string; launch(memory: MemoryStore): MediaStore }>;

export async function expectCode(attempt: Promise<unknown>, code: MediaErrorCode) {
  const outcome = await attempt.then(
    () => 'success',
    (error) => error,
  );
  expect(outcome).toBeInstanceOf(MediaError);
  expect(outcome.code).toBe(code);
}

/** What every MediaStore must do, both as it is and with encryption over it. */
export function mediaStoreContract(newAccount: NewAccount) {
  describe('as it is', () => contract(newAccount));
  describe('encrypted', () =>
    contract(async () => {
      const { userId, launch } = await newAccount();
      return {
        userId,
        launch: (memory) => new EncryptedMediaStore(launch(memory), noise(32), memory, testPorts()),
      };
    }));
}

function contract(newAccount: NewAccount) {
  const clip = noise(UPLOAD_PART_BYTES + 300_000);
  const small = noise(1000, 1);
  const ignore = () => {};
  let userId: string, video: string, meta: string;
  let memory: MemoryStore, store: MediaStore, relaunch: () => MediaStore;

  beforeEach(async () => {
    const account = await newAccount();
    userId = account.userId;
    video = videoPath(userId, 'a');
    meta = metaPath(userId);
    memory = new MemoryStore();
    relaunch = () => account.launch(memory);
    store = relaunch();
  });

  const stored = async (path: string) => digest(await readAll(await store.open(path)));
  const listed = async (prefix = userPrefix(userId)) =>
    (await store.list(prefix)).map(({ path }) => path);

  async function uploadOnePart() {
    const stop = new Error('Left Wi-Fi');
    const upload = store.put(video, fileOf(clip), (confirmed) => {
      if (confirmed > 0) throw stop;
    });
    await expect(upload).rejects.toBe(stop);
  }

  async function progressOf(file: ReturnType<typeof fileOf>) {
    const progress: number[] = [];
    await relaunch().put(video, file, (confirmed, total) => progress.push(confirmed / total));
    return progress;
  }

  test('uploads in parts, reporting progress before each and at the end', async () => {
    expect(await progressOf(fileOf(clip))).toEqual(
      expect.arrayContaining([0, expect.closeTo(0.946), 1]),
    );
    expect(await stored(video)).toBe(digest(clip));
    expect(memory.keys()).toEqual([]);
  });

  test.each([0, 1, 65_536, 200_000, 300_000])(
    'replaces a file with one of %i bytes',
    async (size) => {
      await store.put(video, fileOf(small), ignore);
      await store.put(video, fileOf(noise(size), 'second'), ignore);
      expect(await stored(video)).toBe(digest(noise(size)));
    },
  );

  test('reads any range, giving fewer bytes only at the end', async () => {
    const bytes = noise(500_000);
    await store.put(video, fileOf(bytes), ignore);
    const source = await store.open(video);
    expect(source.size).toBe(bytes.length);
    for (const offset of [0, 65_535, 199_999, 400_000, 499_999, 500_000, 600_000]) {
      for (const length of [0, 2, 150_000]) {
        expect(digest(await source.read(offset, length))).toBe(
          digest(bytes.subarray(offset, offset + length)),
        );
      }
    }
  });

  test('hides an unfinished upload, and resumes it after a relaunch', async () => {
    await uploadOnePart();
    expect(await listed()).toEqual([]);
    await expectCode(store.open(video), 'not-found');

    expect(await progressOf(fileOf(clip))).toEqual([expect.closeTo(0.946), 1]);
    expect(await stored(video)).toBe(digest(clip));
  });

  test('starts again when the file has changed', async () => {
    await uploadOnePart();
    const other = noise(clip.length, 2);
    expect((await progressOf(fileOf(other, 'second')))[0]).toBe(0);
    expect(await stored(video)).toBe(digest(other));
  });

  test('uploads though what it remembered is garbled and the phone is full', async () => {
    await uploadOnePart();
    for (const [key, value] of memory.values) memory.values.set(key, `${value.slice(0, -6)}/../xy`);
    memory.refusesWrites = true;
    await progressOf(fileOf(clip));
    expect(await stored(video)).toBe(digest(clip));
  });

  test('stops an upload that is cancelled part-way', async () => {
    const cancel = new AbortController();
    const onProgress = (confirmed: number) => confirmed > 0 && cancel.abort();
    await expectCode(store.put(video, fileOf(clip), onProgress, cancel.signal), 'cancelled');
    expect(await listed()).toEqual([]);
  });

  test('deletes a file, its unfinished upload and all memory of it, as often as asked', async () => {
    await store.put(video, fileOf(small, 'older'), ignore);
    await uploadOnePart();
    await store.delete(video);
    await store.delete(video);
    expect(await listed()).toEqual([]);
    expect(memory.keys()).toEqual([]);
    expect((await progressOf(fileOf(clip)))[0]).toBe(0);
  });

  test('lists by prefix, with stored sizes', async () => {
    const thumbnail = thumbnailPath(userId, 'a');
    await store.put(video, fileOf(small), ignore);
    await store.put(thumbnail, fileOf(small), ignore);
    await store.write(meta, small, null);
    expect(await listed()).toEqual([thumbnail, video, meta]);
    expect(await listed(`${userPrefix(userId)}clips/`)).toEqual([thumbnail, video]);
    for (const { size } of await store.list(userPrefix(userId)))
      expect([1000, 1285]).toContain(size);
  });

  test('reads a small file only if it has changed', async () => {
    expect(await store.read(meta, null)).toBe('absent');
    const etag = await store.write(meta, small, null);
    expect(await store.read(meta, etag)).toBe('unchanged');
    expect(await store.read(meta, null)).toEqual({ bytes: small, etag });
    const next = await store.write(meta, noise(5), etag);
    expect(await store.read(meta, etag)).toEqual({ bytes: noise(5), etag: next });
  });

  test('passes a prefix of the file to onChunk during a read', async () => {
    const bytes = noise(300_000);
    await store.write(meta, bytes, null);
    const chunks: Uint8Array[] = [];

    await store.read(meta, null, undefined, (chunk) => chunks.push(chunk));

    const prefix = Buffer.concat(chunks);
    expect(prefix.length).toBeGreaterThan(bytes.length - 65_536);
    expect(digest(prefix)).toBe(digest(bytes.subarray(0, prefix.length)));
  });

  test('writes a small file only over the version that was read', async () => {
    const first = await store.write(meta, noise(5), null);
    const etag = await store.write(meta, small, first);
    await expectCode(store.write(meta, noise(6), first), 'conflict');
    await expectCode(store.write(meta, noise(6), null), 'conflict');
    expect(await store.read(meta, null)).toEqual({ bytes: small, etag });
    await store.delete(meta);
    await expectCode(store.write(meta, noise(6), etag), 'conflict');
  });

  test('never mixes two versions of a file', async () => {
    await store.put(video, fileOf(noise(500_000)), ignore);
    const source = await store.open(video);
    await store.put(video, fileOf(noise(500_000, 1), 'second'), ignore);
    await expectCode(source.read(300_000, 10), 'conflict');
  });

  const everyCall = (owner: string, signal?: AbortSignal) => [
    store.put(videoPath(owner, 'a'), fileOf(small), ignore, signal),
    store.open(videoPath(owner, 'a'), signal),
    store.delete(videoPath(owner, 'a'), signal),
    store.list(userPrefix(owner), signal),
    store.read(metaPath(owner), null, signal),
    store.write(metaPath(owner), small, null, signal),
  ];

  test("refuses another user's paths", async () => {
    await Promise.all(everyCall(crypto.randomUUID()).map((call) => expectCode(call, 'forbidden')));
  });

  test('does nothing once cancelled', async () => {
    await Promise.all(
      everyCall(userId, AbortSignal.abort()).map((call) => expectCode(call, 'cancelled')),
    );
    expect(await listed()).toEqual([]);
  });
}
