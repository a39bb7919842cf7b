import type { AccountStatus } from '@diary/protocol';
import type { Secret } from './AuthService';

/** What a signed-in phone can do to its account. Every failure is an `AccountError`. */
export interface AccountService {
  status(): Promise<AccountStatus>;
  /**
   * Wraps `root` under `secret`, in place of the last secret of that kind, and gives the wrapping.
   * `known` must open the account as it is now.
   */
  setSecret(root: Uint8Array, secret: Secret, known: Secret): Promise<string>;
  signOutPhone(deviceId: string): Promise<void>;
  cancelErasure(): Promise<void>;
  delete(password: Secret): Promise<void>;
}
