import type { ByteSource } from './ByteSource';

/** Lets a video player, which takes only addresses, read bytes that the app decrypts. */
export interface Streams {
  /** An address that works only on this device, until `signal` aborts or the app leaves the screen. */
  serve(source: ByteSource, contentType: string, signal: AbortSignal): Promise<string>;
}
