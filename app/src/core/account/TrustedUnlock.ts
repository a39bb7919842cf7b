import type { Unlock, UnlockResult } from '../ports/Unlock';
import type { KeychainValue } from './KeychainValue';

/**
 * Wraps `deviceUnlock` and reports it as unavailable once the device passcode has been removed,
 * because anyone could have set the next passcode. Entering the account password restores it.
 */
export class TrustedUnlock implements Unlock {
  constructor(
    private readonly deviceUnlock: Unlock,
    readonly passcodeRemoved: KeychainValue<boolean>,
    /** Whether the app lock or a key slot depends on `deviceUnlock`. */
    private readonly isInUse: () => boolean,
  ) {}

  async available(): Promise<boolean> {
    const hasPasscode = await this.deviceUnlock.available();
    if (!hasPasscode) await this.recordPasscodeRemoval();
    return hasPasscode && !this.passcodeRemoved.value;
  }

  async prompt(reason: string): Promise<UnlockResult> {
    if (this.passcodeRemoved.value) return 'unavailable';
    const result = await this.deviceUnlock.prompt(reason);
    if (result === 'unavailable') await this.recordPasscodeRemoval();
    return result;
  }

  /** Call after verifying the account password. Never rejects. */
  async restoreTrust(): Promise<void> {
    if (!this.passcodeRemoved.value) return;
    try {
      if (await this.deviceUnlock.available()) await this.passcodeRemoved.set(null);
    } catch {
      // `passcodeRemoved` stays set, so the next unlock requires the password again.
    }
  }

  private async recordPasscodeRemoval(): Promise<void> {
    if (!this.isInUse() || this.passcodeRemoved.value) return;
    // A failed keychain write is retried by the next `available` or `prompt` call.
    await this.passcodeRemoved.set(true).catch(() => {});
  }
}
