import type { Container, Footage } from '../ports/Camera';
import type { Append, Files, Folder, LocalFile } from '../ports/Files';
import type { VideoTools } from '../ports/VideoTools';
import { DirectoryIndex } from './DirectoryIndex';
import type { Replica } from './Replica';

/** A clip or a draft. */
export interface Video {
  readonly id: string;
  readonly container?: Container;
}

interface IndexedDirectory {
  directory: Folder;
  index: DirectoryIndex;
}

export interface ClipDirectories {
  videos: IndexedDirectory;
  thumbnailDirectory: Folder;
}

const videoName = ({ id, container = 'mp4' }: Video): string => `${id}.${container}`;
const thumbnailName = ({ id }: Video): string => `${id}.jpg`;
const idOf = (name: string): string => name.slice(0, name.lastIndexOf('.'));

/** Resolves once the videos are listed, so that `hasVideo` is always correct. */
export async function openClipDirectories(files: Files, diaryId: string): Promise<ClipDirectories> {
  const directory = files.folder(diaryId);
  const index = new DirectoryIndex(directory.names());
  await index.loading;
  return {
    videos: { directory, index },
    thumbnailDirectory: files.folder(`${diaryId}-thumbnails`),
  };
}

/**
 * The videos and thumbnails on this phone. They are named after their clip, and the directories are
 * the only persistent record of which files exist.
 */
export class ClipFiles {
  private readonly videoFiles: IndexedDirectory;
  private readonly thumbnailFiles: IndexedDirectory;

  constructor(
    { videos, thumbnailDirectory }: ClipDirectories,
    private readonly replica: Replica,
    private readonly videoTools: VideoTools,
  ) {
    // Every clip keeps its thumbnail, so this listing grows with the diary and must not delay the
    // first rows. If it fails, thumbnails are generated or downloaded again.
    const thumbnailListing = replica.loading.then(() => thumbnailDirectory.names()).catch(() => []);
    this.videoFiles = videos;
    this.thumbnailFiles = {
      directory: thumbnailDirectory,
      index: new DirectoryIndex(thumbnailListing),
    };

    for (const files of [this.videoFiles, this.thumbnailFiles]) {
      replica.onLoaded(() => void this.removeDeletedClips(files, replica.tables.deleted.all));
      replica.onChange(({ ids }) => {
        const tombstones = ids.flatMap((id) => replica.tables.deleted.get(id) ?? []);
        void this.removeDeletedClips(files, tombstones);
      });
    }
  }

  hasVideo(video: Video): boolean {
    return this.videoFiles.index.hasName(videoName(video));
  }

  videoUri(video: Video): string | null {
    return this.hasVideo(video) ? this.videoFiles.directory.uri(videoName(video)) : null;
  }

  async hasThumbnail(video: Video): Promise<boolean> {
    const { index } = this.thumbnailFiles;
    await index.loading;
    return index.hasName(thumbnailName(video));
  }

  /** For display only: until the index has loaded, the file is assumed to exist. */
  thumbnailUri(video: Video): string | null {
    const { directory, index } = this.thumbnailFiles;
    const name = thumbnailName(video);
    return !index.isLoaded || index.hasName(name) ? directory.uri(name) : null;
  }

  /** Every video here, with or without a record. */
  get videos(): Required<Video>[] {
    return [...this.videoFiles.index.getNames()].flatMap((name) => {
      const container = name.slice(-3);
      return container === 'mp4' || container === 'mov' ? { id: idOf(name), container } : [];
    });
  }

  openVideo(video: Video): Promise<LocalFile> {
    return this.videoFiles.directory.open(videoName(video));
  }

  openThumbnail(video: Video): Promise<LocalFile> {
    return this.thumbnailFiles.directory.open(thumbnailName(video));
  }

  async usedBytes(): Promise<number> {
    const videoBytes = await this.videoFiles.directory.usedBytes();
    return videoBytes + (await this.thumbnailFiles.directory.usedBytes());
  }

  adoptVideo(id: string, { cacheUri, container }: Footage): Promise<void> {
    return this.createFile(this.videoFiles, videoName({ id, container }), (directory, name) =>
      directory.adopt(cacheUri, name),
    );
  }

  writeVideo(video: Video, fill: (append: Append) => Promise<void>): Promise<void> {
    return this.createFile(this.videoFiles, videoName(video), (directory, name) =>
      directory.write(name, fill),
    );
  }

  writeThumbnail(video: Video, bytes: Uint8Array): Promise<void> {
    return this.createFile(this.thumbnailFiles, thumbnailName(video), (directory, name) =>
      directory.write(name, (append) => append(bytes)),
    );
  }

  /** Never rejects: a clip is worth keeping without its picture. */
  async makeThumbnail(video: Video): Promise<void> {
    const uri = this.videoUri(video);
    if (uri === null || (await this.hasThumbnail(video))) return;
    await this.createFile(this.thumbnailFiles, thumbnailName(video), async (directory, name) =>
      directory.adopt(await this.videoTools.thumbnail(uri), name),
    ).catch(() => {});
  }

  removeVideo(video: Video): Promise<void> {
    return this.removeFile(this.videoFiles, videoName(video));
  }

  removeThumbnail(video: Video): Promise<void> {
    return this.removeFile(this.thumbnailFiles, thumbnailName(video));
  }

  async eraseDirectories(): Promise<void> {
    await this.videoFiles.directory.erase();
    await this.thumbnailFiles.directory.erase();
  }

  /** Never rejects. A failed removal is retried at the next launch, because tombstones are permanent. */
  private async removeDeletedClips(files: IndexedDirectory, tombstones: Video[]): Promise<void> {
    await files.index.loading;
    const existingNames = files.index.getNames();
    for (const { id } of tombstones) {
      for (const name of [`${id}.mp4`, `${id}.mov`, `${id}.jpg`])
        if (existingNames.has(name)) this.removeFile(files, name).catch(() => {});
    }
  }

  private async createFile(
    files: IndexedDirectory,
    name: string,
    writeFile: (directory: Folder, name: string) => Promise<void>,
  ): Promise<void> {
    await files.index.loading;
    await writeFile(files.directory, name);
    files.index.addName(name);
    // The clip may have been deleted during the write.
    if (this.replica.isDeleted(idOf(name))) await this.removeFile(files, name);
  }

  private async removeFile({ directory, index }: IndexedDirectory, name: string): Promise<void> {
    await index.loading;
    await directory.remove(name);
    index.removeName(name);
  }
}
