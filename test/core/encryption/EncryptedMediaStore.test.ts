import { metaPath, recentMetaPath, thumbnailPath, videoPath } from '@diary/protocol';
import { Decrypter, Encrypter, identityToRecipient } from 'age-encryption';
import { beforeEach, describe, expect, test } from 'vitest';
import { HEADER_BYTES } from '../../../app/src/core/encryption/AgeHeaders';
import { ageIdentity } from '../../../app/src/core/encryption/ageIdentity';
import { EncryptedMediaStore } from '../../../app/src/core/encryption/EncryptedMediaStore';
import { expectCode } from '../../support/mediaStoreContract';
import { MemoryMediaStore } from '../../support/MemoryMediaStore';
import { MemoryStore } from '../../support/MemoryStores';
import { digest, fileOf, noise, readAll } from '../../support/testBytes';
import { testPorts } from '../../support/testPorts';

const CHUNK = 65_536;
const root = noise(32, 9);
const video = videoPath('me', 'a');
const ports = testPorts();
const ignore = () => {};
let server: MemoryMediaStore, store: EncryptedMediaStore;

beforeEach(() => {
  server = new MemoryMediaStore();
  store = new EncryptedMediaStore(server, root, new MemoryStore(), ports);
});

const storedAt = (path: string) => server.files.get(path)!.bytes;

async function decryptedByAge(path: string) {
  const decrypter = new Decrypter();
  decrypter.addIdentity(ageIdentity(root));
  return digest(await decrypter.decrypt(storedAt(path)));
}

describe('another implementation of age', () => {
  test.each([0, 1, CHUNK - 1, CHUNK, CHUNK + 1, 3 * CHUNK])(
    'opens each kind of file at %i bytes',
    async (size) => {
      const bytes = noise(size);
      await store.put(video, fileOf(bytes), ignore);
      await store.put(thumbnailPath('me', 'a'), fileOf(bytes), ignore);
      await store.write(metaPath('me'), bytes, null);
      await store.write(recentMetaPath('me'), bytes, null);
      const opened = await Promise.all([...server.files.keys()].map(decryptedByAge));
      expect(opened).toEqual(Array(4).fill(digest(bytes)));
    },
  );

  test('opens a clip of more than 256 chunks, which was never read whole', async () => {
    const bytes = noise(17_000_000);
    const file = fileOf(bytes);
    await store.put(video, file, ignore);
    expect(await decryptedByAge(video)).toBe(digest(bytes));
    for (const [, length] of file.reads)
      expect(length).toBeLessThanOrEqual(server.partBytes + CHUNK);
  });

  test.each([100, HEADER_BYTES, CHUNK + 16, 100_000])(
    'opens a clip that was interrupted every %i bytes',
    async (partBytes) => {
      server.partBytes = partBytes;
      const bytes = noise(partBytes * 4);
      for (let attempt = 0; attempt < 10 && !server.files.has(video); attempt++) {
        let parts = 0;
        const onProgress = () => (server.refusesUploads = parts++ ? 'network' : null);
        await store.put(video, fileOf(bytes), onProgress).catch(ignore);
      }
      expect(await decryptedByAge(video)).toBe(digest(bytes));
    },
  );
});

