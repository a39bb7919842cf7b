import type { ReactNode } from 'react';
import { formatDuration } from './formats';
import { Text } from './Text';
import { overlay } from './theme';

/** Sits in the corner of a picture. */
export function DurationBadge({ seconds }: { seconds: number }): ReactNode {
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={1.4}
      style={{
        position: 'absolute',
        right: 4,
        bottom: 4,
        paddingHorizontal: 6,
        borderRadius: 8,
        overflow: 'hidden',
        fontSize: 12,
        color: overlay.text,
        backgroundColor: overlay.fill,
      }}
    >
      {formatDuration(seconds)}
    </Text>
  );
}
