export const MAX_CLIP_SEC = 300;

/** At or above this `timerSec`, a `fileSec` below 1 is treated as incorrect file metadata. */
const MAX_DISCARDABLE_TIMER_SEC = 5;

/** `fileSec` is the file's unrounded duration, or null if unknown; `timerSec` is the recording time. */
export const isTooShort = (fileSec: number | null, timerSec: number): boolean =>
  fileSec !== null && fileSec < 1 && timerSec < MAX_DISCARDABLE_TIMER_SEC;

export const clipLength = (sec: number | null): number =>
  Math.min(MAX_CLIP_SEC, Math.max(1, Math.round(sec ?? 1)));
