import { randomUUID } from 'node:crypto';
import { accountRoutes, tokens, type Credential, type SetSlotRequest } from '@diary/protocol';
import { describe, expect, it } from 'vitest';
import { call, newAccount, secret, WireClient } from '../support/serverClient';
import { serverForSuite } from './harness';

const suite = serverForSuite();

const setSlot = (phone: WireClient, slot: SetSlotRequest['slot'], credential = phone.password) =>
  phone.call('PUT', accountRoutes.slots, { json: { credential, slot } });

async function phoneWithSlot() {
  const phone = await suite.signUp();
  const slot = { kind: 'device', proof: secret(), wrappedRoot: secret() } as const;
  await setSlot(phone, slot);
  return { phone, slot: { ...slot, deviceId: phone.grant.deviceId } };
}

const renewed = async (phone: WireClient, token?: string) =>
  tokens.parse((await phone.refresh(token)).json).refreshToken;

describe('signing in', () => {
  it('gives the root wrapped for the slot that was proved, however the address is typed', async () => {
    const phone = await suite.signUp();
    const { email, password, recovery } = phone.account;
    const typed = new WireClient(
      phone.url,
      { ...phone.account, email: ` ${email.toUpperCase()} ` },
      phone.grant,
    );
    const same = { userId: phone.grant.userId, sealedCode: recovery.sealedCode };

    expect((await typed.signIn()).json).toMatchObject({
      ...same,
      wrappedRoot: password.wrappedRoot,
    });
    expect((await typed.signIn({ kind: 'recovery', proof: recovery.proof })).json).toMatchObject({
      ...same,
      wrappedRoot: recovery.wrappedRoot,
    });
    expect((await typed.signIn({ kind: 'password', proof: recovery.proof })).code).toBe(
      'wrong-credentials',
    );
  });

  it.each(['password', 'recovery', 'device'] as const)(
    'answers a wrong %s alike for known and unknown addresses',
    async (kind) => {
      const known = await suite.signUp();
      const unknown = new WireClient(known.url, newAccount(), known.grant);
      const credential: Credential = { kind, proof: secret(), deviceId: known.grant.deviceId };
      const seenBy = async (phone: WireClient) => {
        const { status, json, headers } = await phone.signIn(credential);
        return { status, json, headers: { ...headers, date: '' } };
      };
      expect(await seenBy(known)).toEqual({ ...(await seenBy(unknown)), status: 401 });
    },
  );

  it('makes one account from parallel sign-ups', async () => {
    const json = newAccount();
    const answers = await Promise.all(
      [1, 2, 3].map(() => call(suite.server.url, 'POST', accountRoutes.signUp, { json })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('keeps neither proofs nor tokens', async () => {
    const phone = await suite.signUp();
    await phone.refresh();
    const held = JSON.stringify(
      await suite.server.sql('select * from slots join devices using (account_id)'),
    );
    expect(held).toContain('$argon2id$');
    for (const value of [
      phone.account.password.proof,
      phone.account.recovery.proof,
      phone.grant.refreshToken,
    ])
      expect(held).not.toContain(value);
  });
});

describe('slots', () => {
  it("sets a new password on the proof of a phone's slot, and never on a token alone", async () => {
    const { phone, slot } = await phoneWithSlot();
    const password = { kind: 'password', proof: secret(), wrappedRoot: secret() } as const;
    expect((await setSlot(phone, password, password)).code).toBe('wrong-credentials');

    expect((await setSlot(phone, password, slot)).status).toBe(204);
    expect((await phone.signIn()).code).toBe('wrong-credentials');
    expect((await phone.signIn(password)).status).toBe(200);
    expect((await phone.status()).wrappedRoot).toBe(password.wrappedRoot);
  });

  it('retires the old recovery code with a new one', async () => {
    const phone = await suite.signUp();
    const recovery = { kind: 'recovery', ...newAccount().recovery } as const;
    await setSlot(phone, recovery);
    expect((await phone.signIn({ kind: 'recovery', ...phone.account.recovery })).status).toBe(401);
    expect((await phone.anotherPhone(recovery)).grant.sealedCode).toBe(recovery.sealedCode);
  });

  it("does not take one account's slot for another's", async () => {
    const { slot } = await phoneWithSlot();
    expect((await (await suite.signUp()).signIn(slot)).code).toBe('wrong-credentials');
  });
});

describe('refreshing', () => {
  it('keeps a token good until a successor is used, whichever reply arrived', async () => {
    const phone = await suite.signUp();
    const [arrived, lost] = [await renewed(phone), await renewed(phone)];
    expect(arrived).not.toBe(lost);
    expect((await phone.refresh(await renewed(phone, arrived))).status).toBe(200);
  });

  it('revokes only that phone on reuse, and keeps its slot', async () => {
    const { phone, slot } = await phoneWithSlot();
    const other = await phone.anotherPhone();
    const newest = await renewed(phone, await renewed(phone));

    expect((await phone.refresh()).code).toBe('refresh-refused');
    expect((await phone.refresh(newest)).code).toBe('refresh-refused');
    expect((await phone.put(phone.newPath(), 'x')).code).toBe('unauthorized');
    expect((await other.status()).devices).toHaveLength(2);
    expect((await phone.anotherPhone(slot)).grant.wrappedRoot).toBe(slot.wrappedRoot);
  });

  it('notices two parties who each got a successor', async () => {
    const phone = await suite.signUp();
    const [mine, theirs] = [await renewed(phone), await renewed(phone)];
    await renewed(phone, theirs);
    expect((await phone.refresh(mine)).code).toBe('refresh-refused');
  });

  it('refuses a phone that was away too long, and keeps its slot', async () => {
    const { phone, slot } = await phoneWithSlot();
    await suite.server.sql(
      `update devices set last_seen_at = now() - interval '181 days' where id = $1`,
      slot.deviceId,
    );
    expect((await phone.refresh()).code).toBe('refresh-refused');
    expect((await phone.signIn(slot)).status).toBe(200);

    await phone.signOut();
    expect((await phone.signIn(slot)).code).toBe('wrong-credentials');
  });

  it('signs nobody out when the database goes back to a backup', async () => {
    const phone = await suite.signUp();
    const second = await renewed(phone);
    const [then] = await suite.server.sql(
      'select * from devices where id = $1',
      phone.grant.deviceId,
    );
    const newest = await renewed(phone, await renewed(phone, second));
    await suite.server.sql(
      'update devices set refresh_generation = $1, refresh_hash = $2 where id = $3',
      then!.refresh_generation,
      then!.refresh_hash,
      then!.id,
    );
    expect((await phone.refresh(newest)).status).toBe(200);
  });

  it('does not call an account deleted just because it is absent', async () => {
    const phone = await suite.signUp();
    await suite.server.sql('delete from accounts where id = $1', phone.grant.userId);
    expect((await phone.refresh()).code).toBe('refresh-refused');
    expect((await phone.call('GET', accountRoutes.account)).code).toBe('unauthorized');
  });

  it('revokes nothing for a forged token or an access token', async () => {
    const phone = await suite.signUp();
    const forged = phone.grant.refreshToken.replace(/[^.]+$/, secret());
    for (const token of [forged, phone.grant.accessToken]) {
      expect((await phone.refresh(token)).code).toBe('refresh-refused');
      await phone.signOut(token);
    }
    expect((await phone.refresh()).status).toBe(200);
  });
});

describe('signing out', () => {
  it.each(['itself', 'another phone'])(
    "by %s destroys the phone's slot, and it is told so",
    async (by) => {
      const { phone, slot } = await phoneWithSlot();
      const other = await phone.anotherPhone();
      const signOut = () =>
        by === 'itself'
          ? phone.signOut()
          : other.call('DELETE', `${accountRoutes.devices}/${slot.deviceId}`);
      expect([(await signOut()).status, (await signOut()).status]).toEqual([204, 204]);

      expect((await phone.refresh()).code).toBe('signed-out');
      expect((await phone.signIn(slot)).code).toBe('wrong-credentials');
      expect((await other.status()).devices).toMatchObject([{ name: 'Second phone' }]);
    },
  );

  it('refuses a phone that the account does not have', async () => {
    const phone = await suite.signUp();
    expect((await phone.call('DELETE', `${accountRoutes.devices}/${randomUUID()}`)).status).toBe(
      403,
    );
  });
});
