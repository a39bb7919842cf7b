import { normaliseEmail, type AccountStatus } from '@diary/protocol';
import { bytesToHex } from '@noble/hashes/utils.js';
import { action, computed, makeObservable, observableRef, reaction, runInAction } from 'mobx';
import {
  AccountError,
  type Admission,
  type Applicant,
  type AuthService,
  type Secret,
} from '../ports/AuthService';
import type { Ports } from '../ports/Ports';
import type { Session } from '../Session';
import type { Surroundings } from '../SessionContext';
import type { Lock } from './Lock';
import type { OpenDiary } from './OpenDiary';
import { SignIn } from './SignIn';
import type { SignInRecord, Standing } from './signInRecord';
import type { Vault } from './Vault';

/** Who is using this phone, and the ordinary ways in and out of their diary. */
export class Account {
  /** True until the keychain has been read and any diary opened. */
  starting = true;
  keychainUnreadable = false;
  signedIn: SignIn | null = null;
  holds = 0;

  constructor(
    private readonly surroundings: Surroundings & { ports: Ports },
    private readonly vault: Vault,
    readonly diary: OpenDiary,
    private readonly lock: Lock,
  ) {
    makeObservable(this, {
      starting: observableRef,
      keychainUnreadable: observableRef,
      signedIn: observableRef,
      holds: observableRef,
      standing: computed,
      session: computed,
      holdOpen: action,
    });
    const { device, notices } = surroundings;
    reaction(
      () => !this.starting && device.presence === 'active' && device.connection,
      (awake) => awake && this.catchUp(),
    );
    reaction(
      () => this.signedIn?.record.standing === 'signed-out' && this.holds === 0,
      (due) => {
        if (!due) return;
        notices.info('This phone was signed out from another one.');
        // If the keychain refuses, the next launch finishes this.
        this.signOut().catch(() => {});
      },
    );
    void this.start();
  }

  /** `visiting` is a diary that was opened without its server. */
  get standing(): Standing | 'visiting' {
    if (this.diary.owner && this.diary.owner !== this.signedIn) return 'visiting';
    return this.signedIn?.record.standing ?? 'signed-out';
  }

  get session(): Session | null {
    const closed = this.standing === 'refused' || this.standing === 'signed-out';
    return closed && this.holds === 0 ? null : this.diary.session;
  }

  get status(): AccountStatus | null {
    return this.standing === 'connected' ? (this.signedIn?.status ?? null) : null;
  }

  /** The server that the next sign-in goes to. */
  get address(): string | null {
    return this.vault.address.value ?? this.surroundings.ports.backend.defaultAddress;
  }

  get holdsDiaries(): boolean {
    return this.vault.holdsDiaries;
  }

  /** Also the way to try again after an unreadable keychain or store. */
  async start(): Promise<void> {
    const [loading] = await Promise.allSettled([this.vault.load()]);
    const record = this.vault.signIn.value;
    if (this.diary.unreadable && this.diary.owner) await this.diary.open(this.diary.owner);
    else if (loading.status === 'fulfilled' && record && !this.signedIn) await this.resume(record);
    runInAction(() => {
      this.keychainUnreadable = loading.status === 'rejected';
      this.starting = false;
    });
  }

  /** Call before opening a diary: the keychain stores the app lock setting and the server address. */
  async retryKeychainLoad(): Promise<void> {
    if (this.keychainUnreadable && !this.diary.owner) await this.start();
  }

  async setAddress(typed: string): Promise<void> {
    const address = this.surroundings.ports.backend.acceptAddress(typed);
    if (!address) throw new AccountError('bad-address');
    await this.vault.address.set(address);
  }

  signUp(email: string, password: string, code?: string): Promise<void> {
    return this.enter(email, password, (auth, applicant) => auth.signUp(applicant, code));
  }

  /** With `wayBack`, the password is a new one. */
  signIn(email: string, password: string, wayBack?: Secret): Promise<void> {
    return this.enter(email, password, (auth, applicant) => auth.signIn(applicant, wayBack));
  }

  /** Back to Welcome, leaving a refused sign-in its keys. */
  async endVisit(): Promise<void> {
    this.diary.close();
    if (this.signedIn) await this.diary.open(this.signedIn);
  }

  /** Never rejects: the last status stands until the server can be reached. */
  async refreshStatus(): Promise<void> {
    await this.signedIn?.refreshStatus().catch(() => {});
  }

  /** Keeps an open diary open through a refusal, until the returned function is called. */
  holdOpen(): () => void {
    if (!this.session) return () => {};
    this.holds++;
    let release: Promise<unknown> | undefined;
    // A moment later, so that Record can hand over to Review without a gap.
    return () => void (release ??= Promise.resolve().then(action(() => this.holds--)));
  }

  /** Works offline. Rejects, still signed in, when the keychain will not give up the keys. */
  async signOut(): Promise<void> {
    const { signedIn } = this;
    await signedIn?.end(() => this.vault.forgetSignIn(signedIn.record));
    runInAction(() => {
      this.diary.close();
      this.signedIn = null;
    });
  }

  /** Deletes the account on its server, and then everything of it on this phone. */
  async deleteAll(password: string): Promise<void> {
    if (!this.signedIn || this.standing === 'visiting') throw new AccountError('unauthorized');
    await this.signedIn.deleteAccount(password);
    await this.eraseFromPhone();
  }

  /** The keys go last, so that an erasure which is cut short can be finished. */
  async eraseFromPhone(): Promise<void> {
    const { owner, session } = this.diary;
    if (!owner || !session) return;
    await session.erase();
    await this.vault.forgetDiary(owner.root);
    await (owner.userId === this.signedIn?.userId ? this.signOut() : this.endVisit());
  }

  private async enter(
    email: string,
    password: string,
    admit: (auth: AuthService, applicant: Applicant) => Promise<Admission>,
  ) {
    const { notices, ports } = this.surroundings;
    const { backend, crypto, deviceInfo, unlock } = ports;
    await this.retryKeychainLoad();
    const { address } = this;
    if (!address) throw new AccountError('bad-address');
    const applicant = { email, password, deviceName: deviceInfo.model };
    const { root, isNew, ...grant } = await admit(backend.connect(address).auth, applicant);
    const hasPasscode = await unlock.available().catch(() => false);
    await this.vault.unlock.restoreTrust();
    const previous = this.signedIn;
    await previous?.end(() => this.vault.farewells.add(previous.record));
    this.diary.close();
    this.lock.release();
    const record: SignInRecord = {
      ...grant,
      standing: 'connected',
      address,
      email: normaliseEmail(email),
      root: bytesToHex(root),
      phoneSlot: hasPasscode ? { key: bytesToHex(crypto.randomBytes(32)), onServer: false } : null,
    };
    const kept = await this.resume(record, isNew);
    if (!kept) notices.problem('This phone will ask you to sign in again next time.');
    void this.refreshStatus();
  }

  /** Gives whether the keychain took it. Keeping it at each launch also repairs a lost spare key. */
  private async resume(record: SignInRecord, isNew = false) {
    const signIn = new SignIn(record, isNew, this.surroundings.ports, this.vault.keep);
    const kept = this.vault.keep(signIn);
    runInAction(() => (this.signedIn = signIn));
    if (record.standing !== 'signed-out') await this.diary.open(signIn);
    return kept;
  }

  private catchUp() {
    void this.retryKeychainLoad();
    // Called for its side effect: `available` records a removed passcode.
    this.vault.unlock.available().catch(() => {});
    if (!this.surroundings.device.online) return;
    this.vault.farewells.deliverAll();
    void this.refreshStatus();
  }
}
