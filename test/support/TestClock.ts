import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Clock } from '../../app/src/core/ports/Clock';

/** Time that passes only when a test says so. A delay of 0 just gives way, as it does on a phone. */
export class TestClock implements Clock {
  wall = Date.parse('2027-01-07T08:15:00Z');
  offsetMin = 0;
  private elapsed = 0;
  private readonly timers = new Set<{ due: number; task: () => void }>();

  now = () => this.wall;
  monotonic = () => this.elapsed;
  utcOffsetMin = () => this.offsetMin;

  after(ms: number, task: () => void) {
    if (ms === 0) {
      const immediate = setImmediate(task);
      return () => clearImmediate(immediate);
    }
    const timer = { due: this.elapsed + ms, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Runs the timers that fall due, in order, letting promises settle after each. */
  async advance(ms: number) {
    const end = this.elapsed + ms;
    for (;;) {
      await nextTurn();
      const [next] = [...this.timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
      const until = next?.due ?? end;
      this.wall += until - this.elapsed;
      this.elapsed = until;
      if (!next) return;
      this.timers.delete(next);
      next.task();
    }
  }
}
