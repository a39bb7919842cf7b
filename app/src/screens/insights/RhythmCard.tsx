import type { ReactNode } from 'react';
import { moods } from '../../core/diary/mood';
import type { Group } from '../../core/insights/Group';
import type { Recurring } from '../../core/insights/rhythms';
import { meanOf, moodOf } from '../../core/insights/tally';
import type { Span } from '../../core/insights/units';
import { moodColors } from '../../ui/theme';
import { Axis } from './Axis';
import { Columns } from './Columns';
import { GraphCard } from './GraphCard';
import { useOpenDiary } from '../useOpenDiary';
import { meanText, moodText } from './words';

const noBar = { value: 0, figure: '–', color: 'transparent' };

interface Props {
  title: string;
  groups: Group<Recurring>[];
  span: Span;
  children?: ReactNode;
}

export function RhythmCard({ title, groups, span, children }: Props): ReactNode {
  const openDiary = useOpenDiary();
  const open = ({ subject }: Group<Recurring>): void => openDiary({ days: span, only: subject });
  if (groups.every(({ count }) => count === 0)) return null;
  return (
    <GraphCard
      title={title}
      summary="Average above, number of entries below"
      rows={() =>
        groups.map((group) => ({
          title: group.subject.label,
          detail: moodText(group),
          onPress: group.count > 0 ? () => open(group) : undefined,
        }))
      }
    >
      <Columns
        max={moods.length}
        bars={groups.map((group) => ({
          ...(group.count === 0
            ? noBar
            : { value: meanOf(group), figure: meanText(group), color: moodColors[moodOf(group)] }),
          label: `${group.subject.label}, ${moodText(group)}`,
          onPress: () => open(group),
        }))}
      />
      <Axis labels={groups.map(({ subject }) => subject.short)} />
      <Axis labels={groups.map(({ count }) => String(count))} />
      {children}
    </GraphCard>
  );
}
