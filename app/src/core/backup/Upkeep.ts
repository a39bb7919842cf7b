import { thumbnailPath } from '@diary/protocol';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { isClip, type Clip } from '../diary/records';
import type { BackupContext } from './BackupContext';
import type { Downloads } from './Downloads';
import { getRemoteStateFromError, problemOf, type Problem } from './problems';
import { uploadThumbnail } from './UploadQueue';

export type Chore = 'check' | 'free';

export interface Outcome {
  chore: Chore;
  /** Clips that were read back whole. */
  sound: number;
  /** Clips that were not, and will be uploaded again from this phone. */
  repairing: number;
  /** Clips that no phone has uploaded yet. */
  notUploadedCount: number;
  freedBytes: number;
  /** Why it ended early. */
  problem: Problem | null;
}

/** "Check my backup" and "Free up space". Both read each clip back from the server, to the last byte. */
export class Upkeep {
  running: { chore: Chore; fraction: number } | null = null;
  outcome: Outcome | null = null;
  private job = new AbortController();

  constructor(
    private readonly context: BackupContext,
    private readonly downloads: Downloads,
    private readonly checkRecords: () => Promise<void>,
  ) {
    makeObservable(this, { running: observableRef, outcome: observableRef });
    context.signal.addEventListener('abort', () => this.stop());
  }

  /** Clips whose copy here is only a cache. */
  get removable(): Clip[] {
    return this.clips.filter((clip) => this.isRemovable(clip));
  }

  /** Clips whose video neither the server nor this phone has. */
  get gone(): Clip[] {
    return this.clips.filter(
      (clip) => clip.remote && clip.remote !== 'stored' && !this.context.clipFiles.hasVideo(clip),
    );
  }

  async run(chore: Chore): Promise<void> {
    if (this.running) return;
    const { clipFiles, diary, ports } = this.context;
    const { signal } = (this.job = new AbortController());
    const outcome: Outcome = {
      chore,
      sound: 0,
      repairing: 0,
      notUploadedCount: 0,
      freedBytes: 0,
      problem: null,
    };
    const report = (fraction: number): void =>
      void runInAction(() => (this.running = { chore, fraction }));
    const letSleep = ports.display.keepAwake();
    try {
      report(0);
      await this.checkRecords();
      outcome.notUploadedCount = this.clips.filter(({ remote }) => !remote).length;
      const clips =
        chore === 'free' ? this.removable.reverse() : this.clips.filter(({ remote }) => remote);
      for (const [index, clip] of clips.entries()) {
        const size = await this.readBack(clip, signal, (part) =>
          report((index + part) / clips.length),
        );
        const current = diary.clip(clip.id);
        if (size !== null) outcome.sound++;
        else if (clipFiles.hasVideo(clip)) outcome.repairing++;
        if (chore === 'free' && size !== null && current && this.isRemovable(current)) {
          await clipFiles.removeVideo(clip);
          outcome.freedBytes += size;
        }
      }
    } catch (error) {
      outcome.problem = problemOf(error);
    }
    letSleep();
    runInAction(() => {
      this.running = null;
      this.outcome = outcome;
    });
  }

  stop(): void {
    this.job.abort();
  }

  private get clips(): Clip[] {
    return this.context.diary.entries.filter(isClip);
  }

  private isRemovable(clip: Clip): boolean {
    const { clipFiles, diary } = this.context;
    return (
      clip.remote === 'stored' &&
      clipFiles.hasVideo(clip) &&
      clip.id !== diary.preferences.messageClipId &&
      !diary.replica.tables.extracts.all.some(({ clipId }) => clipId === clip.id)
    );
  }

  /** Returns the remote video's size in bytes, or null if it is missing or corrupt. */
  private async readBack(
    clip: Clip,
    signal: AbortSignal,
    report: (fraction: number) => void,
  ): Promise<number | null> {
    await this.repairThumbnail(clip, signal);
    return this.downloads
      .streamVideo(clip, async () => {}, signal, report)
      .catch((error: unknown) => {
        if (getRemoteStateFromError(error)) return null;
        throw error;
      });
  }

  private async repairThumbnail(clip: Clip, signal: AbortSignal): Promise<void> {
    const { media, owner } = this.context;
    const file = await media
      .read(thumbnailPath(owner.userId, clip.id), null, signal)
      .catch(() => 'absent');
    if (file === 'absent') await uploadThumbnail(this.context, clip, signal);
  }
}
