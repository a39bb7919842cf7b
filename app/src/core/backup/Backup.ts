import { computed, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import type { BackupContext } from './BackupContext';
import { compareWithServer } from './compareWithServer';
import { Downloads } from './Downloads';
import { problemOf, type Problem } from './problems';
import { Removals, type Tombstone } from './Removals';
import { Sync } from './Sync';
import { Upkeep } from './Upkeep';
import { RETRY_DELAYS_MS, UploadQueue } from './UploadQueue';

const AFTER_EDIT_MS = 500;
const SLOWEST_RETRY_MS = 10 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

const RESTORED = 'sync/restored';
const SYNCED_AT = 'sync/syncedAt';
const COMPARED_AT = 'sync/comparedAt';

/** Watches the diary and keeps the server's copy of it whole. It decides when; its parts know how. */
export class Backup {
  readonly uploads: UploadQueue;
  readonly downloads: Downloads;
  readonly upkeep: Upkeep;
  /** False on a new phone until the backup has been read, when an empty diary is not known to be empty. */
  restored: boolean;
  syncedAt: number | null;
  /** Why the last round failed. */
  problem: Problem | null = null;

  private readonly sync: Sync;
  private readonly removals: Removals;
  private latestRound: Promise<void> = Promise.resolve();
  private roundIsQueued = false;
  private failures = 0;
  private cancelTimer = (): void => {};

  constructor(private readonly context: BackupContext) {
    const { owner, store, diary, device, signal } = context;
    if (owner.isNew) this.saveTimestamp(RESTORED);
    this.restored = owner.isNew || store.get(RESTORED) !== undefined;
    this.syncedAt = Number(store.get(SYNCED_AT)) || null;
    makeObservable(this, {
      restored: observableRef,
      syncedAt: observableRef,
      problem: observableRef,
      waitingCount: computed,
    });

    this.sync = new Sync(context, {
      onRead: () => this.markRestored(),
      onServerLoss: () => store.remove(COMPARED_AT),
    });
    this.removals = new Removals(context);
    this.downloads = new Downloads(context);
    this.upkeep = new Upkeep(context, this.downloads, () => this.checkRecords());
    this.uploads = new UploadQueue(context, () => this.syncNow());

    diary.replica.onChange(({ origin, deletedEntries }) => {
      if (origin === 'here' || deletedEntries.length > 0) this.syncAfter(AFTER_EDIT_MS);
    });
    // Leaving the screen counts too, as the system may stop our timers before the last edit has gone.
    reaction(
      () => [device.connection, device.presence, owner.connected],
      () => this.syncQuietly(),
      { signal, fireImmediately: !owner.isNew },
    );
    signal.addEventListener('abort', () => this.cancelTimer());
  }

  /** Whether it is worth asking the server anything. */
  get reachable(): boolean {
    return this.context.owner.connected && this.context.device.online;
  }

  /** How many clips exist only on this phone. */
  get waitingCount(): number {
    return this.uploads.waiting.length;
  }

  /** Resolves once the server holds every record as it is now. */
  syncNow(): Promise<void> {
    if (!this.roundIsQueued) {
      this.roundIsQueued = true;
      const start = (): Promise<void> => {
        this.roundIsQueued = false;
        return this.round();
      };
      this.latestRound = this.latestRound.then(start, start);
    }
    return this.latestRound;
  }

  /** As `syncNow`, for callers who leave a failure to `problem`. */
  syncQuietly(): void {
    if (this.reachable && !this.context.signal.aborted) this.syncNow().catch(() => {});
  }

  /** Recovers from `problem === 'unreadable'`. Destructive, so it requires user confirmation. */
  async replaceCorruptMetadata(): Promise<void> {
    await this.sync.deleteCorruptMetadata();
    await this.syncNow();
    this.uploads.retryFailed();
  }

  /** Reads the records back whole, and compares the files without waiting for the daily turn. */
  private checkRecords(): Promise<void> {
    this.sync.readAfreshNextRound();
    return this.syncNow().then(() => this.compare());
  }

  private async round(): Promise<void> {
    const { diary, ports } = this.context;
    const deletedBefore = this.removals.pending();
    try {
      await diary.replica.loading;
      // In case the store lost one before it was synced, and the backup would bring the clip back.
      diary.replica.add({ deleted: deletedBefore });
      await this.sync.run();
      this.saveTimestamp(SYNCED_AT);
    } catch (error) {
      runInAction(() => (this.problem = problemOf(error)));
      this.retryLater();
      throw error;
    }
    runInAction(() => {
      this.problem = null;
      this.syncedAt = ports.clock.now();
    });
    await this.tidy(deletedBefore).then(
      () => (this.failures = 0),
      () => this.retryLater(),
    );
  }

  private async tidy(deleted: Tombstone[]): Promise<void> {
    const { store, ports } = this.context;
    await this.removals.carryOut(deleted);
    const comparedAt = Number(store.get(COMPARED_AT)) || 0;
    if (Math.abs(ports.clock.now() - comparedAt) > DAY_MS) await this.compare();
  }

  private async compare(): Promise<void> {
    const leftOver = await compareWithServer(this.context);
    for (const id of leftOver) this.removals.add(id);
    if (leftOver.length > 0) this.syncAfter(0);
    this.saveTimestamp(COMPARED_AT);
  }

  private markRestored(): void {
    if (this.restored) return;
    this.saveTimestamp(RESTORED);
    runInAction(() => (this.restored = true));
  }

  private saveTimestamp(key: string): void {
    try {
      this.context.store.set(key, String(this.context.ports.clock.now()));
    } catch {
      // Timestamps are an optimization. Sync must succeed on a full disk so that space can be freed.
    }
  }

  private retryLater(): void {
    this.syncAfter(RETRY_DELAYS_MS[this.failures++] ?? SLOWEST_RETRY_MS);
  }

  private syncAfter(ms: number): void {
    this.cancelTimer();
    if (!this.context.signal.aborted)
      this.cancelTimer = this.context.ports.clock.after(ms, () => this.syncQuietly());
  }
}
