import { randomBytes } from 'node:crypto';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { metaPath, UPLOAD_PART_BYTES, userPrefix } from '@diary/protocol';
import { describe, expect, it } from 'vitest';
import { openDatabase } from '../../server/src/db/openDatabase';
import { reconcile } from '../../server/src/media/reconcile';
import { openStorage } from '../../server/src/media/storage/openStorage';
import { settingsSchema } from '../../server/src/settings';
import { digest } from '../support/serverClient';
import { onEachStorage, serverForSuite, type Suite } from './harness';

const bytes = randomBytes(UPLOAD_PART_BYTES + 100);

const dumpFileIndex = ({ server }: Suite) =>
  server.sql(`
    create table dumped_files as table files;
    create table dumped_accounts as table accounts`);

const restoreFileIndex = ({ server }: Suite) =>
  server.sql(`
    delete from accounts where id not in (select id from dumped_accounts);
    update accounts set used_bytes = dumped.used_bytes, file_count = dumped.file_count
      from dumped_accounts dumped where dumped.id = accounts.id;
    delete from files;
    insert into files table dumped_files;
    drop table dumped_files, dumped_accounts`);

async function applyReconciliation({ server }: Suite) {
  const settings = settingsSchema.parse(server.settings);
  const { db, pool } = await openDatabase(settings);
  return reconcile(db, await openStorage(settings), true).finally(() => pool.end());
}

onEachStorage({}, (suite) => {
  it('serves a file whose upload finished after the dump', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const location = await phone.begin(path, bytes.length);
    await dumpFileIndex(suite);
    await phone.patch(location, 0, bytes);
    await restoreFileIndex(suite);

    await applyReconciliation(suite);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
    expect((await phone.status()).usedBytes).toBe(bytes.length);
  });

  it('keeps an upload resumable that is unfinished in both copies', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    const location = await phone.begin(path, bytes.length);
    await phone.sendPart(location, 0, bytes);

    await applyReconciliation(suite);
    await phone.sendPart(location, UPLOAD_PART_BYTES, bytes);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('removes an unfinished upload that began after the dump', async () => {
    const phone = await suite.signUp();
    await dumpFileIndex(suite);
    await phone.sendPart(await phone.begin(phone.newPath(), bytes.length), 0, bytes);
    await restoreFileIndex(suite);

    await applyReconciliation(suite);
    expect(await suite.keysOf(phone)).toEqual([]);
  });

  it('reports, and keeps, the files of an account that was created after the dump', async () => {
    await dumpFileIndex(suite);
    const phone = await suite.signUp();
    await phone.put(phone.newPath(), 'video');
    await restoreFileIndex(suite);

    const { orphanedPrefixes } = await applyReconciliation(suite);
    expect(orphanedPrefixes).toContain(userPrefix(phone.grant.userId));
    expect(await suite.keysOf(phone)).toHaveLength(1);
  });
});

describe('when a backup is copied over files that survived', () => {
  const suite = serverForSuite();

  /** As `rsync --archive` does, with the file's original modification time. */
  async function restoreOldVersion(path: string, etag: string) {
    const file = join(suite.server.settings.dataDir, `${path}.${etag.replaceAll('"', '')}`);
    const yesterday = new Date(Date.now() - 86_400_000);
    await writeFile(file, 'old');
    await utimes(file, yesterday, yesterday);
  }

  it('serves the newer version if the database lists the older', async () => {
    const phone = await suite.signUp();
    const path = metaPath(phone.grant.userId);
    const oldEtag = (await phone.put(path, 'old')).headers.etag!;
    await dumpFileIndex(suite);
    await phone.put(path, 'newer', oldEtag);
    await restoreFileIndex(suite);
    await restoreOldVersion(path, oldEtag);

    await applyReconciliation(suite);
    expect(`${(await phone.file('GET', path)).body}`).toBe('newer');
    expect((await phone.status()).usedBytes).toBe(5);
  });

  it('serves a finished file whose unfinished copy came back with the backup', async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    await dumpFileIndex(suite);
    await phone.upload(path, bytes);
    await restoreFileIndex(suite);
    const [key] = await suite.keysOf(phone);
    await writeFile(join(suite.server.settings.dataDir, `${key}.part`), bytes.subarray(0, 100));

    await applyReconciliation(suite);
    expect(await phone.digestOf(path)).toBe(digest(bytes));
  });

  it('keeps the newer version if the database lists it', async () => {
    const phone = await suite.signUp();
    const path = metaPath(phone.grant.userId);
    const oldEtag = (await phone.put(path, 'old')).headers.etag!;
    await phone.put(path, 'newer', oldEtag);
    await restoreOldVersion(path, oldEtag);

    await applyReconciliation(suite);
    expect(`${(await phone.file('GET', path)).body}`).toBe('newer');
    expect((await phone.status()).usedBytes).toBe(5);
  });
});
