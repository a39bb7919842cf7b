import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import {
  REMINDER_TEXT,
  WEEKS_AHEAD,
  type ReminderSettings,
} from '../../core/care/upcomingReminders';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { List, ListRow, SwitchRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { toggled } from '../diary/toggled';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';
import { reminderSummary } from './reminderSummary';
import { TimeChoice } from './TimeChoice';
import { formatWeekday, weekdays } from '../dates/weekdays';

export const ReminderScreen = observer(function ReminderScreen({
  navigation,
}: ScreenProps<'Reminder'>) {
  const { reminder, ports } = useSession();
  const formats = useFormats();
  const attempt = useAttempt();
  const [refused, setRefused] = useState(false);
  const { settings, state } = reminder;

  const change = (changes: Partial<ReminderSettings>): boolean =>
    attempt(() => reminder.change(changes));
  const ask = (): void => void reminder.askPermission().then((granted) => setRefused(!granted));
  const turn = (on: boolean): void => {
    if (change({ on }) && on) ask();
  };

  return (
    <Screen title="Reminder" onBack={() => navigation.goBack()}>
      <List>
        <SwitchRow
          icon="notifications-outline"
          title="Remind me"
          detail={reminderSummary(reminder, formats)}
          value={settings.on}
          onChange={turn}
        />
      </List>
      {state === 'not-permitted' && (
        <Card soft gap={12}>
          <Text role="alert">
            No reminder will come until this phone allows notifications from the app.
          </Text>
          {refused ? (
            <Button label="Open settings" onPress={() => void ports.links.openSettings()} />
          ) : (
            <Button label="Allow notifications" onPress={ask} />
          )}
        </Card>
      )}
      {state === 'failed' && (
        <Card soft gap={12}>
          <Text role="alert">This phone could not update its reminders.</Text>
          <Button label="Try again" onPress={ask} />
        </Card>
      )}
      {settings.on && (
        <>
          <TimeChoice
            minuteOfDay={settings.minuteOfDay}
            onChange={(minuteOfDay) => change({ minuteOfDay })}
          />
          <Card title="Days" gap={4} style={{ paddingBottom: 12 }}>
            <Chips label="Days">
              {weekdays.map((weekday) => (
                <Chip
                  key={weekday}
                  role="checkbox"
                  label={formatWeekday(weekday, formats, 'shortWeekday')}
                  spoken={formatWeekday(weekday, formats, 'weekday')}
                  selected={settings.weekdays.includes(weekday)}
                  onPress={() => change({ weekdays: toggled(settings.weekdays, weekday).sort() })}
                />
              ))}
            </Chips>
          </Card>
        </>
      )}
      <List>
        <ListRow
          icon="eye-off-outline"
          title="It gives nothing away"
          detail={`It shows only the app’s name and “${REMINDER_TEXT}”`}
        />
        <ListRow
          icon="leaf-outline"
          title="It knows when to stay quiet"
          detail={`It skips a day that already has an entry, and stops if you are away for ${WEEKS_AHEAD} weeks.`}
        />
      </List>
    </Screen>
  );
});
