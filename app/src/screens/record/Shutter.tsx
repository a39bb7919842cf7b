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
  const ending = take.stage === 'stopping' || take.stage === 'keeping';
  const started = take.stage === 'recording' || ending;
  const size = started ? 30 : 60;
  return (
    <Tap
      label={started ? 'Stop recording' : 'Start recording'}
      aria-busy={ending}
      disabled={!started && !onStart}
      onPress={() => (started ? take.stop() : onStart?.())}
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
      {ending ? (
        <ActivityIndicator aria-hidden color={overlay.text} />
      ) : (
        <View
          style={{
            width: size,
            height: size,
            borderRadius: started ? 8 : radius.round,
            backgroundColor: overlay.record,
          }}
        />
      )}
    </Tap>
  );
});
