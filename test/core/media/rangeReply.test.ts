import { expect, test } from 'vitest';
import { rangeReply, type RangeReply } from '../../../app/src/core/media/rangeReply';
import { digest, fileOf, noise } from '../../support/testBytes';

const KIB = 1024;
const clip = noise(4_000_000);

async function bodyOf({ nextPiece }: RangeReply) {
  const pieces: Uint8Array[] = [];
  for (let piece = await nextPiece(); piece; piece = await nextPiece()) pieces.push(piece);
  return Buffer.concat(pieces);
}

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=0-', 0, 3_999_999],
  ['bytes=70000-3000000', 70_000, 3_000_000],
  ['bytes=3999999-9999999', 3_999_999, 3_999_999],
  ['bytes=-500', 3_999_500, 3_999_999],
])('%s is answered with that range', async (range, first, last) => {
  const reply = rangeReply(fileOf(clip), 'video/mp4', range);
  expect(reply.status).toBe(206);
  expect(reply.headers).toEqual({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': String(last - first + 1),
    'Content-Range': `bytes ${first}-${last}/4000000`,
    'Content-Type': 'video/mp4',
  });
  expect(digest(await bodyOf(reply))).toBe(digest(clip.subarray(first, last + 1)));
});

test.each([null, '', 'bytes=-', 'bytes=a-b', 'frames=0-1', 'bytes=0-1,5-6', 'bytes=-9999999'])(
  'a Range of %j is answered with the whole file',
  async (range) => {
    const reply = rangeReply(fileOf(clip), 'video/mp4', range);
    expect(reply.status).toBe(200);
    expect(reply.headers).not.toHaveProperty('Content-Range');
    expect(digest(await bodyOf(reply))).toBe(digest(clip));
  },
);

test.each(['bytes=4000000-', 'bytes=-0'])('%s cannot be satisfied', async (range) => {
  const reply = rangeReply(fileOf(clip), 'video/mp4', range);
  expect(reply).toMatchObject({ status: 416, headers: { 'Content-Range': 'bytes */4000000' } });
  expect(await reply.nextPiece()).toBeNull();
});

test('reads nothing until asked, then one piece ahead, in pieces that grow to a limit', async () => {
  const file = fileOf(clip);
  const reply = rangeReply(file, 'video/mp4', `bytes=${4 * KIB}-`);
  expect(file.reads).toEqual([]);
  await reply.nextPiece();
  expect(file.reads).toHaveLength(2);
  await bodyOf(reply);
  expect(file.reads.slice(0, -1).map(([, length]) => length / KIB)).toEqual([
    60, 64, 64, 64, 64, 128, 192, 256, 384, 576, 896, 1024,
  ]);
});

test('a read that fails ahead of the player is reported only when the player reaches it', async () => {
  const read = async (offset: number) => (offset ? Promise.reject(new Error('Offline')) : clip);
  const reply = rangeReply({ size: clip.length, read }, 'video/mp4');
  expect(await reply.nextPiece()).toBe(clip);
  await expect(reply.nextPiece()).rejects.toThrow('Offline');
});
