import { accountRoutes } from '@diary/protocol';
import { beforeEach, expect, it, vi } from 'vitest';
import { ProofHasher } from '../../server/src/accounts/ProofHasher';
import { Refusal } from '../../server/src/Refusal';
import { call, newAccount, secret, WireClient } from '../support/serverClient';
import { serverForSuite } from './harness';

const suite = serverForSuite({ guessesPerAddress: 8, guessesPerAccount: 4, signUpsPerAddress: 3 });

const aQuarterHourLater = () =>
  suite.server.sql(`update counters set started_at = started_at - interval '16 minutes'`);
beforeEach(async () => void (await aQuarterHourLater()));

/** What the proxy in front of the server would add for a client at that address. */
const from = (address: string) => ({ 'x-forwarded-for': address });
const guess = async (phone: WireClient, address: string) =>
  (await phone.signIn({ kind: 'password', proof: secret() }, from(address))).status;
const nobody = ({ url, grant }: WireClient) => new WireClient(url, newAccount(), grant);

async function checked(times: number, attempt: (index: number) => Promise<number>) {
  const statuses = await Promise.all(Array.from({ length: times }, (_, index) => attempt(index)));
  expect(statuses.filter((status) => status !== 401 && status !== 429)).toEqual([]);
  return statuses.filter((status) => status === 401).length;
}

it('counts guesses at an account across replicas, whether or not it exists', async () => {
  const phone = await suite.signUp();
  const replica = await suite.replica();
  for (const [index, target] of [phone, nobody(phone)].entries()) {
    const statuses = [];
    for (let i = 0; i < 6; i++)
      statuses.push(await guess(i % 2 ? target : target.at(replica), `192.0.2.${index}`));
    expect(statuses).toEqual([401, 401, 401, 401, 429, 429]);
  }
});

it('gains a guesser nothing to ask in parallel, or to try many accounts', async () => {
  const phone = await suite.signUp();
  expect(await checked(20, () => guess(nobody(phone), '192.0.2.1'))).toBe(8);

  const { code, headers } = await phone.signIn(phone.password, from('192.0.2.1'));
  expect([code, headers['retry-after']]).toEqual(['rate-limited', '900']);
  await aQuarterHourLater();
  expect((await phone.signIn(phone.password, from('192.0.2.1'))).status).toBe(200);
});

it('counts an IPv6 network as one address, and ignores what a client claims for itself', async () => {
  const phone = await suite.signUp();
  expect(await checked(12, (i) => guess(nobody(phone), `2001:db8::${i + 1}`))).toBe(8);
  expect(await checked(12, (i) => guess(nobody(phone), `198.51.100.${i}, 192.0.2.1`))).toBe(8);
});

it('lets the owner in while strangers have spent the allowance', async () => {
  const phone = await suite.signUp();
  await checked(6, () => guess(phone, '192.0.2.1'));
  expect(await checked(6, () => guess(phone, '192.0.2.2'))).toBe(2);

  expect(await guess(phone, '203.0.113.9')).toBe(401);
  expect((await phone.signIn(phone.password, from('203.0.113.9'))).status).toBe(200);
});

it('leaves a signed-in phone alone when someone guesses from its own network', async () => {
  const phone = await suite.signUp();
  await checked(10, () => guess(phone, '127.0.0.1'));
  expect((await phone.refresh()).status).toBe(200);
  expect((await phone.deleteAccount()).status).toBe(204);
});

it('limits guesses made with a token', async () => {
  const phone = await suite.signUp();
  for (let i = 0; i < 4; i++)
    expect((await phone.deleteAccount(secret())).code).toBe('wrong-credentials');
  expect((await phone.deleteAccount()).code).toBe('rate-limited');
});

it('does not count signing in correctly', async () => {
  const phone = await suite.signUp();
  for (let i = 0; i < 10; i++) expect((await phone.signIn()).status).toBe(200);
});

it('does not count a sign-in that an overloaded server could not check', async () => {
  const phone = await suite.signUp();
  const matchesSpy = vi.spyOn(ProofHasher.prototype, 'matches');
  matchesSpy.mockRejectedValue(new Refusal('unavailable'));
  for (let i = 0; i < 5; i++) await phone.signIn();
  matchesSpy.mockRestore();

  expect((await phone.signIn()).status).toBe(200);
});

it("does not reveal the owner's sign-in through the time at which a limit ends", async () => {
  const phone = await suite.signUp();
  const advanceTenMinutes = () =>
    suite.server.sql(`update counters set started_at = started_at - interval '10 minutes'`);
  await phone.signIn();
  await advanceTenMinutes();
  for (let i = 0; i < 4; i++) await guess(phone, '192.0.2.1');
  await advanceTenMinutes();

  expect(await guess(phone, '192.0.2.1')).toBe(429);
});

it('limits sign-ups from one address, and forgets the count afterwards', async () => {
  for (let i = 0; i < 3; i++) await suite.signUp();
  const refused = await call(suite.server.url, 'POST', accountRoutes.signUp, {
    json: newAccount(),
  });
  expect(refused.code).toBe('rate-limited');

  await aQuarterHourLater();
  await suite.runJob('forgetAttempts');
  expect(await suite.server.sql('select from counters')).toEqual([]);
});
