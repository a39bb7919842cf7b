import type { ReactNode } from 'react';
import type { Clip } from '../../core/diary/records';
import { StartButton } from './StartButton';

/** Presents whole clips, in this order. */
export function PresentButton({ clips, label }: { clips: Clip[]; label?: string }): ReactNode {
  return <StartButton extracts={clips.map((clip) => ({ clip, bounds: null }))} label={label} />;
}
