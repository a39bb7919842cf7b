import { action, makeObservable, observableRef } from 'mobx';
import { problemOf, type Problem } from '../backup/problems';
import type { Clip } from '../diary/records';
import type { SessionContext } from '../SessionContext';

/** Brings clips onto the phone before they are shown, as a consulting room may have no signal. */
export class Preparation {
  /** Why the last run left a clip behind. */
  problem: Problem | null = null;
  private batch: readonly Clip[] = [];

  constructor(private readonly context: Pick<SessionContext, 'backup' | 'clipFiles'>) {
    makeObservable<this, 'batch' | 'enter'>(this, {
      problem: observableRef,
      batch: observableRef,
      enter: action,
    });
  }

  /** Null when nothing is being downloaded. */
  get fraction(): number | null {
    const { backup, clipFiles } = this.context;
    let [done, total] = [0, 0];
    for (const clip of this.batch) {
      const arrived = clipFiles.hasVideo(clip) ? 1 : (backup.downloads.fractionOf(clip) ?? 0);
      done += arrived * clip.durationSec;
      total += clip.durationSec;
    }
    return total > 0 ? done / total : null;
  }

  missing(clips: readonly Clip[]): Clip[] {
    return clips.filter((clip) => !this.context.clipFiles.hasVideo(clip));
  }

  /** True once all are here. One that fails does not hold up the rest. */
  async run(clips: readonly Clip[]): Promise<boolean> {
    const { backup } = this.context;
    const batch = this.missing(clips);
    let problem: Problem | null = null;
    this.enter(batch, null);
    for (const clip of batch) {
      if (!backup.reachable) problem = 'network';
      else await backup.downloads.keep(clip).catch((error) => (problem = problemOf(error)));
      if (this.batch !== batch) return false;
    }
    this.enter([], problem);
    return problem === null;
  }

  /** The clip that is on its way still arrives. */
  cancel(): void {
    this.enter([], null);
  }

  private enter(batch: readonly Clip[], problem: Problem | null): void {
    this.batch = batch;
    this.problem = problem;
  }
}
