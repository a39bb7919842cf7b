import type { Diary } from '../../diary/Diary';
import type { Snapshot } from '../../diary/records';
import { planKinds, type FileHead } from '../diaryFile';

type Plan = Pick<FileHead, (typeof planKinds)[number] | 'messageClipId'>;

/**
 * The parts of an export's crisis plan and appointment notes that this diary lacks. Nothing here is
 * replaced. `clipIds` gives the id that each of the export's clips has in this diary.
 */
export function missingPlan(
  head: FileHead,
  diary: Diary,
  clipIds: ReadonlyMap<string | null, string>,
): Plan {
  const { tables } = diary.replica;
  const missing = <T>(theirs: T[], ours: NoInfer<T>[], ...fields: (keyof T)[]): T[] => {
    const keyOf = (item: T): string => JSON.stringify(fields.map((field) => item[field]));
    const here = new Set(ours.map(keyOf));
    return theirs.filter((item) => !here.has(keyOf(item)));
  };
  const extracts = head.extracts.flatMap((extract) => {
    const clipId = clipIds.get(extract.clipId);
    return clipId === undefined ? [] : { ...extract, clipId };
  });
  const hasMessage = diary.clip(diary.preferences.messageClipId ?? '') !== undefined;
  return {
    crisisNotes: missing(head.crisisNotes, tables.crisisNotes.all, 'text'),
    crisisContacts: missing(head.crisisContacts, tables.crisisContacts.all, 'label', 'phoneText'),
    points: missing(head.points, tables.points.all, 'text'),
    extracts: missing(extracts, tables.extracts.all, 'clipId'),
    appointments: missing(head.appointments, tables.appointments.all, 'day', 'createdAt'),
    messageClipId: hasMessage ? null : (clipIds.get(head.messageClipId) ?? null),
  };
}

export const isEmptyPlan = (plan: Plan): boolean =>
  planKinds.every((kind) => plan[kind].length === 0);

/** The records' ids begin with the import's, which is how undoing it finds them. */
export function addPlan(plan: Plan, diary: Diary, importId: string): void {
  const records = planKinds.map((kind) => [
    kind,
    plan[kind].map((item, index) => ({ ...item, id: `${importId}-${kind}-${index}` })),
  ]);
  diary.replica.add(Object.fromEntries(records) as Snapshot);
  if (plan.messageClipId !== null) diary.setPreferences({ messageClipId: plan.messageClipId });
}

/** What the import added to the plan, but for what the user has since made their own by changing it. */
export const importedPlanIds = (diary: Diary, importId: string): string[] =>
  planKinds.flatMap((kind) =>
    diary.replica.tables[kind].all.flatMap(({ id, stamps }) =>
      id.startsWith(importId) && !stamps ? id : [],
    ),
  );
