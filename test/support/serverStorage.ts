import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pipeline } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import type { SettingsInput } from '../../server/src';

/** As in http://ACCESS_KEY:SECRET_KEY@127.0.0.1:8333/BUCKET. */
export const s3Url = process.env.TEST_S3_URL;

/** Real storage for a server under test, which can be looked into and made to fail. */
export interface TestStorage {
  settings: Partial<SettingsInput>;
  /** Every key in a folder, of finished and unfinished files alike. */
  keys(folder: string): Promise<string[]>;
  refuseWrites(refuse: boolean): Promise<void>;
  close(): Promise<void>;
}

/** A folder behind a link. Permissions would not stop root, so it fails by linking to a plain file. */
export async function testDisk(): Promise<TestStorage> {
  const home = await mkdtemp(join(tmpdir(), 'video-diary-disk-'));
  const at = (...names: string[]) => join(home, ...names);
  await mkdir(at('working'));
  await writeFile(at('broken'), '');

  async function refuseWrites(refuse: boolean) {
    await symlink(refuse ? 'broken' : 'working', at('next'));
    await rename(at('next'), at('link'));
  }
  await refuseWrites(false);

  return {
    settings: { dataDir: at('link', 'files') },
    async keys(folder) {
      const root = at('working', 'files');
      return (await readdir(root, { recursive: true, withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => relative(root, join(entry.parentPath, entry.name)))
        .filter((key) => key.startsWith(folder));
    },
    refuseWrites,
    close: () => rm(home, { recursive: true }),
  };
}

type Fault = (request: IncomingMessage) => 'refuse' | 'lose the reply' | false;

/** The bucket at TEST_S3_URL, behind a proxy that fails the requests which `failWhen` picks. */
export async function testS3() {
  const { origin, username, password, pathname } = new URL(s3Url!);
  const Bucket = pathname.slice(1);
  const credentials = { accessKeyId: username, secretAccessKey: decodeURIComponent(password) };
  const s3 = new S3({ endpoint: origin, region: 'us-east-1', forcePathStyle: true, credentials });
  await s3.createBucket({ Bucket }).catch(() => s3.headBucket({ Bucket }));

  let fault: Fault | undefined;
  const folders = new Set<string>();
  const proxy = createServer((incoming, outgoing) => {
    const { method, url: path = '', headers } = incoming;
    for (const folder of /users\/[\w-]+\//.exec(path) ?? []) folders.add(folder);
    const verdict = fault?.(incoming);
    const fail = (unread: IncomingMessage) =>
      unread.resume().on('end', () => outgoing.writeHead(503).end());
    if (verdict === 'refuse') return void fail(incoming);
    const forward = request(origin, { method, path, headers }, (answer) => {
      if (verdict) fail(answer);
      else pipeline(answer, outgoing.writeHead(answer.statusCode!, answer.headers), () => {});
    });
    pipeline(
      incoming,
      forward.on('error', () => outgoing.destroy()),
      () => {},
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  async function contents(Prefix: string) {
    const { Uploads = [] } = await s3.listMultipartUploads({ Bucket, Prefix });
    const { Contents = [] } = await s3.listObjectsV2({ Bucket, Prefix });
    return { Uploads, Contents };
  }

  const storage: TestStorage = {
    settings: {
      s3Endpoint: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
      s3Bucket: Bucket,
      s3AccessKeyId: credentials.accessKeyId,
      s3SecretAccessKey: credentials.secretAccessKey,
    },
    async keys(folder) {
      const { Uploads, Contents } = await contents(folder);
      return [...Uploads, ...Contents].map(({ Key }) => Key!);
    },
    async refuseWrites(refuse) {
      fault = ({ method }) => refuse && method !== 'GET' && 'refuse';
    },
    async close() {
      proxy.close().closeAllConnections();
      for (const folder of folders) {
        const { Uploads, Contents } = await contents(folder);
        for (const { Key, UploadId } of Uploads)
          await s3.abortMultipartUpload({ Bucket, Key, UploadId });
        for (const { Key } of Contents) await s3.deleteObject({ Bucket, Key });
      }
    },
  };
  return { ...storage, failWhen: (next?: Fault) => void (fault = next) };
}

export const storageKinds = [
  { name: 'disk', open: testDisk, skip: false },
  { name: 'S3', open: testS3, skip: !s3Url },
];
