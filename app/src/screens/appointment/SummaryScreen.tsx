import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { runningTime } from '../../core/appointment/bounds';
import { counted } from '../../core/diary/text';
import { formatDuration } from '../../ui/formats';
import { ChoiceRow, List, ListRow, SwitchRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { DateRangeSheet } from '../dates/DateRangeSheet';
import { StartButton } from '../presentation/StartButton';
import type { ScreenProps } from '../routes';
import { useAttempt } from '../useAttempt';
import { FinishSheet } from './FinishSheet';
import { SummaryCards } from './SummaryCards';

/** The only way to present an appointment, so the summary is always seen by its owner first. */
export const SummaryScreen = observer(function SummaryScreen({
  navigation,
}: ScreenProps<'Summary'>) {
  const { appointment } = useSession();
  const formats = useFormats();
  const attempt = useAttempt();
  const [picking, setPicking] = useState(false);
  const { playlist, choices, range, past } = appointment;
  const sinceLast = past.length > 0 && choices.range === null;
  const clips = `${counted(playlist.length, 'clip')} (${formatDuration(runningTime(playlist))})`;
  const choose = (changes: Partial<typeof choices>): boolean =>
    attempt(() => appointment.choose(changes));

  return (
    <Screen
      title="Preview"
      onBack={() => navigation.goBack()}
      footer={<StartButton opensOnSummary extracts={playlist} />}
    >
      <Text variant="small" tone="muted">
        {`They will see this summary${playlist.length > 0 ? `, then ${clips}` : ''}. Private entries are left out, and nothing is sent anywhere.`}
      </Text>
      <SummaryCards />
      <List>
        <ListRow
          icon="calendar-outline"
          title="Dates"
          detail={sinceLast ? 'Since my last appointment' : formats.range(range)}
          onPress={() => setPicking(true)}
        />
        <SwitchRow
          icon="pricetags-outline"
          title="Show my tags"
          value={choices.showsTags}
          onChange={(showsTags) => choose({ showsTags })}
        />
      </List>
      {picking && (
        <DateRangeSheet
          value={range.from === null ? null : range}
          onChange={(selectedRange) => choose({ range: selectedRange ?? { from: null, to: null } })}
          onClose={() => setPicking(false)}
        >
          {past.length > 0 && (
            <ChoiceRow
              role="radio"
              title="Since my last appointment"
              checked={sinceLast}
              onPress={() => choose({ range: null })}
            />
          )}
        </DateRangeSheet>
      )}
      <FinishSheet open={appointment.presented} onClose={() => appointment.setPresented(false)} />
    </Screen>
  );
});
