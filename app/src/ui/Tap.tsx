import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useIsCovered } from './Layer';
import { TOUCH } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** The spoken name. It should hold the words that are shown. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: named, big enough for a thumb, and dimmed while pressed. */
export function Tap({ label, style, disabled, ...props }: Props): ReactNode {
  const isCovered = useIsCovered();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || isCovered}
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
    />
  );
}
