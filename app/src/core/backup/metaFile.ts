import { z } from 'zod';
import { kinds, schemas, type Kind, type Snapshot } from '../diary/records';
import { inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import { MediaError } from '../ports/MediaStore';

const FORMAT = 1;

/** What `meta.json` and `meta.recent.json` hold. */
export interface MetaFile {
  snapshot: Snapshot;
  /** Keys that a later version of the app wrote, which go back as they came. */
  unknown: Record<string, unknown>;
}

export class NewerFormatError extends Error {}

const envelope = z.looseObject({ format: z.int() });

export function encodeMeta({ snapshot, unknown }: MetaFile): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ format: FORMAT, ...unknown, ...snapshot }));
}

/** Rejects unless every record is valid, so that a file we only half understand is never overwritten. */
export async function decodeMeta(bytes: Uint8Array, clock: Clock): Promise<MetaFile> {
  try {
    const { format, ...unknown } = envelope.parse(JSON.parse(new TextDecoder().decode(bytes)));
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

const looseSchemas = Object.fromEntries<z.ZodType>(
  kinds.map((kind) => [kind, schemas[kind].loose()]),
) as Record<Kind, z.ZodType>;

/** An entry with no day of its own takes the UTC date. */
const entrySchema = z.preprocess(
  (entry: { day?: string; createdAt: string }) =>
    entry.day ? entry : { ...entry, day: entry.createdAt.slice(0, 10) },
  looseSchemas.entries,
);
