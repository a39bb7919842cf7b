import { thumbnailPath, videoPath } from '@diary/protocol';
import { observable, runInAction } from 'mobx';
import type { Clip } from '../diary/records';
import { copy } from '../media/copy';
import type { ByteSource } from '../ports/ByteSource';
import type { Append } from '../ports/Files';
import type { BackupContext } from './BackupContext';
import { getRemoteStateFromError } from './problems';

/** Brings videos and thumbnails from the backup. Failures are for `problemOf`. */
export class Downloads {
  private readonly fractions = observable.map<string, number>();
  private readonly running = new Map<string, Promise<void>>();

  constructor(private readonly context: BackupContext) {}

  /** The file here, or else a stream from the backup that lasts until `signal` aborts. */
  async playbackUri(clip: Clip, signal: AbortSignal): Promise<string> {
    const { clipFiles, media, owner } = this.context;
    const contentType = clip.container === 'mov' ? 'video/quicktime' : 'video/mp4';
    return (
      clipFiles.videoUri(clip) ??
      media.getUrl(videoPath(owner.userId, clip.id), contentType, signal)
    );
  }

  /** The video's bytes from the backup, without keeping them. */
  openRemote(clip: Clip, signal: AbortSignal): Promise<ByteSource> {
    return this.context.media.open(videoPath(this.context.owner.userId, clip.id), signal);
  }

  /**
   * Streams the remote video of `clip` into `append` and returns its size in bytes. The result is
   * stored in `clip.remote`, where 'missing' or 'damaged' triggers a re-upload.
   */
  async streamVideo(
    clip: Clip,
    append: Append,
    signal: AbortSignal,
    reportProgress: (fraction: number) => void,
  ): Promise<number> {
    const { diary } = this.context;
    const initialRecord = diary.clip(clip.id);
    const setRemoteState = (remote: Clip['remote']): void => {
      // If the record changed during the read, the result may describe an older upload.
      if (initialRecord?.remote && diary.clip(clip.id) === initialRecord)
        diary.replica.edit('entries', clip.id, { remote });
    };
    try {
      const source = await this.openRemote(clip, signal);
      await copy(source, append, {
        signal,
        onProgress: (bytesRead, totalBytes) => reportProgress(bytesRead / totalBytes),
      });
      setRemoteState('stored');
      return source.size;
    } catch (error) {
      const remoteState = getRemoteStateFromError(error);
      if (remoteState) setRemoteState(remoteState);
      throw error;
    }
  }

  /** How much of it has arrived, or null when it is not being downloaded. */
  fractionOf(clip: Clip): number | null {
    return this.fractions.get(clip.id) ?? null;
  }

  /** Puts the video on this phone. Callers that ask at the same time share one download. */
  async keep(clip: Clip): Promise<void> {
    if (this.context.clipFiles.hasVideo(clip)) return;
    if (!this.running.has(clip.id)) {
      this.running.set(
        clip.id,
        this.download(clip).finally(() => this.running.delete(clip.id)),
      );
    }
    await this.running.get(clip.id);
  }

  /** Never rejects: the row shows a plain tile, and asks again when it is next on screen. */
  async fetchThumbnail(clip: Clip, signal: AbortSignal): Promise<void> {
    const { clipFiles, media, owner, device } = this.context;
    await clipFiles.makeThumbnail(clip);
    if (await clipFiles.hasThumbnail(clip)) return;
    if (!device.online || !owner.connected || !clip.remote) return;
    await media
      .read(thumbnailPath(owner.userId, clip.id), null, signal)
      .then((file) =>
        typeof file === 'string' ? undefined : clipFiles.writeThumbnail(clip, file.bytes),
      )
      .catch(() => {});
  }

  private async download(clip: Clip): Promise<void> {
    const { clipFiles, signal } = this.context;
    const report = (fraction: number): void =>
      void runInAction(() => this.fractions.set(clip.id, fraction));
    try {
      report(0);
      await clipFiles.writeVideo(clip, async (append) => {
        await this.streamVideo(clip, append, signal, report);
      });
    } finally {
      runInAction(() => this.fractions.delete(clip.id));
    }
  }
}
