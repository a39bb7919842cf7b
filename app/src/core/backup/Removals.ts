import { thumbnailPath, videoPath } from '@diary/protocol';
import { readChecked, writeChecked } from '../diary/checkedValue';
import { isClip, type RecordOf } from '../diary/records';
import type { BackupContext } from './BackupContext';

const PREFIX = 'sync/remove/';

export type Tombstone = RecordOf<'deleted'>;

/** The tombstones of clips whose files the server may still hold. The list outlives a kill. */
export class Removals {
  constructor(private readonly context: BackupContext) {
    context.diary.replica.onChange(({ deletedEntries }) => {
      for (const { id } of deletedEntries.filter(isClip)) this.add(id);
    });
  }

  add(clipId: string): void {
    const { store, diary } = this.context;
    writeChecked(store, PREFIX + clipId, diary.replica.tables.deleted.get(clipId));
  }

  pending(): Tombstone[] {
    const { store } = this.context;
    const keys = store.keys().filter((key) => key.startsWith(PREFIX));
    return keys.flatMap((key) => readChecked<Tombstone>(store, key)?.value ?? []);
  }

  /** Only once the backup holds these tombstones, or another phone would upload the clips again. */
  async carryOut(tombstones: Tombstone[]): Promise<void> {
    const { media, owner, store, signal } = this.context;
    for (const { id } of tombstones) {
      await media.delete(videoPath(owner.userId, id), signal);
      await media.delete(thumbnailPath(owner.userId, id), signal);
      store.remove(PREFIX + id);
    }
  }
}
