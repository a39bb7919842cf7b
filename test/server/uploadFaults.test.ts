// Each of these is a way in which @tus/server's stock stores and lock lose or leak a file.
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { open, readdir, stat, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaRoutes, UPLOAD_PART_BYTES as PART } from '@diary/protocol';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { digest, tusHeaders } from '../support/serverClient';
import { s3Url, testS3 } from '../support/serverStorage';
import { eventually, onEachStorage, serverForSuite, type Suite } from './harness';

const bytes = randomBytes(2 * PART + 1000);

/** An upload of three parts, of which the first has been acknowledged. */
async function underWay(suite: Suite) {
  const phone = await suite.signUp();
  const path = phone.newPath();
  const location = await phone.begin(path, bytes.length);
  await phone.sendPart(location, 0, bytes);
  const sendRest = (offset = PART, client = phone) =>
    client.patch(location, offset, bytes.subarray(offset));
  return {
    phone,
    location,
    sendRest,
    async expectFailure() {
      const message = 'The server cannot do that just now. Try again.';
      expect((await sendRest()).json).toEqual({ code: 'unavailable', message });
      expect((await phone.head(location)).offset).toBe(PART);
      expect((await phone.list()).files).toEqual([]);
      expect((await phone.file('GET', path)).status).toBe(404);
    },
    async expectToResume(client = phone) {
      const { offset } = await client.head(location);
      expect(offset).toBeGreaterThanOrEqual(PART);
      expect((await sendRest(offset, client)).offset).toBe(bytes.length);
      expect(await phone.digestOf(path)).toBe(digest(bytes));
    },
    async stall() {
      const stalled = phone.stall(location, PART, PART, bytes.subarray(PART, PART + 1000));
      await suite.untilLocked(location);
      return stalled;
    },
  };
}

onEachStorage({}, (suite) => {
  it('does not report success when the last commit fails, and commits on the retry', async () => {
    const upload = await underWay(suite);
    await suite.server.sql(`
      create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger fail before update on files for each row when (new.state = 'stored') execute function fail()`);
    await upload.expectFailure();
    await suite.server.sql('drop function fail cascade');
    await upload.expectToResume();
  });

  it('says nothing of its insides when the storage refuses, and loses nothing', async () => {
    const upload = await underWay(suite);
    await suite.storage.refuseWrites(true);
    await upload.expectFailure();
    expect((await upload.phone.create(upload.phone.newPath(), 100)).code).toBe('unavailable');
    await suite.storage.refuseWrites(false);
    await upload.expectToResume();
    expect((await upload.phone.status()).usedBytes).toBe(bytes.length);
  });

  it.each(['the same server', 'another replica'])(
    'resumes on %s behind a stalled request, which can then overwrite nothing',
    async (where) => {
      const upload = await underWay(suite);
      const url = where === 'another replica' ? await suite.replica() : suite.server.url;
      const { outgoing, answer } = await upload.stall();
      await upload.expectToResume(upload.phone.at(url));

      outgoing.end(Buffer.alloc(PART - 1000));
      await answer;
      await upload.expectToResume();
    },
  );

  it('stops a writer whose lock went with its database connection', async () => {
    const upload = await underWay(suite);
    const replicaClient = upload.phone.at(await suite.replica());
    const { outgoing, answer } = await upload.stall();
    await suite.server.cutDatabaseConnections();
    await eventually(() => upload.expectToResume(replicaClient));

    // These zeros would corrupt the finished file if the stalled request could still write.
    outgoing.end(Buffer.alloc(PART - 1000));
    await answer;
    await eventually(() => upload.expectToResume());
  });

  it("refuses another user's upload id, without even interrupting its owner", async () => {
    const { location, stall } = await underWay(suite);
    const stranger = await suite.signUp();
    const { outgoing, answer } = await stall();
    for (const method of ['HEAD', 'PATCH', 'GET', 'DELETE'])
      expect(
        (await stranger.call(method, location, { headers: tusHeaders.patch(PART) })).status,
      ).toBe(403);

    outgoing.end(bytes.subarray(PART + 1000, 2 * PART));
    expect((await answer)?.offset).toBe(2 * PART);
  });

  it('expires uploads by their last activity, in a sweep that runs by itself', async () => {
    const [active, abandoned] = [await underWay(suite), await underWay(suite)];
    const pass = (days: number) =>
      suite.server.sql(`update files set touched_at = touched_at - $1 * interval '1 day'`, days);
    await pass(6);
    await active.phone.sendPart(active.location, PART, bytes);
    await pass(2);
    await suite.server.restart();

    await eventually(async () => expect(await suite.keysOf(abandoned.phone)).toEqual([]));
    expect((await abandoned.sendRest()).code).toBe('not-found');
    expect((await abandoned.phone.status()).usedBytes).toBe(0);
    await active.expectToResume();
  });

  it('gives a Location that does not depend on the Host header', async () => {
    const phone = await suite.signUp();
    const headers = { ...tusHeaders.create(phone.newPath(), 1), host: 'elsewhere.example' };
    const answer = await phone.call('POST', mediaRoutes.uploads, { headers });
    expect(answer.headers.location).toMatch(/^\/v1\/uploads\/[\da-f-]{36}$/);
  });
});

