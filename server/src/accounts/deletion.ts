import { userPrefix } from '@diary/protocol';
import { sql } from 'kysely';
import { ago, type Database } from '../db/Database';
import { enqueue } from '../jobs';
import type { Storage } from '../media/storage/Storage';

/** Everything in the database goes at once, which frees the address. A job removes the files. */
export async function deleteAccount(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('accounts').where('id', '=', id).execute();
  await transaction.insertInto('deleted_accounts').values({ id }).execute();
  await enqueue(transaction, 'purgeAccounts');
}

/** Repeats for each account until no write that began before its deletion can still be running. */
export async function purgeDeletedAccounts(db: Database, storage: Storage): Promise<void> {
  const waiting = await db
    .selectFrom('deleted_accounts')
    .select('id')
    .where('purged', '=', false)
    .execute();
  for (const { id } of waiting) {
    await storage.remove(userPrefix(id));
    await db
      .updateTable('deleted_accounts')
      .set({ purged: true })
      .where('id', '=', id)
      .where('deleted_at', '<', ago(2, 'hours'))
      .execute();
  }
}

/** Gives the date, which asking again does not move, or null if there is no such account. */
export async function scheduleErasure(db: Database, email: string): Promise<Date | null> {
  const account = await db
    .updateTable('accounts')
    .set({ erasure_at: sql`coalesce(erasure_at, now() + interval '7 days')` })
    .where('email', '=', email)
    .returning('erasure_at')
    .executeTakeFirst();
  return account?.erasure_at ?? null;
}

export function runDueErasures(db: Database): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const due = await transaction
      .selectFrom('accounts')
      .select('id')
      .where('erasure_at', '<=', sql<Date>`now()`)
      .forUpdate()
      .execute();
    for (const { id } of due) await deleteAccount(transaction, id);
  });
}