describe('refuses a file', () => {
  const plain = noise(3 * CHUNK);
  const chunkAt = (index: number) => HEADER_BYTES + index * (CHUNK + 16);
  const chunk = (index: number) => good.subarray(chunkAt(index), chunkAt(index + 1));
  let good: Uint8Array;

  beforeEach(async () => {
    await store.put(video, fileOf(plain), ignore);
    good = storedAt(video);
  });

  async function expectRefused(
    bytes: Uint8Array,
    message = /^The copy on the server/,
    path = video,
  ) {
    server.store(path, bytes);
    const refusal = { code: 'unreadable', message: expect.stringMatching(message) };
    await expect(store.read(path, null).then(ignore)).rejects.toMatchObject(refusal);
    await expect(store.open(path).then(readAll).then(ignore)).rejects.toMatchObject(refusal);
  }

  test('that is cut anywhere, before giving its size', async () => {
    const inHeader = Array(HEADER_BYTES + 20).keys();
    for (const length of [...inHeader, chunkAt(1), chunkAt(2), chunkAt(2) + 16, good.length - 1]) {
      await expectRefused(good.subarray(0, length));
      await expectCode(store.open(video), 'unreadable');
    }
  });

  test('with one bit altered', async () => {
    for (const at of [...Array(HEADER_BYTES + 1).keys(), chunkAt(1) + 5, good.length - 1]) {
      await expectRefused(good.with(at, good[at]! ^ (1 << (at % 8))));
    }
  });

  test('that is extended', async () => {
    await expectRefused(Buffer.concat([good, new Uint8Array(1)]), /incomplete or has been altered/);
    await expectRefused(Buffer.concat([good, chunk(2)]), /incomplete or has been altered/);
  });

  test('whose chunks are out of order', async () => {
    await expectRefused(Buffer.concat([good.subarray(0, HEADER_BYTES), ...[1, 0, 2].map(chunk)]));
  });

  test('that was moved from another path', async () => {
    await expectRefused(good, /another entry/, videoPath('me', 'b'));
  });

  test("that is another owner's", async () => {
    const theirs = new EncryptedMediaStore(server, noise(32, 8), new MemoryStore(), ports);
    await theirs.put(video, fileOf(plain), ignore);
    await expectRefused(storedAt(video), /another entry or account/);
  });

  test('in plaintext', async () => {
    await expectRefused(plain, /not encrypted/);
    await expectRefused(Buffer.from('{"clips":[]}'), /not encrypted/);
  });

  test('made by someone who knows only the public key', async () => {
    const encrypter = new Encrypter();
    encrypter.addRecipient(await identityToRecipient(ageIdentity(root)));
    await expectRefused(await encrypter.encrypt(plain));
  });
});

test('a file key never covers two different files, even after an unfinished upload', async () => {
  const decrypter = new Decrypter();
  decrypter.addIdentity(ageIdentity(root));
  server.partBytes = 1000;
  const fileKeys = new Set<string>();
  for (const file of [fileOf(noise(2000)), fileOf(noise(2001)), fileOf(noise(2001, 1), 'second')]) {
    const onProgress = (confirmed: number) =>
      (server.refusesUploads = confirmed ? 'network' : null);
    await expectCode(store.put(video, file, onProgress), 'network');
    const header = server.partial.get(video)!.bytes.slice(0, HEADER_BYTES - 16);
    fileKeys.add(digest(await decrypter.decryptHeader(header)));
  }
  expect(fileKeys.size).toBe(3);
});

test('a file that turns out shorter than it said is not stored', async () => {
  await expect(store.put(video, { ...fileOf(noise(99)), size: 100 }, ignore)).rejects.toThrow(
    'changed',
  );
  expect(server.files.size).toBe(0);
});

test("getUrl serves the decrypted clip from the phone's own address until playback ends", async () => {
  await store.put(video, fileOf(noise(200_000)), ignore);
  const playback = new AbortController();
  const url = await store.getUrl(video, 'video/mp4', playback.signal);
  const source = ports.streams.served.get(url)!;
  expect(digest(await readAll(source))).toBe(digest(noise(200_000)));
  playback.abort();
  await expectCode(source.read(0, 1), 'cancelled');
});

test('read passes no plaintext to onChunk from an altered chunk onward', async () => {
  await store.write(metaPath('me'), noise(4 * CHUNK), null);
  storedAt(metaPath('me'))[HEADER_BYTES + CHUNK + 100] ^= 1;
  const chunks: Uint8Array[] = [];

  const read = store.read(metaPath('me'), null, undefined, (chunk) => chunks.push(chunk));

  await expectCode(read, 'unreadable');
  expect(chunks).toHaveLength(1);
});
