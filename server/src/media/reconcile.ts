import { isOwnPath, userPrefix } from '@diary/protocol';
import type { Database } from '../db/Database';
import * as index from './fileIndex';
import type { Storage } from './storage/Storage';

interface Differences {
  /** Files that the index lists and the storage lacks. */
  missingCount: number;
  /** Finished files in the storage that the index lacks, or records as unfinished. */
  unlistedCount: number;
  /** Directories of accounts that the database lacks. Never removed: it may be the wrong database. */
  orphanedPrefixes: string[];
}

/**
 * Compares the index with the storage, which after a restore come from different moments. Applying
 * it stops listing files whose bytes are gone, so that phones upload them again, and lists the
 * files that the index lacks. It never runs by itself, as a disk that is not mounted looks the same.
 */
export async function reconcile(
  db: Database,
  storage: Storage,
  apply: boolean,
): Promise<Differences> {
  const userIds = (await db.selectFrom('accounts').select('id').execute()).map(({ id }) => id);
  let missingCount = 0;
  let unlistedCount = 0;
  for (const userId of userIds)
    await db.transaction().execute(async (transaction) => {
      await index.lockAccount(transaction, userId);
      const rows = await index.ownedBy(transaction, userId);
      const { missing, unlisted } = compareFiles(rows, await listFinishedFiles(storage, userId));
      missingCount += missing.length;
      unlistedCount += unlisted.length;
      if (!apply) return;
      await index.discard(transaction, missing);
      for (const { file, isNewest } of unlisted)
        await indexFile(transaction, userId, file, isNewest);
      await removeUnindexedUploads(transaction, storage, userId);
    });
  const orphanedPrefixes = await findOrphanedPrefixes(storage, userIds);
  return { missingCount, unlistedCount, orphanedPrefixes };
}

/** Oldest first. */
async function listFinishedFiles(storage: Storage, userId: string) {
  const entries = [];
  for await (const entry of storage.list(userPrefix(userId))) entries.push(entry);
  return entries
    .sort((a, b) => a.modifiedAtMs - b.modifiedAtMs)
    .flatMap(({ key, size }) => index.versionFor(key, size) ?? [])
    .filter(({ path }) => isOwnPath(userId, path));
}

function compareFiles(rows: index.FileRow[], filesOldestFirst: index.FileVersion[]) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const intactFiles = filesOldestFirst.filter(({ id, size }) => {
    const row = rowsById.get(id);
    return !row || row.size === size;
  });
  const intactIds = new Set(intactFiles.map(({ id }) => id));
  const newestByPath = new Map(intactFiles.map((file) => [file.path, file]));
  return {
    missing: rows.filter(({ id, state }) => state === 'stored' && !intactIds.has(id)),
    unlisted: intactFiles
      .filter(({ id }) => !rowsById.has(id) || rowsById.get(id)?.state === 'unfinished')
      .map((file) => ({ file, isNewest: newestByPath.get(file.path) === file })),
  };
}

/** Publishes the newest version of a path. Any other is discarded, for the sweep to remove. */
async function indexFile(
  transaction: Database,
  userId: string,
  file: index.FileVersion,
  isNewest: boolean,
) {
  const versions = await index.liveAt(transaction, userId, file.path);
  if (!versions.some(({ id }) => id === file.id)) await index.reserve(transaction, userId, file);
  if (isNewest) {
    const replaced = versions.filter(({ state }) => state === 'stored');
    await index.discard(transaction, replaced);
    await index.publish(transaction, file);
  } else {
    await index.discard(transaction, [{ ...file, account_id: userId }]);
  }
}

/** Without a row, an unfinished upload can neither be resumed nor expire. */
async function removeUnindexedUploads(transaction: Database, storage: Storage, userId: string) {
  const rows = await index.ownedBy(transaction, userId);
  const indexedKeys = new Set(rows.map(index.storageKey));
  for await (const key of storage.listUnfinished(userPrefix(userId)))
    if (!indexedKeys.has(key)) await storage.remove(key);
}

async function findOrphanedPrefixes(storage: Storage, userIds: string[]) {
  const knownIds = new Set(userIds);
  const prefixes = new Set<string>();
  for await (const { key } of storage.list('users/')) {
    const [, userId = ''] = key.split('/');
    if (!knownIds.has(userId)) prefixes.add(userPrefix(userId));
  }
  return [...prefixes];
}
