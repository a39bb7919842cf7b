import type { MediaStore } from './ports/MediaStore';
import type { KeyValueStore } from './ports/Stores';

/** Whose diary is open: what signing in yields, and all that a `Session` knows of the account. */
export interface Owner {
  readonly userId: string;
  readonly root: Uint8Array;
  /** The account was made just now, so there is nothing to restore. */
  readonly isNew: boolean;
  /** Observable. False when the diary was opened without its server, or the server has disowned it. */
  readonly connected: boolean;
  /** The server's store under this account's token, before encryption. */
  media(memory: KeyValueStore): MediaStore;
}
