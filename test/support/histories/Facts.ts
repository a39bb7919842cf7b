import type { Snapshot, Stamped } from '../../../app/src/core/diary/records';

/** What some copies of a diary know between them, worked out without the app's merge. */
export class Facts {
  readonly deleted = new Set<string>();
  /** For each record, the latest stamp of each field. */
  readonly stamps = new Map<string, Record<string, number>>();

  constructor(snapshots: Snapshot[]) {
    for (const { deleted = [], ...rest } of snapshots) {
      for (const { id } of deleted) this.deleted.add(id);
      for (const { id, stamps = {} } of Object.values(rest).flat() as Stamped[]) {
        const latest = this.stamps.get(id) ?? {};
        for (const [field, stamp] of Object.entries(stamps))
          latest[field] = Math.max(stamp, latest[field] ?? 0);
        this.stamps.set(id, latest);
      }
    }
  }

  /** What `earlier` knew that has been neither kept nor superseded. */
  forgottenSince(earlier: Facts) {
    const forgotten = [...earlier.deleted]
      .filter((id) => !this.deleted.has(id))
      .map((id) => `the deletion of ${id}`);
    for (const [id, stamps] of earlier.stamps) {
      if (this.deleted.has(id)) continue;
      const now = this.stamps.get(id);
      if (!now) forgotten.push(`record ${id}`);
      else
        for (const field in stamps)
          if (!(now[field] >= stamps[field])) forgotten.push(`${field} of ${id}`);
    }
    return forgotten;
  }
}
