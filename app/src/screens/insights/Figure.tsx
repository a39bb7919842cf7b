import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { TOUCH } from '../../ui/theme';

/** The room that a figure needs above the highest point or bar. */
export const FIGURE_HEIGHT = 24;

/** The number above the point or bar whose top is at `x`, `y`. Its target speaks it. */
export function Figure({ x, y, children }: { x: number; y: number; children: string }): ReactNode {
  return (
    <Text
      aria-hidden
      centered
      variant="label"
      maxFontSizeMultiplier={1.2}
      style={{
        position: 'absolute',
        left: x - TOUCH / 2,
        top: y - FIGURE_HEIGHT,
        width: TOUCH,
        fontSize: 13,
      }}
    >
      {children}
    </Text>
  );
}
