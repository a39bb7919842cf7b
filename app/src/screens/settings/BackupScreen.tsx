import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import type { Backup } from '../../core/backup/Backup';
import { problemWords } from '../../core/backup/problems';
import type { Chore, Outcome } from '../../core/backup/Upkeep';
import type { Clip } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { formatBytes } from '../../ui/formats';
import type { IconName } from '../../ui/Icon';
import { List, ListRow } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useAccountState, useFormats, useSession, type AccountState } from '../context';
import { EntryPreviewList } from '../entry/EntryPreviewList';
import type { ScreenProps } from '../routes';
import { backupSummary } from './backupSummary';
import { ReplaceMetadataButton } from './ReplaceMetadataButton';
import { StorageRow } from './StorageRow';

export const BackupScreen = observer(function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const session = useSession();
  const formats = useFormats();
  const accountState = useAccountState();
  const { backup } = session;
  const { problem, reachable, uploads, upkeep } = backup;
  const removable = upkeep.removable.length;

  const tryAgain = (): void => {
    backup.syncQuietly();
    uploads.retryFailed();
  };

  return (
    <Screen title="Backup and space" onBack={() => navigation.goBack()}>
      <List>
        <ListRow
          {...getBackupStatus(backup, accountState)}
          detail={backupSummary(session, formats)}
        />
        <StorageRow />
      </List>
      <Problem>{reachable && problem && problemWords[problem]}</Problem>
      {reachable && (problem || uploads.failedCount > 0) && (
        <Button label="Try again" onPress={tryAgain} />
      )}
      <ReplaceMetadataButton />

      <ChoreCard
        chore="check"
        title="Is it all there?"
        label="Check my backup"
        about="Reads every clip back from the server, and repairs what it can from this phone."
      />
      <ChoreCard
        chore="free"
        title="Short of room?"
        label="Free up space"
        disabled={removable === 0}
        about={`${removable === 0 ? 'No clip can leave this phone just now' : `${counted(removable, 'clip')} can leave this phone and play from your backup`}. Each is read back from the server first. Drafts, your message and clips for your appointment always stay.`}
      />
      <NamedClips title="Only on this phone" clips={uploads.waiting} />
      <NamedClips title="Videos that are missing" clips={upkeep.gone} />
    </Screen>
  );
});

function getBackupStatus(
  backup: Backup,
  accountState: AccountState,
): { icon: IconName; title: string } {
  if (accountState === 'deleted')
    return { icon: 'cloud-offline-outline', title: 'Deleted with the account' };
  if (accountState !== 'connected')
    return { icon: 'cloud-offline-outline', title: 'Stopped while signed out' };
  if (!backup.reachable)
    return { icon: 'cloud-offline-outline', title: 'Waiting for a connection' };
  if (backup.problem || backup.waitingCount > 0)
    return { icon: 'cloud-upload-outline', title: 'Not finished yet' };
  return { icon: 'cloud-done-outline', title: 'Up to date' };
}

interface ChoreProps {
  chore: Chore;
  title: string;
  about: string;
  label: string;
  disabled?: boolean;
}

const ChoreCard = observer(function ChoreCard({
  chore,
  title,
  about,
  label,
  disabled,
}: ChoreProps) {
  const { backup, device } = useSession();
  const [asking, setAsking] = useState(false);
  const { running, outcome } = backup.upkeep;
  const start = (): void => {
    setAsking(false);
    void backup.upkeep.run(chore);
  };

  return (
    <Card title={title} gap={12}>
      <Text variant="small" tone="muted">
        {about}
      </Text>
      {running?.chore === chore ? (
        <>
          <ProgressBar label="Reading your backup" fraction={running.fraction} />
          <TextButton label="Stop" onPress={() => backup.upkeep.stop()} />
        </>
      ) : (
        <>
          {outcome?.chore === chore && (
            <Text role="status" variant="label">
              {outcomeWords(outcome, backup.upkeep.gone.length)}
            </Text>
          )}
          <Button
            kind="secondary"
            label={label}
            disabled={disabled || running !== null || !backup.reachable}
            onPress={device.connection === 'mobile' ? () => setAsking(true) : start}
          />
        </>
      )}
      {asking && (
        <Confirm
          title="Use mobile data?"
          message="This downloads each clip to check it, which can use a lot of data."
          confirmLabel="Carry on"
          cancelLabel="Wait for Wi-Fi"
          onConfirm={start}
          onCancel={() => setAsking(false)}
        />
      )}
    </Card>
  );
});

function outcomeWords(
  { chore, sound, repairing, notUploadedCount, freedBytes, problem }: Outcome,
  gone: number,
): string {
  const sentences = [
    problem && problemWords[problem],
    chore === 'check' &&
      !problem &&
      repairing + notUploadedCount + gone === 0 &&
      'Your backup is sound.',
    chore === 'free'
      ? `Freed ${formatBytes(freedBytes)}.`
      : `${counted(sound, 'clip')} read back whole.`,
    repairing > 0 && `${counted(repairing, 'clip')} needed uploading again from this phone.`,
    chore === 'check' &&
      notUploadedCount > 0 &&
      `${counted(notUploadedCount, 'clip has', 'clips have')} not been uploaded yet.`,
    chore === 'check' && gone > 0 && `${counted(gone, 'video')} could not be repaired.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function NamedClips({ title, clips }: { title: string; clips: Clip[] }): ReactNode {
  if (clips.length === 0) return null;
  return (
    <>
      <Text variant="heading">{title}</Text>
      <EntryPreviewList filterLabel={title} entries={clips} noun="clip" />
    </>
  );
}
