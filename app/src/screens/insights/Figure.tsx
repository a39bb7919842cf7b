import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { TOUCH, typography, useTheme } from '../../ui/theme';

/** The room that a figure needs above the highest point or bar. */
export const FIGURE_HEIGHT = 24;

interface Props {
  x: number;
  y: number;
  /** The largest type that fits between its neighbours. */
  size?: number;
  children: string;
}

/** The number above the point or bar whose top is at `x`, `y`. Its target speaks it. */
export function Figure({ x, y, size = Infinity, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: x - TOUCH / 2,
        top: y - FIGURE_HEIGHT,
        width: TOUCH,
        alignItems: 'center',
      }}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.15}
        style={{
          fontSize: Math.min(size, typography.caption.fontSize),
          lineHeight: 16,
          borderRadius: 6,
          // So that the line passes behind it.
          backgroundColor: theme.surface,
        }}
      >
        {children}
      </Text>
    </View>
  );
}
