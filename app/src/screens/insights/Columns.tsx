import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../ui/theme';
import { bareBars, Drawing } from './Drawing';
import { Figure, FIGURE_HEIGHT } from './Figure';
import { Measured } from './Measured';
import { Targets, type Target } from './Targets';

const HEIGHT = 88;
const WIDEST = 28;
/** As a share of the font's size, with a little room. */
const DIGIT_WIDTH = 0.72;

interface Props {
  bars: (Target & { value: number; figure: string; color: string })[];
  max: number;
}

/** Upright bars, each under its figure. */
export function Columns({ bars, max }: Props): ReactNode {
  const theme = useTheme();

  const draw = (width: number): ReactNode => {
    const step = width / bars.length;
    const barWidth = Math.min(WIDEST, step * 0.6);
    const placed = bars.map((bar, index) => ({ ...bar, x: (index + 0.5) * step }));
    const longest = Math.max(...bars.map(({ figure }) => figure.length));
    const figureSize = step / longest / DIGIT_WIDTH;
    return (
      <>
        <Drawing top={FIGURE_HEIGHT} left={(step - barWidth) / 2}>
          <BarChart
            {...bareBars}
            data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
            maxValue={max}
            width={width}
            height={HEIGHT}
            barWidth={barWidth}
            spacing={step - barWidth}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
          />
        </Drawing>
        {placed.map(({ x, value, figure }, index) => (
          <Figure
            key={index}
            size={figureSize}
            x={x}
            y={FIGURE_HEIGHT + (1 - value / max) * HEIGHT}
          >
            {figure}
          </Figure>
        ))}
        <Targets targets={placed} />
      </>
    );
  };

  return (
    <View style={{ marginTop: 4, borderBottomWidth: 1, borderColor: theme.line }}>
      <Measured height={FIGURE_HEIGHT + HEIGHT}>{draw}</Measured>
    </View>
  );
}
