/** Bytes that are read a piece at a time, so that memory does not grow with a clip. */
export interface ByteSource {
  readonly size: number;
  /** Gives exactly `length` bytes, or fewer only at the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface VersionedSource extends ByteSource {
  /** Differs whenever the bytes might, so that an upload never resumes over other bytes. */
  readonly version: string;
}
