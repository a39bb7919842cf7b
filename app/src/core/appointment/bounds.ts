import type { Clip, RecordOf } from '../diary/records';

/** The part of a clip that plays. */
export type Bounds = NonNullable<RecordOf<'extracts'>['bounds']>;

/** A clip to be shown: all of it when `bounds` is null. */
export interface Extract {
  readonly clip: Clip;
  readonly bounds: Bounds | null;
}

export const boundsOf = ({ clip, bounds }: Extract): Bounds =>
  bounds ?? { startSec: 0, endSec: clip.durationSec };

export const runningTime = (extracts: readonly Extract[]): number =>
  extracts.map(boundsOf).reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);

/** Moves one end to a whole second inside the clip, leaving at least a second to play. */
export function withEndAt(extract: Extract, end: keyof Bounds, sec: number): Bounds {
  const bounds = boundsOf(extract);
  const [least, most] =
    end === 'startSec' ? [0, bounds.endSec - 1] : [bounds.startSec + 1, extract.clip.durationSec];
  return { ...bounds, [end]: Math.min(most, Math.max(least, Math.round(sec))) };
}
