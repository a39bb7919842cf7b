import { action, computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { Ports } from '../ports/Ports';
import type { Presence } from '../ports/Signals';
import type { Unlock } from '../ports/Unlock';
import type { OpenDiary } from './OpenDiary';
import type { Vault } from './Vault';

const GRACE_MS = 2 * 60_000;
/** The network corrects a phone's clock by less than this. */
const DRIFT_MS = 2_000;

interface Moment {
  wall: number;
  monotonic: number;
}

/** The monotonic clock stops while the phone sleeps and the wall clock can be set, so both are asked. */
function awayTooLong(left: Moment, back: Moment): boolean {
  const byWall = back.wall - left.wall;
  const byMonotonic = back.monotonic - left.monotonic;
  return Math.max(byWall, byMonotonic) >= GRACE_MS || byWall < byMonotonic - DRIFT_MS;
}

/** The app lock: the phone's own unlock, or the account password on a phone that has none. */
export class Lock {
  /** The app starts locked. */
  engaged = true;
  /** The last prompt found that the phone has no passcode. */
  needsPassword = false;
  /** A `confirm` that is waiting for the account password. */
  question: { reason: string; answer(passed: boolean): void } | null = null;
  private leftAt: Moment | null = null;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'presence' | 'unlock'>,
    private readonly vault: Pick<Vault, 'appLock' | 'unlock'>,
    private readonly diary: OpenDiary,
  ) {
    makeObservable(this, {
      engaged: observableRef,
      needsPassword: observableRef,
      question: observableRef,
      locked: computed,
      release: action,
      dismiss: action,
    });
    ports.presence.subscribe(action((presence) => this.notice(presence)));
  }

  get enabled(): boolean {
    return this.vault.appLock.value === true;
  }

  get locked(): boolean {
    return this.enabled && this.engaged && this.diary.owner !== null;
  }

  /** Turning it on needs a passcode on the phone; turning it off also takes the account password. */
  async setEnabled(enabled: boolean): Promise<'done' | 'refused' | 'unavailable'> {
    if (enabled) {
      const result = await this.prompt('Turn on the app lock', this.ports.unlock);
      if (result !== 'passed') return result;
    } else if (!(await this.confirm('Turn off the app lock'))) {
      return 'refused';
    }
    await this.vault.appLock.set(enabled);
    return 'done';
  }

  async unlock(): Promise<void> {
    await this.prompt('Unlock your diary');
  }

  /** True at once with the lock off. */
  async confirm(reason: string): Promise<boolean> {
    if (!this.enabled) return true;
    const result = await this.prompt(reason);
    if (result !== 'unavailable') return result === 'passed';
    this.dismiss();
    return new Promise((answer) => runInAction(() => (this.question = { reason, answer })));
  }

  /** Unlocks, and answers any question. Rejects a wrong password. */
  async enterPassword(password: string): Promise<void> {
    await this.diary.requirePassword(password);
    await this.vault.unlock.restoreTrust();
    this.question?.answer(true);
    this.dismiss();
    this.release();
  }

  dismiss(): void {
    this.question?.answer(false);
    this.question = null;
  }

  /** The owner has just shown who they are. */
  release(): void {
    this.engaged = false;
    // Android's own passcode screen counts as the background, however long it took.
    this.leftAt &&= this.now();
  }

  private async prompt(reason: string, unlock: Unlock = this.vault.unlock) {
    const result = await unlock.prompt(reason).catch(() => 'refused' as const);
    runInAction(() => (this.needsPassword = result === 'unavailable'));
    if (result === 'passed') this.release();
    return result;
  }

  private notice(presence: Presence) {
    if (presence === 'background') this.leftAt ??= this.now();
    else if (this.leftAt && awayTooLong(this.leftAt, this.now())) {
      this.engaged = true;
      this.dismiss();
    }
    if (presence === 'active') this.leftAt = null;
  }

  private now(): Moment {
    return { wall: this.ports.clock.now(), monotonic: this.ports.clock.monotonic() };
  }
}
