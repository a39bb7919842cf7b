import { hash } from 'node:crypto';
import type { Tokens } from '@diary/protocol';
import { ago, type Database } from '../db/Database';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import { asCaller, assertSignedIn, refuseCaller, type Caller } from './Caller';
import { TokenSigner, type Claims } from './TokenSigner';

/** A phone's time signed in: its device row and the tokens that speak for it. */
export class Sessions {
  private readonly signer: TokenSigner;

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {
    this.signer = new TokenSigner(settings);
  }

  async open(transaction: Database, userId: string, name: string): Promise<Caller & Tokens> {
    const { id } = await transaction
      .insertInto('devices')
      .values({ account_id: userId, name })
      .returning('id')
      .executeTakeFirstOrThrow();
    const caller = { userId, deviceId: id };
    return { ...caller, ...(await this.signer.issue(caller, 1)) };
  }

  async authenticate(accessToken: string): Promise<Claims['access']> {
    const claims = await this.signer.verify('access', accessToken);
    if (!claims) throw new Refusal('unauthorized');
    await assertSignedIn(this.db, claims);
    return claims;
  }

  /**
   * Takes the token that was used last, or one of a later generation, so neither a lost reply nor
   * a restored database signs anyone out. Any other genuine token shows that two parties hold them.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const claims = await this.signer.verify('refresh', refreshToken);
    if (!claims) throw new Refusal('refresh-refused');
    const { deviceId, generation } = claims;
    const tokenHash = hash('sha256', refreshToken);
    const device = this.db.updateTable('devices').where('id', '=', deviceId).returning('state');

    const accepted = await device
      .set({ refresh_generation: generation, refresh_hash: tokenHash, last_seen_at: new Date() })
      .where('state', '=', 'active')
      .where('last_seen_at', '>', ago(this.settings.refreshTokenDays, 'days'))
      .where((is) => is('refresh_generation', '<', generation).or('refresh_hash', '=', tokenHash))
      .executeTakeFirst();
    if (accepted) return this.signer.issue(claims, generation + 1);

    await device.set({ state: 'refused' }).where('state', '=', 'active').execute();
    const signedOut = await this.db
      .selectFrom('devices')
      .select('id')
      .where('id', '=', deviceId)
      .where('state', '=', 'signed-out')
      .executeTakeFirst();
    if (signedOut) throw new Refusal('signed-out');
    return refuseCaller(this.db, claims, 'refresh-refused');
  }

  /** Succeeds for an unknown token too: whoever holds it is not signed in. */
  async signOut(refreshToken: string): Promise<void> {
    const claims = await this.signer.verify('refresh', refreshToken);
    if (claims) await this.db.transaction().execute((transaction) => close(transaction, claims));
  }

  signOutDevice(caller: Caller, deviceId: string): Promise<void> {
    return asCaller(this.db, caller, async (transaction) => {
      if (!(await close(transaction, { ...caller, deviceId }))) throw new Refusal('forbidden');
    });
  }
}

/** The row stays, nameless, so that the phone can be told. False if the account has no such phone. */
async function close(transaction: Database, { userId, deviceId }: Caller) {
  const device = await transaction
    .updateTable('devices')
    .set({ state: 'signed-out', name: '', refresh_hash: null })
    .where('account_id', '=', userId)
    .where('id', '=', deviceId)
    .returning('id')
    .executeTakeFirst();
  await transaction
    .deleteFrom('slots')
    .where('account_id', '=', userId)
    .where('name', '=', deviceId)
    .execute();
  return device !== undefined;
}
