import { accountRoutes, mediaRoutes, metaPath, userPrefix } from '@diary/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { TokenSigner } from '../../server/src/accounts/TokenSigner';
import {
  call,
  digest,
  secret,
  tusHeaders,
  type Call,
  type WireClient,
} from '../support/serverClient';
import { serverForSuite } from './harness';

const suite = serverForSuite({ metricsToken: secret() });
const DIARY = 'the diary itself';

interface Owner {
  phone: WireClient;
  path: string;
  upload: string;
}

async function newOwner(): Promise<Owner> {
  const phone = await suite.signUp();
  const path = metaPath(phone.grant.userId);
  await phone.put(path, DIARY);
  return { phone, path, upload: await phone.begin(phone.newPath(), 10) };
}

type Request = Call & { url: string };
const file = ({ path }: Owner) => ({ url: `${mediaRoutes.files}/${path}` });
const upload = ({ upload }: Owner) => ({ url: upload, headers: tusHeaders.any });

/** Routes that name a path, each with a request that the owner could make. */
const pathRoutes: Record<string, (owner: Owner) => Request> = {
  'GET /v1/files': ({ path }) => ({
    url: `${mediaRoutes.files}?prefix=${encodeURIComponent(path)}`,
  }),
  'GET /v1/files/{*}': file,
  'HEAD /v1/files/{*}': file,
  'PUT /v1/files/{*}': (owner) => ({ ...file(owner), headers: { 'if-match': '*' }, body: 'x' }),
  'DELETE /v1/files/{*}': file,
  'POST /v1/uploads': ({ path }) => ({
    url: mediaRoutes.uploads,
    headers: tusHeaders.create(path, 1),
  }),
};
const idRoutes: typeof pathRoutes = {
  'HEAD /v1/uploads/{id}': upload,
  'PATCH /v1/uploads/{id}': (owner) => ({
    ...upload(owner),
    headers: tusHeaders.patch(0),
    body: 'x',
  }),
  'DELETE /v1/uploads/{id}': upload,
  'DELETE /v1/account/devices/{id}': ({ phone }) => ({
    url: `${accountRoutes.devices}/${phone.grant.deviceId}`,
  }),
};
const proofRoutes: typeof pathRoutes = {
  'PUT /v1/account/slots': ({ phone }) => ({
    url: accountRoutes.slots,
    json: {
      credential: phone.password,
      slot: { kind: 'password', proof: secret(), wrappedRoot: secret() },
    },
  }),
  'POST /v1/account/deletion': ({ phone }) => ({
    url: accountRoutes.deletion,
    json: { passwordProof: phone.password.proof },
  }),
};
/** These name nothing, so another user's token reaches only that user's own account. */
const callerRoutes: typeof pathRoutes = {
  'GET /v1/account': () => ({ url: accountRoutes.account }),
  'DELETE /v1/account/erasure': () => ({ url: accountRoutes.erasure }),
  'OPTIONS /v1/uploads': () => ({ url: mediaRoutes.uploads }),
};
const routes = { ...pathRoutes, ...idRoutes, ...proofRoutes, ...callerRoutes };

function send(route: string, { url, headers, ...rest }: Request, token?: string) {
  const authorization = token && { authorization: `Bearer ${token}` };
  return call(suite.server.url, route.split(' ')[0]!, url, {
    ...rest,
    headers: { ...headers, ...authorization },
  });
}

async function expectRefusal(
  route: string,
  request: Request,
  token: string | undefined,
  statuses: number[],
) {
  const { status, body, headers } = await send(route, request, token);
  expect(statuses, `${route} at ${request.url}`).toContain(status);
  expect(`${body}`).not.toContain(DIARY);
  expect([headers.etag, headers['upload-offset']]).toEqual([undefined, undefined]);
}

let owner: Owner;
let stranger: WireClient;
const badTokens: Record<string, string | undefined> = {};

beforeAll(async () => {
  [owner, stranger] = [await newOwner(), await suite.signUp()];
  const { grant } = owner.phone;
  const signed = async (serverSecret: string, accessTokenSeconds: number) =>
    (await new TokenSigner({ serverSecret, accessTokenSeconds }).issue(grant, 1)).accessToken;
  const signedOut = await owner.phone.anotherPhone();
  await signedOut.signOut();
  Object.assign(badTokens, {
    none: undefined,
    expired: await signed(suite.server.settings.serverSecret, -2),
    "another server's": await signed(secret(), 900),
    unsigned: `${Buffer.from('{"alg":"none"}').toString('base64url')}.${grant.accessToken.split('.')[1]}.`,
    refresh: grant.refreshToken,
    'signed out': signedOut.grant.accessToken,
  });
});

