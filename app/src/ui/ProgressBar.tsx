import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, useTheme } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const theme = useTheme();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ borderRadius: radius.round, overflow: 'hidden', backgroundColor: theme.line }}
    >
      <View
        style={{
          width: `${percent}%`,
          height: 8,
          borderRadius: radius.round,
          backgroundColor: theme.accent,
        }}
      />
    </View>
  );
}
