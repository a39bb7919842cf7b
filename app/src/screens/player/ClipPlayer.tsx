import { useState, type ReactNode } from 'react';
import type { Clip } from '../../core/diary/records';
import { ClipPicture } from './ClipPicture';
import { PlayerFrame } from './PlayerFrame';
import { Playhead } from './Playhead';

/** Plays a clip from this phone, or from the backup. It never starts by itself. */
export function ClipPlayer({ clip }: { clip: Clip }): ReactNode {
  return <PlayerOfOneClip key={clip.id} clip={clip} />;
}

function PlayerOfOneClip({ clip }: { clip: Clip }): ReactNode {
  const [playhead] = useState(() => new Playhead(clip.durationSec));
  return (
    <PlayerFrame playhead={playhead}>
      <ClipPicture clip={clip} playhead={playhead} />
    </PlayerFrame>
  );
}
