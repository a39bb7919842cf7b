import { useState, type ReactNode } from 'react';
import { moods } from '../../core/diary/mood';
import type { Tag } from '../../core/diary/records';
import type { Graphs } from '../../core/insights/graphs';
import type { Group } from '../../core/insights/Group';
import { meanOf, moodOf } from '../../core/insights/tally';
import { TextButton } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { moodColors, useTheme } from '../../ui/theme';
import { GraphCard } from './GraphCard';
import { TagBar, type TagBarProps } from './TagBar';
import { useOpenDiary } from '../useOpenDiary';
import { countText, meanText, moodText } from './words';

const AT_FIRST = 5;
const MORE = 10;

export function MoodByTagCard({ graphs }: { graphs: Graphs }): ReactNode {
  return (
    <TagCard
      graphs={graphs}
      title="Mood by tag"
      summary="Averages for your most used tags"
      whenEmpty="Tag a few entries to see how you rated each tag."
      order={(a, b) => meanOf(b) - meanOf(a)}
      barOf={(group) => ({
        label: `${group.subject.name}, ${moodText(group)}`,
        figure: meanText(group),
        detail: `from ${countText(group)}`,
        value: meanOf(group),
        max: moods.length,
        color: moodColors[moodOf(group)],
      })}
    />
  );
}

export function TopTagsCard({ graphs }: { graphs: Graphs }): ReactNode {
  const theme = useTheme();
  return (
    <TagCard
      graphs={graphs}
      title="Top tags"
      summary="What came up most often"
      whenEmpty="The tags that you use most will be here."
      order={(a, b) => b.count - a.count}
      barOf={(group) => ({
        label: `${group.subject.name}, ${countText(group)}`,
        figure: group.count.toLocaleString('en'),
        detail: group.count === 1 ? 'entry' : 'entries',
        value: group.count,
        max: graphs.tags[0]?.count ?? group.count,
        color: theme.accent,
      })}
    />
  );
}

interface Props {
  graphs: Graphs;
  title: string;
  summary: string;
  whenEmpty: string;
  order: (a: Group<Tag>, b: Group<Tag>) => number;
  barOf: (group: Group<Tag>) => Omit<TagBarProps, 'name' | 'onPress'>;
}

function TagCard({ graphs, title, summary, whenEmpty, order, barOf }: Props): ReactNode {
  const openDiary = useOpenDiary();
  const [shown, setShown] = useState(AT_FIRST);
  const { tags, span } = graphs;
  return (
    <GraphCard title={title} summary={tags.length > 0 ? summary : whenEmpty}>
      <Column gap={0}>
        {tags
          .slice(0, shown)
          .sort(order)
          .map((group) => (
            <TagBar
              {...barOf(group)}
              key={group.subject.id}
              name={group.subject.name}
              onPress={() => openDiary({ days: span, tagIds: [group.subject.id] })}
            />
          ))}
      </Column>
      {tags.length > shown && (
        <TextButton
          small
          label="More tags"
          spoken={`${title}: more tags`}
          onPress={() => setShown(shown + MORE)}
          style={{ alignSelf: 'flex-start', marginBottom: -12 }}
        />
      )}
    </GraphCard>
  );
}
