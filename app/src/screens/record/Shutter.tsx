import { observer } from 'mobx-react-lite';
import { ActivityIndicator, View } from 'react-native';
import type { Take } from '../../core/recording/Take';
import { Tap } from '../../ui/Tap';
import { overlay, radius } from '../../ui/theme';

interface Props {
  take: Take;
  /** Absent until the camera is ready. */
  onStart?: () => void;
}

export const Shutter = observer(function Shutter({ take, onStart }: Props) {
  const idle = take.stage === 'idle';
  const recording = take.stage === 'recording';
  const size = idle ? 60 : 30;
  return (
    <Tap
      label={idle ? 'Start recording' : 'Stop recording'}
      disabled={idle ? !onStart : !recording}
      onPress={() => (idle ? onStart?.() : take.stop())}
      style={{
        width: 80,
        height: 80,
        alignItems: 'center',
        borderRadius: radius.round,
        borderWidth: 4,
        borderColor: overlay.text,
        backgroundColor: overlay.scrim,
      }}
    >
      {take.stage === 'stopping' || take.stage === 'keeping' ? (
        <ActivityIndicator aria-hidden color={overlay.text} />
      ) : (
        <View
          style={{
            width: size,
            height: size,
            borderRadius: idle ? radius.round : 8,
            backgroundColor: overlay.record,
          }}
        />
      )}
    </Tap>
  );
});
