import type { ReactNode } from 'react';
import { addDays, isWithin, type Day } from '../../core/diary/days';
import { weekdayOf, type Span } from '../../core/insights/units';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormats } from '../context';
import { formatWeekday, weekdays } from './weekdays';

/** The largest font scale at which two digits fit a column on a 320-point screen. */
export const MAX_DAY_FONT_SCALE = 1.6;

const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface Props {
  month: Span;
  /** Applies to empty rows too, which keeps the grid's height the same for every month. */
  minRowHeight?: number;
  renderDay: (day: Day, dayOfMonth: number) => ReactNode;
}

/** Lays out the days of `month` in seven columns, Monday first. */
export function MonthGrid({ month, minRowHeight, renderDay }: Props): ReactNode {
  const formats = useFormats();
  const renderCell = (cellIndex: number): ReactNode => {
    const dayOffset = cellIndex - weekdayOf(month.from);
    const day = addDays(month.from, dayOffset);
    return isWithin(day, month) && renderDay(day, dayOffset + 1);
  };

  return (
    <Column gap={0}>
      <Row aria-hidden gap={0} style={{ marginBottom: 4 }}>
        {weekdays.map((weekday) => (
          <Text key={weekday} centered variant="caption" tone="muted" style={{ flex: 1 }}>
            {formatWeekday(weekday, formats, 'narrowWeekday')}
          </Text>
        ))}
      </Row>
      {WEEK_INDEXES.map((weekIndex) => (
        <Row key={weekIndex} gap={0} style={{ minHeight: minRowHeight, alignItems: 'stretch' }}>
          {weekdays.map((weekday) => (
            <Column key={weekday} grow>
              {renderCell(7 * weekIndex + weekday)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
