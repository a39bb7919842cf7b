import { memo } from 'react';
import type { Graphs } from '../../core/insights/graphs';
import { computePatterns } from '../../core/insights/patterns';
import { timesOfDay } from '../../core/insights/rhythms';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { getWeekdayNames } from '../dates/weekdays';
import { ClipsCard } from './ClipsCard';
import { MoodCard } from './MoodCard';
import { ObservationCard } from './ObservationCard';
import { RhythmCard } from './RhythmCard';
import { MoodByTagCard, TopTagsCard } from './TagCards';

/** Everything that follows the chosen range. */
export const Trends = memo(function Trends({ graphs }: { graphs: Graphs }) {
  const formats = useFormats();
  const { weekdays, times, observations } = computePatterns(graphs, getWeekdayNames(formats));
  const { span } = graphs;
  return (
    <>
      <MoodCard graphs={graphs} />
      <Text centered variant="caption" tone="muted">
        These graphs are for your own reflection.
      </Text>
      {observations.map((observation, index) => (
        <ObservationCard key={index} observation={observation} span={span} />
      ))}
      <MoodByTagCard graphs={graphs} />
      <TopTagsCard graphs={graphs} />
      <ClipsCard graphs={graphs} />
      <RhythmCard title="Mood by weekday" groups={weekdays} span={span} />
      <RhythmCard title="Mood by time of day" groups={times} span={span}>
        <Text variant="caption" tone="muted" style={{ marginTop: 4 }}>
          {timesOfDay
            .map(({ short, fromHour }) => `${short} from ${formats.time(fromHour * 60)}.`)
            .join(' ')}
        </Text>
      </RhythmCard>
    </>
  );
});
