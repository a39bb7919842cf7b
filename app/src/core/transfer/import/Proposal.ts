import { isClip, type Entry } from '../../diary/records';
import type { SessionContext } from '../../SessionContext';
import type { Pace } from '../Pace';
import { findTwins } from './findTwins';
import { isEmptyPlan, missingPlan } from './importPlan';
import { previewOf, type Preview } from './preview';
import type { Answers, Incoming, Reading } from './Reading';

/** What importing a file would change in this diary. */
export interface Proposal extends Preview, Pick<Reading, 'head'> {
  fresh: Incoming[];
  /** The rest, each with the entry that it already is. */
  twins: ReadonlyMap<Incoming, Entry>;
  /** Twins whose video is in the file, and neither on this phone nor in the backup. */
  mended: Incoming[];
  addsToPlan: boolean;
}

export async function propose(
  reading: Reading,
  answers: Answers,
  { diary, clipFiles }: SessionContext,
  pace: Pace,
): Promise<Proposal> {
  const { head } = reading;
  const preview = await previewOf(reading, answers, pace.part(0, 0.6));
  await diary.replica.loading;
  const twins = await findTwins(preview.entries, diary, pace.part(0.6, 1));
  const lacksVideo = (entry: Entry | undefined): boolean =>
    entry !== undefined &&
    !(isClip(entry) && (clipFiles.hasVideo(entry) || entry.remote === 'stored'));
  return {
    ...preview,
    head,
    twins,
    fresh: preview.entries.filter((row) => !twins.has(row)),
    mended: preview.entries.filter((row) => row.video && lacksVideo(twins.get(row))),
    addsToPlan: head !== undefined && !isEmptyPlan(missingPlan(head, diary, new Map())),
  };
}
