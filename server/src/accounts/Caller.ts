import type { Database } from '../db/Database';
import { Refusal } from '../Refusal';

export interface Caller {
  userId: string;
  deviceId: string;
}

const activeDevice = (db: Database, { userId, deviceId }: Caller) =>
  db
    .selectFrom('accounts')
    .innerJoin('devices', 'devices.account_id', 'accounts.id')
    .select('devices.id')
    .where('accounts.id', '=', userId)
    .where('devices.id', '=', deviceId)
    .where('devices.state', '=', 'active');

/** Says `account-deleted` only on the record of a deletion, never because an account is absent. */
export async function refuseCaller(
  db: Database,
  { userId }: Caller,
  otherwise: 'unauthorized' | 'refresh-refused',
): Promise<never> {
  const deleted = await db
    .selectFrom('deleted_accounts')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  throw new Refusal(deleted ? 'account-deleted' : otherwise);
}

export async function assertSignedIn(db: Database, caller: Caller): Promise<void> {
  const device = await activeDevice(db, caller).executeTakeFirst();
  if (!device) await refuseCaller(db, caller, 'unauthorized');
}

/** A transaction during which the caller stays signed in, and the account's other writes wait. */
export function asCaller<T>(
  db: Database,
  caller: Caller,
  work: (transaction: Database) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (transaction) => {
    const device = await activeDevice(transaction, caller).forNoKeyUpdate().executeTakeFirst();
    return device ? work(transaction) : refuseCaller(transaction, caller, 'unauthorized');
  });
}
