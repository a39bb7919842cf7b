import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { BarChartPropsType } from 'react-native-gifted-charts';

/** The charts leave this much above their highest value. */
const CHART_HEADROOM = 10;

/** Holds a chart as a picture only, its highest value at `top`. Words and touches belong to its parent. */
export function Drawing({ top = 0, children }: { top?: number; children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' }}
    >
      <View style={{ marginTop: top - CHART_HEADROOM }}>{children}</View>
    </View>
  );
}

/** Leaves a bar chart nothing but its bars. */
export const bareBars = {
  hideAxesAndRules: true,
  disablePress: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisThickness: 0,
  initialSpacing: 0,
  endSpacing: 0,
} satisfies BarChartPropsType;
