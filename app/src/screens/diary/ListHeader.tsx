import { observer } from 'mobx-react-lite';
import type { Backup } from '../../core/backup/Backup';
import { counted } from '../../core/diary/text';
import { TextButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { AccountCards } from '../account/AccountCards';
import { useSession } from '../context';
import { DraftCards } from '../record/DraftCards';
import { useRoutes } from '../routes';
import { FilterChips } from './FilterChips';

export const ListHeader = observer(function ListHeader() {
  const { browsing, backup } = useSession();
  const navigation = useRoutes();
  const news = backupNews(backup);

  return (
    <Column gap={0}>
      <FilterChips />
      <Row wrap spread style={{ rowGap: 0 }}>
        {browsing.isFiltered ? (
          <Row>
            <Text variant="small" tone="muted" aria-live="polite">
              {counted(browsing.matchCount, 'entry', 'entries')}
            </Text>
            <TextButton
              small
              label="Clear"
              spoken="Clear filters"
              onPress={() => browsing.show({})}
            />
          </Row>
        ) : (
          <TextButton
            small
            icon="calendar-outline"
            label="Next appointment"
            onPress={() => navigation.navigate('Appointment')}
          />
        )}
        {!browsing.playlist && (
          <TextButton
            small
            icon="albums-outline"
            label="Select clips"
            onPress={() => browsing.setPlaylist([])}
          />
        )}
      </Row>
      {!browsing.isFiltered && !browsing.playlist && (
        <Column gap={8} style={{ paddingBottom: 4 }}>
          <DraftCards />
          <AccountCards />
          {news && (
            <TextButton
              small
              tone="muted"
              icon="cloud-upload-outline"
              label={news}
              onPress={() => navigation.navigate('Backup')}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
        </Column>
      )}
    </Column>
  );
});

function backupNews({ restored, reachable, problem, waitingCount }: Backup): string | null {
  if (!restored)
    return reachable && !problem
      ? 'Restoring your diary…'
      : 'Your earlier entries could not be restored yet';
  if (waitingCount > 0) return `${counted(waitingCount, 'clip')} not backed up yet`;
  return problem === 'unreadable' || problem === 'newer-format' ? 'Your backup needs a look' : null;
}
