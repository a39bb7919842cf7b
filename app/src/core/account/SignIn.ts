import type { AccountStatus } from '@diary/protocol';
import { hexToBytes } from '@noble/hashes/utils.js';
import { computed, makeObservable, observableRef, runInAction } from 'mobx';
import type { AccountService } from '../ports/AccountService';
import { codeOf, type Secret } from '../ports/AuthService';
import type { Bearer, Server } from '../ports/Backend';
import { MediaError, type MediaStore } from '../ports/MediaStore';
import type { Ports } from '../ports/Ports';
import type { KeyValueStore } from '../ports/Stores';
import type { Keyholder } from './Keyholder';
import { newRecoveryKey, writeRecoveryCode } from './recoveryCode';
import { standingAfter, type SignInRecord } from './signInRecord';
import { isWrappingOf, openCode, passwordSecret, sealCode } from './slots';

/** This phone's place in one account on one server: its tokens, its keys and what it may do. */
export class SignIn implements Keyholder, Bearer {
  readonly address: string;
  readonly email: string;
  readonly userId: string;
  readonly root: Uint8Array;
  status: AccountStatus | null = null;
  ended = false;
  private readonly server: Server;
  private readonly service: AccountService;
  private renewal: Promise<string | null> | null = null;

  constructor(
    public record: SignInRecord,
    readonly isNew: boolean,
    private readonly ports: Pick<Ports, 'backend' | 'crypto'>,
    /** Resolves with whether the record is safely stored. */
    private readonly store: (signIn: SignIn) => Promise<boolean>,
  ) {
    this.address = record.address;
    this.email = record.email;
    this.userId = record.userId;
    this.root = hexToBytes(record.root);
    this.server = ports.backend.connect(record.address);
    this.service = this.server.account(this);
    makeObservable(this, {
      record: observableRef,
      status: observableRef,
      ended: observableRef,
      connected: computed,
    });
  }

  get connected(): boolean {
    return this.record.standing === 'connected' && !this.ended;
  }

  get wrappedRoot(): string {
    return this.record.wrappedRoot;
  }

  /** Opens this phone's own slot, if it has one. */
  get phoneSecret(): Secret | null {
    const { phoneSlot, deviceId } = this.record;
    return phoneSlot && { kind: 'device', key: hexToBytes(phoneSlot.key), deviceId };
  }

  /** Unless `forget` fails, nothing more is renewed or stored, whatever replies are on their way. */
  async end(forget: () => Promise<void>): Promise<void> {
    runInAction(() => (this.ended = true));
    await forget().catch((error) => {
      runInAction(() => (this.ended = false));
      throw error;
    });
  }

  media(memory: KeyValueStore): MediaStore {
    const renew = (rejected: string) =>
      this.renew(rejected).catch((error) => {
        throw new MediaError(codeOf(error) === 'unreachable' ? 'network' : 'unavailable');
      });
    return this.server.media({ token: () => this.token(), renew }, memory);
  }

  token(): string {
    return this.record.accessToken;
  }

  async renew(rejected: string): Promise<string | null> {
    if (!this.connected) return null;
    return rejected === this.token() ? this.renewOnce() : this.token();
  }

  /** Also asks after a refusal, because the user may since have signed this phone out. */
  async refreshStatus(): Promise<void> {
    if (this.record.standing === 'refused') await this.renewOnce();
    if (!this.connected) return;
    const asked = this.record;
    const status = await this.service.status();
    runInAction(() => (this.status = status));
    await this.follow(status, asked);
    await this.sendPhoneSlot();
  }

  /** Null if the server's copy is damaged, when only a new code will do. */
  recoveryCode(): string | null {
    const key = this.recoveryKey();
    return key && writeRecoveryCode(key);
  }

  async replaceRecoveryCode(password: string): Promise<void> {
    const key = newRecoveryKey(this.ports.crypto);
    const known = passwordSecret(this.email, password);
    await this.service.setSecret(this.root, { kind: 'recovery', key }, known);
    await this.update({ sealedCode: sealCode(this.ports.crypto, this.root, key) });
  }

  changePassword(current: string, password: string): Promise<void> {
    return this.setPassword(password, passwordSecret(this.email, current));
  }

  /** Rewraps the root, and touches no video. */
  async setPassword(password: string, known: Secret): Promise<void> {
    if (known.kind === 'device') await this.sendPhoneSlot();
    const secret = passwordSecret(this.email, password);
    await this.update({ wrappedRoot: await this.service.setSecret(this.root, secret, known) });
  }

  async signOutPhone(deviceId: string): Promise<void> {
    await this.service.signOutPhone(deviceId);
    await this.refreshStatus();
  }

  async cancelErasure(): Promise<void> {
    await this.service.cancelErasure();
    await this.refreshStatus();
  }

  async deleteAccount(password: string): Promise<void> {
    await this.service.delete(passwordSecret(this.email, password)).catch((error) => {
      // A repeat after a lost reply is told that the account has already gone.
      if (this.record.standing !== 'deleted') throw error;
    });
    await this.update({ standing: 'deleted' });
  }

  private renewOnce() {
    return (this.renewal ??= this.refresh().finally(() => (this.renewal = null)));
  }

  private async refresh() {
    const { refreshToken } = this.record;
    try {
      const tokens = await this.server.auth.refresh(refreshToken);
      const stored = await this.update({ ...tokens, standing: 'connected' });
      // Using a successor that the keychain lacks would make the next launch look like a theft.
      if (!stored) await this.update({ refreshToken });
    } catch (error) {
      const standing = standingAfter(codeOf(error));
      if (!standing) throw error;
      // News of a deletion must not reopen a diary that a refusal has closed.
      if (this.connected || standing === 'signed-out') await this.update({ standing });
    }
    return this.connected ? this.token() : null;
  }

  /** Takes up keys that another phone set, unless this one has set its own since it asked. */
  private async follow({ wrappedRoot, sealedCode }: AccountStatus, asked: SignInRecord) {
    const differs = (keys: { wrappedRoot: string; sealedCode: string }) =>
      keys.wrappedRoot !== this.record.wrappedRoot || keys.sealedCode !== this.record.sealedCode;
    if (differs(asked) || !differs({ wrappedRoot, sealedCode })) return;
    if (isWrappingOf(this.root, wrappedRoot) && openCode(this.ports.crypto, this.root, sealedCode))
      await this.update({ wrappedRoot, sealedCode });
  }

  /** Proves itself with the recovery key, so it can be retried when the password is long gone. */
  private async sendPhoneSlot() {
    const { phoneSlot } = this.record;
    const key = this.recoveryKey();
    if (!key || !this.phoneSecret || phoneSlot?.onServer !== false) return;
    await this.service.setSecret(this.root, this.phoneSecret, { kind: 'recovery', key });
    await this.update({ phoneSlot: { ...phoneSlot, onServer: true } });
  }

  private recoveryKey() {
    return openCode(this.ports.crypto, this.root, this.record.sealedCode);
  }

  private async update(changes: Partial<SignInRecord>) {
    if (this.ended) return false;
    // One action, so that this write is queued before any sign-out that the change sets off.
    return runInAction(() => {
      this.record = { ...this.record, ...changes };
      return this.store(this);
    });
  }
}
