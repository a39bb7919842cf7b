import { observer } from 'mobx-react-lite';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { GUTTER, overlay, radius, useTheme } from '../../ui/theme';
import type { Playhead } from '../player/Playhead';
import { SeekBar } from '../player/SeekBar';

export interface Steps {
  /** Absent on the first slide. */
  onPrevious?: () => void;
  /** Absent for a clip that is shown by itself. */
  onNext?: () => void;
}

/** Large enough for someone who has never held this phone. */
export const Controls = observer(function Controls({
  playhead,
  onPrevious,
  onNext,
}: Steps & { playhead: Playhead }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const step = { size: 32, style: { width: 64, height: 64 } };

  return (
    <Column
      gap={4}
      style={{
        marginTop: 'auto',
        marginHorizontal: GUTTER,
        marginBottom: insets.bottom + GUTTER,
        padding: 16,
        paddingTop: 8,
        borderRadius: radius.card,
        backgroundColor: overlay.fill,
      }}
    >
      <SeekBar large playhead={playhead} />
      <Row style={{ justifyContent: 'space-evenly' }}>
        {onNext && (
          <IconButton
            {...step}
            label="Previous"
            icon="play-skip-back"
            disabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
        )}
        <IconButton
          label={playhead.playing ? 'Pause' : 'Play'}
          icon={playhead.playing ? 'pause' : 'play'}
          tone="onAccent"
          size={40}
          disabled={!playhead.view}
          onPress={() => playhead.toggle()}
          style={{
            width: 80,
            height: 80,
            borderRadius: radius.round,
            backgroundColor: theme.accent,
          }}
        />
        {onNext && <IconButton {...step} label="Next" icon="play-skip-forward" onPress={onNext} />}
      </Row>
    </Column>
  );
});
