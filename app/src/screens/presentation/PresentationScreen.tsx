import { CommonActions } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { counted } from '../../core/diary/text';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GUTTER, overlay, radius, useTheme } from '../../ui/theme';
import { SummaryCards } from '../appointment/SummaryCards';
import { useCore, useSession } from '../context';
import { useRoutes } from '../routes';
import { useAttempt } from '../useAttempt';
import { useHoldOpen } from '../useHoldOpen';
import { ClipSlide } from './ClipSlide';
import { LeaveButton } from './LeaveButton';
import { useLongPress } from './useLongPress';

/** All that a clinician sees: the previewed summary, the chosen clips, and a card that says no more. */
export const PresentationScreen = observer(function PresentationScreen() {
  const { lock } = useCore();
  const { presentation, appointment, ports } = useSession();
  const navigation = useRoutes();
  const attempt = useAttempt();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  /** Null until the viewer has moved on, so that nothing starts by itself. */
  const [reached, setReached] = useState<number | null>(null);

  const { slides, origin } = presentation;
  const index = Math.min(reached ?? 0, slides.length - 1);
  const slide = slides[index] ?? 'end';
  const clips = slides.filter((other) => typeof other === 'object');

  const leave = (): void =>
    void lock.confirm('Leave presentation').then((passed) => {
      if (!passed) return;
      // The screens underneath have forgotten where they were if the app was relaunched.
      if (origin) navigation.dispatch(CommonActions.navigate(origin.name, origin.params));
      appointment.setPresented(slides[0] === 'summary');
      attempt(() => presentation.stop());
    });
  const hold = useLongPress(leave);
  useHoldOpen();
  useEffect(() => ports.display.keepAwake(), [ports]);

  return (
    <View style={{ flex: 1, backgroundColor: theme.background }}>
      {slide === 'summary' ? (
        <Screen
          action={<View />}
          footer={
            clips.length > 0 && (
              <Button
                icon="play"
                label={`Play ${counted(clips.length, 'clip')}`}
                onPress={() => setReached(1)}
              />
            )
          }
        >
          <SummaryCards />
        </Screen>
      ) : slide === 'end' ? (
        <Screen
          footer={<Button kind="secondary" label="Start again" onPress={() => setReached(0)} />}
        >
          <EmptyState
            icon="leaf-outline"
            title="That is everything"
            detail="Thank you for watching."
          />
        </Screen>
      ) : (
        <ClipSlide
          key={slide.clip.id}
          extract={slide}
          startsPlaying={reached !== null}
          onHeld={hold.setHeld}
          onPrevious={index > 0 ? () => setReached(index - 1) : undefined}
          onNext={slides.length > 1 ? () => setReached(index + 1) : undefined}
        />
      )}
      <Row
        wrap
        spread
        role="banner"
        style={{ position: 'absolute', top: insets.top + 10, left: GUTTER, right: GUTTER }}
      >
        <Text
          variant="title"
          style={[
            { fontSize: 18, lineHeight: 24, paddingVertical: 12 },
            typeof slide === 'object' && {
              paddingHorizontal: 16,
              borderRadius: radius.round,
              overflow: 'hidden',
              backgroundColor: overlay.fill,
            },
          ]}
        >
          {typeof slide === 'object'
            ? `Clip ${clips.indexOf(slide) + 1} of ${clips.length}`
            : { summary: 'Summary', end: 'Finished' }[slide]}
        </Text>
        <LeaveButton hold={hold} onLeave={leave} />
      </Row>
    </View>
  );
});
