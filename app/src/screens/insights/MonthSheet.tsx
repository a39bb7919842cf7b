import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cellsOf } from '../../core/insights/calendar';
import type { Period } from '../../core/insights/series';
import { moodOf } from '../../core/insights/tally';
import type { Span } from '../../core/insights/units';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { MoodFace } from '../../ui/MoodFace';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { Axis } from './Axis';
import { useOpenDiary } from './useOpenDiary';
import { averageText, countText, moodText } from './words';

/** A little under a seventh, so that rounding never pushes Sunday onto the next line. */
const DAY_PERCENT = 14.28;

export function MonthSheet({ month, onClose }: { month: Period; onClose: () => void }): ReactNode {
  const formats = useFormats();
  const openDiary = useOpenDiary();
  const cells = cellsOf(month);
  const week = cells.slice(0, 7).sort((a, b) => a.weekday - b.weekday);
  const open = (days: Span): void => {
    onClose();
    openDiary({ days });
  };

  return (
    <Sheet
      title={formats.day(month.span.from, 'month')}
      onClose={onClose}
      footer={
        month.count > 0 && (
          <Button label={`Show ${countText(month)}`} onPress={() => open(month.span)} />
        )
      }
    >
      <Text variant="small" tone="muted">
        {month.count > 0 ? averageText(month.days) : 'No entries in this month'}
      </Text>
      <Axis labels={week.map(({ day }) => formats.day(day, 'shortWeekday'))} />
      <Row wrap gap={0} style={{ alignItems: 'stretch' }}>
        {cells.map(({ day, weekday, tally }, index) => {
          const style = {
            width: `${DAY_PERCENT}%`,
            minWidth: 0,
            minHeight: 60,
            marginLeft: `${index === 0 ? weekday * DAY_PERCENT : 0}%`,
            alignItems: 'center',
            justifyContent: 'flex-start',
          } as const;
          const date = (
            <Text variant="caption" tone={tally ? 'text' : 'muted'}>
              {index + 1}
            </Text>
          );
          return tally ? (
            <Tap
              key={day}
              label={`${formats.day(day, 'full')}, ${moodText(tally)}`}
              onPress={() => open({ from: day, to: day })}
              style={style}
            >
              {date}
              <MoodFace mood={moodOf(tally)} size={36} />
            </Tap>
          ) : (
            <View key={day} aria-hidden style={style}>
              {date}
            </View>
          );
        })}
      </Row>
    </Sheet>
  );
}
