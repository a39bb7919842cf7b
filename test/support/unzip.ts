import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';

/** A ZIP's members by path, read with a library that the app does not use. */
export async function unzip(bytes: Uint8Array) {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
  const members: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry()) {
    const content = await buffer(await zip.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`Wrong checksum: ${entry.fileName}`);
    members[entry.fileName] = content;
  }
  return members;
}
