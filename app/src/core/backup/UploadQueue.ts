import { thumbnailPath, videoPath } from '@diary/protocol';
import { action, computed, makeObservable, observable, reaction } from 'mobx';
import { isClip, type Clip, type Entry } from '../diary/records';
import { perPage } from '../diary/Table';
import type { BackupContext } from './BackupContext';
import { problemOf, problemWords, type Problem } from './problems';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** Waiting a little would not help these. */
const notRetried: Problem[] = [
  'unauthorized',
  'retry-limit-exceeded',
  'quota-exceeded',
  'too-large',
];

export type UploadState =
  | { state: 'local' }
  /** `retrying` is the wait between two attempts. */
  | { state: 'uploading'; fraction: number; retrying: boolean }
  | { state: 'uploaded' }
  | { state: 'failed'; problem: Problem };

interface Attempts {
  status: UploadState;
  failures: number;
  /** The most of the video that the server has confirmed. */
  fraction: number;
  /** Stops the attempt, or the wait for the next. */
  stop: () => void;
}

const notStored = perPage((month: readonly Entry[]) =>
  month.filter(isClip).filter(({ remote }) => remote !== 'stored'),
);

/** Uploads one clip at a time, oldest first. The queue is derived from the diary, so none is stored. */
export class UploadQueue {
  private readonly attempts = observable.map<string, Attempts>({}, { deep: false });

  constructor(
    private readonly context: BackupContext,
    private readonly syncRecords: () => Promise<void>,
  ) {
    const { device, signal } = context;
    makeObservable<this, 'begin' | 'fail' | 'followNetwork' | 'forget' | 'forgetWhere' | 'update'>(
      this,
      {
        waiting: computed,
        begin: action,
        fail: action,
        followNetwork: action,
        forget: action,
        forgetWhere: action,
        update: action,
      },
    );

    reaction(
      () => [device.connection, this.allowed],
      () => this.followNetwork(),
      { signal },
    );
    reaction(
      () => this.waiting,
      () => this.forgetWhere((id) => !this.waiting.some((clip) => clip.id === id)),
      { signal },
    );
    reaction(
      () => this.next,
      (clip) => clip && this.begin(clip),
      { signal, fireImmediately: true },
    );
    // To its user, coming back to the app is opening it. A full quota would only repeat its toast.
    reaction(
      () => device.presence === 'active',
      (active) => active && this.retryFailed({ except: 'quota-exceeded' }),
      { signal },
    );
    signal.addEventListener('abort', () => this.forgetWhere(() => true));
  }

  /** Clips that are on this phone and not on the server, oldest first. */
  get waiting(): Clip[] {
    const { diary, clipFiles } = this.context;
    return diary.months
      .flatMap(notStored)
      .filter((clip) => clipFiles.hasVideo(clip))
      .reverse();
  }

  get failedCount(): number {
    return [...this.attempts.values()].filter(({ status }) => status.state === 'failed').length;
  }

  stateOf(clip: Clip): UploadState {
    if (clip.remote === 'stored') return { state: 'uploaded' };
    return this.attempts.get(clip.id)?.status ?? { state: 'local' };
  }

  retry(clip: Clip): void {
    this.forget(clip.id);
  }

  retryFailed({ except }: { except?: Problem } = {}): void {
    this.forgetWhere((_, { status }) => status.state === 'failed' && status.problem !== except);
  }

  private get allowed(): boolean {
    return (
      this.context.owner.connected && this.context.device.mayUpload && this.context.diary.loaded
    );
  }

  private get next(): Clip | undefined {
    const busy = [...this.attempts.values()].some(
      ({ status }) => status.state === 'uploading' && !status.retrying,
    );
    return busy || !this.allowed
      ? undefined
      : this.waiting.find((clip) => this.stateOf(clip).state === 'local');
  }

  /** On a new network everything resumes at once: a request on the old one could hang for minutes. */
  private followNetwork(): void {
    for (const [id, { status }] of [...this.attempts]) {
      if (this.context.device.online) this.forget(id);
      else if (status.state === 'uploading') this.fail(id, 'network');
    }
  }

  private begin(clip: Clip): void {
    const attempt = new AbortController();
    const { failures = 0, fraction = 0 } = this.attempts.get(clip.id) ?? {};
    const status: UploadState = { state: 'uploading', fraction, retrying: false };
    this.attempts.set(clip.id, { status, failures, fraction, stop: () => attempt.abort() });
    this.upload(clip, attempt.signal).catch((error: unknown) => {
      if (!attempt.signal.aborted) this.fail(clip.id, problemOf(error));
    });
  }

  /** The record goes first, so a clip is marked as stored only when all three parts are there. */
  private async upload(clip: Clip, signal: AbortSignal): Promise<void> {
    const { owner, media, clipFiles, diary } = this.context;
    await Promise.all([this.syncRecords(), clipFiles.makeThumbnail(clip)]);
    if (signal.aborted) return;
    await uploadThumbnail(this.context, clip, signal);

    const onProgress = (confirmed: number, total: number): void => {
      const fraction = confirmed / total;
      if (signal.aborted || !(fraction > (this.attempts.get(clip.id)?.fraction ?? 0))) return;
      this.update(clip.id, {
        failures: 0,
        fraction,
        status: { state: 'uploading', fraction, retrying: false },
      });
    };
    await media.put(
      videoPath(owner.userId, clip.id),
      await clipFiles.openVideo(clip),
      onProgress,
      signal,
    );
    if (!signal.aborted) diary.replica.edit('entries', clip.id, { remote: 'stored' });
  }

  private fail(id: string, problem: Problem): void {
    const { device, notices, ports } = this.context;
    const attempts = this.attempts.get(id);
    if (!attempts) return;
    attempts.stop();

    const delay = RETRY_DELAYS_MS[attempts.failures];
    if (delay === undefined || !device.online || notRetried.includes(problem)) {
      if (problem === 'quota-exceeded')
        notices.problem(`${problemWords[problem]} Your clip is safe on this phone.`);
      return this.update(id, { status: { state: 'failed', problem } });
    }
    this.update(id, {
      failures: attempts.failures + 1,
      status: { state: 'uploading', fraction: attempts.fraction, retrying: true },
      stop: ports.clock.after(delay, () => this.update(id, { status: { state: 'local' } })),
    });
  }

  private update(id: string, changes: Partial<Attempts>): void {
    const attempts = this.attempts.get(id);
    if (attempts) this.attempts.set(id, { ...attempts, ...changes });
  }

  private forget(id: string): void {
    this.attempts.get(id)?.stop();
    this.attempts.delete(id);
  }

  private forgetWhere(test: (id: string, attempts: Attempts) => boolean): void {
    for (const [id, attempts] of [...this.attempts]) if (test(id, attempts)) this.forget(id);
  }
}

/** Does nothing for a clip whose picture could not be made. */
export async function uploadThumbnail(
  { owner, media, clipFiles }: BackupContext,
  clip: Clip,
  signal: AbortSignal,
): Promise<void> {
  if (!(await clipFiles.hasThumbnail(clip))) return;
  await media.put(
    thumbnailPath(owner.userId, clip.id),
    await clipFiles.openThumbnail(clip),
    () => {},
    signal,
  );
}
