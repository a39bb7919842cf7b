import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** The spoken name. It should hold the words that are shown. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Under every control: named, big enough for a thumb, and dimmed while pressed. */
export function Tap({ label, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH, minWidth: TOUCH, maxWidth: '100%', justifyContent: 'center' },
        style,
        pressed && { opacity: 0.65 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
