import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { bytesSource } from '../../../app/src/core/media/bytesSource';
import type { ByteSource } from '../../../app/src/core/ports/ByteSource';
import { loopbackStreams } from '../../../app/src/phone/streams/loopbackStreams';
import { testPorts } from '../../support/testPorts';

const video = Buffer.from(Uint32Array.from({ length: 750_000 }, (_, at) => at).buffer);

function phone() {
  const ports = testPorts();
  const accepted: net.Socket[] = [];
  const streams = loopbackStreams(
    {
      // As on Android, a socket is not destroyed just because the other end has left.
      createServer: (onConnection) =>
        net
          .createServer({ allowHalfOpen: true }, onConnection)
          .on('connection', (socket) => accepted.push(socket)),
      encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
    },
    ports,
  );
  const playback = new AbortController();
  onTestFinished(() => playback.abort());
  const serve = (source: ByteSource = bytesSource(video)) =>
    streams.serve(source, 'video/quicktime', playback.signal);
  return { serve, playback, accepted, presence: ports.presence };
}

const bodyOf = async (response: Response) => Buffer.from(await response.arrayBuffer());
const connectTo = (url: string) => net.connect(Number(new URL(url).port), '127.0.0.1');
const requestLine = (method: string, url: string) =>
  `${method} ${new URL(url).pathname} HTTP/1.1\r\n`;

/** A gigabyte that counts how much of it was read. */
function hugeSource() {
  const source = {
    size: 1e9,
    bytesRead: 0,
    async read(_offset: number, length: number) {
      source.bytesRead += length;
      return new Uint8Array(length);
    },
  };
  return source;
}

test('serves the whole video on loopback, with its type, and never for caching', async () => {
  const url = await phone().serve();
  const response = await fetch(url);
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}$/);
  expect(response.status).toBe(200);
  expect(response.headers.get('content-type')).toBe('video/quicktime');
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect((await bodyOf(response)).equals(video)).toBe(true);
});

test('serves several ranges at once, as a seeking player asks', async () => {
  const url = await phone().serve();
  const cases = [
    ['0-1', 206, video.subarray(0, 2)],
    ['1000000-', 206, video.subarray(1_000_000)],
    ['-500', 206, video.subarray(-500)],
    ['3000000-', 416, Buffer.alloc(0)],
  ] as const;
  await Promise.all(
    cases.map(async ([range, status, bytes]) => {
      const response = await fetch(url, { headers: { Range: `bytes=${range}` } });
      expect(response.status).toBe(status);
      expect((await bodyOf(response)).equals(bytes)).toBe(true);
    }),
  );
});

test('answers a HEAD that arrives in pieces, and reads nothing for it', async () => {
  const { serve, accepted } = phone();
  const source = hugeSource();
  const url = await serve(source);
  const player = connectTo(url);
  player.write(`${requestLine('HEAD', url)}RANGE: byt`);
  await vi.waitUntil(() => accepted[0]?.bytesRead, 30_000);
  player.write('es=0-9\r\n\r\n');
  expect(await text(player)).toMatch(/^HTTP\/1\.1 206 .*Content-Length: 10\r\n.*\r\n\r\n$/s);
  expect(source.bytesRead).toBe(0);
});

test("hangs up on another playback's secret, other methods and oversized requests", async () => {
  const { serve } = phone();
  const [url, other] = [await serve(), await serve()];
  await expect(fetch(new URL('/', url))).rejects.toThrow();
  await expect(fetch(new URL(new URL(other).pathname, url))).rejects.toThrow();
  await expect(fetch(url, { method: 'DELETE' })).rejects.toThrow();
  await expect(fetch(url, { headers: { Padding: 'x'.repeat(9000) } })).rejects.toThrow();
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
});

test('reads no faster than the player does', async () => {
  const { serve, accepted } = phone();
  const source = hugeSource();
  const url = await serve(source);
  const player = connectTo(url).pause();
  player.write(`${requestLine('GET', url)}\r\n`);
  await vi.waitUntil(() => accepted[0]?.writableNeedDrain, 30_000);
  await sleep(100);
  expect(source.bytesRead).toBeLessThan(source.size / 10);
  expect(accepted[0]!.writableLength).toBeLessThan(2e6);
  player.destroy();
});

test('writes nothing more once the player has left', async () => {
  const { serve, accepted } = phone();
  const url = await serve({
    size: 10,
    async read() {
      player.end();
      await once(accepted[0]!, 'end');
      return Buffer.from('0123456789');
    },
  });
  const player = connectTo(url);
  player.write(`${requestLine('GET', url)}\r\n`);
  expect(await text(player)).toMatch(/^HTTP\/1\.1 200 .*\r\n\r\n$/s);
});

test('cuts the reply short when the backup cannot be read, so the player sees a failure', async () => {
  const url = await phone().serve({ size: 1e6, read: () => Promise.reject(new Error('offline')) });
  await expect(fetch(url).then(bodyOf)).rejects.toThrow();
});

test.each(['the playback ends', 'the app leaves the screen'])('closes when %s', async (ending) => {
  const { serve, playback, presence } = phone();
  const url = await serve(hugeSource());
  presence.set('inactive');
  const underWay = await fetch(url);

  if (ending === 'the playback ends') playback.abort();
  else presence.set('background');

  await expect(bodyOf(underWay)).rejects.toThrow();
  await expect(fetch(url)).rejects.toThrow();
  await expect(serve()).rejects.toMatchObject({ code: 'cancelled' });
});
