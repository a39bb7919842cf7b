import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarChartPropsType } from 'react-native-gifted-charts';

interface Props {
  top?: number;
  left?: number;
  children: ReactNode;
}

/** Holds a chart as a picture only. The charts name no controls, so words and touches are its parent's. */
export function Drawing({ top = 0, left = 0, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { top, left, overflow: 'hidden', pointerEvents: 'none' }]}
    >
      {children}
    </View>
  );
}

/** A chart's animation timers run even when nothing is animated, unless they are given no time. */
export const still = {
  animationDuration: 0,
  disableScroll: true,
  endSpacing: 0,
  yAxisThickness: 0,
};

/** Leaves a bar chart nothing but its bars. */
export const bareBars = {
  ...still,
  hideAxesAndRules: true,
  disablePress: true,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
} satisfies BarChartPropsType;
