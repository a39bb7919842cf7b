import { CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '../../screens/views';
import { footageAt } from './camera';

/** Five minutes come to about 80 MB. */
const BITS_PER_SECOND = 2_000_000;
/** Ends the take while it can still be saved, should an encoder overshoot on a nearly full phone. */
const MAX_BYTES = 180_000_000;

export function CameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactNode {
  const view = useRef<ExpoCameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async record(maxSec) {
        const take = await view.current?.recordAsync({
          maxDuration: maxSec,
          maxFileSize: MAX_BYTES,
          // Without a codec, iOS ignores the bitrate and records HEVC, which not every phone plays.
          codec: 'avc1',
        });
        return take?.uri ? footageAt(take.uri) : null;
      },
      stop: () => view.current?.stopRecording(),
    }),
    [],
  );

  return (
    <ExpoCameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
