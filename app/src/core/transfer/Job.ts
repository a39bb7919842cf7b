import { action, makeObservable, observableRef } from 'mobx';
import type { SessionContext } from '../SessionContext';
import { Pace } from './Pace';

/** Runs one long task at a time, with the screen kept awake. */
export class Job {
  /** Null when nothing is running. */
  label: string | null = null;
  fraction = 0;
  /** What ended the last task. Stopping it is no failure. */
  failure: unknown = null;
  private running = new AbortController();

  constructor(private readonly context: Pick<SessionContext, 'ports' | 'signal'>) {
    makeObservable<this, 'set'>(this, {
      label: observableRef,
      fraction: observableRef,
      failure: observableRef,
      set: action,
    });
  }

  async run(label: string, task: (pace: Pace) => Promise<void>): Promise<void> {
    if (this.label !== null) return;
    const { ports, signal: closed } = this.context;
    const { signal } = (this.running = new AbortController());
    const letSleep = ports.display.keepAwake();
    const report = (done: number): void => this.set({ fraction: Math.floor(done * 100) / 100 });
    closed.addEventListener('abort', this.stop);
    this.set({ label, fraction: 0, failure: null });
    try {
      await task(new Pace(ports.clock, signal, report));
    } catch (failure) {
      if (!signal.aborted) this.set({ failure });
    }
    this.set({ label: null });
    closed.removeEventListener('abort', this.stop);
    letSleep();
  }

  readonly stop = (): void => this.running.abort();

  clearFailure(): void {
    this.set({ failure: null });
  }

  private set(changes: Partial<Pick<Job, 'label' | 'fraction' | 'failure'>>): void {
    Object.assign(this, changes);
  }
}
