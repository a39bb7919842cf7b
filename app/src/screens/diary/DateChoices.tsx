import equal from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { lastDays, today, type DayRange } from '../../core/diary/days';
import { RangeCalendar } from '../../ui/Calendar';
import { Chip, Chips } from '../../ui/Chip';
import { useSession } from '../context';

const nothing: DayRange = { from: null, to: null };

interface Props {
  /** Null is all time. */
  value: DayRange | null;
  onChange: (range: DayRange | null) => void;
}

/** The usual ranges, and a calendar for any other: one tap for a day, a second for the days between. */
export function DateChoices({ value, onChange }: Props): ReactNode {
  const now = today(useSession().ports.clock);
  const [tapped, setTapped] = useState(value?.to ? value : nothing);
  const presets = [
    { label: 'All time', range: null },
    ...[7, 30, 90].map((count) => ({ label: `${count} days`, range: lastDays(count, now) })),
  ];

  return (
    <>
      <Chips role="radiogroup" label="Range">
        {presets.map(({ label, range }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={equal(range, value)}
            onPress={() => {
              setTapped(nothing);
              onChange(range);
            }}
          />
        ))}
      </Chips>
      <RangeCalendar
        value={tapped}
        latest={now}
        onChange={(range) => {
          setTapped(range);
          onChange(range.from ? { from: range.from, to: range.to ?? range.from } : null);
        }}
      />
    </>
  );
}
