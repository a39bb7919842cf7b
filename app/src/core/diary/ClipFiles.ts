import { observable, runInAction, type ObservableSet } from 'mobx';
import type { Container, Footage } from '../ports/Camera';
import type { Append, Folder, LocalFile } from '../ports/Files';
import type { VideoTools } from '../ports/VideoTools';
import type { Replica } from './Replica';

/** A clip or a draft. */
export interface Video {
  readonly id: string;
  readonly container?: Container;
}

const videoName = ({ id, container = 'mp4' }: Video): string => `${id}.${container}`;
const thumbnailName = ({ id }: Video): string => `${id}.jpg`;
const idOf = (name: string): string => name.slice(0, name.lastIndexOf('.'));

/**
 * The videos and thumbnails on this phone. They are named after their clip, and the folder is the only
 * record of which are here, so there is no list to fall out of step with it.
 */
export class ClipFiles {
  private readonly names: ObservableSet<string>;

  constructor(
    private readonly folder: Folder,
    names: string[],
    private readonly replica: Replica,
    private readonly videoTools: VideoTools,
  ) {
    this.names = observable.set(names, { deep: false });
    // What cannot be removed now still has its tombstone at the next launch.
    const sweep = (): void => void this.removeDeleted().catch(() => {});
    replica.onLoaded(sweep);
    replica.onChange(({ ids }) => {
      if (ids.some((id) => replica.isDeleted(id))) sweep();
    });
  }

  hasVideo(video: Video): boolean {
    return this.names.has(videoName(video));
  }

  videoUri(video: Video): string | null {
    return this.uri(videoName(video));
  }

  thumbnailUri(video: Video): string | null {
    return this.uri(thumbnailName(video));
  }

  /** Every video here, with or without a record. */
  get videos(): Required<Video>[] {
    return [...this.names].flatMap((name) => {
      const container = name.slice(-3);
      return container === 'mp4' || container === 'mov' ? { id: idOf(name), container } : [];
    });
  }

  openVideo(video: Video): Promise<LocalFile> {
    return this.folder.open(videoName(video));
  }

  openThumbnail(video: Video): Promise<LocalFile> {
    return this.folder.open(thumbnailName(video));
  }

  usedBytes(): Promise<number> {
    return this.folder.usedBytes();
  }

  adoptVideo(id: string, { cacheUri, container }: Footage): Promise<void> {
    return this.create(videoName({ id, container }), (name) => this.folder.adopt(cacheUri, name));
  }

  writeVideo(video: Video, fill: (append: Append) => Promise<void>): Promise<void> {
    return this.create(videoName(video), (name) => this.folder.write(name, fill));
  }

  writeThumbnail(video: Video, bytes: Uint8Array): Promise<void> {
    return this.create(thumbnailName(video), (name) =>
      this.folder.write(name, (append) => append(bytes)),
    );
  }

  /** Never rejects: a clip is worth keeping without its picture. */
  async makeThumbnail(video: Video): Promise<void> {
    const uri = this.videoUri(video);
    if (uri === null || this.thumbnailUri(video) !== null) return;
    await this.create(thumbnailName(video), async (name) =>
      this.folder.adopt(await this.videoTools.thumbnail(uri), name),
    ).catch(() => {});
  }

  removeVideo(video: Video): Promise<void> {
    return this.remove(videoName(video));
  }

  removeThumbnail(video: Video): Promise<void> {
    return this.remove(thumbnailName(video));
  }

  private async removeDeleted(): Promise<void> {
    const doomed = [...this.names].filter((name) => this.replica.isDeleted(idOf(name)));
    await Promise.all(doomed.map((name) => this.remove(name)));
  }

  private uri(name: string): string | null {
    return this.names.has(name) ? this.folder.uri(name) : null;
  }

  private async create(name: string, write: (name: string) => Promise<void>): Promise<void> {
    await write(name);
    runInAction(() => this.names.add(name));
    // The clip may have been deleted while its file was on the way.
    if (this.replica.isDeleted(idOf(name))) await this.remove(name);
  }

  private async remove(name: string): Promise<void> {
    await this.folder.remove(name);
    runInAction(() => this.names.delete(name));
  }
}
