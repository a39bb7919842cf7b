import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { kinds, schemas, type Kind, type Snapshot } from '../diary/records';
import { inRanges, inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import { MediaError } from '../ports/MediaStore';

const FORMAT = 1;
const RECORDS_AT_A_TIME = 200;
const BYTES_AT_A_TIME = 65_536;

/** What `meta.json` and `meta.recent.json` hold. */
export interface MetaFile {
  snapshot: Snapshot;
  /** Keys that a later version of the app wrote, which go back as they came. */
  unknown: Record<string, unknown>;
}

export class NewerFormatError extends Error {}

const envelope = z.looseObject({ format: z.int() });

export async function encodeMeta(
  { snapshot, unknown }: MetaFile,
  clock: Clock,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const pieces: Uint8Array[] = [];
  const write = (text: string): void => void pieces.push(encoder.encode(text));
  const unbracketed = (value: object): string => JSON.stringify(value).slice(1, -1);

  write(`{${unbracketed({ format: FORMAT, ...unknown })}`);
  for (const [kind, records] of Object.entries(snapshot)) {
    write(`,"${kind}":[`);
    await inRanges(records.length, RECORDS_AT_A_TIME, clock, (start, end) =>
      write((start > 0 ? ',' : '') + unbracketed(records.slice(start, end))),
    );
    write(']');
  }
  write('}');
  return concatBytes(...pieces);
}

/** Rejects unless every record is valid, so that a file we only half understand is never overwritten. */
export async function decodeMeta(bytes: Uint8Array, clock: Clock): Promise<MetaFile> {
  try {
    const { format, ...unknown } = envelope.parse(JSON.parse(await textOf(bytes, clock)));
    if (format > FORMAT) throw new NewerFormatError();

    const snapshot: Partial<Record<Kind, unknown[]>> = {};
    for (const kind of kinds) {
      const schema = kind === 'entries' ? entrySchema : looseSchemas[kind];
      const records: unknown[] = (snapshot[kind] = []);
      await inSlices((unknown[kind] ?? []) as unknown[], clock, (record) =>
        records.push(schema.parse(record)),
      );
      delete unknown[kind];
    }
    return { snapshot: snapshot as Snapshot, unknown };
  } catch (error) {
    throw error instanceof NewerFormatError ? error : new MediaError('unreadable');
  }
}

/** A phone's decoder is written in JavaScript, and takes several times as long as parsing does. */
async function textOf(bytes: Uint8Array, clock: Clock): Promise<string> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  await inRanges(bytes.length, BYTES_AT_A_TIME, clock, (start, end) =>
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length })),
  );
  return pieces.join('');
}

const looseSchemas = Object.fromEntries<z.ZodType>(
  kinds.map((kind) => [kind, schemas[kind].loose()]),
) as Record<Kind, z.ZodType>;

/** An entry with no day of its own takes the UTC date. */
const entrySchema = z.preprocess(
  (entry: { day?: string; createdAt: string }) =>
    entry.day ? entry : { ...entry, day: entry.createdAt.slice(0, 10) },
  looseSchemas.entries,
);