it('has a row for every route that is not public', async () => {
  const { paths } = (await call(suite.server.url, 'GET', '/openapi.json')).json as {
    paths: Record<string, Record<string, { security: unknown[] }>>;
  };
  const described = (guarded: boolean) =>
    Object.entries(paths)
      .flatMap(([path, methods]) =>
        Object.entries(methods)
          .filter(([, { security }]) => security.length > 0 === guarded)
          .map(([method]) => `${method.toUpperCase()} ${path}`),
      )
      .sort();
  expect(described(true)).toEqual([...Object.keys(routes), 'GET /metrics'].sort());
  expect(described(false).filter((route) => !route.startsWith('POST /v1/auth/'))).toEqual([
    'GET /health',
    'GET /ready',
  ]);
});

describe.each(Object.entries(routes))('%s', (route, requestBy) => {
  it('serves its owner', async () => {
    const fresh = await newOwner();
    expect(
      (await send(route, requestBy(fresh), fresh.phone.grant.accessToken)).status,
    ).toBeLessThan(300);
  });

  it('refuses a token that is missing, expired, forged or signed out', async () => {
    for (const token of Object.values(badTokens))
      await expectRefusal(route, requestBy(owner), token, [401]);
  });

  if (!(route in callerRoutes))
    it("refuses another user's token", () =>
      expectRefusal(route, requestBy(owner), stranger.grant.accessToken, [
        route in proofRoutes ? 401 : 403,
      ]));

  if (route in pathRoutes)
    it("refuses paths that only look like the caller's", async () => {
      const [mine, theirs] = [stranger.grant.userId, owner.phone.grant.userId];
      for (const path of [
        `users/${mine}/../${theirs}/meta.json`,
        `users/${mine}/%2e%2e/${theirs}/meta.json`,
        `users/${mine}/clips/..%2f..%2f${theirs}%2fmeta.json`,
        `users/${mine}/clips/..%252f..%252f${theirs}%252fmeta.json`,
        `users/${mine}/..\\${theirs}\\meta.json`,
        `users/${theirs}/../${mine}/meta.json`,
        `users/${theirs}/meta.json?/users/${mine}/meta.json`,
        `users%2F${mine}%2Fmeta.json`,
        `users/${mine}0/meta.json`,
        `users/${mine.slice(0, -1)}/meta.json`,
        `users/${mine.toUpperCase()}/meta.json`,
        `users/${mine.replaceAll('-', '')}/meta.json`,
        `users/${mine.replace('-', '%E2%80%90')}/meta.json`,
        `users/${mine}/meta.json%00.jpg`,
        `/users/${mine}/meta.json`,
        `users/${mine}`,
        'users/',
      ])
        await expectRefusal(
          route,
          requestBy({ ...owner, path }),
          stranger.grant.accessToken,
          [403],
        );
    });

  if (route in idRoutes)
    it("refuses ids that only look like the caller's", async () => {
      const request = requestBy(owner);
      const id = request.url.slice(-36);
      for (const lookAlike of [
        id.toUpperCase(),
        id.replaceAll('-', ''),
        `${id}%00`,
        `..%2f${id}`,
        `x/../${id}`,
        '..',
      ])
        await expectRefusal(
          route,
          { ...request, url: request.url.replace(id, lookAlike) },
          owner.phone.grant.accessToken,
          [403],
        );
    });
});

it("left the owner's account as it was", async () => {
  expect(await owner.phone.digestOf(owner.path)).toBe(digest(Buffer.from(DIARY)));
  expect((await owner.phone.head(owner.upload)).offset).toBe(0);
  expect((await owner.phone.signIn()).status).toBe(200);
});

it("does not page from one user's list into another's", async () => {
  const url = `${mediaRoutes.files}?prefix=${userPrefix(stranger.grant.userId)}&after=${owner.path}`;
  await expectRefusal('GET', { url }, stranger.grant.accessToken, [403]);
});

it('gives metrics to no user', async () => {
  for (const token of [undefined, owner.phone.grant.accessToken])
    await expectRefusal('GET', { url: '/metrics' }, token, [401]);
});

it('stops a phone that was just signed out: writes at once, and reads within five seconds', async () => {
  const { phone, path, upload } = await newOwner();
  const { outgoing, answer } = phone.stall(upload, 0, 10, Buffer.alloc(5));
  await suite.untilLocked(upload);
  expect((await phone.file('GET', path)).status).toBe(200);
  await phone.signOut();

  outgoing.end(Buffer.alloc(5));
  expect((await answer)?.status).toBe(401);
  expect((await phone.file('DELETE', path)).status).toBe(401);
  await new Promise((resolve) => setTimeout(resolve, 5000));
  expect((await phone.file('GET', path)).status).toBe(401);
});
