import { base64 } from '@scure/base';
import { z } from 'zod';
import { momentAt, momentOn, type Moment } from '../../diary/days';
import { moods } from '../../diary/mood';
import type { Clock } from '../../ports/Clock';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';
import { calendarDay } from './calendarDay';
import { requireRowCount } from './importLimits';
import { plainText } from './plainText';
import { noQuestions, type Incoming, type Reading, type Skipped } from './Reading';
import { textOf } from './textOf';

const DECODE_STEP = 16 * 1024;

/** Parsing drops everything else, such as the PIN, which Daylio stores in the clear. */
const backupSchema = z.object({
  customMoods: z.array(
    z.object({ id: z.number(), mood_group_id: z.number(), custom_name: z.string().nullish() }),
  ),
  tags: z.array(z.object({ id: z.number(), name: z.string() })).default([]),
  dayEntries: z.array(z.unknown()),
});

const entrySchema = z.object({
  year: z.int(),
  /** From 0. */
  month: z.int(),
  day: z.int(),
  /** Both are -1 in old entries. */
  hour: z.int().max(23).default(-1),
  minute: z.int().max(59).default(-1),
  datetime: z.number().min(0).max(1e14).nullish(),
  timeZoneOffset: z.number().min(-864e5).max(864e5).nullish(),
  mood: z.number(),
  note_title: z.string().nullish(),
  note: z.string().nullish(),
  tags: z.array(z.number()).nullish(),
});

/** `encoded` is the archive's `backup.daylio`: JSON, in base64. */
export async function readDaylioBackup(encoded: string, pace: Pace): Promise<Reading> {
  const { customMoods, tags, dayEntries } = await decode(encoded, pace).catch(() => {
    throw new Refusal('This Daylio backup is damaged. Make a new one, or use Daylio’s CSV export.');
  });
  requireRowCount(dayEntries.length);
  // Daylio's groups run from 1, the best.
  const moodOf = new Map(customMoods.map((mood) => [mood.id, moods[5 - mood.mood_group_id]]));
  // Daylio's own moods have no name here, and Android writes a missing string as "null".
  const moodNames = new Map(
    customMoods.map(({ id, custom_name: name }) => [id, name === 'null' ? '' : name?.trim()]),
  );
  const tagNameOf = new Map(tags.map(({ id, name }) => [id, name]));

  const read = (raw: unknown, index: number): Incoming | Skipped => {
    const skip = (reason: string): Skipped => ({ where: `Entry ${index + 1}`, reason });
    const { data: entry } = entrySchema.safeParse(raw);
    if (!entry) return skip('It is not in the form that Daylio writes.');
    const moment = momentOf(entry, pace.clock);
    if (!moment) return skip('Its date is not in the calendar.');
    const mood = moodOf.get(entry.mood);
    if (!mood) return skip(`Its mood, on ${moment.day}, is not among the backup’s moods.`);
    const baseNote = plainText(entry.note ?? '');
    const moodName = moodNames.get(entry.mood);
    return {
      ...moment,
      mood,
      title: entry.note_title ?? '',
      note: moodName ? `${baseNote}\n\nmood: ${moodName}`.trim() : baseNote,
      baseNote,
      tagNames: entry.tags?.flatMap((id) => tagNameOf.get(id) ?? []) ?? [],
      private: false,
    };
  };
  return {
    kind: 'Daylio backup',
    questions: noQuestions,
    rows: dayEntries.map((raw, index) => () => read(raw, index)),
    remarks: ['Photos, voice memos, scales and goals stay in Daylio.'],
  };
}

async function decode(encoded: string, pace: Pace): Promise<z.infer<typeof backupSchema>> {
  const json = await textOf(async (append) => {
    let waiting = '';
    for (let at = 0; at < encoded.length; at += DECODE_STEP) {
      waiting += encoded.slice(at, at + DECODE_STEP).replace(/\s/g, '');
      const whole = waiting.length - (waiting.length % 4);
      await append(base64.decode(waiting.slice(0, whole)));
      waiting = waiting.slice(whole);
      pace.report(at / encoded.length);
      await pace.rest();
    }
  });
  return backupSchema.parse(JSON.parse(json));
}

function momentOf(entry: z.infer<typeof entrySchema>, clock: Clock): Moment | null {
  const { hour, minute, datetime, timeZoneOffset } = entry;
  const day = calendarDay(entry.year, entry.month + 1, entry.day);
  if (day === null) return null;
  const zone =
    typeof timeZoneOffset === 'number' ? { utcOffsetMin: () => timeZoneOffset / 60_000 } : clock;
  if (hour >= 0 && minute >= 0) return momentOn(day, hour * 60 + minute, zone);
  const stamped = momentAt(datetime ?? 0, zone);
  return stamped.day === day ? stamped : momentOn(day, null, zone);
}
