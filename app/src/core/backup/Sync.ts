import { metaPath, recentMetaPath } from '@diary/protocol';
import type { BackupContext } from './BackupContext';
import { idsBeyond, Ledger } from './Ledger';
import { MetaDecoder } from './MetaDecoder';
import { encodeMeta, type MetaFile } from './metaFile';
import { problemOf } from './problems';

const RECENT_LIMIT = 32_000;
const MOST_CONFLICTS = 8;

type Version = MetaFile & { etag: string | null };

/** A missing file says nothing about any record. */
const absent: Version = { etag: null, snapshot: {}, unknown: {} };

export interface SyncEvents {
  /** Both files have been read and merged. */
  onRead(): void;
  /** The server lacks records that it once had, so it may lack videos too. */
  onServerLoss(): void;
}

/** Brings this phone's records and the backup's into step. docs/formats.md describes a round. */
export class Sync {
  private readonly ledger: Ledger;
  /** Not stored, so that each launch reads it whole before writing it. */
  private recent = absent;
  private trustsEtags = true;

  constructor(
    private readonly context: BackupContext,
    private readonly events: SyncEvents,
  ) {
    this.ledger = new Ledger(context.diary.replica, context.store, context.ports.clock);
  }

  /** One at a time, on a loaded diary. Resolves once the server holds every change made before. */
  async run(): Promise<void> {
    for (let conflicts = 0; ; conflicts++) {
      try {
        return await this.round();
      } catch (error) {
        if (problemOf(error) !== 'conflict' || conflicts === MOST_CONFLICTS) throw error;
      }
    }
  }

  /** A file can rot on the server's disk and keep its ETag. */
  readAfreshNextRound(): void {
    this.trustsEtags = false;
  }

  /** Deletes metadata files that fail to decrypt or validate. The next sync round recreates them. */
  async deleteCorruptMetadata(): Promise<void> {
    const { media, owner, signal } = this.context;
    for (const path of [recentMetaPath(owner.userId), metaPath(owner.userId)]) {
      await this.pull(path, null).catch((error: unknown) => {
        if (problemOf(error) !== 'unreadable') throw error;
        return media.delete(path, signal);
      });
    }
  }

  private async round(): Promise<void> {
    const { ledger, context } = this;
    const { replica } = context.diary;
    const recentPath = recentMetaPath(context.owner.userId);

    if (!this.trustsEtags) [this.recent, ledger.etag, this.trustsEtags] = [absent, null, true];

    // Records move from the recent file into the whole one, so reading in this order misses none.
    this.recent = (await this.pull(recentPath, this.recent.etag)) ?? this.recent;
    let whole = await this.pullWhole(ledger.etag);
    this.events.onRead();
    if (this.notOnServer().some((id) => !ledger.unsent.has(id))) this.events.onServerLoss();

    // Reading it again means that a phone which has lost records cannot erase them from the backup.
    if (this.outgrewRecent()) whole ??= await this.pullWhole(null);
    if (whole && this.outgrewRecent()) {
      const written = await this.push(metaPath(context.owner.userId), {
        ...whole,
        snapshot: replica.snapshot(),
      });
      await ledger.rebase(written.etag, written.snapshot);
    }

    const snapshot = replica.snapshot(ledger.ahead);
    const differs =
      this.notOnServer().length > 0 || idsBeyond(this.recent.snapshot, snapshot).length > 0;
    if (differs || (this.recent === absent && ledger.etag !== null)) {
      this.recent = await this.push(recentPath, { ...this.recent, snapshot });
    }
    ledger.markSent(this.notOnServer());
  }

  private notOnServer(): string[] {
    return idsBeyond(this.context.diary.replica.snapshot(this.ledger.ahead), this.recent.snapshot);
  }

  /** A deletion counts, since the deleted words stay in `meta.json` until it is rewritten. */
  private outgrewRecent(): boolean {
    const { replica } = this.context.diary;
    const ahead = [...this.ledger.ahead];
    if (ahead.length === 0) return false;
    return (
      replica.measure().length < RECENT_LIMIT ||
      ahead.join().length > RECENT_LIMIT ||
      ahead.some((id) => replica.isDeleted(id)) ||
      JSON.stringify(replica.snapshot(ahead)).length > RECENT_LIMIT
    );
  }

  private async pullWhole(knownEtag: string | null): Promise<Version | null> {
    const whole = await this.pull(metaPath(this.context.owner.userId), knownEtag);
    if (whole) await this.ledger.rebase(whole.etag, whole.snapshot);
    return whole;
  }

  /** Merges a file while it downloads. Null when it has not changed. */
  private async pull(path: string, knownEtag: string | null): Promise<Version | null> {
    const { media, diary, ports, signal } = this.context;
    const decoder = new MetaDecoder(ports.clock, (records) =>
      diary.mergePartial(records, ports.clock),
    );
    const file = await media.read(path, knownEtag, signal, (chunk) => decoder.write(chunk));
    if (file === 'unchanged') return null;
    if (file === 'absent') return absent;
    const meta = await decoder.finish(file.bytes);
    await diary.merge(meta.snapshot, ports.clock);
    return { ...meta, etag: file.etag };
  }

  private async push(path: string, version: Version): Promise<Version> {
    const { media, ports, signal } = this.context;
    const etag = await media.write(
      path,
      await encodeMeta(version, ports.clock),
      version.etag,
      signal,
    );
    return { ...version, etag };
  }
}
