import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { kinds, schemas, type Entry, type Kind, type Snapshot } from '../diary/records';
import { inRanges, inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import { MediaError } from '../ports/MediaStore';

const FORMAT = 1;
const RECORDS_AT_A_TIME = 200;

/** The end of the first line, and the last line. Each line between them holds one month of entries. */
export const ENTRIES_START = ',"entries":[';
export const ENTRIES_END = ']}';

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

  const { entries = [], ...otherLists } = snapshot;
  write(`{${unbracketed({ format: FORMAT, ...unknown })}`);
  for (const [kind, records] of Object.entries(otherLists)) {
    write(`,"${kind}":[`);
    await inRanges(records.length, RECORDS_AT_A_TIME, clock, (start, end) =>
      write((start > 0 ? ',' : '') + unbracketed(records.slice(start, end))),
    );
    write(']');
  }
  write(`${ENTRIES_START}\n`);
  await inSlices(groupByMonth(entries).entries(), clock, ([index, month]) =>
    write(`${index > 0 ? ',' : ''}${unbracketed(month)}\n`),
  );
  write(ENTRIES_END);
  return concatBytes(...pieces);
}

function groupByMonth(entries: readonly Entry[]): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const month = entry.day.slice(0, 7);
    const group = groups.get(month);
    if (group) group.push(entry);
    else groups.set(month, [entry]);
  }
  return [...groups.values()];
}

/** Rejects unless every record is valid, so that a file we only half understand is never overwritten. */
export async function parseMeta(json: string, clock: Clock): Promise<MetaFile> {
  try {
    const { format, ...unknown } = envelope.parse(JSON.parse(json));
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

/** Parses one of the lines between `ENTRIES_START` and `ENTRIES_END`. Rejects as `parseMeta` does. */
export async function parseEntryLine(line: string, clock: Clock): Promise<readonly Entry[]> {
  const json = `{"format":${FORMAT}${ENTRIES_START}${line.replace(/^,/, '')}${ENTRIES_END}`;
  return (await parseMeta(json, clock)).snapshot.entries ?? [];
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
