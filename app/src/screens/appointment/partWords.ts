import type { Extract } from '../../core/appointment/bounds';
import { formatDuration } from '../../ui/formats';

export const partWords = ({ clip, bounds }: Extract): string =>
  bounds
    ? `From ${formatDuration(bounds.startSec)} to ${formatDuration(bounds.endSec)}`
    : `Whole clip, ${formatDuration(clip.durationSec)}`;
