import { metaPath, recentMetaPath, UPLOAD_PART_BYTES } from '@diary/protocol';
import { expect, it } from 'vitest';
import { tusHeaders } from '../support/serverClient';
import { serverForSuite } from './harness';

const suite = serverForSuite({ quotaBytes: 1000 });

it('counts unfinished uploads, exactly, when two replicas are asked at once', async () => {
  const phone = await suite.signUp();
  const replicas = [phone, phone.at(await suite.replica())];
  const answers = await Promise.all(
    Array.from({ length: 30 }, (_, i) => replicas[i % 2]!.create(phone.newPath(), 100)),
  );
  const accepted = answers.filter(({ status }) => status === 201);
  expect(accepted).toHaveLength(10);
  expect(answers.filter(({ code }) => code === 'quota-exceeded')).toHaveLength(20);
  expect(await phone.status()).toMatchObject({ usedBytes: 1000, quotaBytes: 1000 });

  await Promise.all(
    accepted.flatMap(({ headers }) =>
      replicas.map((replica) =>
        replica.call('DELETE', headers.location!, { headers: tusHeaders.any }),
      ),
    ),
  );
  expect((await phone.status()).usedBytes).toBe(0);
  expect(await suite.keysOf(phone)).toEqual([]);
});

it('counts an upload that starts again only once', async () => {
  const phone = await suite.signUp();
  const path = phone.newPath();
  await phone.begin(path, 900);
  const location = await phone.begin(path, 950);
  expect((await phone.create(path, 1001)).code).toBe('quota-exceeded');
  expect((await phone.head(location)).status).toBe(200);
  expect((await phone.status()).usedBytes).toBe(950);
});

it('still syncs, reads and deletes over quota', async () => {
  const phone = await suite.signUp();
  const clip = phone.newPath();
  await phone.upload(clip, Buffer.alloc(1000));
  for (const pathFor of [metaPath, recentMetaPath])
    expect((await phone.put(pathFor(phone.grant.userId), Buffer.alloc(300))).status).toBe(204);
  expect((await phone.put(phone.newPath(), Buffer.alloc(UPLOAD_PART_BYTES))).code).toBe(
    'quota-exceeded',
  );

  expect((await phone.file('GET', clip)).status).toBe(200);
  expect((await phone.file('DELETE', clip)).status).toBe(204);
  expect((await phone.create(clip, 400)).status).toBe(201);
});

it('exempts a metadata file from the quota only up to 100 MB', async () => {
  const phone = await suite.signUp();
  const path = metaPath(phone.grant.userId);
  expect((await phone.create(path, 100e6 + 1)).code).toBe('quota-exceeded');
  expect((await phone.create(path, 100e6)).status).toBe(201);
});
