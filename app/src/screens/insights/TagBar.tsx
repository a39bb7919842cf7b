import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';
import { bareBars, Drawing } from './Drawing';
import { Measured } from './Measured';
import type { Target } from './Targets';

const THICKNESS = 10;

export interface TagBarProps extends Target {
  name: string;
  figure: string;
  detail: string;
  value: number;
  max: number;
  color: string;
}

/** Each bar is a chart of its own, so that a long name or large text can take the lines it needs. */
export function TagBar(props: TagBarProps): ReactNode {
  const { name, figure, detail, value, max, color, label, onPress } = props;
  const theme = useTheme();

  // The chart's own horizontal mode shifts it by margins meant for labels, so an upright one is turned.
  const draw = (length: number): ReactNode => (
    <View
      style={{
        alignSelf: 'center',
        top: (THICKNESS - length) / 2,
        width: THICKNESS,
        height: length,
        transform: [{ rotate: '90deg' }],
        borderRadius: radius.round,
        backgroundColor: `${theme.line}80`,
      }}
    >
      <Drawing>
        <BarChart
          {...bareBars}
          data={[{ value, frontColor: color }]}
          maxValue={max}
          width={THICKNESS}
          height={length}
          minHeight={THICKNESS}
          barWidth={THICKNESS}
          barBorderRadius={THICKNESS / 2}
        />
      </Drawing>
    </View>
  );

  return (
    <Tap label={label} onPress={onPress} style={{ gap: 4, paddingVertical: 6 }}>
      <Row wrap style={{ rowGap: 0, alignItems: 'baseline' }}>
        <Text style={{ marginRight: 'auto' }}>{name}</Text>
        <Text variant="caption" tone="muted">
          <Text variant="strong">{figure}</Text> {detail}
        </Text>
      </Row>
      <Measured height={THICKNESS}>{draw}</Measured>
    </Tap>
  );
}
