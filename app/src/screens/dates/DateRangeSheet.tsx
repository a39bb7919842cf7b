import equal from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { lastDays, today, type Day, type DayRange } from '../../core/diary/days';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { useSession } from '../context';
import { Calendar } from './Calendar';

interface Props {
  /** Null selects all dates. */
  value: DayRange | null;
  onChange: (range: DayRange | null) => void;
  onClose: () => void;
  closeLabel?: string;
  /** Rendered above the presets. */
  children?: ReactNode;
}

/** Preset ranges and a calendar. The first tap on the calendar selects one day, and the second extends the range. */
export function DateRangeSheet({
  value,
  onChange,
  onClose,
  closeLabel = 'Use these dates',
  children,
}: Props): ReactNode {
  const currentDay = today(useSession().ports.clock);
  const [anchorDay, setAnchorDay] = useState<Day | null>(null);
  const presets = [
    ...[7, 30, 90].map((count) => ({ label: `${count} days`, range: lastDays(count, currentDay) })),
    { label: 'All time', range: null },
  ];

  const selectDay = (day: Day): void => {
    if (anchorDay === null) {
      setAnchorDay(day);
      onChange({ from: day, to: day });
    } else {
      setAnchorDay(null);
      onChange(anchorDay < day ? { from: anchorDay, to: day } : { from: day, to: anchorDay });
    }
  };

  return (
    <Sheet title="Dates" onClose={onClose} footer={<Button label={closeLabel} onPress={onClose} />}>
      {children}
      <Chips role="radiogroup" label="Range">
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={equal(range, value)}
            onPress={() => {
              setAnchorDay(null);
              onChange(range);
            }}
          />
        ))}
      </Chips>
      <Calendar
        selectedRange={value?.from ? { from: value.from, to: value.to ?? currentDay } : null}
        today={currentDay}
        onSelect={selectDay}
      />
    </Sheet>
  );
}
