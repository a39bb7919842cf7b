import { accountRoutes } from '@diary/protocol';
import { when } from 'mobx';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { loseReply, PASSWORD, phoneWithDiary } from './accountPhone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const forget = (email: string) => server.sql('delete from accounts where email = $1', email);

describe('a refresh', () => {
  it('is shared by every request that drew a 401', async () => {
    const { phone } = await phoneWithDiary(server.url);
    const stale = phone.signedIn.token();
    const tokens = await Promise.all([phone.renew(), phone.renew()]);
    tokens.push(await phone.signedIn.renew(stale));
    expect(new Set([stale, ...tokens]).size).toBe(2);
    expect(phone.sent.filter(({ url }) => url.endsWith(accountRoutes.refresh))).toHaveLength(1);
  });

  it("signs nobody out unless it is the server's own refusal", async () => {
    const { phone } = await phoneWithDiary(server.url);
    const page = (status: number) => async () =>
      new Response('<h1>Guest Wi-Fi</h1>', { status, headers: { 'Content-Type': 'text/html' } });
    const json = (status: number, body: object) => async () => Response.json(body, { status });
    for (const fault of [
      loseReply,
      page(200),
      page(401),
      json(401, { error: 'proxy' }),
      json(429, { code: 'rate-limited', message: '' }),
      json(503, { code: 'unavailable', message: '' }),
    ]) {
      phone.faults.set(accountRoutes.refresh, fault);
      await expect(phone.renew()).rejects.toThrow();
      expect(phone.account.standing).toBe('connected');
    }
    phone.faults.clear();
    expect(await phone.renew()).not.toBeNull();
  });

  it('that the keychain could not store does not cost the next launch its sign-in', async () => {
    const { phone } = await phoneWithDiary(server.url);
    const set = vi.spyOn(phone.keychain, 'set').mockRejectedValue(new Error('Locked'));
    expect(await phone.renew()).not.toBeNull();
    expect(await phone.renew()).not.toBeNull();
    set.mockRestore();
    await phone.relaunch();
    expect(await phone.renew()).not.toBeNull();
  });

  it('is not needed to open the diary offline', async () => {
    const { phone } = await phoneWithDiary(server.url);
    phone.network.set('none');
    await phone.relaunch();
    expect(await phone.notes()).toEqual(['heron']);
  });
});

describe('a refused refresh', () => {
  it('returns to sign-in, keeps the diary, and leaves Help now its plan', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const { userId } = phone.signedIn;
    phone.write('not backed up');
    await server.sql(`update devices set state = 'refused' where account_id = $1`, userId);
    await phone.account.refreshStatus();
    expect(phone.core.session).toBeNull();

    await phone.relaunch();
    phone.account.holdOpen();
    expect(phone.core.session).toBeNull();
    expect(phone.core.helpSession).not.toBeNull();

    await phone.account.signIn(email, PASSWORD);
    expect(await phone.notes()).toContain('not backed up');
    await vi.waitFor(async () => {
      await phone.account.refreshStatus();
      expect(phone.account.status?.devices).toHaveLength(1);
    }, 30_000);
  });

  it('waits for Record and then Review to end', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const leaveRecord = phone.account.holdOpen();
    await forget(email);
    expect(await phone.renew()).toBeNull();
    leaveRecord();
    const leaveReview = phone.account.holdOpen();
    await phone.clock.advance(1);
    expect(await phone.notes()).toEqual(['heron']);
    leaveReview();
    await when(() => phone.core.session === null);
  });
});

describe('a server that has forgotten the account', () => {
  it('leaves the diary to its password, even once the address is registered again', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    await forget(email);
    await phone.account.refreshStatus();
    await expect(phone.account.signIn(email, PASSWORD)).rejects.toThrow('wrong-credentials');

    await phone.clock.advance(1000);
    await phone.account.signUp(email, PASSWORD);
    expect(await phone.notes()).toEqual([]);
    await phone.account.signOut();

    const [, older] = await phone.core.waysBack.findDiaries(email, PASSWORD);
    await phone.core.waysBack.visit(older!);
    expect(phone.account.standing).toBe('visiting');
    expect(await phone.notes()).toEqual(['heron']);
  });

  it('also leaves it to the unlock of a phone that has a slot, again and again', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    await forget(email);
    await phone.account.refreshStatus();
    await phone.core.waysBack.visitAfterUnlock();
    await phone.account.endVisit();
    expect(phone.account).toMatchObject({ standing: 'refused', session: null });
    await phone.core.waysBack.visitAfterUnlock();
    expect(await phone.notes()).toEqual(['heron']);
  });
});
