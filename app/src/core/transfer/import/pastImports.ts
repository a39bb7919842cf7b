import type { Diary } from '../../diary/Diary';
import type { Entry, RecordOf } from '../../diary/records';
import { compareText } from '../../diary/text';
import type { Pace } from '../Pace';
import { importedPlanIds } from './importPlan';

/** Each deletion rewrites the tombstones and the store's file, so they are few and large. */
const ENTRIES_AT_A_TIME = 5000;

/** An import, with what is left of it in the diary. */
export type PastImport = RecordOf<'imports'> & { entries: Entry[]; planIds: string[] };

/** Newest first. */
export function pastImports(diary: Diary): PastImport[] {
  const byId = new Map<string | undefined, PastImport>(
    diary.replica.tables.imports.all.map((record) => [
      record.id,
      { ...record, entries: [], planIds: importedPlanIds(diary, record.id) },
    ]),
  );
  for (const entry of diary.entries) byId.get(entry.importId)?.entries.push(entry);
  return [...byId.values()].sort((a, b) => compareText(b.createdAt, a.createdAt));
}

/** The import's own record goes last, so that an undo which breaks off can be taken up again. */
export async function undoImport(past: PastImport, diary: Diary, pace: Pace): Promise<void> {
  const { replica, tags } = diary;
  const tagIds = new Set<string>();
  for (let start = 0; start < past.entries.length; start += ENTRIES_AT_A_TIME) {
    const some = past.entries.slice(start, start + ENTRIES_AT_A_TIME);
    for (const entry of some) for (const id of entry.tagIds) tagIds.add(id);
    diary.delete(some.map(({ id }) => id));
    pace.report((start + some.length) / past.entries.length);
    await pace.rest();
  }

  const broughtIn = tags
    .of({ tagIds: [...tagIds] })
    .filter(({ id, createdAt }) => createdAt >= past.createdAt && !tags.uses.has(id));
  replica.editEach(
    'tags',
    broughtIn.map(({ id }) => id),
    () => ({ name: '' }),
  );
  replica.delete([...past.planIds, past.id]);
}
