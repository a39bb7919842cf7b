import { useState, type ReactNode } from 'react';
import { isWithin, type Day } from '../../core/diary/days';
import { numberings, type Span } from '../../core/insights/units';
import { Column, Row } from '../../ui/layout';
import { Stepper } from '../../ui/Stepper';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, TOUCH, useTheme } from '../../ui/theme';
import { useFormats } from '../context';
import { MAX_DAY_FONT_SCALE, MonthGrid } from './MonthGrid';

interface Props {
  selectedRange: Span | null;
  /** Later days are disabled. */
  today: Day;
  onSelect: (day: Day) => void;
}

/**
 * A date picker. react-native-ui-datepicker 3.3 is not used because it hard-codes each day's
 * accessibility label to the day number, even with `components.Day`, and exposes no selected state.
 */
export function Calendar({ selectedRange, today, onSelect }: Props): ReactNode {
  const theme = useTheme();
  const formats = useFormats();
  const maxMonthIndex = numberings.month.numberOf(today);
  const [monthIndex, setMonthIndex] = useState(
    numberings.month.numberOf(selectedRange?.to ?? today),
  );
  const month = numberings.month.spanOf(monthIndex);
  const addMonths = (count: number): void =>
    setMonthIndex(Math.min(maxMonthIndex, monthIndex + count));

  const renderDay = (day: Day, dayOfMonth: number): ReactNode => {
    const isSelected = selectedRange !== null && isWithin(day, selectedRange);
    const isEndpoint = day === selectedRange?.from || day === selectedRange?.to;
    const date = formats.day(day, 'full');
    return (
      <Tap
        label={isSelected ? `${date}, selected` : date}
        disabled={day > today}
        onPress={() => onSelect(day)}
        style={[
          { minWidth: 0, borderRadius: radius.picture },
          day === today && { borderWidth: 1, borderColor: theme.accent },
          isSelected && { backgroundColor: isEndpoint ? theme.accent : theme.soft },
        ]}
      >
        <Text
          centered
          tone={isEndpoint ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {dayOfMonth}
        </Text>
      </Tap>
    );
  };

  return (
    <Column gap={0}>
      <Row wrap gap={0} style={{ marginHorizontal: -8 }}>
        <Stepper
          label="Month"
          value={formats.day(month.from, 'longMonth')}
          hasNext={monthIndex < maxMonthIndex}
          onPrevious={() => addMonths(-1)}
          onNext={() => addMonths(1)}
          style={{ flexGrow: 1, minWidth: '55%' }}
        />
        <Stepper
          label="Year"
          value={month.from.slice(0, 4)}
          hasNext={monthIndex < maxMonthIndex}
          onPrevious={() => addMonths(-12)}
          onNext={() => addMonths(12)}
          style={{ flexGrow: 1, minWidth: '44%' }}
        />
      </Row>
      <MonthGrid month={month} minRowHeight={TOUCH} renderDay={renderDay} />
    </Column>
  );
}
