import type { Append, Folder, LocalFile } from '../../app/src/core/ports/Files';
import { fileSource } from './fileSource';
import { LOCAL_ROOT } from './localAddresses';

declare global {
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

/** A directory of the origin's private file system. */
export class BrowserFolder implements Folder {
  /** A file is written here and then moved, so that its name appears all or nothing. */
  static readonly unfinished = new BrowserFolder('unfinished');

  static async handleAt(uri: string): Promise<FileSystemFileHandle> {
    const [id = '', name = ''] = uri.slice(LOCAL_ROOT.length).split('/').map(decodeURIComponent);
    return new BrowserFolder(id).handle(name);
  }

  constructor(private readonly id: string) {}

  async names(): Promise<string[]> {
    return Array.fromAsync((await this.directory()).keys());
  }

  uri(name: string): string {
    return LOCAL_ROOT + [this.id, name].map(encodeURIComponent).join('/');
  }

  async open(name: string): Promise<LocalFile> {
    return fileSource(await (await this.handle(name)).getFile());
  }

  async write(name: string, fill: (append: Append) => Promise<void>): Promise<void> {
    const temporary = crypto.randomUUID();
    const file = await BrowserFolder.unfinished.handle(temporary, { create: true });
    const writer = await file.createWritable();
    try {
      await fill((bytes) => writer.write(bytes as Uint8Array<ArrayBuffer>));
      await writer.close();
      await file.move(await this.directory(), name);
    } catch (error) {
      await writer.abort();
      await BrowserFolder.unfinished.remove(temporary);
      throw error;
    }
  }

  async adopt(cacheUri: string, name: string): Promise<void> {
    await (await BrowserFolder.handleAt(cacheUri)).move(await this.directory(), name);
  }

  async remove(name: string): Promise<void> {
    await (await this.directory()).removeEntry(name).catch(unlessMissing);
  }

  async usedBytes(): Promise<number> {
    const names = await this.names();
    const files = await Promise.all(names.map((name) => this.open(name).catch(unlessMissing)));
    return files.reduce((sum, file) => sum + (file?.size ?? 0), 0);
  }

  async erase(): Promise<void> {
    await Promise.all((await this.names()).map((name) => this.remove(name)));
  }

  private async handle(name: string, options?: FileSystemGetFileOptions) {
    return (await this.directory()).getFileHandle(name, options);
  }

  private async directory() {
    return (await navigator.storage.getDirectory()).getDirectoryHandle(this.id, { create: true });
  }
}

function unlessMissing(error: Error): undefined {
  if (error.name !== 'NotFoundError') throw error;
}
