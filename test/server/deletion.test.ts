import { open } from 'node:fs/promises';
import { accountRoutes, metaPath, UPLOAD_PART_BYTES as PART } from '@diary/protocol';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DiskStorage } from '../../server/src/media/storage/DiskStorage';
import { secret, WireClient } from '../support/serverClient';
import { eventually, onEachStorage, serverForSuite } from './harness';

onEachStorage({}, (suite) => {
  async function diarist() {
    const phone = await suite.signUp();
    await phone.put(metaPath(phone.grant.userId), 'diary');
    await phone.upload(phone.newPath(), Buffer.alloc(100));
    const unfinished = await phone.begin(phone.newPath(), PART + 200);
    await phone.patch(unfinished, 0, Buffer.alloc(PART));
    return { phone, unfinished };
  }
  const untilEmpty = (phone: WireClient) =>
    eventually(async () => expect(await suite.keysOf(phone)).toEqual([]));

  it('takes the password, removes everything of that account alone, and frees its address', async () => {
    const [{ phone }, neighbour] = [await diarist(), await diarist()];
    expect((await phone.deleteAccount(secret())).code).toBe('wrong-credentials');
    expect((await phone.deleteAccount()).status).toBe(204);
    expect((await phone.deleteAccount()).code).toBe('account-deleted');

    await untilEmpty(phone);
    for (const table of ['devices', 'slots', 'files'])
      expect(
        await suite.server.sql(`select from ${table} where account_id = $1`, phone.grant.userId),
      ).toEqual([]);
    expect(await suite.keysOf(neighbour.phone)).toHaveLength(3);
    expect((await (await WireClient.signUp(phone.url, phone.account)).list()).files).toEqual([]);
  });

  it("tells the account's other phones, years later too", async () => {
    const phone = await suite.signUp();
    const other = await phone.anotherPhone();
    const meta = metaPath(phone.grant.userId);
    await other.file('GET', meta);
    await phone.deleteAccount();
    expect((await other.file('GET', meta)).code).toBe('account-deleted');

    await suite.server.sql(`update deleted_accounts set deleted_at = now() - interval '3 years'`);
    await suite.runJob('purgeAccounts');
    await WireClient.signUp(phone.url, phone.account);
    expect((await other.refresh()).code).toBe('account-deleted');
  });

  it('finishes after a restart', async () => {
    const { phone } = await diarist();
    await suite.storage.refuseWrites(true);
    expect((await phone.deleteAccount()).status).toBe(204);
    await suite.server.halt();
    await suite.storage.refuseWrites(false);
    expect(await suite.keysOf(phone)).toHaveLength(3);

    await suite.server.restart();
    await untilEmpty(phone);
  });

  it('leaves nothing of an upload that was under way', async () => {
    const { phone, unfinished } = await diarist();
    const { outgoing, answer } = phone.stall(unfinished, PART, 200, Buffer.alloc(100));
    await suite.untilLocked(unfinished);
    await phone.deleteAccount();
    await untilEmpty(phone);
    outgoing.end(Buffer.alloc(100));

    expect((await answer)?.code).toBe('account-deleted');
    expect(await suite.keysOf(phone)).toEqual([]);
  });

  it('runs an erasure when it is due, unless a phone cancelled it', async () => {
    const [due, cancelled, waiting] = [
      (await diarist()).phone,
      await suite.signUp(),
      await suite.signUp(),
    ];
    const schedule = ({ grant }: WireClient, days: number) =>
      suite.server.sql(
        `update accounts set erasure_at = now() + $2 * interval '1 day' where id = $1`,
        grant.userId,
        days,
      );
    await Promise.all([schedule(due, 7), schedule(cancelled, 7), schedule(waiting, 8)]);
    await cancelled.call('DELETE', accountRoutes.erasure);

    await suite.server.sql(`update accounts set erasure_at = erasure_at - interval '7 days'`);
    await suite.runJob('runErasures');
    expect((await due.refresh()).code).toBe('account-deleted');
    await untilEmpty(due);
    expect((await cancelled.status()).erasureAt).toBeNull();
    expect((await waiting.status()).erasureAt).not.toBeNull();
  });
});

describe('on a failing disk', () => {
  const suite = serverForSuite();
  const ioError = Object.assign(new Error('i/o error'), { code: 'EIO' });
  afterEach(() => void vi.restoreAllMocks());

  it("keeps a deleted file's row for the sweep until its removal is synced", async () => {
    const phone = await suite.signUp();
    const path = phone.newPath();
    await phone.upload(path, Buffer.alloc(100));
    const handle = await open(import.meta.filename);
    await handle.close();
    vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockRejectedValue(ioError);

    await phone.file('DELETE', path);
    expect(await suite.server.sql('select state from files where path = $1', path)).toEqual([
      { state: 'discarded' },
    ]);
  });

  it("purges a deleted account while another's files cannot be removed", async () => {
    const [failing, removable] = [await suite.signUp(), await suite.signUp()];
    await removable.upload(removable.newPath(), Buffer.alloc(100));
    const storage = await DiskStorage.open(suite.server.settings.dataDir);
    const removeFiles = storage.remove.bind(storage);
    vi.spyOn(DiskStorage.prototype, 'remove').mockImplementation((prefix) =>
      prefix.includes(failing.grant.userId) ? Promise.reject(ioError) : removeFiles(prefix),
    );

    await failing.deleteAccount();
    await removable.deleteAccount();
    await eventually(async () => expect(await suite.keysOf(removable)).toEqual([]));
  });
});
