import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from '../../ui/Tap';
import { radius, TOUCH, useTheme } from '../../ui/theme';

export interface Target {
  label: string;
  onPress: () => void;
}

interface Props {
  /** From left to right, each with the middle of its point or bar. */
  targets: (Target & { x: number })[];
}

/** Lies over a graph. Each target has its whole height, and a thumb's width where its neighbours allow. */
export function Targets({ targets }: Props): ReactNode {
  const theme = useTheme();
  const highlight = { flex: 1, borderRadius: radius.picture, backgroundColor: `${theme.accent}40` };

  return targets.map(({ x, label, onPress }, index) => {
    const reach = (neighbour?: { x: number }): number =>
      Math.min(TOUCH, Math.abs(x - (neighbour?.x ?? Infinity))) / 2;
    const [left, right] = [reach(targets[index - 1]), reach(targets[index + 1])];
    return (
      <Tap
        key={index}
        label={label}
        onPress={onPress}
        style={{
          position: 'absolute',
          top: 0,
          bottom: 0,
          left: x - left,
          width: left + right,
          minWidth: 0,
        }}
      >
        {({ pressed }) => pressed && <View style={highlight} />}
      </Tap>
    );
  });
}