describe('on a disk that may lose power', () => {
  const suite = serverForSuite();
  const ioError = Object.assign(new Error('i/o error'), { code: 'EIO' });
  afterEach(() => void vi.restoreAllMocks());

  it('acknowledges no bytes that it could not sync', async () => {
    const upload = await underWay(suite);
    vi.spyOn(fs, 'fsync').mockImplementationOnce((_, done) => done(ioError));
    await upload.expectFailure();
    await upload.expectToResume();
  });

  it('acknowledges no file whose folder it could not sync', async () => {
    const upload = await underWay(suite);
    const handle = await open(import.meta.filename);
    await handle.close();
    const sync = vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockRejectedValue(ioError);
    await upload.expectFailure();
    await upload.expectFailure();
    sync.mockRestore();
    await upload.expectToResume();
  });

  it('starts again, rather than leave a hole, if acknowledged bytes are gone', async () => {
    const { phone, sendRest } = await underWay(suite);
    const [key] = await suite.keysOf(phone);
    await truncate(join(suite.server.settings.dataDir, key!), 1000);
    expect((await sendRest()).code).toBe('not-found');
    expect((await phone.status()).usedBytes).toBe(0);
  });

  it('lets no other user of the machine read what it stores', async () => {
    await underWay(suite);
    const { dataDir } = suite.server.settings;
    for (const name of ['', ...(await readdir(dataDir, { recursive: true }))])
      expect((await stat(join(dataDir, name))).mode & 0o077).toBe(0);
  });
});

describe.skipIf(!s3Url)('on an S3 store that fails', () => {
  const suite = serverForSuite({}, testS3);

  it.each([
    ['refuse', 'a middle part', /^PUT .*partNumber=2/],
    ['lose the reply', 'a middle part', /^PUT .*partNumber=2/],
    ['refuse', 'completion', /^POST .*uploadId=/],
  ] as const)('does not report success if it should %s for %s', async (verdict, _, pattern) => {
    const upload = await underWay(suite);
    suite.storage.failWhen(({ method, url }) => pattern.test(`${method} ${url}`) && verdict);
    await upload.expectFailure();
    suite.storage.failWhen();
    await upload.expectToResume();
  });

  it('finds the object if the reply to its completion was lost', async () => {
    const upload = await underWay(suite);
    suite.storage.failWhen(({ method }) => method === 'POST' && 'lose the reply');
    await upload.expectToResume();
    suite.storage.failWhen();
    expect(await suite.keysOf(upload.phone)).toHaveLength(1);
  });

  it('tells a client whose parts are too small, which would otherwise never finish', async () => {
    const { phone, location } = await underWay(suite);
    const answer = await phone.patch(location, PART, bytes.subarray(PART, PART + 1e6));
    expect(answer.json).toMatchObject({
      code: 'bad-request',
      message: expect.stringContaining('5 MiB'),
    });
  });
});
