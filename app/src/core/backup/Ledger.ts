import equal from 'fast-deep-equal';
import { readChecked, writeChecked } from '../diary/checkedValue';
import { kinds, type Snapshot, type Stamped } from '../diary/records';
import type { Change, Replica } from '../diary/Replica';
import { inSlices } from '../inSlices';
import type { Clock } from '../ports/Clock';
import type { KeyValueStore } from '../ports/Stores';

const KEY = 'sync/ledger';
/** Past this many, the next round rewrites `meta.json`, and works them out afresh anyway. */
const MOST_IDS_STORED = 500;

interface Stored {
  digest: number;
  etag: string | null;
  ahead: string[];
  unsent: string[];
}

/**
 * What this phone knows about how it differs from the backup. It only saves work: without it, the next
 * round reads `meta.json` whole and compares. That is just what a damaged store needs, so the ledger
 * is believed only while the diary's pages are the ones that it was saved with.
 */
export class Ledger {
  /** Of the `meta.json` that was last merged. */
  etag: string | null = null;
  /** Ids whose record says more than that `meta.json` does. */
  ahead = new Set<string>();
  /** Ids changed on this phone that no round has carried yet. */
  unsent = new Set<string>();

  constructor(
    private readonly replica: Replica,
    private readonly store: KeyValueStore,
    private readonly clock: Clock,
  ) {
    replica.onLoaded(() => this.resume());
    replica.onChange((change) => this.note(change));
  }

  /** `meta.json` has just been merged or written, and holds `snapshot`. */
  async rebase(etag: string | null, snapshot: Snapshot): Promise<void> {
    const ours = this.replica.snapshot();
    // Edits made meanwhile add themselves, and with no ETag a kill only means comparing again.
    [this.etag, this.ahead] = [null, new Set()];
    for (const kind of kinds) {
      const known = new Map<string, Stamped>();
      await inSlices<Stamped>(snapshot[kind] ?? [], this.clock, (record) =>
        known.set(record.id, record),
      );
      await inSlices<Stamped>(ours[kind] ?? [], this.clock, (record) => {
        if (!equal(record, known.get(record.id))) this.ahead.add(record.id);
      });
    }
    this.etag = etag;
    this.save();
  }

  /** The backup holds every record as it is now, apart from these. */
  markSent(stillUnsent: string[]): void {
    this.unsent = new Set(stillUnsent);
    this.save();
  }

  private resume(): void {
    const stored = readChecked<Stored>(this.store, KEY)?.value;
    if (stored?.digest !== this.replica.measure().digest) return;
    this.etag = stored.etag;
    this.ahead = new Set(stored.ahead);
    this.unsent = new Set(stored.unsent);
  }

  private note({ ids, origin }: Change): void {
    for (const id of ids) this.ahead.add(id);
    if (origin === 'here') for (const id of ids) this.unsent.add(id);
    this.save();
  }

  private save(): void {
    const { etag, ahead, unsent } = this;
    try {
      if (ahead.size + unsent.size > MOST_IDS_STORED) return this.store.remove(KEY);
      const { digest } = this.replica.measure();
      writeChecked<Stored>(this.store, KEY, {
        digest,
        etag,
        ahead: [...ahead],
        unsent: [...unsent],
      });
    } catch {
      // The change itself is stored, and the digest will show that this ledger is out of date.
    }
  }
}

/** The ids of the records in `ours` that `theirs` lacks, or holds otherwise. */
export function idsBeyond(ours: Snapshot, theirs: Snapshot): string[] {
  return kinds.flatMap((kind) => {
    const known = new Map<string, Stamped>(theirs[kind]?.map((record) => [record.id, record]));
    const records: readonly Stamped[] = ours[kind] ?? [];
    return records.filter((record) => !equal(record, known.get(record.id))).map(({ id }) => id);
  });
}
