import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { metaPath, recentMetaPath } from '@diary/protocol';
import { asCaller, assertSignedIn, type Caller } from '../accounts/Caller';
import type { Database } from '../db/Database';
import { Refusal } from '../Refusal';
import type { Settings } from '../settings';
import * as index from './fileIndex';
import type { OwnPath } from './ownPath';
import { BytesMissing, type Progress, type Storage } from './storage/Storage';
import type { Sweeper } from './Sweeper';

const MAX_FILES = 1_000_000;
/** The metadata of 100,000 entries is about 40 MB. */
const MAX_QUOTA_EXEMPT_BYTES = 100e6;
/** Conditional writes to one path race each other, where a resumable upload replaces the last. */
const MAX_RIVAL_WRITES = 4;

type Upload = index.FileVersion & Progress;
/** Judges the id of the version that is stored now, if there is one. */
export type Precondition = (storedId: string | undefined) => boolean;

/** Files on their way in. The database hears of bytes only once the storage durably has them. */
export class Uploads {
  constructor(
    private readonly db: Database,
    private readonly storage: Storage,
    private readonly sweeper: Sweeper,
    private readonly limits: Pick<Settings, 'quotaBytes' | 'maxFileBytes'>,
  ) {}

  /** Takes the whole size from the quota, and drops all but `rivals` of the path's other uploads. */
  async begin(
    caller: Caller,
    file: index.FileVersion & { path: OwnPath },
    rivals = 0,
  ): Promise<Upload> {
    const { userId } = caller;
    if (file.size > this.limits.maxFileBytes) throw new Refusal('too-large');
    const isMetadata = [metaPath(userId), recentMetaPath(userId)].includes(file.path);
    // A full account must still sync its deletions.
    const exempt = isMetadata && file.size <= MAX_QUOTA_EXEMPT_BYTES;

    const dropped = await asCaller(this.db, caller, async (transaction) => {
      const versions = await index.liveAt(transaction, userId, file.path);
      const unfinished = versions.filter(({ state }) => state === 'unfinished');
      const dropped = await index.discard(transaction, unfinished.slice(rivals));
      const { used_bytes, file_count } = await index.reserve(transaction, userId, file);
      if (!exempt && (used_bytes > this.limits.quotaBytes || file_count > MAX_FILES))
        throw new Refusal('quota-exceeded');
      return dropped;
    });
    await this.sweeper.tryToPurge(dropped);

    try {
      const progress = await this.storage.begin(index.storageKey(file));
      if (!(await index.advance(this.db, file.id, progress))) throw new Refusal('not-found');
      return { ...file, ...progress };
    } catch (error) {
      await this.abandon(caller, file);
      throw error;
    }
  }

  /** A finished upload is still found, so that a client whose last reply was lost learns of it. */
  async find({ userId }: Caller, id: string): Promise<index.FileRow> {
    const upload = await index.liveById(this.db, id);
    if (!upload) throw new Refusal('not-found');
    if (upload.account_id !== userId) throw new Refusal('forbidden');
    return upload;
  }

  /** Gives the new offset, which reaches the size only once the file is in place and listed. */
  async append(
    caller: Caller,
    upload: Upload,
    body: Readable,
    holds: Precondition = () => true,
  ): Promise<number> {
    const progress = await this.store(upload, body);
    const replaced = progress && (await this.commit(caller, upload, progress, holds));
    if (!replaced) {
      await this.abandon(caller, upload);
      await assertSignedIn(this.db, caller);
      throw new Refusal('not-found');
    }
    await this.sweeper.tryToPurge(replaced);
    return progress.received;
  }

  /** Writes a file in one go, if `holds` when it is committed. Gives the new version's id. */
  async writeWhole(
    caller: Caller,
    { path, size }: { path: OwnPath; size: number },
    body: Readable,
    holds: Precondition,
  ): Promise<string> {
    const file = { id: randomUUID(), path, size };
    try {
      const upload = await this.begin(caller, file, MAX_RIVAL_WRITES);
      if ((await this.append(caller, upload, body, holds)) < size) throw new Refusal('bad-request');
      return file.id;
    } catch (error) {
      await this.abandon(caller, file);
      const overtaken = error instanceof Refusal && error.code === 'not-found';
      throw overtaken ? new Refusal('precondition-failed') : error;
    }
  }

  /** Drops an unfinished upload, and any bytes that it wrote after something else dropped it. */
  async abandon({ userId }: Caller, upload: index.FileVersion): Promise<void> {
    await index.abandon(this.db, { ...upload, account_id: userId });
    if (!(await index.liveById(this.db, upload.id))) await this.sweeper.tryToPurge([upload]);
  }

  /** Null if the storage has lost the upload. */
  private async store(upload: Upload, body: Readable) {
    const { size, received, receipts } = upload;
    const key = index.storageKey(upload);
    try {
      const progress = await this.storage.append(key, size, { received, receipts }, body);
      if (progress.received === size) await this.storage.finish(key, progress);
      return progress;
    } catch (error) {
      body.resume();
      // A reply was lost, or an earlier request put the file in place and failed before its commit.
      if (await this.storage.isFinished(key, size)) return { received: size, receipts };
      if (error instanceof BytesMissing) return null;
      throw error;
    }
  }

  /** Gives the versions that this one replaced, or null if it was itself dropped meanwhile. */
  private commit(caller: Caller, upload: Upload, progress: Progress, holds: Precondition) {
    return asCaller(this.db, caller, async (transaction) => {
      const versions = await index.liveAt(transaction, caller.userId, upload.path);
      const own = versions.find(({ id }) => id === upload.id);
      if (!own) return null;
      if (own.received !== upload.received) throw new Refusal('offset-conflict');
      if (progress.received < own.size) {
        await index.advance(transaction, own.id, progress);
        return [];
      }

      if (!holds(versions.find(({ state }) => state === 'stored')?.id))
        throw new Refusal('precondition-failed');
      const others = versions.filter((version) => version !== own);
      await index.discard(transaction, others);
      await index.publish(transaction, own);
      return others;
    });
  }
}
