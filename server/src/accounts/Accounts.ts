import type {
  AccountStatus,
  Credential,
  Grant,
  SetSlotRequest,
  SignInRequest,
  SignUpRequest,
} from '@diary/protocol';
import type { NotNull } from 'kysely';
import type { Database } from '../db/Database';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import { Admission } from './Admission';
import type { Attempts } from './Attempts';
import { asCaller, refuseCaller, type Caller } from './Caller';
import { deleteAccount } from './deletion';
import { ProofHasher } from './ProofHasher';
import type { Sessions } from './Sessions';

/** Accounts, and the slots in which each keeps its wrapped root key. */
export class Accounts {
  private readonly hasher = new ProofHasher();
  private readonly admission: Admission;

  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
    private readonly attempts: Attempts,
    private readonly settings: Settings,
  ) {
    this.admission = new Admission(db, attempts, settings);
  }

  async signUp(request: SignUpRequest, source: string): Promise<Grant> {
    const { email, deviceName, password, recovery } = request;
    await this.admission.admit(request, source);
    const slots = await Promise.all([
      this.slotRow('password', password),
      this.slotRow('recovery', recovery),
    ]);
    const session = await this.db.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .insertInto('accounts')
        .values({ email })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('email-taken'));
      await transaction
        .insertInto('slots')
        .values(slots.map((slot) => ({ ...slot, account_id: id })))
        .execute();
      return this.sessions.open(transaction, id, deviceName);
    });
    return { ...session, wrappedRoot: password.wrappedRoot, sealedCode: recovery.sealedCode };
  }

  async signIn({ email, deviceName, credential }: SignInRequest, source: string): Promise<Grant> {
    const slot = await this.prove(email, credential, source);
    return this.db.transaction().execute(async (transaction) => {
      const { sealed_code } = await accountById(transaction, slot.account_id)
        .forKeyShare('accounts')
        .executeTakeFirstOrThrow(() => new Refusal('wrong-credentials'));
      const session = await this.sessions.open(transaction, slot.account_id, deviceName);
      return { ...session, wrappedRoot: slot.wrapped_root, sealedCode: sealed_code };
    });
  }

  async status(caller: Caller): Promise<AccountStatus> {
    const account = await this.accountOf(caller);
    const devices = await devicesWithAccess(this.db, caller.userId).execute();
    return {
      createdAt: account.created_at.toISOString(),
      usedBytes: account.used_bytes,
      quotaBytes: this.settings.quotaBytes,
      wrappedRoot: account.wrapped_root,
      sealedCode: account.sealed_code,
      erasureAt: account.erasure_at?.toISOString() ?? null,
      devices: devices.map(({ id, name, last_seen_at }) => ({
        id,
        name,
        lastSeenAt: last_seen_at.toISOString(),
      })),
    };
  }

  async setSlot(caller: Caller, { credential, slot }: SetSlotRequest): Promise<void> {
    await this.confirm(caller, credential);
    const row = await this.slotRow(slot.kind === 'device' ? caller.deviceId : slot.kind, slot);
    await asCaller(this.db, caller, (transaction) =>
      transaction
        .insertInto('slots')
        .values({ ...row, account_id: caller.userId })
        .onConflict((conflict) => conflict.columns(['account_id', 'name']).doUpdateSet(row))
        .execute(),
    );
  }

  async delete(caller: Caller, passwordProof: string): Promise<void> {
    await this.confirm(caller, { kind: 'password', proof: passwordProof });
    await asCaller(this.db, caller, (transaction) => deleteAccount(transaction, caller.userId));
  }

  async cancelErasure(caller: Caller): Promise<void> {
    await asCaller(this.db, caller, (transaction) =>
      transaction
        .updateTable('accounts')
        .set({ erasure_at: null })
        .where('id', '=', caller.userId)
        .execute(),
    );
  }

  private async accountOf(caller: Caller) {
    const account = await accountById(this.db, caller.userId).executeTakeFirst();
    return account ?? refuseCaller(this.db, caller, 'unauthorized');
  }

  /** A signed-in phone's guesses are its own, whoever shares its network. */
  private async confirm(caller: Caller, credential: Credential) {
    const { email } = await this.accountOf(caller);
    await this.prove(email, credential, caller.deviceId);
  }

  private async prove(email: string, credential: Credential, source: string) {
    const slot = await this.db
      .selectFrom('slots')
      .innerJoin('accounts', 'accounts.id', 'slots.account_id')
      .selectAll('slots')
      .where('email', '=', email)
      .where('name', '=', credential.kind === 'device' ? credential.deviceId : credential.kind)
      .executeTakeFirst();
    const right = await this.attempts.guess(source, `${credential.kind} ${email}`, () =>
      this.hasher.matches(credential.proof, slot?.proof_hash),
    );
    if (!slot || !right) throw new Refusal('wrong-credentials');
    return slot;
  }

  private async slotRow(name: string, slot: SignUpRequest['password'] & { sealedCode?: string }) {
    return {
      name,
      proof_hash: await this.hasher.hash(slot.proof),
      wrapped_root: slot.wrappedRoot,
      sealed_code: slot.sealedCode ?? null,
    };
  }
}

const accountById = (db: Database, id: string) =>
  db
    .selectFrom('accounts')
    .innerJoin('slots as password', 'password.account_id', 'accounts.id')
    .innerJoin('slots as recovery', 'recovery.account_id', 'accounts.id')
    .selectAll('accounts')
    .select(['password.wrapped_root', 'recovery.sealed_code'])
    .where('accounts.id', '=', id)
    .where('password.name', '=', 'password')
    .where('recovery.name', '=', 'recovery')
    .$narrowType<{ sealed_code: NotNull }>();

/** Includes a phone whose tokens were refused but whose slot could still sign it in. */
const devicesWithAccess = (db: Database, userId: string) =>
  db
    .selectFrom('devices')
    .select(['id', 'name', 'last_seen_at'])
    .where('account_id', '=', userId)
    .where((is) =>
      is('state', '=', 'active').or(
        is.cast<string>('id', 'text'),
        'in',
        db.selectFrom('slots').select('name').where('account_id', '=', userId),
      ),
    )
    .orderBy('last_seen_at', 'desc');
