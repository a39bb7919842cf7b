import { randomBytes } from 'node:crypto';
import { mediaRoutes, UPLOAD_PART_BYTES as PART } from '@diary/protocol';
import { Upload, type UploadOptions } from 'tus-js-client';
import { expect, it } from 'vitest';
import { digest, tusHeaders } from '../support/serverClient';
import { onEachStorage } from './harness';

const bytes = randomBytes(2 * PART + 1000);
const small = bytes.subarray(0, 100);

onEachStorage({ maxFileBytes: 20e6 }, (suite) => {
  it('lets the stock tus client upload, stop and resume', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const options: UploadOptions = {
      endpoint: phone.url + mediaRoutes.uploads,
      headers: phone.bearer,
      metadata: { path },
      chunkSize: PART,
      retryDelays: null,
    };
    const uploadUrl = await new Promise<string | null>((resolve, onError) => {
      const onChunkComplete = () => void first.abort().then(() => resolve(first.url));
      const first: Upload = new Upload(bytes, { ...options, onError, onChunkComplete });
      first.start();
    });
    expect((await phone.list()).files).toEqual([]);
    expect((await phone.file('GET', path)).status).toBe(404);

    const offsets: number[] = [];
    await new Promise((onSuccess, onError) => {
      const onChunkComplete = (_: number, accepted: number) => offsets.push(accepted);
      new Upload(bytes, { ...options, uploadUrl, onSuccess, onError, onChunkComplete }).start();
    });
    expect(offsets).toEqual([2 * PART, bytes.length]);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('carries one upload between two replicas and across a restart', async () => {
    const phone = await suite.signUp();
    const elsewhere = phone.at(await suite.replica());
    const path = phone.newPath();
    const location = await phone.begin(path, bytes.length);

    expect((await elsewhere.sendPart(location, 0, bytes)).offset).toBe(PART);
    await suite.server.restart();
    expect((await phone.sendPart(location, PART, bytes)).offset).toBe(2 * PART);
    expect((await elsewhere.sendPart(location, 2 * PART, bytes)).offset).toBe(bytes.length);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it.each([100, 0])('takes a file of %i bytes with its creation', async (size) => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const body = bytes.subarray(0, size);
    const headers = {
      ...tusHeaders.create(path, size),
      'content-type': 'application/offset+octet-stream',
    };
    expect(await phone.call('POST', mediaRoutes.uploads, { headers, body })).toMatchObject({
      status: 201,
      offset: size,
    });
    expect(await phone.digestOf(path)).toBe(digest(body));
  });

  it('resumes after a dropped connection', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const location = await phone.begin(path, bytes.length);
    const { outgoing } = phone.stall(location, 0, bytes.length, bytes.subarray(0, PART + 500));
    await suite.untilLocked(location);
    outgoing.destroy();

    const { offset } = await phone.head(location);
    expect((await phone.patch(location, offset, bytes.subarray(offset))).offset).toBe(bytes.length);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('reports a finished upload as finished, and lets nothing change it', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const location = await phone.upload(path, small);

    expect((await phone.head(location)).offset).toBe(100);
    expect((await phone.patch(location, 100, Buffer.alloc(0))).offset).toBe(100);
    expect((await phone.patch(location, 0, randomBytes(100))).code).toBe('offset-conflict');
    expect((await phone.patch(location, 100, small)).code).toBe('too-large');
    expect((await phone.call('DELETE', location, { headers: tusHeaders.any })).status).toBe(400);
    expect(await phone.digestOf(path)).toBe(digest(small));
  });

  it('serves the old version until its replacement is whole', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    await phone.upload(path, small);
    const superseded = await phone.begin(path, 5000);
    const location = await phone.begin(path, 200);
    expect((await phone.head(superseded)).status).toBe(404);
    expect(await phone.digestOf(path)).toBe(digest(small));

    await phone.patch(location, 0, bytes.subarray(0, 200));
    expect((await phone.list()).files).toEqual([{ path, size: 200 }]);
    expect((await phone.status()).usedBytes).toBe(200);
    expect(await suite.keysOf(phone)).toHaveLength(1);
  });

  it('does not let an upload under way bring back a deleted clip', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const location = await phone.begin(path, 200);
    const { outgoing, answer } = phone.stall(location, 0, 200, small);
    await suite.untilLocked(location);
    await phone.file('DELETE', path);
    outgoing.end(small);

    expect((await answer)?.code).toBe('not-found');
    expect(await suite.keysOf(phone)).toEqual([]);
  });

  it('states its size limit, and refuses more at once', async () => {
    const phone = await suite.signUp();
    expect((await phone.call('OPTIONS', mediaRoutes.uploads)).headers).toMatchObject({
      'tus-max-size': '20000000',
      'tus-extension': 'creation,creation-with-upload,termination',
    });
    expect((await phone.create(phone.newPath(), 20e6 + 1)).code).toBe('too-large');
    expect((await phone.put(phone.newPath(), Buffer.alloc(20e6 + 1))).code).toBe('too-large');
  });
});
