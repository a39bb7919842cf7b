import {
  metaPath,
  thumbnailPath,
  tokens,
  UPLOAD_PART_BYTES as PART,
  userPrefix,
  videoPath,
} from '@diary/protocol';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { HttpMediaStore } from '../../../app/src/backend/HttpMediaStore';
import { EncryptedMediaStore } from '../../../app/src/core/encryption/EncryptedMediaStore';
import { rangeReply } from '../../../app/src/core/media/rangeReply';
import { expectCode, mediaStoreContract } from '../../support/mediaStoreContract';
import { MemoryStore } from '../../support/MemoryStores';
import { startTestServer, type TestServer } from '../../support/server';
import { WireClient } from '../../support/serverClient';
import { digest, fileOf, noise, readAll } from '../../support/testBytes';
import { testPorts } from '../../support/testPorts';

const clip = noise(2 * PART + 1000);
const ignore = () => {};
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ quotaBytes: 20e6, maxFileBytes: 30e6 });
});
afterAll(() => server.stop());

type Send = (init: RequestInit) => Promise<Response>;

/** A new account's phone. `faults` stand in for its requests, by their number from 0. */
async function newPhone(
  faults: Record<number, (send: Send, init: RequestInit) => Promise<Response>> = {},
) {
  const wire = await WireClient.signUp(server.url);
  const { userId } = wire.grant;
  const bearer = {
    current: wire.grant.accessToken,
    token: (): string => bearer.current,
    renew: vi.fn(async (): Promise<string | null> => {
      const renewed = tokens.safeParse((await wire.refresh()).json).data;
      return renewed ? (bearer.current = renewed.accessToken) : null;
    }),
  };
  const requests: string[] = [];
  const launch = (memory: MemoryStore) =>
    new HttpMediaStore(server.url, bearer, memory, (url, init) => {
      const fault = faults[requests.length];
      requests.push(
        `${init.method} ${new Headers(init.headers).get('Upload-Offset') ?? ''}`.trim(),
      );
      return fault ? fault((init) => fetch(url, init), init) : fetch(url, init);
    });
  const memory = new MemoryStore();
  /** Made anew for each use, as after a kill. */
  const store = () => new EncryptedMediaStore(launch(memory), noise(32), memory, testPorts());
  const video = videoPath(userId, 'a');
  const upload = (file = fileOf(clip)) => store().put(video, file, ignore);
  const stored = async () => digest(await readAll(await store().open(video)));
  return { wire, userId, video, bearer, requests, launch, store, upload, stored };
}

mediaStoreContract(newPhone);

describe('an upload', () => {
  const lostReply = (send: Send, init: RequestInit) => send(init).then(() => Promise.reject());

  test('prepares one part ahead, while the last is in flight', async () => {
    const file = fileOf(clip);
    let prepared = 0;
    const phone = await newPhone({
      1: (send, init) => send(init).finally(() => (prepared = file.reads.length)),
    });
    await phone.upload(file);
    expect(phone.requests).toEqual(['POST', 'PATCH 0', `PATCH ${PART}`, `PATCH ${2 * PART}`]);
    expect([prepared, file.reads.length]).toEqual([2, 3]);
  });

  test("resumes from the server's offset when only some of a part arrived", async () => {
    const phone = await newPhone({
      2: (send, init) =>
        lostReply(send, { ...init, body: (init.body as Uint8Array).slice(0, 77_777) }),
    });
    await expectCode(phone.upload(), 'network');
    await phone.upload();
    expect(phone.requests.slice(3)).toEqual(['HEAD', `PATCH ${PART + 77_777}`]);
    expect(await phone.stored()).toBe(digest(clip));
  });

  test('sends nothing again when only the last reply was lost', async () => {
    const phone = await newPhone({ 3: lostReply });
    await expectCode(phone.upload(), 'network');
    await phone.upload();
    expect(phone.requests.slice(4)).toEqual(['HEAD']);
    expect(await phone.stored()).toBe(digest(clip));
  });

  test('keeps its place through a captive portal and an expired token', async () => {
    const portal = new Response('<h1>Wi-Fi</h1>', {
      status: 404,
      headers: { 'Content-Type': 'text/html' },
    });
    const phone = await newPhone({ 2: lostReply, 3: async () => portal });
    await expectCode(phone.upload(), 'network');
    await expectCode(phone.upload(), 'network');
    phone.bearer.current = 'expired';
    await phone.upload();
    expect(phone.requests.slice(4)).toEqual(['HEAD', 'HEAD', `PATCH ${2 * PART}`]);
  });

  test('finds its place when a part was delivered twice', async () => {
    const phone = await newPhone({ 1: (send, init) => send(init).then(() => send(init)) });
    await phone.upload();
    expect(phone.requests.slice(1, 4)).toEqual(['PATCH 0', 'HEAD', `PATCH ${PART}`]);
    expect(await phone.stored()).toBe(digest(clip));
  });

  test('starts again when the server has dropped it, but not for ever', async () => {
    const dropped = async (send: Send, init: RequestInit): Promise<Response> => {
      await phone.wire.file('DELETE', phone.video);
      return send(init);
    };
    const phone = await newPhone({ 1: dropped, 4: dropped, 7: dropped, 10: dropped, 14: dropped });
    await expectCode(phone.upload(), 'retry-limit-exceeded');
    await phone.upload();
    expect(await phone.stored()).toBe(digest(clip));
  });

  test.each([
    [25e6, 'quota-exceeded'],
    [35e6, 'too-large'],
  ] as const)('of %i bytes is refused as %s before any is read', async (size, code) => {
    const file = { ...fileOf(clip), size };
    await expectCode((await newPhone()).upload(file), code);
    expect(file.reads).toEqual([]);
  });
});

