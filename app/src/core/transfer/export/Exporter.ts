import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import { isWithin, today, type DayRange } from '../../diary/days';
import type { Entry } from '../../diary/records';
import type { SessionContext } from '../../SessionContext';
import { Job } from '../Job';
import { Archive, type LeftOut } from './Archive';
import { describeDiary } from './describeDiary';
import { diaryJson } from './diaryJson';
import { documentContent } from './document';

/** The share sheet can close before the app that was chosen has read the file. */
const READING_TIME_MS = 2 * 60_000;

export const INCOMPLETE_RESTORE_WARNING =
  'Your diary has not been restored to this phone yet, so some may be missing.';

export interface Exported {
  name: string;
  size: number;
  leftOut: LeftOut[];
}

/** "Export everything" and "Export metadata". Both ask for the app lock first. */
export class Exporter {
  readonly job: Job;
  /** Null is all time. */
  range: DayRange | null = null;
  /** The ZIP that waits in the scratch folder to be saved. */
  ready: Exported | null = null;
  private cancelRemoval = (): void => {};

  constructor(
    private readonly context: SessionContext,
    private readonly lock: { confirm(reason: string): Promise<boolean> },
  ) {
    this.job = new Job(context);
    makeObservable(this, {
      range: observableRef,
      ready: observableRef,
      entries: computed,
      setRange: action,
      discard: action,
    });
  }

  get entries(): readonly Entry[] {
    const { range, context } = this;
    return context.diary.entries.filter(({ day }) => !range || isWithin(day, range));
  }

  setRange(range: DayRange | null): void {
    this.range = range;
    this.job.clearFailure();
  }

  async exportEverything(): Promise<void> {
    if (!(await this.lock.confirm('Export your diary'))) return;
    const { diary, ports } = this.context;
    await this.job.run('Making your export', async (pace) => {
      await diary.replica.loading;
      const days = [this.range?.from, this.range?.to ?? today(ports.clock)].filter(Boolean);
      const name = `video-diary-${days.join('-to-')}.zip`;
      const archive = new Archive(this.context, this.entries);
      await archive.write(name, pace);
      const { size } = await ports.files.scratch.open(name);
      runInAction(() => (this.ready = { name, size, leftOut: archive.leftOut }));
      if (pace.signal.aborted) await this.discard();
    });
  }

  async save(): Promise<void> {
    if (this.ready) await this.share(this.ready.name, 'application/zip');
  }

  /** Stops what is running, and removes what it made. A failure leaves that to the next launch. */
  async discard(): Promise<void> {
    const { ready } = this;
    this.job.stop();
    this.ready = null;
    if (ready) await this.remove(ready.name);
  }

  /** Hands the JSON alone to the share sheet. */
  async exportMetadata(): Promise<void> {
    if (!(await this.lock.confirm('Export your diary'))) return;
    const { backup, diary, notices, ports } = this.context;
    if (!backup.restored) notices.problem(INCOMPLETE_RESTORE_WARNING);
    await this.job.run('Gathering your entries', async (pace) => {
      await diary.replica.loading;
      const name = `video-diary-${today(ports.clock)}.json`;
      const description = await describeDiary(diary, diary.entries, new Map(), pace.part(0, 0.5));
      const json = documentContent(diaryJson(description), pace.part(0.5, 1));
      await ports.files.scratch.write(name, json);
      this.cancelRemoval();
      await this.share(name, 'application/json');
      this.cancelRemoval = ports.clock.after(READING_TIME_MS, () => void this.remove(name));
    });
  }

  private share(name: string, mimeType: string): Promise<void> {
    const { ports, notices } = this.context;
    return ports.documents
      .share(ports.files.scratch.uri(name), mimeType)
      .catch(() => notices.problem('The file could not be handed over. Try again.'));
  }

  private remove(name: string): Promise<void> {
    return this.context.ports.files.scratch.remove(name).catch(() => {});
  }
}
