import type { ReactNode } from 'react';
import type { Graphs } from '../../core/insights/graphs';
import type { Period } from '../../core/insights/series';
import { MoodLine } from './MoodLine';
import { SeriesCard } from './SeriesCard';
import { useOpenDiary } from '../useOpenDiary';
import { averageText, moodText } from './words';

export function MoodCard({ graphs }: { graphs: Graphs }): ReactNode {
  const openDiary = useOpenDiary();
  const open = ({ span }: Period): void => openDiary({ days: span });
  return (
    <SeriesCard
      graphs={graphs}
      first={graphs.mood}
      finest="day"
      title={() => 'Mood'}
      summary={averageText(graphs.days)}
      describe={moodText}
      onOpen={open}
    >
      {(series) => <MoodLine series={series} onOpen={open} />}
    </SeriesCard>
  );
}
