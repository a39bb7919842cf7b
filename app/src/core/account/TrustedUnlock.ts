import type { Unlock, UnlockResult } from '../ports/Unlock';
import type { KeychainValue } from './KeychainValue';

/**
 * The phone's unlock, for as long as it shows who the owner is. Once the passcode has been seen to be
 * gone, anyone could have set the next one, so it counts for nothing until the password is entered.
 */
export class TrustedUnlock implements Unlock {
  constructor(
    private readonly unlock: Unlock,
    readonly doubted: KeychainValue<boolean>,
    private readonly guardsAnything: () => boolean,
  ) {}

  async available(): Promise<boolean> {
    if (!(await this.unlock.available())) return this.doubt().then(() => false);
    return !this.doubted.value;
  }

  async prompt(reason: string): Promise<UnlockResult> {
    if (this.doubted.value) return 'unavailable';
    const result = await this.unlock.prompt(reason);
    if (result === 'unavailable') await this.doubt();
    return result;
  }

  /** Never rejects: if the keychain refuses, the password is asked for once more. */
  async trustAgain(): Promise<void> {
    if (!this.doubted.value) return;
    await this.unlock
      .available()
      .then((hasPasscode) => (hasPasscode ? this.doubted.set(null) : undefined))
      .catch(() => {});
  }

  private async doubt(): Promise<void> {
    if (this.guardsAnything() && !this.doubted.value) await this.doubted.set(true).catch(() => {});
  }
}
