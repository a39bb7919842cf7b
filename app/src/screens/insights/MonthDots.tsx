import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { cellsOf } from '../../core/insights/calendar';
import type { Period } from '../../core/insights/series';
import { moodOf } from '../../core/insights/tally';
import { moodColors, useTheme } from '../../ui/theme';

/** A month in miniature. The dots of one colour are one path, so a year is not 365 views. */
export function MonthDots({ month }: { month: Period }): ReactNode {
  const theme = useTheme();
  const paths = new Map<string, string>();
  for (const { week, weekday, tally } of cellsOf(month)) {
    const color = tally ? moodColors[moodOf(tally)] : theme.line;
    paths.set(color, `${paths.get(color) ?? ''}M${weekday * 10 + 5} ${week * 10 + 5}h0.1`);
  }
  return (
    <View aria-hidden style={{ aspectRatio: 7 / 6, pointerEvents: 'none' }}>
      <Svg width="100%" height="100%" viewBox="0 0 70 60">
        {[...paths].map(([color, dots]) => (
          <Path
            key={color}
            d={dots}
            stroke={color}
            strokeWidth={color === theme.line ? 3 : 8.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
