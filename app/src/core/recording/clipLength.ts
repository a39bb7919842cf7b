export const MAX_CLIP_SEC = 300;

/** By the timer, a take this long held something, whatever its file claims. */
const SURELY_LONG_ENOUGH_SEC = 5;

/** Takes the file's unrounded length. One that is unknown is not zero. */
export const isTooShort = (fileSec: number | null, timerSec: number): boolean =>
  fileSec !== null && fileSec < 1 && timerSec < SURELY_LONG_ENOUGH_SEC;

export const clipLength = (sec: number | null): number =>
  Math.min(MAX_CLIP_SEC, Math.max(1, Math.round(sec ?? 1)));
