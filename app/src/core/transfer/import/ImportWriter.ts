import type { NewEntry } from '../../diary/Diary';
import type { SessionContext } from '../../SessionContext';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';
import { requireSpace } from '../requireSpace';
import { addPlan, missingPlan } from './importPlan';
import type { Proposal } from './Proposal';
import type { Incoming } from './Reading';

const ENTRIES_AT_A_TIME = 1000;
/** Roughly what a record takes in the store. It also weighs records against videos, for progress. */
const BYTES_PER_ENTRY = 1000;

/**
 * Writes one import. After a kill or a failure at any point, what is in can be undone, and importing
 * the file again adds exactly the rest.
 */
export class ImportWriter {
  /** Entries whose video failed its checksum. They went in without it. */
  readonly damaged: Incoming[] = [];
  private readonly importId: string;
  /** By the id that it had in the export. */
  private readonly idsHere = new Map<string | null, string>();

  constructor(
    private readonly context: SessionContext,
    private readonly proposal: Proposal,
  ) {
    this.importId = context.diary.replica.newId();
    for (const [{ formerId }, { id }] of proposal.twins)
      if (formerId !== undefined) this.idsHere.set(formerId, id);
  }

  async write(fileName: string, pace: Pace): Promise<void> {
    const { diary, ports } = this.context;
    const { fresh, mended, addsToPlan, head } = this.proposal;
    const checkIns = fresh.filter(({ video }) => !video);
    const clips = [...mended, ...fresh.filter(({ video }) => video)];
    const bytesOf = (row: Incoming): number => BYTES_PER_ENTRY + (row.video?.member.size ?? 0);
    let done = checkIns.length * BYTES_PER_ENTRY;
    const total = clips.reduce((sum, clip) => sum + bytesOf(clip), done);
    await requireSpace(ports.files, total);

    if (fresh.length > 0 || addsToPlan) {
      const createdAt = diary.replica.now();
      diary.replica.add({ imports: [{ id: this.importId, fileName, createdAt }] });
    }
    this.addTags();
    for (let start = 0; start < checkIns.length; start += ENTRIES_AT_A_TIME) {
      const some = checkIns.slice(start, start + ENTRIES_AT_A_TIME);
      diary.addAll(some.map((row) => this.entryOf(row)));
      pace.report(((start + some.length) * BYTES_PER_ENTRY) / total);
      await pace.rest();
    }
    for (const clip of clips) {
      await this.addClip(clip, pace.part(done / total, (done += bytesOf(clip)) / total));
      await pace.rest();
    }
    const clipIds = new Map([...this.idsHere].filter(([, id]) => diary.clip(id)));
    if (head) addPlan(missingPlan(head, diary, clipIds), diary, this.importId);
  }

  /** Tags that are new here keep the colours that they had. */
  private addTags(): void {
    const { tags, replica } = this.context.diary;
    const { head, fresh } = this.proposal;
    if (!head) return;
    const used = new Set(fresh.flatMap(({ tagNames }) => tagNames));
    replica.add({
      tags: head.tags
        .filter(({ name }) => used.has(name) && !tags.named(name))
        .map((tag) => ({ ...tag, id: replica.newId(), createdAt: replica.now() })),
    });
  }

  private async addClip(row: Incoming, pace: Pace): Promise<void> {
    if (!row.video) return;
    const { diary, clipFiles } = this.context;
    const { member, ...footage } = row.video;
    const { createdAt, utcOffsetMin, exerciseId = null, promptIndex = null } = row;
    const mending = { ...footage, createdAt, utcOffsetMin, exerciseId, promptIndex };
    const twin = this.proposal.twins.get(row);
    const clip = { id: twin?.id ?? diary.replica.newId(), ...footage };
    try {
      await clipFiles.writeVideo(clip, async (append) => {
        await member.content(pace)(append);
        // The record goes in an instant before the file appears. A kill between them leaves a clip that
        // the next import mends, where the other order would leave a draft, and then a double.
        if (twin) diary.replica.edit('entries', twin.id, mending);
        else diary.add({ ...this.entryOf(row), ...clip });
      });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.damaged.push(row);
      if (!twin) diary.add(this.entryOf(row));
      return;
    }
    this.idsHere.set(row.formerId ?? clip.id, clip.id);
    await clipFiles.makeThumbnail(clip);
  }

  private entryOf(row: Incoming): NewEntry {
    if (row.mood === null) throw new Error('A question about moods is unanswered');
    return { ...row, mood: row.mood, importId: this.importId };
  }
}
