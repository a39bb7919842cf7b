import { createYieldPoint, inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';

const YIELD_INTERVAL_MS = 24;

/** How long work shares the thread with the screen: it rests, says how far it is, and can be stopped. */
export class Pace {
  private readonly yieldIfDue: () => Promise<void>;

  constructor(
    readonly clock: Clock,
    readonly signal: AbortSignal,
    readonly report: (fraction: number) => void = () => {},
  ) {
    this.yieldIfDue = createYieldPoint(clock, YIELD_INTERVAL_MS);
  }

  /** For a step that takes the work from one fraction to another. */
  part(from: number, to: number): Pace {
    return new Pace(this.clock, this.signal, (done) => this.report(from + done * (to - from)));
  }

  /** Rejects once the work has been stopped. */
  async rest(): Promise<void> {
    await this.yieldIfDue();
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
