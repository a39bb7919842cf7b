import type { VersionedSource } from '../ports/ByteSource';
import type { KeyValueStore } from '../ports/Stores';

/**
 * What an unfinished upload needs in order to resume, given back only for the same bytes. Losing a
 * note just starts the upload again, so a full or damaged store never stops a backup.
 */
export class UploadNotes {
  constructor(
    private readonly memory: KeyValueStore,
    private readonly kind: string,
  ) {}

  recall(path: string, file: VersionedSource): string | null {
    const stored = this.attempt(path, (key) => this.memory.get(key));
    return stored?.startsWith(stamp(file)) ? stored.slice(stamp(file).length) : null;
  }

  remember(path: string, file: VersionedSource, note: string): void {
    this.attempt(path, (key) => this.memory.set(key, stamp(file) + note));
  }

  forget(path: string): void {
    this.attempt(path, (key) => this.memory.remove(key));
  }

  private attempt<T>(path: string, access: (key: string) => T): T | undefined {
    try {
      return access(`${this.kind}:${path}`);
    } catch {
      return undefined;
    }
  }
}

const stamp = ({ size, version }: VersionedSource) => JSON.stringify([size, version]);
