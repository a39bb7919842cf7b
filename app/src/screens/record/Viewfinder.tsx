import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Recorder } from '../../core/ports/Camera';
import { MAX_CLIP_SEC } from '../../core/recording/clipLength';
import type { Take } from '../../core/recording/Take';
import { IconButton } from '../../ui/Button';
import { formatDuration } from '../../ui/formats';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GUTTER, overlay, radius, useTheme } from '../../ui/theme';
import { useViews } from '../context';
import { HelpLink } from '../HelpLink';
import { useInView } from '../useInView';
import { Shutter } from './Shutter';

const pill = { borderRadius: radius.round, backgroundColor: overlay.fill };
const roundButton = [pill, { width: 52, height: 52 }];

interface Props {
  take: Take;
  onStart: (recorder: Recorder) => void;
  /** Under the timer. */
  children: ReactNode;
}

/** The camera, and all that is drawn over it. */
export const Viewfinder = observer(function Viewfinder({ take, onStart, children }: Props) {
  const { Camera } = useViews();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const inView = useInView();
  const [facing, setFacing] = useState<'front' | 'back'>('front');
  const [selfView, setSelfView] = useState(true);
  const [recorder, setRecorder] = useState<Recorder | null>(null);
  const [ready, setReady] = useState(false);
  const attach = useCallback((mounted: Recorder | null) => {
    setRecorder(mounted);
    if (!mounted) setReady(false);
  }, []);

  const idle = take.stage === 'idle';
  // Closing the camera before it has handed over its file can lose the take.
  const cameraOpen = idle ? inView : take.stage !== 'keeping';

  return (
    <View role="main" aria-label="Record" style={{ flex: 1, backgroundColor: theme.background }}>
      {inView && <StatusBar style="light" />}
      {cameraOpen && (
        <Camera
          ref={attach}
          facing={facing}
          onReady={() => setReady(true)}
          onError={() => {
            take.stop();
            take.readiness.cameraFailed();
          }}
        />
      )}
      {!selfView && <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.soft }]} />}
      <Column
        grow
        style={{
          paddingHorizontal: GUTTER,
          paddingTop: insets.top + 12,
          // While the tabs are hidden their room is kept, so that Stop is where Start was.
          paddingBottom: idle ? 20 : insets.bottom + 84,
        }}
      >
        <Row wrap style={{ justifyContent: idle ? 'space-between' : 'center' }}>
          <Timer take={take} />
          {idle && (
            <View style={[pill, { paddingHorizontal: 16 }]}>
              <HelpLink />
            </View>
          )}
        </Row>
        <Column grow>{children}</Column>
        {!selfView && (
          <Text variant="small" centered maxFontSizeMultiplier={1.4}>
            Your picture is hidden here. The camera still records it.
          </Text>
        )}
        <Row style={{ justifyContent: 'space-evenly' }}>
          <IconButton
            label={selfView ? 'Hide self-view' : 'Show self-view'}
            icon={selfView ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setSelfView(!selfView)}
            style={roundButton}
          />
          <Shutter take={take} onStart={ready && recorder ? () => onStart(recorder) : undefined} />
          {idle ? (
            <IconButton
              label={
                facing === 'front' ? 'Switch to the back camera' : 'Switch to the front camera'
              }
              icon="camera-reverse-outline"
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
              style={roundButton}
            />
          ) : (
            <View style={{ width: 52 }} />
          )}
        </Row>
      </Column>
    </View>
  );
});

const Timer = observer(function Timer({ take }: { take: Take }) {
  return (
    <Row role="timer" gap={6} style={[pill, { minHeight: 48, paddingHorizontal: 16 }]}>
      {take.stage === 'recording' && (
        <View style={[pill, { width: 8, height: 8, backgroundColor: overlay.record }]} />
      )}
      <Text variant="small" style={{ fontVariant: ['tabular-nums'] }}>
        {`${formatDuration(take.elapsedSec)} of ${formatDuration(MAX_CLIP_SEC)}`}
      </Text>
    </Row>
  );
});
