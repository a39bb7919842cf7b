import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { BytesMissing, type Progress, type Storage, type StorageEntry } from './Storage';

const UNFINISHED = '.part';
const highWaterMark = 1024 * 1024;

/** Files in a folder that only the server's own user can read. */
export class DiskStorage implements Storage {
  private constructor(private readonly root: string) {}

  static async open(root: string): Promise<DiskStorage> {
    await mkdir(root, { recursive: true, mode: 0o700 });
    return new DiskStorage(root);
  }

  async begin(key: string): Promise<Progress> {
    const file = join(this.root, key);
    if (await mkdir(dirname(file), { recursive: true, mode: 0o700 }))
      for (let folder = dirname(key); folder !== '.'; folder = dirname(folder))
        await syncFolderOf(join(this.root, folder));
    await (await open(file + UNFINISHED, 'wx', 0o600)).close();
    return { received: 0, receipts: [] };
  }

  async append(key: string, size: number, from: Progress, body: Readable): Promise<Progress> {
    const file = join(this.root, key) + UNFINISHED;
    const start = from.received;
    // Writing past the end of a file that a restore left short would fill the gap with zeros.
    if ((await stat(file).catch(rethrowMissing)).size < start) throw new BytesMissing();

    const output = createWriteStream(file, { flags: 'r+', start, highWaterMark, flush: true });
    await pipeline(body, output).catch(rethrowMissing);
    const received = start + output.bytesWritten;
    if (start === 0 && received < size) await syncFolderOf(file);
    return { received, receipts: [] };
  }

  async finish(key: string): Promise<void> {
    const file = join(this.root, key);
    await rename(file + UNFINISHED, file).catch(rethrowMissing);
    await syncFolderOf(file);
  }

  async isFinished(key: string, size: number): Promise<boolean> {
    const file = join(this.root, key);
    if ((await stat(file).catch(allowMissing))?.size !== size) return false;
    await syncFolderOf(file);
    return true;
  }

  async read(key: string, start: number, end: number): Promise<Readable> {
    const path = join(this.root, key);
    if ((await stat(path).catch(rethrowMissing)).size <= end) throw new BytesMissing();
    const file = await open(path).catch(rethrowMissing);
    return file.createReadStream({ start, end, highWaterMark });
  }

  async *list(directory: string): AsyncIterable<StorageEntry> {
    for (const key of await this.listPaths(directory)) {
      const entry = await stat(join(this.root, key)).catch(allowMissing);
      if (entry?.isFile() && !key.endsWith(UNFINISHED))
        yield { key, size: entry.size, modifiedAtMs: entry.mtimeMs };
    }
  }

  async *listUnfinished(directory: string): AsyncIterable<string> {
    for (const path of await this.listPaths(directory))
      if (path.endsWith(UNFINISHED)) yield path.slice(0, -UNFINISHED.length);
  }

  async remove(keyOrFolder: string): Promise<void> {
    const path = join(this.root, keyOrFolder);
    // In this order, a file that is being finished cannot slip between the two.
    await rm(path + UNFINISHED, { force: true });
    await rm(path, { force: true, recursive: true });
    // The caller deletes the database row next, so a power cut must not undo the removal.
    if (await stat(dirname(path)).catch(allowMissing)) await syncFolderOf(path);
  }

  check(): Promise<void> {
    return access(this.root, constants.W_OK);
  }

  /** Everything in and below `directory`, relative to the root. */
  private async listPaths(directory: string) {
    const path = join(this.root, directory);
    const names = await readdir(path, { recursive: true }).catch(allowMissing);
    return (names ?? []).map((name) => directory + name);
  }
}

/** A file's name survives a power cut only once its folder is synced. */
async function syncFolderOf(file: string) {
  const folder = await open(dirname(file)).catch(rethrowMissing);
  await folder.sync().finally(() => folder.close());
}

function allowMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

function rethrowMissing(error: Error): never {
  allowMissing(error);
  throw new BytesMissing();
}
