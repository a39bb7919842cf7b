import { userPrefix } from '@diary/protocol';
import { sql } from 'kysely';
import { ago, type Database } from '../db/Database';
import { enqueue } from '../jobs';
import type { Storage } from '../media/storage/Storage';

const erasureDate = sql<Date>`now() + interval '7 days'`;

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
  // A failure for one account must not block the others.
  let lastError: Error | undefined;
  for (const { id } of waiting)
    await purgeAccount(db, storage, id).catch((error: Error) => (lastError = error));
  if (lastError) throw lastError;
}

async function purgeAccount(db: Database, storage: Storage, id: string) {
  await storage.remove(userPrefix(id));
  await db
    .updateTable('deleted_accounts')
    .set({ purged: true })
    .where('id', '=', id)
    .where('deleted_at', '<', ago(2, 'hours'))
    .execute();
}

/** Gives the date, which asking again does not move, or null if there is no such account. */
export async function scheduleErasure(db: Database, email: string): Promise<Date | null> {
  const account = await db
    .updateTable('accounts')
    .set({ erasure_at: sql`coalesce(erasure_at, ${erasureDate})` })
    .where('email', '=', email)
    .returning('erasure_at')
    .executeTakeFirst();
  return account?.erasure_at ?? null;
}

/** A restored database can hold erasures that were cancelled after its dump. Returns their count. */
export async function postponeErasures(db: Database): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set({ erasure_at: erasureDate })
    .where('erasure_at', 'is not', null)
    .executeTakeFirst();
  return Number(numUpdatedRows);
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
