import type { Readable } from 'node:stream';
import { isOwnPath, metaPath, userPrefix, type ListPage } from '@diary/protocol';
import { asCaller, assertSignedIn, type Caller } from '../accounts/Caller';
import type { Database } from '../db/Database';
import { Refusal } from '../Refusal';
import { discard, liveAt, storageKey, storedAt, storedUnder, type FileVersion } from './fileIndex';
import type { OwnPath } from './ownPath';
import { BytesMissing, type Storage } from './storage/Storage';
import type { Sweeper } from './Sweeper';

const PAGE_SIZE = 1000;

/** Finding, reading and deleting the files that are stored whole. */
export class Files {
  constructor(
    private readonly db: Database,
    private readonly storage: Storage,
    private readonly sweeper: Sweeper,
  ) {}

  async list({ userId }: Caller, prefix: string, after = ''): Promise<ListPage> {
    const ownPrefix = prefix.startsWith(userPrefix(userId)) && !/[^\w./-]|\.\./.test(prefix);
    if (!ownPrefix || (after && !isOwnPath(userId, after))) throw new Refusal('forbidden');
    const files = await storedUnder(this.db, prefix, after, PAGE_SIZE);
    return { files, next: files[PAGE_SIZE - 1]?.path ?? null };
  }

  async find(caller: Caller, path: OwnPath): Promise<FileVersion> {
    const file = await storedAt(this.db, path);
    if (file) return file;
    // A phone whose account has just gone must hear that, and not that its backup is empty.
    await assertSignedIn(this.db, caller);
    throw new Refusal('not-found');
  }

  /** Null if that version has been replaced or deleted since it was found. */
  async read(
    caller: Caller,
    file: FileVersion,
    start: number,
    end: number,
  ): Promise<Readable | null> {
    try {
      return await this.storage.read(storageKey(file), start, end);
    } catch (error) {
      if (!(error instanceof BytesMissing)) throw error;
      if ((await storedAt(this.db, file.path))?.id !== file.id) return null;
      // An unmounted disk lacks every file, which is an outage and not a loss.
      if (!(await this.hasMetadataInStorage(caller))) throw error;
      // On this code, a phone that has the file uploads it again.
      throw new Refusal('not-found', 'The storage has lost this file.', { cause: error });
    }
  }

  /** Also drops any upload to that path. */
  async delete(caller: Caller, path: OwnPath): Promise<void> {
    const discarded = await asCaller(this.db, caller, async (transaction) =>
      discard(transaction, await liveAt(transaction, caller.userId, path)),
    );
    await this.sweeper.tryToPurge(discarded);
  }

  private async hasMetadataInStorage({ userId }: Caller) {
    const metadata = await storedAt(this.db, metaPath(userId));
    return metadata !== undefined && this.storage.isFinished(storageKey(metadata), metadata.size);
  }
}
