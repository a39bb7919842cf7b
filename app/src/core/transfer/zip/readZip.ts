import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import type { ByteSource } from '../../ports/ByteSource';
import { contentOf, type Content } from '../Content';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';

// No ZIP library that we tried can seek, read ZIP64 and run on Hermes: see docs/import-export.md.
// So the directory is read here, at the offsets of PKWARE's APPNOTE 4.3, and fflate inflates.

const END = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const DIRECTORY_ENTRY = 0x02014b50;
const SEE_ZIP64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];

const LARGEST_DIRECTORY = 50e6;
const GREATEST_EXPANSION = 500;
/** Deflate expands up to a thousandfold, so this bounds what one step can produce. */
const INFLATE_STEP = 8 * 1024;

export interface ZipMember {
  readonly size: number;
  /** Rejects unless the bytes have the size and the checksum that the directory gives. */
  content(pace: Pace): Content;
}

interface Listing {
  encrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

const damaged = (): Refusal =>
  new Refusal('This ZIP is damaged or incomplete. Copy or export it again.');

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;

/** The members, by path. Only the directory is read until one of them is asked for. */
export async function readZip(zip: ByteSource, pace: Pace): Promise<Map<string, ZipMember>> {
  const members = new Map<string, ZipMember>();
  let expanded = 0;
  try {
    const directory = await readDirectory(zip);
    const view = viewOf(directory);
    for (let at = 0; at < directory.length; await pace.rest()) {
      const extraAt = at + 46 + u16(view, at + 28);
      const listing = listingAt(view, at, extraAt);
      members.set(strFromU8(directory.subarray(at + 46, extraAt)).replace(/\\/g, '/'), {
        size: listing.size,
        content: (itsPace) => checked(listing, unpacked(zip, listing, itsPace)),
      });
      expanded += listing.size;
      at = extraAt + u16(view, at + 30) + u16(view, at + 32);
    }
  } catch (error) {
    throw error instanceof RangeError ? damaged() : error;
  }
  if (expanded > zip.size * GREATEST_EXPANSION) {
    throw new Refusal(
      `This ZIP expands to over ${GREATEST_EXPANSION} times its size, as no diary does, so it was not opened.`,
    );
  }
  return members;
}

async function readDirectory(zip: ByteSource): Promise<Uint8Array> {
  const tailLength = Math.min(zip.size, 20 + 22 + 0xffff);
  const tail = viewOf(await zip.read(zip.size - tailLength, tailLength));
  let end = tailLength - 22;
  while (u32(tail, end) !== END) end--;

  let [size, offset] = [u32(tail, end + 12), u32(tail, end + 16)];
  if (end >= 20 && u32(tail, end - 20) === ZIP64_LOCATOR) {
    const end64 = viewOf(await partOf(zip, u64(tail, end - 12), 56).read(0, 56));
    [size, offset] = [u64(end64, 40), u64(end64, 48)];
  }
  if (size > LARGEST_DIRECTORY) throw damaged();
  return partOf(zip, offset, size).read(0, size);
}

function listingAt(view: DataView, at: number, extraAt: number): Listing {
  if (u32(view, at) !== DIRECTORY_ENTRY) throw damaged();
  // Values that do not fit 32 bits follow one another in extra field 1, in the order asked for below.
  let widened = 0;
  const wide = (value: number): number => {
    if (value !== SEE_ZIP64) return value;
    while (u16(view, extraAt) !== 1) extraAt += 4 + u16(view, extraAt + 2);
    return u64(view, extraAt + 4 + 8 * widened++);
  };
  return {
    encrypted: (u16(view, at + 8) & 1) === 1,
    method: u16(view, at + 10),
    crc: u32(view, at + 16),
    size: wide(u32(view, at + 24)),
    packedSize: wide(u32(view, at + 20)),
    offset: wide(u32(view, at + 42)),
  };
}

function partOf(zip: ByteSource, start: number, size: number): ByteSource {
  if (start + size > zip.size) throw damaged();
  return { size, read: (offset, length) => zip.read(start + offset, length) };
}

const unpacked =
  (zip: ByteSource, { encrypted, method, offset, packedSize }: Listing, pace: Pace): Content =>
  async (append) => {
    if (encrypted || (method !== STORED && method !== DEFLATED)) {
      throw new Refusal(
        'This ZIP has a password or an unusual compression. Use the file as it was exported.',
      );
    }
    const header = viewOf(await partOf(zip, offset, 30).read(0, 30));
    const start = offset + 30 + u16(header, 26) + u16(header, 28);
    const packed = contentOf(partOf(zip, start, packedSize), pace);
    await (method === STORED ? packed : inflated(packed, pace))(append);
  };

const inflated =
  (packed: Content, pace: Pace): Content =>
  (append) => {
    const output: Uint8Array[] = [];
    const inflate = new Inflate((bytes) => output.push(bytes));
    return packed(async (piece) => {
      for (let at = 0; at < piece.length; at += INFLATE_STEP) {
        try {
          inflate.push(piece.subarray(at, at + INFLATE_STEP));
        } catch {
          throw damaged();
        }
        for (const bytes of output.splice(0)) await append(bytes);
        await pace.rest();
      }
    });
  };

const checked =
  (listing: Listing, content: Content): Content =>
  async (append) => {
    let [size, crc] = [0, 0];
    await content((bytes) => {
      size += bytes.length;
      if (size > listing.size) throw damaged();
      crc = CRC32.buf(bytes, crc);
      return append(bytes);
    });
    if (size !== listing.size || crc >>> 0 !== listing.crc) throw damaged();
  };
