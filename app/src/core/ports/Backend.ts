import type { AccountService } from './AccountService';
import type { AuthService } from './AuthService';
import type { MediaStore } from './MediaStore';
import type { KeyValueStore } from './Stores';

/** The signed-in account's access token. */
export interface Bearer {
  token(): string;
  /**
   * Gives a newer token after `rejected` drew a 401, one refresh at a time. Null when the server
   * refused the refresh; rejects when it could not be asked.
   */
  renew(rejected: string): Promise<string | null>;
}

/** One server. Tokens go only to the one that issued them. */
export interface Server {
  readonly auth: AuthService;
  account(bearer: Bearer): AccountService;
  /** `memory` is the account's store, where unfinished uploads are remembered. */
  media(bearer: Bearer, memory: KeyValueStore): MediaStore;
}

export interface Backend {
  /** Null when the build names no server, and the user must. */
  readonly defaultAddress: string | null;
  /** The address in its usual form, or null when this build may not use it. */
  acceptAddress(typed: string): string | null;
  connect(address: string): Server;
}
