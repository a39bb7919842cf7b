import { accountRoutes, type SignUpRequest } from '@diary/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import type { SettingsInput } from '../../server/src';
import { admissionCode, validCodes } from '../../server/src/accounts/admissionCode';
import { call, newAccount } from '../support/serverClient';
import { startMailbox } from '../support/startMailbox';
import { serverForSuite, type Suite } from './harness';

const signUpAt = ({ server }: Suite, account: SignUpRequest, code?: string) =>
  call(server.url, 'POST', accountRoutes.signUp, { json: { ...account, code } });

describe('by mailed code', () => {
  let mailbox: Awaited<ReturnType<typeof startMailbox>>;
  const settings: Partial<SettingsInput> = { admission: 'mail', mailFrom: 'codes@example.org' };

  beforeAll(async () => {
    mailbox = await startMailbox();
    settings.smtpUrl = mailbox.url;
    return mailbox.stop;
  });
  const suite = serverForSuite(settings);

  const signUp = (account: SignUpRequest, code?: string) => signUpAt(suite, account, code);

  it('makes the account only with the code that was mailed to that address', async () => {
    const account = newAccount();
    expect((await signUp(account)).code).toBe('mailed-code-required');
    expect(await suite.server.sql('select from accounts where email = $1', account.email)).toEqual(
      [],
    );

    expect((await signUp(account, 'nonsense')).code).toBe('wrong-code');
    expect((await signUp(newAccount(), mailbox.lastCode(account.email))).code).toBe('wrong-code');
    expect((await signUp(account, ` ${mailbox.lastCode(account.email)} `)).status).toBe(200);
  });

  it('tells only the inbox that an address is registered', async () => {
    const known = newAccount();
    await signUp(known);
    await signUp(known, mailbox.lastCode(known.email));

    for (const code of [undefined, '00000000'])
      expect((await signUp(known, code)).json).toEqual((await signUp(newAccount(), code)).json);
    expect(mailbox.inboxes.get(known.email)!.at(-1)).toContain('already has an account');
    expect(mailbox.lastCode(known.email)).toBeUndefined();
  });

  it("neither floods an inbox nor spoils its code at a stranger's asking", async () => {
    const account = newAccount();
    await signUp(account);
    const code = mailbox.lastCode(account.email);
    for (let i = 0; i < 6; i++) expect((await signUp(account)).code).toBe('mailed-code-required');
    expect(mailbox.inboxes.get(account.email)).toHaveLength(3);
    expect((await signUp(account, code)).status).toBe(200);
  });

  it('limits guesses at a code', async () => {
    const account = newAccount();
    await signUp(account);
    for (let i = 0; i < 10; i++) expect((await signUp(account, `${i}`)).code).toBe('wrong-code');
    expect((await signUp(account, mailbox.lastCode(account.email))).code).toBe('rate-limited');
  });

  it('says so when the mail cannot be sent, and logs no address', async () => {
    expect((await signUp({ ...newAccount(), email: 'bounce@example.org' })).code).toBe(
      'unavailable',
    );
    expect(suite.server.logs.join()).toContain('EENVELOPE');
    expect(suite.server.logs.join()).not.toContain('bounce');
  });

  it('does not ask for a code when every delivery has failed', async () => {
    const account = { ...newAccount(), email: 'bounce-again@example.org' };
    for (let i = 0; i < 5; i++) expect((await signUp(account)).code).toBe('unavailable');
  });
});

describe('by invitation', () => {
  const suite = serverForSuite({ admission: 'invitation' });

  it('admits the invited address and no other', async () => {
    const account = newAccount();
    const code = suite.server.invite(account.email);
    expect((await signUpAt(suite, account)).code).toBe('invitation-required');
    expect((await signUpAt(suite, account, code)).status).toBe(200);

    const anothersCode = suite.server.invite(newAccount().email);
    expect((await signUpAt(suite, account, anothersCode)).code).toBe('wrong-code');
  });
});

it.each([
  ['mail', 15 * 60_000],
  ['invitation', 7 * 86_400_000],
] as const)('keeps a code sent by %s good for one period, and less than two', (kind, period) => {
  for (const sent of [0, period / 2, period - 1]) {
    const code = admissionCode('secret', kind, 'a@example.org', sent);
    expect(validCodes('secret', kind, 'a@example.org', sent + period)).toContain(code);
    expect(validCodes('secret', kind, 'a@example.org', sent + 2 * period)).not.toContain(code);
  }
});
