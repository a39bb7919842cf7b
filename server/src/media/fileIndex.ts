import { sql, type Selectable } from 'kysely';
import { ago, type Database, type Tables } from '../db/Database';
import type { Progress } from './storage/Storage';

// The queries on `files`. Those that take a transaction expect it to hold the account's lock.

export type FileRow = Selectable<Tables['files']>;
export type FileVersion = Pick<FileRow, 'id' | 'path' | 'size'>;

/** Each version of a path has a key of its own, so a new one never touches the one being served. */
export const storageKey = ({ path, id }: FileVersion): string => `${path}.${id}`;

export function versionFor(key: string, size: number): FileVersion | undefined {
  const [, path, id] = /^(.+)\.([\da-f-]{36})$/.exec(key) ?? [];
  return path && id ? { id, path, size } : undefined;
}

export const ownedBy = (db: Database, userId: string): Promise<FileRow[]> =>
  db.selectFrom('files').selectAll().where('account_id', '=', userId).execute();

export const storedAt = (db: Database, path: string): Promise<FileVersion | undefined> =>
  db
    .selectFrom('files')
    .select(['id', 'path', 'size'])
    .where('path', '=', path)
    .where('state', '=', 'stored')
    .executeTakeFirst();

export const liveById = (db: Database, id: string): Promise<FileRow | undefined> =>
  db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .where('state', '<>', 'discarded')
    .executeTakeFirst();

/** Most recently touched first. */
export const liveAt = (db: Database, userId: string, path: string): Promise<FileRow[]> =>
  db
    .selectFrom('files')
    .selectAll()
    .where('account_id', '=', userId)
    .where('path', '=', path)
    .where('state', '<>', 'discarded')
    .orderBy('touched_at', 'desc')
    .execute();

export const storedUnder = (
  db: Database,
  prefix: string,
  after: string,
  limit: number,
): Promise<{ path: string; size: number }[]> =>
  db
    .selectFrom('files')
    .select(['path', 'size'])
    .where('state', '=', 'stored')
    // Every character of a path sorts before the tilde.
    .where((is) => is.between('path', prefix, `${prefix}~`))
    .where('path', '>', after)
    .orderBy('path')
    .limit(limit)
    .execute();

export const idleFor = (db: Database, state: FileRow['state'], days: number): Promise<FileRow[]> =>
  db
    .selectFrom('files')
    .selectAll()
    .where('state', '=', state)
    .where('touched_at', '<=', ago(days, 'days'))
    .execute();

/** Adds an unfinished file, and gives the account's totals with it counted. */
export async function reserve(
  transaction: Database,
  userId: string,
  file: FileVersion,
): Promise<{ used_bytes: number; file_count: number }> {
  await transaction
    .insertInto('files')
    .values({ ...file, account_id: userId })
    .execute();
  return addToTotals(transaction, userId, file.size, 1);
}

/** False if the file is no longer unfinished. */
export async function advance(db: Database, id: string, progress: Progress): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('files')
    .set({ ...progress, touched_at: sql`now()` })
    .where('id', '=', id)
    .where('state', '=', 'unfinished')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function publish(transaction: Database, { id, size }: FileVersion): Promise<void> {
  await transaction
    .updateTable('files')
    .set({ state: 'stored', received: size, receipts: [] })
    .where('id', '=', id)
    .execute();
}

/** Hides live files and frees their quota. Gives them back, for their bytes to be removed. */
export async function discard(
  transaction: Database,
  files: (FileVersion & { account_id: string })[],
): Promise<FileVersion[]> {
  for (const { id, account_id, size } of files) {
    await transaction
      .updateTable('files')
      .set({ state: 'discarded' })
      .where('id', '=', id)
      .execute();
    await addToTotals(transaction, account_id, -size, -1);
  }
  return files;
}

/** Discards an upload if, once the account is locked, it is still unfinished and `unwanted`. */
export const abandon = (
  db: Database,
  { id, account_id }: Pick<FileRow, 'id' | 'account_id'>,
  unwanted: (file: FileRow) => boolean = () => true,
): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, account_id);
    const file = await liveById(transaction, id);
    if (file?.state === 'unfinished' && unwanted(file)) await discard(transaction, [file]);
  });

export async function forget(db: Database, id: string): Promise<void> {
  await db.deleteFrom('files').where('id', '=', id).execute();
}

export async function lockAccount(transaction: Database, id: string): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
}

const addToTotals = (transaction: Database, userId: string, bytes: number, files: number) =>
  transaction
    .updateTable('accounts')
    .set({ used_bytes: sql`used_bytes + ${bytes}`, file_count: sql`file_count + ${files}` })
    .where('id', '=', userId)
    .returning(['used_bytes', 'file_count'])
    .executeTakeFirstOrThrow();
