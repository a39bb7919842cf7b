import { thumbnailPath, videoPath } from '@diary/protocol';
import { isClip } from '../diary/records';
import type { BackupContext } from './BackupContext';

const PREFIX = 'sync/remove/';

/** Deleted clips whose files the server may still hold. The list outlives a kill. */
export class Removals {
  constructor(private readonly context: BackupContext) {
    context.diary.replica.onChange(({ deletedEntries }) => {
      for (const { id } of deletedEntries.filter(isClip)) this.add(id);
    });
  }

  add(clipId: string): void {
    this.context.store.set(PREFIX + clipId, '1');
  }

  /** The tombstone is checked again, so that no damage to this list can cost a video. */
  pending(): string[] {
    const { store, diary } = this.context;
    const keys = store.keys().filter((key) => key.startsWith(PREFIX));
    return keys.map((key) => key.slice(PREFIX.length)).filter((id) => diary.replica.isDeleted(id));
  }

  /** Only once the backup holds their tombstones, or another phone would upload them again. */
  async carryOut(clipIds: string[]): Promise<void> {
    const { media, owner, store, signal } = this.context;
    for (const id of clipIds) {
      await media.delete(videoPath(owner.userId, id), signal);
      await media.delete(thumbnailPath(owner.userId, id), signal);
      store.remove(PREFIX + id);
    }
  }
}
