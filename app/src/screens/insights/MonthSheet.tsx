import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Day } from '../../core/diary/days';
import type { Period } from '../../core/insights/series';
import { moodOf } from '../../core/insights/tally';
import type { Span } from '../../core/insights/units';
import { Button } from '../../ui/Button';
import { MoodFace } from '../../ui/MoodFace';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { MAX_DAY_FONT_SCALE, MonthGrid } from '../dates/MonthGrid';
import { useOpenDiary } from '../useOpenDiary';
import { averageText, countText, moodText } from './words';

const cellStyle: ViewStyle = {
  minWidth: 0,
  minHeight: 64,
  alignItems: 'center',
  justifyContent: 'flex-start',
};

export function MonthSheet({ month, onClose }: { month: Period; onClose: () => void }): ReactNode {
  const formats = useFormats();
  const openDiary = useOpenDiary();
  const open = (days: Span): void => {
    onClose();
    openDiary({ days });
  };

  const renderDay = (day: Day, dayOfMonth: number): ReactNode => {
    const tally = month.days.find((dayTally) => dayTally.day === day);
    const dayNumber = (
      <Text
        aria-hidden
        centered
        variant="caption"
        tone={tally ? 'text' : 'muted'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {dayOfMonth}
      </Text>
    );
    if (!tally) return <View style={cellStyle}>{dayNumber}</View>;
    return (
      <Tap
        label={`${formats.day(day, 'full')}, ${moodText(tally)}`}
        onPress={() => open({ from: day, to: day })}
        style={cellStyle}
      >
        {dayNumber}
        <MoodFace mood={moodOf(tally)} size={36} />
      </Tap>
    );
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
      <MonthGrid month={month.span} renderDay={renderDay} />
    </Sheet>
  );
}
