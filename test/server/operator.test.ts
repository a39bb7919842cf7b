import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { accountRoutes, metaPath } from '@diary/protocol';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { findPostgres, query } from '../../dev/scripts/localPostgres';
import { createTestSite } from '../support/server';
import { call, digest, newAccount, secret, WireClient } from '../support/serverClient';
import { buildServer, runBuilt, spawnServer } from '../support/serverProcess';
import { eventually, serverForSuite } from './harness';

const metricsToken = secret();
const suite = serverForSuite({ metricsToken });
const get = (path: string, headers = {}) => call(suite.server.url, 'GET', path, { headers });

/** An S3 endpoint that answers the server's start-up check, and no request after it. */
async function startUnresponsiveS3() {
  const endpoint = createServer().listen(0, '127.0.0.1');
  endpoint.once('request', (_, response) => response.end());
  await once(endpoint, 'listening');
  onTestFinished(() => endpoint.close().closeAllConnections());
  const settings = {
    s3Endpoint: `http://127.0.0.1:${(endpoint.address() as AddressInfo).port}`,
    s3Bucket: 'diary',
    s3AccessKeyId: 'test',
    s3SecretAccessKey: 'test',
  };
  return { endpoint, settings };
}

describe('the production build', () => {
  beforeAll(async () => void (await buildServer()));

  const admin = (...words: string[]) => runBuilt('admin', suite.server.settings, ...words);
  async function spawned(changes: object) {
    const { databaseUrl, serverSecret, dataDir } = suite.server.settings;
    const server = await spawnServer({
      databaseUrl,
      serverSecret,
      dataDir,
      port: 0,
      admission: 'invitation',
      ...changes,
    });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  it('refuses to start without its settings, naming them all', async () => {
    const { failed, output } = await runBuilt('main', { port: 'eighty' });
    expect(failed).toBe(true);
    for (const name of ['DATABASE_URL', 'SERVER_SECRET', 'SMTP_URL'])
      expect(output).toContain(`${name} is not set`);
    expect(output).toContain('PORT must be a number');
  });

  it.each([
    ['DATABASE_CONNECTIONS must be at least 3', { databaseConnections: 1 }],
    ['TRUSTED_PROXIES must list', { trustedProxies: 'proxy.example.org' }],
    ['DATA_DIR is not usable', { dataDir: join(import.meta.filename, 'files') }],
    ['S3_BUCKET is not set', { s3AccessKeyId: 'test', s3SecretAccessKey: 'test' }],
  ])('refuses to start, saying "%s"', async (expected, changes) => {
    expect(await runBuilt('main', { ...suite.server.settings, ...changes })).toEqual({
      failed: true,
      output: expect.stringContaining(expected),
    });
  });

  it('refuses to start when it cannot reach its bucket', async () => {
    const { endpoint, settings } = await startUnresponsiveS3();
    endpoint.on('connection', (socket) => socket.destroy());
    expect(await runBuilt('main', { ...suite.server.settings, ...settings })).toEqual({
      failed: true,
      output: expect.stringContaining('S3_BUCKET is not usable'),
    });
  });

  it('starts several replicas at once on an empty database', async () => {
    const { databaseUrl, remove } = await createTestSite();
    onTestFinished(remove);
    const replicas = await Promise.all([1, 2, 3].map(() => spawned({ databaseUrl })));
    for (const { url } of replicas) expect((await call(url, 'GET', '/ready')).status).toBe(200);
  });

  it('is not ready while its storage does not respond', async () => {
    const server = await spawned((await startUnresponsiveS3()).settings);
    expect((await call(server.url, 'GET', '/ready')).status).toBe(503);
  });

  it('exits on SIGTERM while a request to its storage is unanswered', async () => {
    const { endpoint, settings } = await startUnresponsiveS3();
    const server = await spawned({ ...settings, stopSeconds: 0 });
    const phone = (await suite.signUp()).at(server.url);
    phone.create(phone.newPath(), 100).catch(() => {});
    await once(endpoint, 'request');

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it('finishes the request under way on SIGTERM, and exits cleanly', async () => {
    const server = await spawned({ stopSeconds: 50 });
    const phone = await suite.signUp();
    const [path, bytes] = [phone.newPath(), randomBytes(200)];
    const location = await phone.begin(path, 200);
    const { outgoing, answer } = phone
      .at(server.url)
      .stall(location, 0, 200, bytes.subarray(0, 100));
    await suite.untilLocked(location);

    const exitCode = server.stop('SIGTERM');
    await eventually(() => expect(call(server.url, 'GET', '/health')).rejects.toThrow());
    outgoing.end(bytes.subarray(100));
    expect((await answer)?.offset).toBe(200);
    expect(await exitCode).toBe(0);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('closes an idle connection', async () => {
    const { port } = new URL((await spawned({ idleSeconds: 0.2 })).url);
    const socket = connect(Number(port), '127.0.0.1').resume();
    expect(await once(socket, 'close')).toEqual([false]);
  });

  it('answers a browser only for the origins that it was given', async () => {
    const preflight = async (url: string, origin: string) =>
      (
        await call(url, 'OPTIONS', accountRoutes.account, {
          headers: { origin, 'access-control-request-method': 'GET' },
        })
      ).headers['access-control-allow-origin'];
    expect(await preflight((await spawned({})).url, 'http://localhost:8081')).toBeUndefined();
    expect(await preflight(suite.server.url, 'http://localhost:8081')).toBe(
      'http://localhost:8081',
    );
    expect(await preflight(suite.server.url, 'http://localhost.example:8081')).toBeUndefined();
  });

  it('prints an invitation that admits its address', async () => {
    const account = newAccount();
    const settings = { ...suite.server.settings, admission: 'invitation' } as const;
    const { output } = await runBuilt('admin', settings, 'invite', account.email.toUpperCase());
    const code = /^[\d ]+/.exec(output)![0];
    const phone = await WireClient.signUp((await spawned({})).url, { ...account, code });
    expect((await phone.status()).usedBytes).toBe(0);
  });

  it('prints no invitation that the server would not accept', async () => {
    expect(await admin('invite', 'someone@example.org')).toEqual({
      failed: true,
      output: 'Invitation codes work only with ADMISSION=invitation.\n',
    });
  });

  it("schedules an erasure seven days on, which the account's phones are told", async () => {
    const phone = await suite.signUp();
    const { output } = await admin('erase', phone.account.email);
    const { createdAt, erasureAt } = await phone.status();
    expect(output).toContain(erasureAt);
    expect((Date.parse(erasureAt!) - Date.parse(createdAt)) / 86_400_000).toBeCloseTo(7, 0);
    expect(await admin('erase', 'nobody@example.org')).toEqual({
      failed: true,
      output: 'No account has that address.\n',
    });
  });

  it('reconciles a database and files that were backed up at different moments', async () => {
    const phone = await suite.signUp();
    const { userId } = phone.grant;
    const [meta, lost, later] = [metaPath(userId), phone.newPath(), phone.newPath()];
    const { etag } = (await phone.put(meta, 'old')).headers;
    const lostId = (await phone.upload(lost, Buffer.alloc(10))).slice(-36);
    await suite.server.sql('create table backup as table files');
    await phone.put(meta, 'newer', etag);
    await phone.upload(later, Buffer.alloc(100));

    await rm(join(suite.server.settings.dataDir, `${lost}.${lostId}`));
    await suite.server.sql('delete from files; insert into files table backup');
    await suite.server.sql('update accounts set used_bytes = 13 where id = $1', userId);

    expect((await admin('reconcile')).output).toMatch(/not in storage: 2\..*not listed: 2\./);
    expect((await phone.file('GET', lost)).code).toBe('unavailable');
    await admin('reconcile', '--apply');
    expect((await phone.list()).files).toEqual([
      { path: later, size: 100 },
      { path: meta, size: 5 },
    ]);
    expect(`${(await phone.file('GET', meta)).body}`).toBe('newer');
    expect((await phone.status()).usedBytes).toBe(105);
  });

  it('gives phones seven days to cancel an erasure that a restore brought back', async () => {
    const phone = await suite.signUp();
    await suite.server.sql(
      `update accounts set erasure_at = now() + interval '1 hour' where id = $1`,
      phone.grant.userId,
    );
    await admin('reconcile', '--apply');
    const { createdAt, erasureAt } = await phone.status();
    expect((Date.parse(erasureAt!) - Date.parse(createdAt)) / 86_400_000).toBeCloseTo(7, 0);
  });
});

it('is healthy but not ready while its storage or its database is away, and then recovers', async () => {
  const statuses = async () => [(await get('/health')).status, (await get('/ready')).status];
  expect(await statuses()).toEqual([200, 200]);

  await suite.storage.refuseWrites(true);
  expect(await statuses()).toEqual([200, 503]);
  await suite.storage.refuseWrites(false);

  const name = new URL(suite.server.databaseUrl).pathname.slice(1);
  const postgres = await findPostgres();
  await query(postgres, `alter database ${name} allow_connections false`);
  await suite.server.cutDatabaseConnections();
  await eventually(async () => expect(await statuses()).toEqual([200, 503]));
  await query(postgres, `alter database ${name} allow_connections true`);

  await eventually(async () => expect(await statuses()).toEqual([200, 200]));
  await suite.runJob('sweepFiles');
});

it('goes on running jobs after the database failed at the end of one', async () => {
  const { sql, logs } = suite.server;
  await sql(`
    create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger fail before delete on graphile_worker._private_jobs execute function fail();
    select graphile_worker.add_job('sweepFiles')`);
  await eventually(() => expect(logs.join()).toContain('"message":"53100"'));
  await sql('drop function fail cascade');
  await suite.runJob('sweepFiles');
});

it('prints no unstructured warning when it starts', async () => {
  const warnSpy = vi.spyOn(console, 'warn');
  onTestFinished(() => warnSpy.mockRestore());
  await suite.server.restart();
  expect(warnSpy).not.toHaveBeenCalled();
});

it('refuses an oversized JSON body', async () => {
  const json = { refreshToken: 'x'.repeat(16_000) };
  expect((await call(suite.server.url, 'POST', accountRoutes.refresh, { json })).code).toBe(
    'too-large',
  );
});

it('keeps everything personal out of its logs and metrics, failures included', async () => {
  const phone = await suite.signUp();
  const path = phone.newPath();
  const location = await phone.upload(path, Buffer.alloc(10));
  await phone.signIn(phone.password, { 'x-forwarded-for': '192.0.2.77' });
  await phone.call('GET', `/nowhere/${path}`);
  await suite.storage.refuseWrites(true);
  await phone.file('GET', path);
  await suite.storage.refuseWrites(false);

  const metrics = `${(await get('/metrics', { authorization: `Bearer ${metricsToken}` })).body}`;
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="PATCH",route="/v1/uploads/:id",status="204"}',
  );
  expect(metrics).toMatch(/^diary_failing_jobs \d/m);
  const { logs } = suite.server;
  expect(logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'GET', route: '/v1/files/*', status: 503 }),
  );

  const { email, deviceName, password } = phone.account;
  const personal = [
    email,
    deviceName,
    password.proof,
    '192.0.2.77',
    path.slice(-40),
    location.slice(-36),
  ];
  for (const value of [...personal, ...Object.values(phone.grant)])
    expect(logs.join() + metrics).not.toContain(value);
});
