import { wallTime, type Moment } from '../../diary/days';
import type { Diary } from '../../diary/Diary';
import type { Entry, Tag } from '../../diary/records';
import { fileHead, FORMAT, planKinds, VERSION, type FileEntry, type FileHead } from '../diaryFile';
import type { Pace } from '../Pace';

/** Where a clip's files are in the archive. */
export interface ClipPaths {
  video: string;
  thumbnail: string | null;
}

export type Described = FileEntry & Pick<ClipPaths, 'thumbnail'>;

/** What the JSON, the CSV and the page each say in their own way. Entries come newest first. */
export interface Description {
  head: FileHead;
  entries: Described[];
}

/** 08:15, or nothing when only the day is known. */
export const clockTime = (moment: Moment): string =>
  moment.untimed ? '' : new Date(wallTime(moment)).toISOString().slice(11, 16);

export async function describeDiary(
  diary: Diary,
  chosen: readonly Entry[],
  paths: ReadonlyMap<string, ClipPaths>,
  pace: Pace,
): Promise<Description> {
  const { replica } = diary;
  const usedTags = new Set<Tag>();
  const entries: Described[] = [];
  await pace.each(chosen, (entry) => {
    const tags = diary.tags.of(entry);
    for (const tag of tags) usedTags.add(tag);
    entries.push({
      id: entry.id,
      day: entry.day,
      createdAt: entry.createdAt,
      utcOffsetMin: entry.utcOffsetMin,
      untimed: entry.untimed ?? false,
      mood: entry.mood,
      title: entry.title,
      note: entry.note,
      tags: tags.map(({ name }) => name),
      private: entry.private,
      durationSec: entry.durationSec,
      exerciseId: entry.exerciseId,
      promptIndex: entry.promptIndex,
      video: paths.get(entry.id)?.video ?? null,
      thumbnail: paths.get(entry.id)?.thumbnail ?? null,
    });
  });

  // Parsing leaves only the documented fields.
  const head = fileHead.parse({
    format: FORMAT,
    version: VERSION,
    exportedAt: replica.now(),
    tags: [...usedTags],
    messageClipId: diary.preferences.messageClipId,
    ...Object.fromEntries(planKinds.map((kind) => [kind, replica.tables[kind].all])),
  });
  return { head, entries };
}
