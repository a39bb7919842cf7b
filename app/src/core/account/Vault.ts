import { makeObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';
import type { Ports } from '../ports/Ports';
import { Farewells } from './Farewells';
import { KeychainValue } from './KeychainValue';
import type { SignIn } from './SignIn';
import { signInRecord, type SignInRecord } from './signInRecord';
import { SpareKeys } from './SpareKeys';
import { TrustedUnlock } from './TrustedUnlock';

const INSTALLED = 'installed';

/** All that this phone remembers of accounts between launches. */
export class Vault {
  readonly signIn: KeychainValue<SignInRecord>;
  /** The server that the user chose on Welcome. */
  readonly address: KeychainValue<string>;
  /** Beside the root key, so that whatever loses the setting also closes the diary. */
  readonly appLock: KeychainValue<boolean>;
  readonly unlock: TrustedUnlock;
  readonly farewells: Farewells;
  readonly spareKeys: SpareKeys;
  holdsDiaries = false;

  constructor(private readonly ports: Ports) {
    this.signIn = new KeychainValue(ports.keychain, 'sign-in', signInRecord);
    this.address = new KeychainValue(ports.keychain, 'server-address', z.string());
    this.appLock = new KeychainValue(ports.keychain, 'app-lock', z.boolean());
    this.unlock = new TrustedUnlock(
      ports.unlock,
      new KeychainValue(ports.keychain, 'passcode-removed', z.boolean()),
      () => Boolean(this.appLock.value || this.signIn.value?.phoneSlot),
    );
    this.farewells = new Farewells(ports);
    this.spareKeys = new SpareKeys(ports);
    makeObservable(this, { holdsDiaries: observableRef });
  }

  /** Rejects, having changed nothing, when the keychain cannot be read. */
  async load(): Promise<void> {
    const freshInstall = await this.isFreshInstall();
    const { signIn, address, appLock, unlock, farewells } = this;
    await Promise.all(
      [signIn, address, appLock, unlock.passcodeRemoved, farewells].map((value) => value.load()),
    );
    // An iPhone's keychain outlives the app, and someone who removed it expects to be signed out.
    if (freshInstall && (signIn.value || address.value || appLock.value)) {
      await this.forgetSignIn(signIn.value);
      await Promise.all([address.set(null), appLock.set(null)]);
    }
    await this.markInstalled().catch(() => {});
  }

  /** Resolves with whether the keychain took the record. */
  keep = async (signIn: SignIn): Promise<boolean> => {
    const [record] = await Promise.allSettled([
      this.signIn.set(signIn.record),
      this.spareKeys.keep(signIn).then(() => this.countDiaries()),
    ]);
    return record.status === 'fulfilled';
  };

  /** Destroys the unwrapped root at once, and the phone's slot when its server can be reached. */
  async forgetSignIn(record: SignInRecord | null): Promise<void> {
    await this.signIn.set(null).catch((error) => {
      if (this.signIn.value) throw error;
    });
    if (record) await this.farewells.add(record);
  }

  async forgetDiary(root: Uint8Array): Promise<void> {
    await this.spareKeys.discard(root);
    await this.countDiaries();
  }

  /** Takes two witnesses, as either could be lost by itself, and a doubt counts as no. */
  private async isFreshInstall() {
    try {
      await this.countDiaries();
      return !this.holdsDiaries && this.ports.stores.plain.get(INSTALLED) === undefined;
    } catch {
      return false;
    }
  }

  private async markInstalled() {
    this.ports.stores.plain.set(INSTALLED, 'true');
  }

  private async countDiaries() {
    const any = await this.spareKeys.any();
    runInAction(() => (this.holdsDiaries = any));
  }
}
