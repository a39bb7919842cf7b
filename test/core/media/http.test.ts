import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { metaPath, userPrefix, videoPath } from '@diary/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { httpTo, type Fetch } from '../../../app/src/backend/http';
import { HttpMediaStore } from '../../../app/src/backend/HttpMediaStore';
import { expectCode } from '../../support/mediaStoreContract';
import { MemoryStore } from '../../support/MemoryStores';
import { fileOf, noise } from '../../support/testBytes';

async function expectOnlyNetworkFailures(stranger: RequestListener) {
  const server = createServer(stranger).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const renew = vi.fn();
  const store = new HttpMediaStore(address, { token: () => 't', renew }, new MemoryStore(), fetch);
  const calls = [
    store.put(videoPath('me', 'a'), fileOf(noise(10)), () => {}),
    store.open(videoPath('me', 'a')),
    store.delete(videoPath('me', 'a')),
    store.list(userPrefix('me')),
    store.read(metaPath('me'), '"known"'),
    store.write(metaPath('me'), noise(10), null),
  ];
  await Promise.all(calls.map((call) => expectCode(call, 'network')));
  expect(renew).not.toHaveBeenCalled();
}

test.each([200, 204, 304, 401, 403, 404, 412, 502, 507, 511])(
  "a captive portal's page with status %i is a network failure",
  (status) =>
    expectOnlyNetworkFailures((_, response) =>
      response
        .writeHead(status, { 'Content-Type': 'text/html', ETag: '"page"' })
        .end('<h1>Wi-Fi</h1>'),
    ),
);

test.each([200, 404])('so is an empty reply with status %i', (status) =>
  expectOnlyNetworkFailures((_, response) => response.writeHead(status).end()),
);

test.each([200, 401, 404])("so is another service's JSON with status %i", (status) =>
  expectOnlyNetworkFailures((_, response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end('{"captive":true}'),
  ),
);

test('so is a redirect, which is never followed', async () => {
  const asked: unknown[] = [];
  await expectOnlyNetworkFailures((request, response) => {
    asked.push(request.url);
    response.writeHead(307, { Location: '/portal' }).end();
  });
  expect(asked).not.toContain('/portal');
});

test('so is a dropped connection', () =>
  expectOnlyNetworkFailures((request) => request.socket.destroy()));

test('so is a body that ends early with no error, as on Android', async () => {
  const headers = { 'Content-Type': 'application/octet-stream', 'Content-Length': '10' };
  const http = httpTo('', async () => new Response(noise(9), { headers }));
  await expect(http({ method: 'GET', path: '/' })).rejects.toMatchObject({ code: 'network' });
});

test.each([
  [0, 30],
  [4_800_000, 330],
])('a request of %i bytes is given up after %i seconds', async (length, seconds) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const silence: Fetch = (_, { signal }) =>
    new Promise((_, reject) => signal!.addEventListener('abort', reject));
  const failed = vi.fn();
  httpTo('', silence)({ method: 'PUT', path: '/', bytes: new Uint8Array(length) }).catch(failed);
  await vi.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
});
