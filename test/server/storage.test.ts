import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { UPLOAD_PART_BYTES as PART } from '@diary/protocol';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { openStorage } from '../../server/src/media/storage/openStorage';
import { BytesMissing, type Storage } from '../../server/src/media/storage/Storage';
import { settingsSchema } from '../../server/src/settings';
import { digest, secret } from '../support/serverClient';
import { s3Url, storageKinds } from '../support/serverStorage';

if (!s3Url)
  process.stderr.write('The S3 tests are skipped, as TEST_S3_URL is not set (docs/server.md).\n');

const bytes = randomBytes(2 * PART + 1000);
const small = bytes.subarray(0, 100);

for (const { name, open, skip } of storageKinds)
  describe.skipIf(skip)(`the storage contract on ${name}`, () => {
    let storage: Storage;
    let folder: string;
    let key: string;

    beforeAll(async () => {
      const { settings, close } = await open();
      const rest = { databaseUrl: 'unused', serverSecret: secret(), admission: 'open' };
      storage = await openStorage(settingsSchema.parse({ ...rest, ...settings }));
      return close;
    });
    beforeEach(() => {
      folder = `users/${randomUUID()}/`;
      key = `${folder}clips/one`;
    });

    const listed = () => Readable.from(storage.list(folder)).toArray();
    const start = async (at: string, content: Buffer, size = content.length) =>
      storage.append(at, size, await storage.begin(at), Readable.from([content]));
    const write = async (at: string, content: Buffer) =>
      storage.finish(at, await start(at, content));

    it('joins appends into a file, and reads any range of it', async () => {
      const first = await start(key, bytes.subarray(0, PART), bytes.length);
      expect(first.received).toBe(PART);
      const rest = Readable.from([bytes.subarray(PART, PART + 7), bytes.subarray(PART + 7)]);
      await storage.finish(key, await storage.append(key, bytes.length, first, rest));

      expect(digest(await buffer(await storage.read(key, 0, bytes.length - 1)))).toBe(
        digest(bytes),
      );
      expect(await buffer(await storage.read(key, PART - 2, PART + 1))).toEqual(
        bytes.subarray(PART - 2, PART + 2),
      );
      expect(await listed()).toMatchObject([{ key, size: bytes.length }]);
    });

    it('goes on from whatever it kept of a body that stopped short', async () => {
      const kept = await start(key, bytes.subarray(0, PART + 500), bytes.length);
      expect(kept.received).toBeGreaterThanOrEqual(PART);
      const rest = Readable.from([bytes.subarray(kept.received)]);
      await storage.finish(key, await storage.append(key, bytes.length, kept, rest));
      expect(digest(await buffer(await storage.read(key, 0, bytes.length - 1)))).toBe(
        digest(bytes),
      );
    });

    it('writes over an append that was never recorded', async () => {
      const begun = await storage.begin(key);
      await storage.append(key, 100, begun, Readable.from([randomBytes(100)]));
      await storage.finish(key, await storage.append(key, 100, begun, Readable.from([small])));
      expect(await buffer(await storage.read(key, 0, 99))).toEqual(small);
    });

    it('shows nothing of a file until it is finished', async () => {
      const progress = await start(key, small);
      expect(await listed()).toEqual([]);
      expect(await storage.isFinished(key, 100)).toBe(false);
      await expect(storage.read(key, 0, 1)).rejects.toThrow(BytesMissing);

      await storage.finish(key, progress);
      expect(await storage.isFinished(key, 100)).toBe(true);
      expect(await storage.isFinished(key, 101)).toBe(false);
    });

    it('lists the keys of unfinished files separately', async () => {
      await start(key, small);
      await write(`${folder}meta`, small);
      expect(await Readable.from(storage.listUnfinished(folder)).toArray()).toEqual([key]);
    });

    it.each([50, 100])('rejects a range from byte %i to past the end of a file', async (offset) => {
      await write(key, small);
      await expect(storage.read(key, offset, 100)).rejects.toThrow(BytesMissing);
    });

    it('stores an empty file', async () => {
      await write(key, Buffer.alloc(0));
      expect(await listed()).toMatchObject([{ key, size: 0 }]);
    });

    it('does not let a late write bring back what was removed', async () => {
      const progress = await start(key, small);
      await storage.remove(key);
      await expect(storage.finish(key, progress)).rejects.toThrow(BytesMissing);
      expect(await listed()).toEqual([]);
    });

    it('removes one key or a whole folder, any number of times', async () => {
      await write(key, small);
      await write(`${folder}meta`, small);
      await storage.remove(key);
      await storage.remove(key);
      expect(await listed()).toMatchObject([{ key: `${folder}meta`, size: 100 }]);
      await storage.remove(folder);
      await storage.remove(folder);
      expect(await listed()).toEqual([]);
    });
  });
