export const MAX_CLIP_SEC = 300;

/** Takes the unrounded length. One that is unknown is not zero. */
export const isTooShort = (sec: number | null): boolean => sec !== null && sec < 1;

export const clipLength = (sec: number | null): number =>
  Math.min(MAX_CLIP_SEC, Math.max(1, Math.round(sec ?? 1)));
