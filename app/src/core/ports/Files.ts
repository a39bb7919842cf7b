import type { VersionedSource } from './ByteSource';

/** Holds no handle between reads, so there is nothing to close. */
export interface LocalFile extends VersionedSource {
  readonly modifiedAt: number;
}

export type Append = (bytes: Uint8Array) => Promise<void>;

/** A flat folder. Store only names: its address changes when the app is updated. */
export interface Folder {
  names(): Promise<string[]>;
  /** For a player, an image or the share sheet. */
  uri(name: string): string;
  /** Rejects when there is no such file. */
  open(name: string): Promise<LocalFile>;
  /** All or nothing: the name appears once `fill` resolves, and nothing is left if it rejects. */
  write(name: string, fill: (append: Append) => Promise<void>): Promise<void>;
  /** Moves in a file that the camera or the thumbnailer left in the cache. */
  adopt(cacheUri: string, name: string): Promise<void>;
  /** Succeeds when there is no such file. */
  remove(name: string): Promise<void>;
  usedBytes(): Promise<number>;
  /** Removes everything. The folder can be used again. */
  erase(): Promise<void>;
}

export interface Files {
  /** Lasting, private to the app and outside the system's cloud backup. */
  folder(id: string): Folder;
  /** For files on their way out of the app. The system may purge it. */
  readonly scratch: Folder;
  /** Null when the system does not say. */
  freeBytes(): Promise<number | null>;
}
