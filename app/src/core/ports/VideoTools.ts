export interface VideoTools {
  /** Unrounded. Null when it cannot be read in good time, which is not the same as zero. */
  durationSec(uri: string): Promise<number | null>;
  /** Leaves a small JPEG in the cache and gives its address. Rejects rather than hangs. */
  thumbnail(uri: string): Promise<string>;
}
