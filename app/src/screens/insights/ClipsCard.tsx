import type { ReactNode } from 'react';
import { isClip } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import { clipsOn } from '../../core/insights/dailyMoods';
import type { Graphs } from '../../core/insights/graphs';
import type { Period } from '../../core/insights/series';
import { useTheme } from '../../ui/theme';
import { useFormats } from '../context';
import { TimeAxis } from './Axis';
import { Columns } from './Columns';
import { SeriesCard } from './SeriesCard';
import { useOpenDiary } from '../useOpenDiary';
import { periodName } from './words';

const describe = ({ clips }: Period): string => counted(clips, 'clip');

export function ClipsCard({ graphs }: { graphs: Graphs }): ReactNode {
  const theme = useTheme();
  const formats = useFormats();
  const openDiary = useOpenDiary();
  const open = ({ span }: Period): void =>
    openDiary({ days: span, only: { label: 'Clips', test: isClip } });

  return (
    <SeriesCard
      graphs={graphs}
      first={graphs.clips}
      finest="week"
      title={(unit) => `Clips per ${unit}`}
      summary={`${counted(clipsOn(graphs.days), 'clip')} in this range`}
      describe={describe}
      onOpen={open}
    >
      {(series) => (
        <>
          <Columns
            max={Math.max(1, ...series.periods.map(({ clips }) => clips))}
            bars={series.periods.map((period) => ({
              value: period.clips,
              figure: String(period.clips),
              color: theme.accent,
              label: `${periodName(period.span, series.unit, formats)}, ${describe(period)}`,
              onPress: () => open(period),
            }))}
          />
          <TimeAxis series={series} />
        </>
      )}
    </SeriesCard>
  );
}
