import { accountRoutes } from '@diary/protocol';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import {
  loseReply,
  NEW_PASSWORD,
  newEmail,
  newPhone,
  PASSWORD,
  phoneWithDiary,
  secondPhone,
} from './accountPhone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

describe('signing up and in', () => {
  it('opens the same diary on a second phone, and sends no secret', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const other = await secondPhone(server.url, ` ${email.toUpperCase()}`);
    expect(await other.notes()).toEqual(['heron']);

    const { root, phoneSlot } = phone.signedIn.record;
    const traffic = JSON.stringify([phone.sent, other.sent]);
    const keys = [root, phoneSlot!.key].map((hex) => Buffer.from(hex, 'hex').toString('base64url'));
    for (const secret of [PASSWORD, phone.signedIn.recoveryCode(), root, ...keys]) {
      expect(traffic).not.toContain(secret);
    }
    for (const value of phone.keychain.values.values()) expect(value.length).toBeLessThan(1500);
  });

  it('refuses a bad address or a weak password before asking the server', async () => {
    const { account, sent } = await newPhone(server.url);
    await expect(account.signUp('sam', PASSWORD)).rejects.toThrow('bad-email');
    await expect(account.signUp(newEmail(), 'password123')).rejects.toThrow('common-password');
    expect(sent).toEqual([]);
  });

  it('tells a wrong password from a server that cannot be reached', async () => {
    const { email } = await phoneWithDiary(server.url);
    const { account, network } = await newPhone(server.url);
    await expect(account.signIn(email, NEW_PASSWORD)).rejects.toThrow('wrong-credentials');
    await expect(account.signUp(email, NEW_PASSWORD)).rejects.toThrow('email-taken');
    network.set('none');
    await expect(account.signIn(email, PASSWORD)).rejects.toThrow('unreachable');
  });

  it('never makes a new key when the wrapped one is damaged', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const { userId, wrappedRoot } = phone.signedIn;
    await server.sql(`update slots set wrapped_root = 'AAAA' where account_id = $1`, userId);
    const other = await newPhone(server.url);
    await expect(other.account.signIn(email, PASSWORD)).rejects.toThrow('damaged-key');
    expect(other.stores.encrypted.size).toBe(0);

    await phone.sync();
    expect(phone.account.status?.wrappedRoot).toBe('AAAA');
    expect(phone.signedIn.wrappedRoot).toBe(wrappedRoot);
  });

  it('passes on an invitation when the server wants one', async () => {
    const strict = await startTestServer({ admission: 'invitation' });
    onTestFinished(strict.stop);
    const email = newEmail();
    const { account } = await newPhone(server.url);
    await account.setAddress(`${strict.url}/`);
    await expect(account.signUp(email, PASSWORD)).rejects.toThrow('invitation-required');
    await expect(account.signUp(email, PASSWORD, '1234')).rejects.toThrow('wrong-code');
    await account.signUp(email, PASSWORD, strict.invite(email));
    expect(account.standing).toBe('connected');
  });
});

describe('a new password', () => {
  it('replaces the old one everywhere, even for opening the diary offline', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const other = await secondPhone(server.url, email);
    const change = (from: string) => phone.signedIn.changePassword(from, NEW_PASSWORD);
    await expect(change('a guess')).rejects.toThrow('wrong-credentials');
    await change(PASSWORD);

    await other.sync();
    await other.account.signOut();
    await expect(other.account.signIn(email, PASSWORD)).rejects.toThrow('wrong-credentials');
    await expect(other.core.waysBack.findDiaries(email, PASSWORD)).rejects.toThrow('no-diary-here');
    expect(await other.core.waysBack.findDiaries(email, NEW_PASSWORD)).toHaveLength(1);
  });

  it('whose reply was lost is still taken up', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    phone.faults.set(accountRoutes.slots, loseReply);
    const change = phone.signedIn.changePassword(PASSWORD, NEW_PASSWORD);
    await expect(change).rejects.toThrow('unreachable');
    await phone.sync();
    expect(await phone.core.waysBack.findDiaries(email, NEW_PASSWORD)).toHaveLength(1);
  });

  it('can be set on a new phone with the latest recovery code', async () => {
    const { phone, email } = await phoneWithDiary(server.url);
    const replaced = phone.signedIn.recoveryCode()!;
    await phone.signedIn.replaceRecoveryCode(PASSWORD);
    const other = await newPhone(server.url);
    const reset = (code: string) => other.core.waysBack.resetPassword(email, NEW_PASSWORD, code);
    await expect(reset(replaced)).rejects.toThrow('wrong-credentials');
    await reset(phone.signedIn.recoveryCode()!);

    expect(other.signedIn.recoveryCode()).toBe(phone.signedIn.recoveryCode());
    const third = await secondPhone(server.url, email, NEW_PASSWORD);
    expect(await third.notes()).toEqual(['heron']);
  });

  it.each(['connected', 'refused'])('can be set by a %s phone after its unlock', async (state) => {
    const { phone, email } = await phoneWithDiary(server.url);
    if (state === 'refused') {
      const { deviceId } = phone.signedIn.record;
      await server.sql(`update devices set last_seen_at = '2000-01-01' where id = $1`, deviceId);
      await phone.renew();
    }
    await phone.relaunch();
    expect(phone.account.standing).toBe(state);

    const reset = () => phone.core.waysBack.resetPassword(email, NEW_PASSWORD, null);
    phone.unlock.result = 'refused';
    await expect(reset()).rejects.toThrow('unlock-refused');
    phone.unlock.result = 'passed';
    await reset();
    expect(await phone.notes()).toEqual(['heron']);
    const other = await secondPhone(server.url, email, NEW_PASSWORD);
    expect(await other.notes()).toEqual(['heron']);
  });

  it('cannot be set by a phone that had no passcode, even once someone gives it one', async () => {
    const email = newEmail();
    const phone = await newPhone(server.url);
    phone.unlock.result = 'unavailable';
    await phone.account.signUp(email, PASSWORD);
    phone.unlock.result = 'passed';
    await phone.sync();
    const reset = phone.core.waysBack.resetPassword(email, NEW_PASSWORD, null);
    await expect(reset).rejects.toThrow('unlock-refused');
    expect(phone.sent.filter(({ url }) => url.endsWith(accountRoutes.slots))).toEqual([]);
  });
});
