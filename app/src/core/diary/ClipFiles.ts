import { createAtom, type IAtom } from 'mobx';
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
  /** Built after the first rows. Their few lookups scan `initialNames`, which costs less. */
  private nameSet: Set<string> | null = null;
  /** Separate atoms, so that a thumbnail's arrival does not render every Diary row again. */
  private readonly videosAtom = createAtom('ClipFiles.videos');
  private readonly thumbnailsAtom = createAtom('ClipFiles.thumbnails');

  constructor(
    private readonly folder: Folder,
    private readonly initialNames: readonly string[],
    private readonly replica: Replica,
    private readonly videoTools: VideoTools,
  ) {
    replica.onLoaded(() => this.getNameSet());
    replica.onLoaded(() => this.removeFilesOf(replica.tables.deleted.all));
    replica.onChange(({ ids }) =>
      this.removeFilesOf(ids.flatMap((id) => replica.tables.deleted.get(id) ?? [])),
    );
  }

  hasVideo(video: Video): boolean {
    return this.hasFile(videoName(video));
  }

  videoUri(video: Video): string | null {
    return this.uri(videoName(video));
  }

  thumbnailUri(video: Video): string | null {
    return this.uri(thumbnailName(video));
  }

  /** Every video here, with or without a record. */
  get videos(): Required<Video>[] {
    this.videosAtom.reportObserved();
    return [...this.getNameSet()].flatMap((name) => {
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

  private hasFile(name: string): boolean {
    this.getAtom(name).reportObserved();
    return this.nameSet ? this.nameSet.has(name) : this.initialNames.includes(name);
  }

  private getNameSet(): Set<string> {
    return (this.nameSet ??= new Set(this.initialNames));
  }

  private getAtom(name: string): IAtom {
    return name.endsWith('.jpg') ? this.thumbnailsAtom : this.videosAtom;
  }

  /** What cannot be removed now still has its tombstone at the next launch. */
  private removeFilesOf(deleted: Video[]): void {
    for (const { id } of deleted) {
      for (const name of [`${id}.mp4`, `${id}.mov`, `${id}.jpg`])
        if (this.getNameSet().has(name)) this.remove(name).catch(() => {});
    }
  }

  private uri(name: string): string | null {
    return this.hasFile(name) ? this.folder.uri(name) : null;
  }

  private async create(name: string, write: (name: string) => Promise<void>): Promise<void> {
    await write(name);
    this.getNameSet().add(name);
    this.getAtom(name).reportChanged();
    // The clip may have been deleted while its file was on the way.
    if (this.replica.isDeleted(idOf(name))) await this.remove(name);
  }

  private async remove(name: string): Promise<void> {
    await this.folder.remove(name);
    this.getNameSet().delete(name);
    this.getAtom(name).reportChanged();
  }
}
