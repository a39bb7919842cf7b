import { giveWay, inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';

const REST_AFTER_MS = 24;

/** How long work shares the thread with the screen: it rests, says how far it is, and can be stopped. */
export class Pace {
  private restedAt: number;

  constructor(
    readonly clock: Clock,
    readonly signal: AbortSignal,
    readonly report: (fraction: number) => void = () => {},
  ) {
    this.restedAt = clock.monotonic();
  }

  /** For a step that takes the work from one fraction to another. */
  part(from: number, to: number): Pace {
    return new Pace(this.clock, this.signal, (done) => this.report(from + done * (to - from)));
  }

  /** Rejects once the work has been stopped. */
  async rest(): Promise<void> {
    if (this.clock.monotonic() - this.restedAt > REST_AFTER_MS) {
      await giveWay(this.clock);
      this.restedAt = this.clock.monotonic();
    }
    this.throwIfStopped();
  }

  each<T>(items: readonly T[], work: (item: T) => void): Promise<void> {
    let index = 0;
    return inSlices(items, this.clock, (item) => {
      this.throwIfStopped();
      work(item);
      if (++index % 256 === 0) this.report(index / items.length);
    });
  }

  private throwIfStopped(): void {
    if (this.signal.aborted) throw new Error('Stopped');
  }
}
