import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '../../core/diary/days';
import { moods, moodWords } from '../../core/diary/mood';
import type { Entry } from '../../core/diary/records';
import { calendarOf } from '../../core/insights/calendar';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { moodColors, radius } from '../../ui/theme';
import { useFormats } from '../context';
import { GraphCard } from './GraphCard';
import { MonthDots } from './MonthDots';
import { MonthSheet } from './MonthSheet';
import { Pager } from './Pager';
import { moodText } from './words';

const TITLE = 'Your year';

interface Props {
  entries: readonly Entry[];
  today: Day;
}

export const YearCard = memo(function YearCard({ entries, today }: Props) {
  const formats = useFormats();
  const [page, setPage] = useState(0);
  const [chosen, choose] = useState<Day | null>(null);
  const year = calendarOf(entries, today, page);
  const open = year.periods.find(({ span }) => span.from === chosen);

  return (
    <GraphCard title={TITLE} summary="Each day in its mood. Tap a month to see its days.">
      <Row wrap gap={0} style={{ marginHorizontal: -8, alignItems: 'flex-start' }}>
        {year.periods.map((month) => (
          <Tap
            key={month.span.from}
            label={`${formats.day(month.span.from, 'month')}, ${moodText(month)}`}
            onPress={() => choose(month.span.from)}
            style={{ width: '33.33%', gap: 2, paddingHorizontal: 8, paddingVertical: 4 }}
          >
            <Text variant="label" maxFontSizeMultiplier={1.6}>
              {formats.day(month.span.from, 'shortMonth')}
            </Text>
            <MonthDots month={month} />
          </Tap>
        ))}
      </Row>
      <Legend />
      <Pager title={TITLE} series={year} onChange={setPage} />
      {open && <MonthSheet month={open} onClose={() => choose(null)} />}
    </GraphCard>
  );
});

function Legend(): ReactNode {
  const dot = { width: 10, height: 10, borderRadius: radius.round };
  return (
    <Row wrap aria-hidden style={{ rowGap: 0, justifyContent: 'center' }}>
      {moods.map((mood) => (
        <Row key={mood} gap={4}>
          <View style={[dot, { backgroundColor: moodColors[mood] }]} />
          <Text variant="caption" tone="muted">
            {moodWords[mood]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
