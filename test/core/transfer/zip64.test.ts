import { strToU8, Zip, ZipPassThrough, type ZipInputFile } from 'fflate';
import { expect, test } from 'vitest';
import { readZip } from '../../../app/src/core/transfer/zip/readZip';
import { testPace } from './transfers';

test('a member that lies beyond 4 GB is read back', async () => {
  const zeros = new Uint8Array(2 ** 24);
  const words = strToU8('the last member');

  // To be quick, the zeros are neither kept nor given a checksum.
  const kept = new Map<number, number>();
  let size = 0;
  const zip = new Zip((_, bytes) => {
    if (bytes !== zeros) bytes.forEach((byte, at) => kept.set(size + at, byte));
    size += bytes.length;
  });
  for (let index = 0; index < 260; index++) {
    const filler: ZipInputFile = { filename: `${index}`, size: 2 ** 24, crc: 0, compression: 0 };
    zip.add(filler);
    filler.ondata!(null, zeros, true);
  }
  const last = new ZipPassThrough('last');
  zip.add(last);
  last.push(words, true);
  zip.end();

  const read = async (offset: number, length: number) =>
    Uint8Array.from({ length }, (_, at) => kept.get(offset + at) ?? 0);
  const members = await readZip({ size, read }, testPace());
  const pieces: Uint8Array[] = [];
  await members.get('last')!.content(testPace())(async (piece) => void pieces.push(piece));
  expect([size > 2 ** 32, members.size, pieces]).toEqual([true, 261, [words]]);
});
