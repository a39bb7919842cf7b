import { isOwnPath, userPrefix } from '@diary/protocol';
import type { Database } from '../db/Database';
import * as index from './fileIndex';
import type { Storage } from './storage/Storage';

/**
 * Compares the index with the storage, which after a restore come from different moments. Applying
 * it stops listing files whose bytes are gone, so that phones upload them again, and lists the
 * files that the index lacks. It never runs by itself, as a disk that is not mounted looks the same.
 */
export async function reconcile(
  db: Database,
  storage: Storage,
  apply: boolean,
): Promise<{ missing: number; unlisted: number }> {
  const totals = { missing: 0, unlisted: 0 };
  for (const { id } of await db.selectFrom('accounts').select('id').execute())
    await db.transaction().execute(async (transaction) => {
      await index.lockAccount(transaction, id);
      const { missing, unlisted } = await compare(transaction, storage, id);
      totals.missing += missing.length;
      totals.unlisted += unlisted.length;
      if (!apply) return;
      await index.discard(transaction, missing);
      for (const file of unlisted) await adopt(transaction, id, file);
    });
  return totals;
}

async function compare(transaction: Database, storage: Storage, userId: string) {
  const unmatched = new Map((await index.ownedBy(transaction, userId)).map((row) => [row.id, row]));
  const unlisted: index.FileVersion[] = [];
  for await (const { key, size } of storage.list(userPrefix(userId))) {
    const file = index.versionFor(key, size);
    if (!file || !isOwnPath(userId, file.path)) continue;
    const row = unmatched.get(file.id);
    if (!row) unlisted.push(file);
    else if (row.size === size) unmatched.delete(file.id);
  }
  return { missing: [...unmatched.values()].filter(({ state }) => state === 'stored'), unlisted };
}

/** Where the path already has a version, this one is left for the sweep. */
async function adopt(transaction: Database, userId: string, file: index.FileVersion) {
  await index.reserve(transaction, userId, file);
  if (await index.storedAt(transaction, file.path))
    await index.discard(transaction, [{ ...file, account_id: userId }]);
  else await index.publish(transaction, file);
}
