import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type NativeSyntheticEvent } from 'react-native';
import { formatDuration } from '../../ui/formats';
import { Row } from '../../ui/layout';
import { radius, TOUCH, useTheme } from '../../ui/theme';

const steps: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  decrement: -1,
  ArrowLeft: -1,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  label: string;
  sec: number;
  lengthSec: number;
  /** How far an arrow key or a screen reader moves it. */
  stepSec: number;
  large?: boolean;
  onChange: (sec: number) => void;
}

/** A moment in a clip, chosen by touch, keyboard or screen reader. */
export function TimeSlider({ label, sec, lengthSec, stepSec, large, onChange }: Props): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const leftEdge = useRef(0);
  const knob = large ? 28 : 16;
  const fraction = Math.min(1, Math.max(0, sec / lengthSec));
  const track = { height: knob / 4, borderRadius: radius.round };

  const moveTo = (target: number): void => onChange(Math.min(lengthSec, Math.max(0, target)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    moveTo((lengthSec * (nativeEvent.pageX - leftEdge.current - knob / 2)) / (width - knob));
  const step = (command: string): void => {
    if (steps[command]) moveTo(sec + stepSec * steps[command]);
  };
  // React Native's views take this, though its TypeScript types do not say so.
  const keyboard = {
    onKeyDown: ({ nativeEvent }: NativeSyntheticEvent<{ key: string }>) => step(nativeEvent.key),
  };

  return (
    <View
      {...keyboard}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(lengthSec)}
      aria-valuenow={Math.round(sec)}
      aria-valuetext={`${formatDuration(sec)} of ${formatDuration(Math.round(lengthSec))}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
        // Keeps Android's scroll view from taking the drag.
        return true;
      }}
      onResponderMove={follow}
      style={{ flex: 1, minWidth: TOUCH, height: TOUCH, justifyContent: 'center' }}
    >
      <Row gap={0} style={{ pointerEvents: 'none' }}>
        <View style={[track, { flex: fraction, backgroundColor: theme.accent }]} />
        <View style={[track, { width: knob, height: knob, backgroundColor: theme.accent }]} />
        <View style={[track, { flex: 1 - fraction, backgroundColor: `${theme.muted}80` }]} />
      </Row>
    </View>
  );
}
