import { useState } from 'react';
import { Animated, Easing, type PressableProps } from 'react-native';

const HOLD_MS = 1500;

export interface LongPress {
  /** From 0 to 1 while it is held. */
  progress: Animated.Value;
  /** For each thing that can be held. */
  handlers: Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'>;
}

export function useLongPress(onHeld: () => void): LongPress {
  const [progress] = useState(() => new Animated.Value(0));
  const fill = { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver: false };
  return {
    progress,
    handlers: {
      delayLongPress: HOLD_MS,
      onLongPress: onHeld,
      onPressIn: () => Animated.timing(progress, fill).start(),
      onPressOut: () => progress.setValue(0),
    },
  };
}
