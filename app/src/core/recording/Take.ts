import { action, makeObservable, observableRef, reaction, when } from 'mobx';
import type { Footage, Recorder } from '../ports/Camera';
import type { Surroundings } from '../SessionContext';
import { isTooShort, MAX_CLIP_SEC } from './clipLength';
import type { Subject } from './Draft';
import type { Drafts } from './Drafts';
import { Readiness } from './Readiness';

/** How long a stopped camera gets to hand over its file, with the app on screen. */
const PATIENCE_MS = 15_000;

/** In `keeping` the camera has finished, and must be closed, as a player is reading the video. */
type Stage = 'idle' | 'starting' | 'recording' | 'stopping' | 'keeping';

/** Runs the camera, one take at a time. However a take ends, what exists becomes a draft. */
export class Take {
  readonly readiness: Readiness;
  stage: Stage = 'idle';
  elapsedSec = 0;

  constructor(private readonly context: Surroundings & { drafts: Drafts }) {
    this.readiness = new Readiness(context.ports);
    makeObservable<this, 'enter' | 'tick'>(this, {
      stage: observableRef,
      elapsedSec: observableRef,
      enter: action,
      tick: action,
    });
  }

  /** Ends by calling `onDraft`, before the camera can open again, or by saying why there is none. */
  async record(recorder: Recorder, subject: Subject, onDraft: (id: string) => void): Promise<void> {
    if (this.stage !== 'idle') return;
    const { drafts, notices, ports } = this.context;
    this.enter('starting');
    const allowSleep = ports.display.keepAwake();
    try {
      if (!(await this.readiness.check({ ask: false }))) return;
      const id = await drafts.begin(subject);
      await this.film(id, recorder);
      if (drafts.get(id)) onDraft(id);
    } catch {
      notices.problem('This phone could not record. Check that it has space, then try again.');
    } finally {
      allowSleep();
      this.enter('idle');
    }
  }

  stop(): void {
    if (this.stage === 'recording') this.enter('stopping');
  }

  private async film(id: string, recorder: Recorder): Promise<void> {
    const { drafts, notices } = this.context;
    const handedOver = recorder.record(MAX_CLIP_SEC).catch(() => null);
    await this.untilEnded(handedOver);
    recorder.stop();
    const footage = await this.patiently(handedOver);
    this.enter('keeping');

    if (!(await drafts.collect(id, footage))) {
      // If the camera answers after all, Diary offers the draft.
      handedOver.then((late) => late && drafts.collect(id, late)).catch(() => {});
      notices.problem('The camera stopped before anything was recorded. Please try again.');
    } else if (isTooShort(await drafts.measure(id, this.elapsedSec), this.elapsedSec)) {
      await drafts.discard(id);
      notices.info('That clip was shorter than 1 second, so it was not kept.');
    }
  }

  /** Runs the timer until Stop, the limit, the app leaving the screen or the camera's own ending. */
  private async untilEnded(handedOver: Promise<unknown>): Promise<void> {
    const { device, ports } = this.context;
    const startedAt = ports.clock.monotonic();
    let cancelTick = (): void => {};
    const count = (): void => {
      const elapsedMs = ports.clock.monotonic() - startedAt;
      cancelTick = ports.clock.after(1000 - (elapsedMs % 1000), count);
      this.tick(elapsedMs);
    };

    this.enter('recording');
    count();
    const ended = when(
      () =>
        this.stage !== 'recording' ||
        this.elapsedSec >= MAX_CLIP_SEC ||
        device.presence !== 'active',
    );
    await Promise.race([ended, handedOver]);
    cancelTick();
    this.tick(ports.clock.monotonic() - startedAt);
    this.stop();
  }

  /** Null if it takes too long. Time away does not count, as iOS may finish the file only on return. */
  private patiently(handedOver: Promise<Footage | null>): Promise<Footage | null> {
    const { device, ports } = this.context;
    let cancelTimer = (): void => {};
    let unwatch = (): void => {};
    const givenUp = new Promise<null>((giveUp) => {
      unwatch = reaction(
        () => device.presence === 'active',
        (onScreen) => {
          cancelTimer();
          if (onScreen) cancelTimer = ports.clock.after(PATIENCE_MS, () => giveUp(null));
        },
        { fireImmediately: true },
      );
    });
    return Promise.race([handedOver, givenUp]).finally(() => {
      unwatch();
      cancelTimer();
    });
  }

  private tick(elapsedMs: number): void {
    this.elapsedSec = Math.min(MAX_CLIP_SEC, elapsedMs / 1000);
  }

  private enter(stage: Stage): void {
    this.stage = stage;
    if (stage === 'idle') this.elapsedSec = 0;
  }
}
