import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Extract } from '../../core/appointment/bounds';
import { useOutOfSight } from '../../ui/Layer';
import { ClipPicture } from '../player/ClipPicture';
import { Playhead } from '../player/Playhead';
import { Controls, type Steps } from './Controls';

interface Props extends Steps {
  extract: Extract;
  /** It follows on from something that the viewer did. */
  startsPlaying: boolean;
  /** Holding the picture leaves, as holding the button does. */
  onHeld: (held: boolean) => void;
}

export function ClipSlide({ extract, startsPlaying, onHeld, ...steps }: Props): ReactNode {
  const { clip, bounds } = extract;
  const outOfSight = useOutOfSight();
  const [playhead] = useState(() => {
    const fresh = new Playhead(clip.durationSec, bounds, steps.onNext);
    if (startsPlaying && !outOfSight) fresh.play();
    return fresh;
  });
  // A finger that is down when the clip ends is never reported as lifted.
  useEffect(() => () => onHeld(false), [onHeld]);

  return (
    <View role="main" aria-label="Presentation" style={{ flex: 1 }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => playhead.toggle()}
        onPressIn={() => onHeld(true)}
        onPressOut={() => onHeld(false)}
        style={StyleSheet.absoluteFill}
      >
        {!outOfSight && <ClipPicture clip={clip} playhead={playhead} />}
      </Pressable>
      <Controls playhead={playhead} {...steps} />
    </View>
  );
}
