import { accountRoutes, errorStatus, mediaRoutes, metaPath } from '@diary/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { newAccount, secret, tusHeaders, type Answer } from '../support/serverClient';
import { serverForSuite } from './harness';

const suite = serverForSuite();
const runs = { seed: 5, numRuns: 600 };

function expectOrderly({ status, code, body }: Answer) {
  // Not 503 either: nothing is wrong with this server's database or storage.
  if (code !== 'quota-exceeded') expect(status).toBeLessThan(500);
  if (status >= 400 && body.length > 0) expect(errorStatus[code!]).toBe(status);
}

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    '__proto__',
    "'; select 1 --",
    'a\0@example.org',
    `${'㌖'.repeat(240)}@example.org`,
    'x'.repeat(20_000),
  ),
);

/** `valid`, with one value at any depth replaced or left out. */
function spoilt(valid: unknown): fc.Arbitrary<unknown> {
  const other = fc.oneof(awkwardText, fc.jsonValue(), fc.constant(undefined));
  if (typeof valid !== 'object') return other;
  const inside = Object.entries(valid!).map(([key, value]) =>
    spoilt(value).map((changed) => ({ ...valid, [key]: changed })),
  );
  return fc.oneof(other, ...inside);
}

it('answers malformed bodies with a refusal of its own', async () => {
  const phone = await suite.signUp();
  const credential = { kind: 'device', proof: secret(), deviceId: phone.grant.deviceId };
  const bodies = [
    ['POST', accountRoutes.signUp, { ...newAccount(), code: '1' }],
    ['POST', accountRoutes.signIn, { email: phone.account.email, deviceName: 'Phone', credential }],
    [
      'POST',
      accountRoutes.signIn,
      { email: phone.account.email, deviceName: 'Phone', credential: phone.password },
    ],
    ['POST', accountRoutes.refresh, { refreshToken: 'a.b.c' }],
    ['POST', accountRoutes.signOut, { refreshToken: 'a.b.c' }],
    [
      'PUT',
      accountRoutes.slots,
      { credential: phone.password, slot: { kind: 'recovery', ...newAccount().recovery } },
    ],
    ['POST', accountRoutes.deletion, { passwordProof: secret() }],
  ] as const;

  const requests = bodies.map(([method, url, valid]) =>
    fc.record({
      method: fc.constant(method),
      url: fc.constant(url),
      body: fc.oneof(
        { weight: 6, arbitrary: spoilt(valid).map((json) => JSON.stringify(json) ?? '') },
        fc.nat(200).map((length) => JSON.stringify(valid).slice(0, length)),
        fc.uint8Array().map((bytes) => Buffer.from(bytes)),
      ),
      type: fc.oneof(
        { weight: 9, arbitrary: fc.constant('application/json') },
        fc.constantFrom('text/plain', 'a/b', ';', ''),
      ),
    }),
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(...requests), async ({ method, url, body, type }) =>
      expectOrderly(await phone.call(method, url, { body, headers: { 'content-type': type } })),
    ),
    runs,
  );
});

it('answers malformed headers and addresses with a refusal of its own', async () => {
  const phone = await suite.signUp();
  const path = metaPath(phone.grant.userId);
  await phone.put(path, '0123456789');
  const upload = await phone.begin(phone.newPath(), 1000);
  const file = `${mediaRoutes.files}/${path}`;
  const signIn = { email: 'a@example.org', deviceName: 'Phone', credential: phone.password };

  const request = fc.constantFrom(
    { method: 'GET', url: file },
    { method: 'HEAD', url: file },
    { method: 'PUT', url: file, headers: { 'if-match': '*' }, body: '0123456789' },
    { method: 'DELETE', url: `${mediaRoutes.files}/${phone.newPath()}` },
    { method: 'GET', url: `${mediaRoutes.files}?prefix=${path}` },
    {
      method: 'POST',
      url: mediaRoutes.uploads,
      headers: tusHeaders.create(phone.newPath(), 5),
      body: 'abc',
    },
    { method: 'PATCH', url: upload, headers: tusHeaders.patch(0), body: '' },
    { method: 'HEAD', url: upload, headers: tusHeaders.any },
    { method: 'OPTIONS', url: mediaRoutes.uploads },
    { method: 'POST', url: accountRoutes.signIn, json: signIn },
  );
  const names =
    `authorization content-type content-encoding origin range if-range if-match if-none-match
    tus-resumable upload-offset upload-length upload-defer-length upload-metadata upload-concat
    x-forwarded-for x-forwarded-host x-forwarded-proto x-http-method-override`.split(/\s+/);
  const values = fc.oneof(
    fc.string(),
    fc.constantFrom(
      '0',
      '1',
      '-1',
      '1.5',
      '1e+21',
      '9'.repeat(20),
      'NaN',
      '*',
      '"',
      'ÿ',
      'partial',
      'final;x',
      'Bearer ..',
    ),
    fc.constantFrom(
      'bytes=',
      'bytes=-0',
      'bytes=5-2',
      `bytes=0-${'9'.repeat(400)}`,
      'application/offset+octet-stream',
    ),
    fc.constantFrom(
      'path',
      'path AA==',
      'path !',
      '__proto__ AA==',
      'fe80::1%eth0',
      '::ffff:192.0.2.1',
      'http://localhost:1',
    ),
  );
  const changes = fc.dictionary(fc.constantFrom(...names), values, { minKeys: 1, maxKeys: 3 });
  const ending = fc.oneof(
    { weight: 4, arbitrary: fc.constant('') },
    fc.constantFrom('%', '%00', '%ff', '/', '?', '#', '&prefix=b', '&after=%00', 'x'.repeat(3000)),
  );

  await fc.assert(
    fc.asyncProperty(request, changes, ending, async ({ method, url, ...valid }, changed, end) => {
      const headers = { ...('headers' in valid && valid.headers), ...changed };
      expectOrderly(await phone.call(method, url + end, { ...valid, headers }));
    }),
    { ...runs, numRuns: 1500 },
  );
});
