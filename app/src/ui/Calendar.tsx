import dayjs from 'dayjs';
import type { ComponentProps, ReactNode } from 'react';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';
import type { Day, DayRange } from '../core/diary/days';
import { Icon } from './Icon';
import { radius, TOUCH, typography, useTheme } from './theme';

/** The picker works in the phone's zone, so days go in and come out as local dates. */
const toDay = (date: DateType): Day => dayjs(date).format('YYYY-MM-DD');

type Look = Pick<
  ComponentProps<typeof DatePicker>,
  'styles' | 'components' | 'firstDayOfWeek' | 'containerHeight'
>;

function useLook(): Look {
  const theme = useTheme();
  const label = { ...typography.body, color: theme.text };
  const heading = { ...typography.strong, color: theme.text };
  const chosen = { backgroundColor: theme.accent, borderRadius: radius.picture };
  const chosenLabel = { color: theme.onAccent };
  const target = {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    firstDayOfWeek: 1,
    containerHeight: 6 * TOUCH + 32,
    components: {
      IconPrev: <Icon name="chevron-back" />,
      IconNext: <Icon name="chevron-forward" />,
    },
    styles: {
      day_label: label,
      month_label: label,
      year_label: label,
      month_selector_label: heading,
      year_selector_label: heading,
      weekday_label: { ...typography.caption, color: theme.muted },
      button_prev: target,
      button_next: target,
      month_selector: target,
      year_selector: target,
      today: { borderWidth: 1, borderColor: theme.accent, borderRadius: radius.picture },
      disabled: { opacity: 0.35 },
      range_fill: { backgroundColor: theme.soft },
      selected: chosen,
      selected_month: chosen,
      selected_year: chosen,
      selected_label: chosenLabel,
      selected_month_label: chosenLabel,
      selected_year_label: chosenLabel,
    },
  };
}

interface Props<T> {
  value: T;
  /** The last day that can be chosen. */
  latest: Day;
  onChange: (value: T) => void;
}

export function DayCalendar({ value, latest, onChange }: Props<Day>): ReactNode {
  return (
    <DatePicker
      {...useLook()}
      mode="single"
      date={value}
      maxDate={latest}
      onChange={({ date }) => onChange(toDay(date))}
    />
  );
}

/** `to` is null between the first tap and the second. */
export function RangeCalendar({ value, latest, onChange }: Props<DayRange>): ReactNode {
  return (
    <DatePicker
      {...useLook()}
      mode="range"
      startDate={value.from}
      endDate={value.to}
      maxDate={latest}
      onChange={({ startDate, endDate }) =>
        onChange({ from: startDate ? toDay(startDate) : null, to: endDate ? toDay(endDate) : null })
      }
    />
  );
}
