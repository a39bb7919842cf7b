import type { Database } from '../db/Database';
import { abandon, forget, idleFor, storageKey, type FileVersion } from './fileIndex';
import type { Storage } from './storage/Storage';

/** Removes the bytes of files that were deleted, replaced or abandoned. */
export class Sweeper {
  constructor(
    private readonly db: Database,
    private readonly storage: Storage,
  ) {}

  /** Never fails: the next sweep repeats, and reports, what could not be done. */
  async tryToPurge(discarded: FileVersion[]): Promise<void> {
    await Promise.allSettled(discarded.map((file) => this.purge(file)));
  }

  async sweep(expiryDays: number): Promise<void> {
    for (const file of await idleFor(this.db, 'unfinished', expiryDays))
      await abandon(this.db, file, ({ received }) => received === file.received);

    // One file that cannot be removed does not keep the others.
    let failure: Error | undefined;
    for (const file of await idleFor(this.db, 'discarded', 0))
      await this.purge(file).catch((error: Error) => (failure = error));
    if (failure) throw failure;
  }

  private async purge(file: FileVersion) {
    await this.storage.remove(storageKey(file));
    await forget(this.db, file.id);
  }
}
