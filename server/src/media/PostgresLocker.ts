import { setTimeout as sleep } from 'node:timers/promises';
import type { Lock, Locker, RequestRelease } from '@tus/server';
import pLimit from 'p-limit';
import type pg from 'pg';
import { Refusal } from '../Refusal';

const CHANNEL = 'upload_wanted';
const PATIENCE_MS = 30_000;

/**
 * One request at a time for each upload, across replicas; a newcomer asks the holder to stop.
 * A replica holds all its locks as advisory locks on one connection, so they end when it dies.
 */
export class PostgresLocker implements Locker {
  private readonly holders = new Map<string, RequestRelease>();
  private readonly inTurn = pLimit(1);
  private session: pg.PoolClient | undefined;

  constructor(private readonly pool: pg.Pool) {}

  newLock(id: string): Lock {
    return {
      lock: async (_signal, requestRelease) => {
        const deadline = Date.now() + PATIENCE_MS;
        for (let wait = 10; !(await this.tryLock(id, requestRelease)); wait *= 1.2) {
          if (Date.now() > deadline) throw new Refusal('unavailable');
          await sleep(Math.min(wait, 500));
        }
      },
      unlock: () => this.unlock(id),
    };
  }

  close(): Promise<void> {
    return this.inTurn(() => this.disconnect());
  }

  /** Gives up every lock, and tells their holders. The next lock connects afresh. */
  private disconnect() {
    this.session?.release(true);
    this.session = undefined;
    for (const requestRelease of this.holders.values()) void requestRelease();
  }

  private tryLock(id: string, requestRelease: RequestRelease) {
    return this.inTurn(async () => {
      const session = this.session ?? (await this.connect());
      // A connection can take the same advisory lock twice, so this replica's holders come first.
      if (!this.holders.has(id)) {
        const taken = 'select where pg_try_advisory_lock(hashtextextended($1, 0))';
        if ((await session.query(taken, [id])).rowCount) {
          this.holders.set(id, requestRelease);
          return true;
        }
      }
      await session.query('select pg_notify($1, $2)', [CHANNEL, id]);
      return false;
    });
  }

  private unlock(id: string) {
    return this.inTurn(async () => {
      this.holders.delete(id);
      await this.session
        ?.query('select pg_advisory_unlock(hashtextextended($1, 0))', [id])
        .catch(() => this.disconnect());
    });
  }

  private async connect() {
    const session = (this.session = await this.pool.connect());
    session.on('notification', ({ payload = '' }) => void this.holders.get(payload)?.());
    session.on('error', () => this.session === session && this.disconnect());
    // The keepalives free the locks of a replica whose machine vanished without a word.
    await session.query(`
      listen ${CHANNEL};
      set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3`);
    return session;
  }
}
