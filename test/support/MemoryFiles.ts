import { concatBytes } from '@noble/hashes/utils.js';
import type { Append, Files, Folder } from '../../app/src/core/ports/Files';

export class MemoryFiles implements Files {
  /** Every file on the phone, by address. */
  readonly disk = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();
  readonly scratch = this.folder('scratch');
  free: number | null = 10e9;
  private writes = 0;
  private home = 'file:///';

  /** As iOS does to the app's folder at each update. */
  move() {
    for (const [uri, file] of [...this.disk]) {
      this.disk.delete(uri);
      this.disk.set(uri.replace(this.home, `${this.home}moved/`), file);
    }
    this.home += 'moved/';
  }

  put(uri: string, bytes: Uint8Array) {
    this.disk.set(uri, { bytes, modifiedAt: ++this.writes });
    return uri;
  }

  bytesAt(uri: string) {
    const file = this.disk.get(uri);
    if (!file) throw new Error(`No such file: ${uri}`);
    return file.bytes;
  }

  async freeBytes() {
    return this.free;
  }

  folder(id: string): Folder {
    const uri = (name: string) => `${this.home}${id}/${name}`;
    const inside = () => [...this.disk.keys()].filter((key) => key.startsWith(uri('')));
    return {
      uri,
      names: async () => inside().map((key) => key.slice(uri('').length)),
      open: async (name) => {
        const size = this.bytesAt(uri(name)).length;
        const { modifiedAt } = this.disk.get(uri(name))!;
        return {
          size,
          modifiedAt,
          version: `${size}-${modifiedAt}`,
          read: async (offset, length) => this.bytesAt(uri(name)).slice(offset, offset + length),
        };
      },
      write: async (name, fill: (append: Append) => Promise<void>) => {
        const pieces: Uint8Array[] = [];
        await fill(async (bytes) => void pieces.push(new Uint8Array(bytes)));
        this.put(uri(name), concatBytes(...pieces));
      },
      adopt: async (cacheUri, name) => {
        this.put(uri(name), this.bytesAt(cacheUri));
        this.disk.delete(cacheUri);
      },
      remove: async (name) => void this.disk.delete(uri(name)),
      usedBytes: async () => inside().reduce((sum, key) => sum + this.bytesAt(key).length, 0),
      erase: async () => inside().forEach((key) => this.disk.delete(key)),
    };
  }
}
