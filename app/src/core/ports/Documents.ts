import type { ByteSource } from './ByteSource';

export interface PickedFile extends ByteSource {
  readonly name: string;
  /** Removes the copy that the picker made. */
  release(): Promise<void>;
}

/** Files that come from and go to other apps. */
export interface Documents {
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Resolves alike whether the user saved the file or cancelled. */
  share(uri: string, mimeType: string): Promise<void>;
}
