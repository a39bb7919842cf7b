import { sql } from 'kysely';
import { ago, type Database } from '../db/Database';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import { keyedHash } from './keyedHash';

export const ATTEMPT_WINDOW_MINUTES = 15;
/** What each source keeps once a target's own allowance is spent. */
const RESERVED_GUESSES = 2;

const windowStart = ago(ATTEMPT_WINDOW_MINUTES, 'minutes');

/** Counts attempts across replicas. Keys are hashed, so the table names no address or person. */
export class Attempts {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  /** Adds one, and gives the total in the current window. */
  async count(...subject: string[]): Promise<number> {
    // A counter at zero starts a new window, or its end would reveal the time of a valid sign-in.
    const current = sql`counters.started_at > ${windowStart} and counters.count > 0`;
    const { count } = await this.db
      .insertInto('counters')
      .values({ key: this.key(subject), count: 1 })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${current} then counters.count + 1 else 1 end`,
          started_at: sql`case when ${current} then counters.started_at else now() end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    return count;
  }

  /** Undoes one call of `count`. */
  async decrementCount(...subject: string[]): Promise<void> {
    await this.db
      .updateTable('counters')
      .set({ count: sql`count - 1` })
      .where('key', '=', this.key(subject))
      .execute();
  }

  /**
   * Lets `source` try a secret of `target`. A guess is counted before it is checked, so parallel
   * ones gain nothing, and stays counted only if it was wrong. Strangers can spend a target's
   * allowance but not the guesses reserved for another source, so they cannot lock its owner out.
   */
  async guess(source: string, target: string, isRight: () => Promise<boolean>): Promise<boolean> {
    const { guessesPerAddress, guessesPerAccount } = this.settings;
    const bySource = ['source', source];
    const byTarget = ['target', target];
    const byPair = ['pair', source, target];

    if ((await this.count(...bySource)) > guessesPerAddress) throw new Refusal('rate-limited');
    const targetSpent = (await this.count(...byTarget)) > guessesPerAccount;
    const reserveSpent = (await this.count(...byPair)) > RESERVED_GUESSES;
    if (targetSpent && reserveSpent) throw new Refusal('rate-limited');

    const decrementCounts = async () => {
      for (const subject of [bySource, byTarget, byPair]) await this.decrementCount(...subject);
    };
    const isCorrect = await isRight().catch(async (error: unknown) => {
      await decrementCounts();
      throw error;
    });
    if (isCorrect) await decrementCounts();
    return isCorrect;
  }

  async forgetOld(): Promise<void> {
    await this.db.deleteFrom('counters').where('started_at', '<', windowStart).execute();
  }

  private key(subject: string[]) {
    return keyedHash(this.settings.serverSecret, 'counter', ...subject).toString('base64url');
  }
}
