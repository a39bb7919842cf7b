import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { moodEmoji, moods } from '../../core/diary/mood';
import type { Period, Series } from '../../core/insights/series';
import { meanOf } from '../../core/insights/tally';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useFormats } from '../context';
import { TimeAxis } from './Axis';
import { Drawing, still } from './Drawing';
import { Figure, FIGURE_HEIGHT } from './Figure';
import { Measured } from './Measured';
import { Targets } from './Targets';
import { meanText, moodText, periodName } from './words';

const FACES_WIDTH = 28;
const FOOT = 12;
const STEPS = moods.length - 1;
/** A week, and the days ahead that travel can add. */
const MOST_FIGURES = 9;

interface Props {
  series: Series;
  /** From the lowest mood to the highest. The labels add about 55. */
  height?: number;
  /** Without it the line is one picture, which speaks its points. */
  onOpen?: (period: Period) => void;
}

/** Always from 1 to 5, as wide as its parent, and broken wherever nothing was recorded. */
export function MoodLine({ series, height = 128, onOpen }: Props): ReactNode {
  const theme = useTheme();
  const formats = useFormats();
  const { periods, unit } = series;
  const roomy = periods.length <= MOST_FIGURES;
  const points = periods.flatMap((period, index) => {
    if (period.count === 0) return [];
    return {
      period,
      index,
      label: `${periodName(period.span, unit, formats)}, ${moodText(period)}`,
    };
  });

  const draw = (width: number): ReactNode => {
    const step = (width - FACES_WIDTH) / periods.length;
    const xOf = (index: number): number => FACES_WIDTH + (index + 0.5) * step;
    const yOf = (mean: number): number => FIGURE_HEIGHT + (1 - (mean - 1) / STEPS) * height;
    return (
      <>
        <Drawing>
          <LineChart
            {...still}
            data={periods.map((period) => ({ value: period.count ? meanOf(period) : undefined }))}
            interpolateMissingValues={false}
            extrapolateMissingValues={false}
            width={width - FACES_WIDTH}
            spacing={step}
            initialSpacing={step / 2}
            color={theme.accent}
            thickness={2}
            dataPointsColor={theme.accent}
            dataPointsRadius={roomy ? 5 : Math.min(3.5, Math.max(2, step / 2))}
            // The chart halves a dot on its lowest line, so it goes down to a zero that is cropped.
            height={height + height / STEPS}
            maxValue={moods.length}
            noOfSections={moods.length}
            yAxisExtraHeight={FIGURE_HEIGHT}
            yAxisLabelWidth={FACES_WIDTH}
            yAxisLabelTexts={['', ...moods.map((mood) => moodEmoji[mood])]}
            yAxisTextStyle={{ width: FACES_WIDTH, fontSize: 15, color: theme.text }}
            allowFontScaling={false}
            rulesType="solid"
            rulesColor={theme.line}
          />
        </Drawing>
        {roomy &&
          points.map(({ period, index }) => (
            <Figure key={index} x={xOf(index)} y={yOf(meanOf(period))}>
              {meanText(period)}
            </Figure>
          ))}
        {onOpen && (
          <Targets
            targets={points.map(({ period, index, label }) => ({
              x: xOf(index),
              label,
              onPress: () => onOpen(period),
            }))}
          />
        )}
      </>
    );
  };

  const name = `Mood by ${unit}`;
  return (
    <View
      accessible={!onOpen}
      role={onOpen ? 'group' : 'img'}
      aria-label={onOpen ? name : [name, ...points.map(({ label }) => label)].join('. ')}
    >
      <Measured height={FIGURE_HEIGHT + height + FOOT}>{draw}</Measured>
      <View style={{ paddingLeft: FACES_WIDTH }}>
        <TimeAxis series={series} />
        {(points.length === 0 || unit !== 'day') && (
          <Text centered variant="caption" tone="muted">
            {points.length === 0
              ? 'No entries on these dates'
              : `Each point is a ${unit}’s average`}
          </Text>
        )}
      </View>
    </View>
  );
}
