import type { Clock } from './ports/Clock';

const SLICE_MS = 12;

/** Works through a long list without freezing the screen, giving way about once a frame. */
export async function inSlices<T>(
  items: Iterable<T>,
  clock: Clock,
  work: (item: T) => void,
): Promise<void> {
  let sliceEnd = clock.monotonic() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (clock.monotonic() < sliceEnd) continue;
    await giveWay(clock);
    sliceEnd = clock.monotonic() + SLICE_MS;
  }
}

/** As `inSlices`, for work that takes `step` things at a time. */
export function inRanges(
  length: number,
  step: number,
  clock: Clock,
  work: (start: number, end: number) => void,
): Promise<void> {
  const starts = Array.from({ length: Math.ceil(length / step) }, (_, index) => index * step);
  return inSlices(starts, clock, (start) => work(start, start + step));
}

/** For asynchronous loops. The returned function yields once `sliceMs` has passed since it last did. */
export function createYieldPoint(clock: Clock, sliceMs: number = SLICE_MS): () => Promise<void> {
  let sliceEnd = clock.monotonic() + sliceMs;
  return async () => {
    if (clock.monotonic() < sliceEnd) return;
    await giveWay(clock);
    sliceEnd = clock.monotonic() + sliceMs;
  };
}

export const giveWay = (clock: Clock): Promise<void> =>
  new Promise((resume) => clock.after(0, resume));
