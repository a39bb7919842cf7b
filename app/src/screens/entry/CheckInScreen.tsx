import { useState, type ReactNode } from 'react';
import { addDays, momentAt, momentOn, today, type Day } from '../../core/diary/days';
import type { EntryFields } from '../../core/diary/Diary';
import { blankForm } from '../../core/diary/form';
import { Chip, Chips } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { useFormats, useSession } from '../context';
import { Calendar } from '../dates/Calendar';
import { FormScreen } from './FormScreen';

/** An entry with no video, for a day when the camera is too much. */
export function CheckInScreen(): ReactNode {
  const { diary, browsing, notices, ports } = useSession();
  const formats = useFormats();
  const [id] = useState(() => diary.replica.newId());
  const [earlierDay, setEarlierDay] = useState<Day | null>(null);
  const [picking, setPicking] = useState(false);

  const now = today(ports.clock);
  const yesterday = addDays(now, -1);
  const selectedDay = earlierDay ?? now;
  const otherDay = earlierDay === yesterday ? null : earlierDay;

  const selectDay = (day: Day): void => {
    setEarlierDay(day === now ? null : day);
    setPicking(false);
  };
  const save = (fields: EntryFields): void => {
    const moment = earlierDay
      ? momentOn(earlierDay, null, ports.clock)
      : momentAt(ports.clock.now(), ports.clock);
    diary.add({ id, ...moment, ...fields });
    browsing.show({});
    notices.info('Check-in saved');
  };

  return (
    <FormScreen
      title="Check in"
      omit="title"
      question={earlierDay ? 'How were you feeling?' : undefined}
      initial={blankForm}
      onSave={save}
    >
      <Chips role="radiogroup" label="Day">
        <Chip
          role="radio"
          label="Today"
          selected={earlierDay === null}
          onPress={() => selectDay(now)}
        />
        <Chip
          role="radio"
          label="Yesterday"
          selected={earlierDay === yesterday}
          onPress={() => selectDay(yesterday)}
        />
        <Chip
          role="radio"
          icon="calendar-outline"
          label={otherDay ? formats.day(otherDay) : 'Earlier'}
          selected={otherDay !== null}
          onPress={() => setPicking(true)}
        />
      </Chips>
      {picking && (
        <Sheet title="Which day?" onClose={() => setPicking(false)}>
          <Calendar
            selectedRange={{ from: selectedDay, to: selectedDay }}
            today={now}
            onSelect={selectDay}
          />
        </Sheet>
      )}
    </FormScreen>
  );
}
