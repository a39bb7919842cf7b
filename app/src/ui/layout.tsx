import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap }, grow && { flex: 1 }, style]} />;
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

export function Row({ gap = 8, wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
