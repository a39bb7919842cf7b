import { z } from 'zod';

// These schemas set no lengths: limits bind what is typed, and a merge or an import cuts nothing.

/** A clip's id names its files. */
const id = z.string().regex(/^[\w-]{1,64}$/);
const instant = z.iso.datetime();
const day = z.iso.date();

/** `stamps` says when each field was last edited. One that never was has none. */
const record = z.object({ id, stamps: z.record(z.string(), z.number()).optional() });

const entry = record.extend({
  createdAt: instant,
  /** The local date and zone when it was made, so that travel and clock changes move nothing. */
  day,
  utcOffsetMin: z.number().default(0),
  /** Only the day is known: a check-in for an earlier day, or a row imported without a time. */
  untimed: z.boolean().optional(),
  mood: z.literal([1, 2, 3, 4, 5]),
  title: z.string().default(''),
  note: z.string().default(''),
  /** Sorted, so that equal sets are equal arrays. */
  tagIds: z
    .array(id)
    .overwrite((ids) => [...new Set(ids)].sort())
    .default([]),
  private: z.boolean().default(false),
  /** Null for a check-in, which has no video. */
  durationSec: z.int().positive().nullable().default(null),
  exerciseId: z.string().nullable().default(null),
  promptIndex: z.int().nullable().default(null),
  /** MP4 when absent. */
  container: z.enum(['mp4', 'mov']).optional(),
  /** What a phone last saw of the video on the server. Absent until it has been uploaded. */
  remote: z.enum(['stored', 'missing', 'damaged']).optional(),
  importId: id.optional(),
});

const preferences = record.extend({
  recoveryCode: z.enum(['unoffered', 'later', 'saved']).default('unoffered'),
  /** Null follows the phone's region. */
  helpCountry: z.string().nullable().default(null),
  helpWhileLocked: z.boolean().default(false),
  messageClipId: id.nullable().default(null),
  /** What the appointment's summary covers. A null range is the time since the last one. */
  summary: z
    .object({
      range: z.object({ from: day.nullable(), to: day.nullable() }).nullable(),
      showsTags: z.boolean(),
    })
    .default({ range: null, showsTags: false }),
  /** Weekdays count from Monday as 0. */
  reminder: z
    .object({ on: z.boolean(), minuteOfDay: z.int(), weekdays: z.array(z.int()) })
    .default({ on: false, minuteOfDay: 20 * 60, weekdays: [0, 1, 2, 3, 4, 5, 6] }),
});

/** Each kind of record, under the name of its list in `meta.json`, in the order they are saved. */
export const schemas = {
  /** All that a deleted record leaves, for good, so that no other phone brings it back. */
  deleted: z.object({ id, deletedAt: instant }),
  /** A deleted tag keeps its record, with an empty name. */
  tags: record.extend({ name: z.string(), color: z.string(), createdAt: instant }),
  imports: record.extend({ fileName: z.string(), createdAt: instant }),
  entries: entry,
  /** Never edited: a new text replaces the ones its writer saw, so texts written apart both stay. */
  crisisNotes: record.extend({ text: z.string(), createdAt: instant }),
  crisisContacts: record.extend({ label: z.string(), phoneText: z.string(), createdAt: instant }),
  /** A clip, or part of one, for the next appointment. */
  extracts: record.extend({
    clipId: id,
    bounds: z.object({ startSec: z.number(), endSec: z.number() }).nullable(),
    position: z.number(),
  }),
  /** Things to say at the next appointment. */
  points: record.extend({ text: z.string(), position: z.number() }),
  /** Appointments that have taken place. */
  appointments: record.extend({ day, agreed: z.string(), createdAt: instant }),
  /** One record, whose id is `preferences`. */
  preferences,
};

export type Kind = keyof typeof schemas;
export const kinds = Object.keys(schemas) as Kind[];

export type RecordOf<K extends Kind> = Readonly<z.infer<(typeof schemas)[K]>> & Stamped;
export type Stamped = Readonly<z.infer<typeof record>>;

/** Some or all of a diary's records. */
export type Snapshot = { [K in Kind]?: readonly RecordOf<K>[] };

export type Entry = RecordOf<'entries'>;
export type Clip = Entry & { readonly durationSec: number };
export type Tag = RecordOf<'tags'>;
export type Preferences = RecordOf<'preferences'>;

export const isClip = (entry: Entry): entry is Clip => entry.durationSec !== null;

export const defaultPreferences: Preferences = preferences.parse({ id: 'preferences' });
