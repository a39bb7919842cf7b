import { expect, test, vi } from 'vitest';
import { MetaDecoder } from '../../../app/src/core/backup/MetaDecoder';
import { encodeMeta, NewerFormatError } from '../../../app/src/core/backup/metaFile';
import { schemas, type Snapshot } from '../../../app/src/core/diary/records';
import { expectCode } from '../../support/mediaStoreContract';
import { TestClock } from '../../support/TestClock';

const clock = new TestClock();
const entries = ['2027-01-07', '2027-01-02', '2026-12-30'].map((day, index) =>
  schemas.entries.parse({
    id: `entry-${index}`,
    createdAt: `${day}T08:00:00.000Z`,
    day,
    mood: 3,
    note: 'I’m 🙂\n,"entries":[\n]}',
  }),
);
const fileBytes = await encodeMeta({ snapshot: { entries }, unknown: { dreams: [1] } }, clock);
const fileText = new TextDecoder().decode(fileBytes);

function createDecoder() {
  const onRecords = vi.fn(async (_records: Snapshot) => {});
  return { decoder: new MetaDecoder(clock, onRecords), onRecords };
}

const decodeText = (text: string) => createDecoder().decoder.finish(Buffer.from(text));

test('an encoded file is one valid JSON object', () => {
  expect(JSON.parse(fileText)).toEqual({ format: 1, dreams: [1], entries });
});

test('decodes a file that arrives one byte at a time', async () => {
  const { decoder } = createDecoder();
  for (const byte of fileBytes) decoder.write(Uint8Array.of(byte));

  expect(await decoder.finish(fileBytes)).toMatchObject({
    snapshot: { entries },
    unknown: { dreams: [1] },
  });
});

test('passes the newest month to onRecords before the file is complete', async () => {
  const { decoder, onRecords } = createDecoder();

  decoder.write(fileBytes.subarray(0, -20));
  await clock.advance(0);

  expect(onRecords).toHaveBeenLastCalledWith({ entries: entries.slice(0, 2) });
});

test.each([0, 2])('decodes the same JSON written with an indent of %i', async (indent) => {
  const { snapshot } = await decodeText(JSON.stringify(JSON.parse(fileText), null, indent));

  expect(snapshot.entries).toEqual(entries);
});

test('rejects a file with an invalid entry', () =>
  expectCode(decodeText(fileText.replace('"entry-2"', '"../entry"')), 'unreadable'));

test('rejects a file without its last line', () =>
  expectCode(decodeText(fileText.slice(0, -2)), 'unreadable'));

test('passes no records of a newer format to onRecords', async () => {
  const { decoder, onRecords } = createDecoder();
  const newerFile = Buffer.from(fileText.replace('"format":1', '"format":2'));

  await expect(decoder.finish(newerFile)).rejects.toThrow(NewerFormatError);
  expect(onRecords).not.toHaveBeenCalled();
});

test('does not report an error from onRecords as an unreadable file', async () => {
  const { decoder, onRecords } = createDecoder();
  const storeError = new Error('No space left on device');
  onRecords.mockRejectedValue(storeError);

  await expect(decoder.finish(fileBytes)).rejects.toBe(storeError);
});
