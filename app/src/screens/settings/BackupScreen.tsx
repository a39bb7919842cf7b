import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { problemWords } from '../../core/backup/problems';
import type { Chore, Outcome } from '../../core/backup/Upkeep';
import type { Clip } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Confirm } from '../../ui/Confirm';
import { formatBytes } from '../../ui/formats';
import { List, ListRow } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { EntryCard } from '../entry/EntryCard';
import { useRoutes, type ScreenProps } from '../routes';
import { backupSummary } from './backupSummary';
import { ReplaceDamaged } from './ReplaceDamaged';
import { StorageRow } from './StorageRow';

const CLIPS_NAMED = 3;

export const BackupScreen = observer(function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const session = useSession();
  const formats = useFormats();
  const { backup } = session;
  const { problem, reachable, uploads, upkeep } = backup;
  const upToDate = reachable && !problem && backup.waitingCount === 0;
  const removable = upkeep.removable.length;

  const tryAgain = (): void => {
    backup.syncQuietly();
    uploads.retryFailed();
  };

  return (
    <Screen title="Backup and space" onBack={() => navigation.goBack()}>
      <List>
        <ListRow
          icon={
            upToDate
              ? 'cloud-done-outline'
              : reachable
                ? 'cloud-upload-outline'
                : 'cloud-offline-outline'
          }
          title={
            upToDate ? 'Up to date' : reachable ? 'Not finished yet' : 'Waiting for a connection'
          }
          detail={backupSummary(session, formats)}
        />
        <StorageRow />
      </List>
      <Problem>{reachable && problem && problemWords[problem]}</Problem>
      {reachable && (problem || uploads.failedCount > 0) && (
        <Button label="Try again" onPress={tryAgain} />
      )}
      <ReplaceDamaged />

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

const NamedClips = observer(function NamedClips({
  title,
  clips,
}: {
  title: string;
  clips: Clip[];
}) {
  const { browsing } = useSession();
  const navigation = useRoutes();
  if (clips.length === 0) return null;

  const showAll = (): void => {
    const ids = new Set(clips.map(({ id }) => id));
    browsing.show({ only: { label: title, test: ({ id }) => ids.has(id) } });
    navigation.popTo('Tabs', { screen: 'Diary' });
  };
  return (
    <>
      <Text variant="heading">{title}</Text>
      {clips.slice(0, CLIPS_NAMED).map((clip) => (
        <EntryCard
          key={clip.id}
          showsYear
          entry={clip}
          onPress={({ id }) => navigation.navigate('Entry', { id })}
        />
      ))}
      {clips.length > CLIPS_NAMED && (
        <TextButton label={`See all ${clips.length}`} onPress={showAll} />
      )}
    </>
  );
});