describe('a refused token', () => {
  test('is renewed for each part that needs it, and only that part is sent again', async () => {
    const phone = await newPhone();
    await phone.store().put(phone.video, fileOf(clip), (confirmed, total) => {
      if (confirmed > 0 && confirmed < total) phone.bearer.current = 'expired';
    });
    expect(phone.requests.slice(1)).toEqual([0, 1, 1, 2, 2].map((part) => `PATCH ${part * PART}`));
    expect(await phone.stored()).toBe(digest(clip));
  });

  test('is renewed only once for one request', async () => {
    const phone = await newPhone();
    phone.bearer.current = 'expired';
    phone.bearer.renew.mockResolvedValue('also-expired');
    await expectCode(phone.upload(), 'unauthorized');
    expect(phone.requests).toEqual(['POST', 'POST']);
  });

  test('is a network failure if the renewal cannot be asked for', async () => {
    const phone = await newPhone();
    phone.bearer.current = 'expired';
    phone.bearer.renew.mockRejectedValue(new Error('Offline'));
    await expectCode(phone.upload(), 'network');
  });

  test.each(['signOut', 'deleteAccount'] as const)(
    'after %s never reads as an absent file',
    async (end) => {
      const phone = await newPhone();
      await phone.wire[end]();
      await expectCode(phone.store().read(metaPath(phone.userId), null), 'unauthorized');
      expect(phone.bearer.renew).toHaveBeenCalledOnce();
    },
  );
});

test('a thumbnail costs one request each way', async () => {
  const { store, userId, requests } = await newPhone();
  const path = thumbnailPath(userId, 'a');
  await store().put(path, fileOf(noise(90_000)), ignore);
  expect(digest(await readAll(await store().open(path)))).toBe(digest(noise(90_000)));
  expect(requests).toEqual(['POST', 'GET']);
});

test("a player has a clip's first piece after two requests", async () => {
  const { store, upload, video, requests } = await newPhone();
  await upload();
  requests.length = 0;
  const piece = await rangeReply(await store().open(video), 'video/mp4', 'bytes=0-').nextPiece();
  expect(digest(piece!)).toBe(digest(clip.subarray(0, 65_536)));
  expect(requests).toEqual(['GET', 'GET']);
});

test("a file's address on the server works only with its owner's token", async () => {
  const { launch, upload, video, wire } = await newPhone();
  await upload(fileOf(noise(10)));
  const url = await launch(new MemoryStore()).getUrl(video);
  expect((await fetch(url)).status).toBe(401);
  expect((await fetch(url, { headers: wire.bearer })).status).toBe(200);
});

test('list follows every page', async () => {
  const { store, userId } = await newPhone();
  await server.sql(
    `insert into files (id, account_id, path, size, received, state)
     select gen_random_uuid(), $1, $2 || 'clips/' || n || '.mp4', 1, 1, 'stored'
     from generate_series(1, 2500) n`,
    userId,
    userPrefix(userId),
  );
  expect(await store().list(userPrefix(userId))).toHaveLength(2500);
});
