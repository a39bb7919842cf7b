import { randomBytes } from 'node:crypto';
import { rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaRoutes, metaPath, userPrefix } from '@diary/protocol';
import { describe, expect, it } from 'vitest';
import { digest, open } from '../support/serverClient';
import { eventually, onEachStorage, serverForSuite } from './harness';

onEachStorage({}, (suite) => {
  async function phoneWithMeta(content = '0123456789') {
    const phone = await suite.signUp();
    const path = metaPath(phone.grant.userId);
    const etag = (await phone.put(path, content)).headers.etag!;
    const get = (headers = {}) => phone.file('GET', path, { headers });
    return { phone, path, etag, get };
  }

  it('serves ranges', async () => {
    const { get } = await phoneWithMeta();
    for (const [range, status, contentRange, content] of [
      ['bytes=2-4', 206, 'bytes 2-4/10', '234'],
      ['bytes=7-', 206, 'bytes 7-9/10', '789'],
      ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
      ['bytes=-2', 206, 'bytes 8-9/10', '89'],
      ['bytes=-99', 206, 'bytes 0-9/10', '0123456789'],
      ['bytes=0-1,4-5', 200, undefined, '0123456789'],
      ['pages=1-2', 200, undefined, '0123456789'],
      ['bytes=10-', 416, 'bytes */10', expect.stringContaining('range-not-satisfiable')],
    ]) {
      const answer = await get({ range });
      expect([answer.status, answer.headers['content-range'], `${answer.body}`]).toEqual([
        status,
        contentRange,
        content,
      ]);
    }
  });

  it('answers conditional reads and HEAD', async () => {
    const { phone, path, etag, get } = await phoneWithMeta();
    expect(await get({ 'if-none-match': etag })).toMatchObject({ status: 304, headers: { etag } });
    expect((await get({ 'if-none-match': '"other"' })).status).toBe(200);
    expect((await get({ 'if-match': '"other"' })).code).toBe('precondition-failed');
    expect((await get({ 'if-range': '"other"', range: 'bytes=0-1' })).status).toBe(200);
    expect((await phone.file('HEAD', path)).headers).toMatchObject({
      etag,
      'content-length': '10',
    });
    expect((await phone.file('GET', phone.newPath())).code).toBe('not-found');
  });

  it('writes only over the version that the writer read', async () => {
    const { phone, path, etag, get } = await phoneWithMeta();
    expect((await phone.file('PUT', path, { body: 'blind' })).code).toBe('precondition-required');
    expect((await phone.put(path, 'as if new')).code).toBe('precondition-failed');
    expect((await phone.put(phone.newPath(), 'absent', etag)).code).toBe('precondition-failed');

    const next = (await phone.put(path, '', etag)).headers.etag;
    expect((await phone.put(path, 'stale', etag)).code).toBe('precondition-failed');
    expect(await get()).toMatchObject({ headers: { etag: next, 'content-length': '0' } });
  });

  it('lets exactly one of several racing writers win, and keeps nothing of the rest', async () => {
    const { phone, path, etag, get } = await phoneWithMeta();
    const answers = await Promise.all(
      [...'abcdefgh'].map((letter) => phone.put(path, letter, etag)),
    );
    const statuses = answers.map(({ status }) => status);

    expect(statuses.toSorted()).toEqual([204, ...Array(7).fill(412)]);
    expect(`${(await get()).body}`).toBe('abcdefgh'[statuses.indexOf(204)]);
    expect((await phone.status()).usedBytes).toBe(1);
    expect(await suite.keysOf(phone)).toHaveLength(1);
  });

  it('gives readers one whole version while a writer replaces it', async () => {
    const { phone, path, get, etag: first } = await phoneWithMeta('a'.repeat(500));
    let etag: string | undefined = first;
    const reading = [1, 2, 3].map(async () => {
      while (etag) expect(`${(await get()).body}`).toMatch(/^(.)\1{499}$/);
    });
    for (const letter of 'bcdefghijklmnop')
      etag = (await phone.put(path, letter.repeat(500), etag)).headers.etag;
    expect(etag).toBeDefined();
    etag = undefined;
    await Promise.all(reading);
  });

  it('takes the metadata of a very long diary in one write', async () => {
    const { phone, path, etag } = await phoneWithMeta();
    const bytes = randomBytes(45e6);
    expect((await phone.put(path, bytes, etag)).status).toBe(204);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('keeps the old version when a write is cut off', async () => {
    const { phone, path, etag, get } = await phoneWithMeta();
    const headers = { ...phone.bearer, 'if-match': etag, 'content-length': 100 };
    const { outgoing, answer } = open(phone.url, 'PUT', `${mediaRoutes.files}/${path}`, headers);
    outgoing.write('half');
    await eventually(async () => expect(await suite.keysOf(phone)).toHaveLength(2));
    outgoing.destroy();
    await expect(answer).rejects.toThrow();

    await eventually(async () => expect(await suite.keysOf(phone)).toHaveLength(1));
    expect((await phone.status()).usedBytes).toBe(10);
    expect(`${(await get()).body}`).toBe('0123456789');
  });

  it('deletes a file with any upload to its path, and succeeds again', async () => {
    const { phone, path, get } = await phoneWithMeta();
    const location = await phone.begin(path, 100);
    for (let i = 0; i < 2; i++) expect((await phone.file('DELETE', path)).status).toBe(204);

    expect([(await get()).status, (await phone.head(location)).status]).toEqual([404, 404]);
    expect(await suite.keysOf(phone)).toEqual([]);
  });

  it('finishes a deletion later if the storage refuses it', async () => {
    const { phone, path, get } = await phoneWithMeta();
    await suite.storage.refuseWrites(true);
    expect((await phone.file('DELETE', path)).status).toBe(204);
    await suite.storage.refuseWrites(false);
    expect((await get()).status).toBe(404);

    await suite.runJob('sweepFiles');
    expect(await suite.keysOf(phone)).toEqual([]);
  });

  it('lists by prefix, a page at a time', async () => {
    const { phone, path } = await phoneWithMeta();
    const prefix = `${userPrefix(phone.grant.userId)}clips/`;
    await suite.server.sql(
      `insert into files (id, account_id, path, size, state)
       select gen_random_uuid(), $1, $2 || n || '.jpg', n, 'stored' from generate_series(1, 1500) n`,
      phone.grant.userId,
      prefix,
    );
    const first = await phone.list({ prefix });
    const second = await phone.list({ prefix, after: first.next! });

    expect([first.files.length, second.files.length, second.next]).toEqual([1000, 500, null]);
    expect(new Set([...first.files, ...second.files].map(({ size }) => size)).size).toBe(1500);
    expect((await phone.list({ prefix: path })).files).toEqual([{ path, size: 10 }]);
  });
});

describe('when the disk lacks a listed file', () => {
  const suite = serverForSuite();

  async function uploadClip() {
    const phone = await suite.signUp();
    const path = phone.newPath();
    await phone.put(metaPath(phone.grant.userId), 'diary');
    const uploadId = (await phone.upload(path, randomBytes(100))).slice(-36);
    return { phone, path, diskPath: join(suite.server.settings.dataDir, `${path}.${uploadId}`) };
  }

  it.each([
    ['removed', (diskPath: string) => rm(diskPath)],
    ['truncated', (diskPath: string) => truncate(diskPath, 50)],
  ])('reports a %s file as not found, so that a phone can repair it', async (_, damageFile) => {
    const { phone, path, diskPath } = await uploadClip();
    await damageFile(diskPath);
    expect((await phone.file('GET', path)).code).toBe('not-found');
  });

  it('logs the loss for the operator', async () => {
    const { phone, path, diskPath } = await uploadClip();
    await rm(diskPath);
    const lineCount = suite.server.logs.length;
    await phone.file('GET', path);
    expect(suite.server.logs.slice(lineCount).join()).toContain('BytesMissing');
  });

  it('reports an outage if every file is absent, as on an unmounted disk', async () => {
    const { phone, path } = await uploadClip();
    await rm(join(suite.server.settings.dataDir, 'users'), { recursive: true });
    expect((await phone.file('GET', path)).code).toBe('unavailable');
  });
});
