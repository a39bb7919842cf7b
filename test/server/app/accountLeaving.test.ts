import { accountRoutes } from '@diary/protocol';
import { when } from 'mobx';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { loseReply, newEmail, PASSWORD, phoneWithDiary, secondPhone } from './accountPhone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

describe('signing out', () => {
  it('works offline, and reaches the server after a relaunch', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const other = await secondPhone(server.url, email);
    const { root, phoneSlot } = phone.signedIn.record;
    phone.network.set('none');
    await phone.account.signOut();
    await phone.relaunch();

    expect(phone.core.helpSession).toBeNull();
    const files = [...phone.files.disk.values()].map(({ bytes }) => Buffer.from(bytes));
    const left = [...phone.keychain.values.values(), phone.stores.plain.everything(), files].join();
    for (const secret of [root, phoneSlot!.key, email]) expect(left).not.toContain(secret);

    phone.network.set('wifi');
    await vi.waitFor(async () => {
      await other.account.refreshStatus();
      expect(other.account.status?.devices).toHaveLength(1);
    }, 30_000);
  });

  it('keeps the diary and the tokens from the next account, and from its server', async () => {
    const elsewhere = await startTestServer();
    onTestFinished(elsewhere.stop);
    const { phone, email } = await phoneWithDiary(server.url);
    const { accessToken, refreshToken } = phone.signedIn.record;
    phone.network.set('none');
    phone.write('only on this phone');
    await phone.account.signOut();
    await phone.account.setAddress(elsewhere.url);
    phone.network.set('wifi');

    const nextEmail = newEmail();
    await phone.account.signUp(nextEmail, PASSWORD);
    await phone.sync();
    expect(await phone.notes()).toEqual([]);
    expect(await (await secondPhone(elsewhere.url, nextEmail)).notes()).toEqual([]);
    const seen = JSON.stringify(phone.sent.filter(({ url }) => url.startsWith(elsewhere.url)));
    for (const token of [accessToken, refreshToken]) expect(seen).not.toContain(token);

    await phone.account.signOut();
    await phone.account.setAddress(server.url);
    await phone.account.signIn(email, PASSWORD);
    expect(await phone.notes()).toContain('only on this phone');
  });

  it.each(['active', 'refused'])(
    'from another phone takes the keys of one that is %s',
    async (state) => {
      const { phone, email } = await phoneWithDiary(server.url);
      const { deviceId } = phone.signedIn.record;
      await server.sql('update devices set state = $2 where id = $1', deviceId, state);
      await phone.account.refreshStatus();

      const other = await secondPhone(server.url, email);
      await other.signedIn.signOutPhone(deviceId);
      expect(other.account.status?.devices).toHaveLength(1);
      await phone.account.refreshStatus();
      expect(phone.core.helpSession).toBeNull();
      await when(() => phone.account.signedIn === null);
      expect(phone.keychain.values.has('sign-in')).toBe(false);
    },
  );
});

describe('deleting all data', () => {
  it('takes the password and a network, and is safe to repeat', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    await expect(phone.account.deleteAll('a guess')).rejects.toThrow('wrong-credentials');
    phone.faults.set(accountRoutes.deletion, loseReply);
    await expect(phone.account.deleteAll(PASSWORD)).rejects.toThrow('unreachable');
    expect(await phone.notes()).toEqual(['heron']);

    phone.faults.clear();
    await phone.account.deleteAll(PASSWORD);
    expect(phone.core.helpSession).toBeNull();
    expect([phone.stores.encrypted.size, phone.files.disk.size]).toEqual([0, 0]);
    expect(phone.keychain.values.has('sign-in')).toBe(false);
    await expect(phone.account.signIn(email, PASSWORD)).rejects.toThrow('wrong-credentials');
  });

  it('leaves another phone what it holds, until its user erases it', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    await (await secondPhone(server.url, email)).account.deleteAll(PASSWORD);
    await phone.account.refreshStatus();
    phone.sent.length = 0;
    await phone.relaunch();
    await phone.clock.advance(60_000);
    expect(phone.account.standing).toBe('deleted');
    expect(await phone.notes()).toEqual(['heron']);
    expect(phone.sent).toEqual([]);

    await phone.account.eraseFromPhone();
    expect(phone.account).toMatchObject({ session: null, holdsDiaries: false });
    expect([phone.stores.encrypted.size, phone.files.disk.size]).toEqual([0, 0]);
  });
});

it("a phone hears of the operator's erasure on return to the app, and can cancel it", async () => {
  const { phone, email } = await phoneWithDiary(server.url);
  const erasureAt = '2100-01-14T08:00:00.000Z';
  await server.sql('update accounts set erasure_at = $2 where email = $1', email, erasureAt);
  phone.presence.set('background');
  phone.presence.set('active');
  await when(() => phone.account.status?.erasureAt === erasureAt);
  await phone.signedIn.cancelErasure();
  expect(phone.account.status?.erasureAt).toBeNull();
});
