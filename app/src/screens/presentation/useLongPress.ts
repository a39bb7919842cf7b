import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

const HOLD_MS = 1500;

export interface LongPress {
  /** From 0 to 1 while it is held. */
  progress: Animated.Value;
  setHeld: (held: boolean) => void;
}

/** Timed here, as a Pressable's own long press gives up when an unsteady finger moves ten points. */
export function useLongPress(onLongPress: () => void): LongPress {
  const [progress] = useState(() => new Animated.Value(0));
  const [held, setHeld] = useState(false);
  // Not `useEffectEvent`: React 19.2 never updates its callback in a memo component, such as an `observer`.
  const onLongPressRef = useRef(onLongPress);
  useEffect(() => {
    onLongPressRef.current = onLongPress;
  });

  useEffect(() => {
    if (!held) return;
    const fill = { toValue: 1, duration: HOLD_MS, easing: Easing.linear, useNativeDriver: false };
    Animated.timing(progress, fill).start();
    const timer = setTimeout(() => {
      setHeld(false);
      onLongPressRef.current();
    }, HOLD_MS);
    return () => {
      clearTimeout(timer);
      progress.setValue(0);
    };
  }, [held, progress]);

  return { progress, setHeld };
}
