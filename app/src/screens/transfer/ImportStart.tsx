import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { momentAt } from '../../core/diary/days';
import { isClip } from '../../core/diary/records';
import { counted } from '../../core/diary/text';
import type { Importer } from '../../core/transfer/import/Importer';
import { importLimits } from '../../core/transfer/import/importLimits';
import type { PastImport } from '../../core/transfer/import/pastImports';
import { Button, TextButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { formatBytes } from '../../ui/formats';
import { List, ListRow } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { useRoutes } from '../routes';
import { JobStatus } from './JobStatus';

export const ImportStart = observer(function ImportStart({ importer }: { importer: Importer }) {
  const navigation = useRoutes();
  const formats = useFormats();
  const { clock } = useSession().ports;
  const [undoingId, setUndoingId] = useState<string | null>(null);
  const { past, job } = importer;
  const undoing = past.find(({ id }) => id === undoingId);

  return (
    <Screen
      title="Import"
      onBack={() => navigation.goBack()}
      footer={
        <JobStatus job={job}>
          <Button label="Choose a file" onPress={() => void importer.choose()} />
        </JobStatus>
      }
    >
      <Text tone="muted">
        Bring your history with you. You see what is in a file before anything is added, and you can
        undo it later.
      </Text>
      <List>
        <ListRow icon="happy-outline" title="Daylio" detail="Its CSV export, or a .daylio backup" />
        <ListRow
          icon="grid-outline"
          title="A spreadsheet"
          detail={`A CSV with a Date column and a Mood column, of up to ${counted(importLimits.rows, 'row')} and ${formatBytes(importLimits.csvBytes)}`}
        />
        <ListRow
          icon="archive-outline"
          title="Video Diary"
          detail="An export from this app, videos and all"
        />
      </List>
      {past.length > 0 && (
        <List title="Earlier imports">
          {past.map(({ id, fileName, createdAt, entries }) => (
            <ListRow
              key={id}
              title={fileName}
              detail={`${counted(entries.length, 'entry', 'entries')} · ${formats.moment(momentAt(Date.parse(createdAt), clock), 'shortWithYear')}`}
            >
              <TextButton
                label="Undo"
                spoken={`Undo the import of ${fileName}`}
                disabled={job.label !== null}
                onPress={() => setUndoingId(id)}
              />
            </ListRow>
          ))}
        </List>
      )}
      {undoing && (
        <Confirm
          urgent
          title="Undo this import?"
          message={undoWords(undoing)}
          confirmLabel="Undo import"
          cancelLabel="Keep it"
          onCancel={() => setUndoingId(null)}
          onConfirm={() => {
            setUndoingId(null);
            void importer.undo(undoing);
          }}
        />
      )}
    </Screen>
  );
});

function undoWords({ entries, planIds }: PastImport): string {
  const videos = entries.filter(isClip).length;
  const sentences = [
    `This deletes the ${counted(entries.length, 'entry', 'entries')} that it added, with any changes you have made since, from your diary and your backup.`,
    videos > 0 && `That includes ${counted(videos, 'video')}.`,
    planIds.length > 0 && 'What it added to your plan, people and appointment notes goes too.',
    'Only the file can bring them back.',
  ];
  return sentences.filter(Boolean).join(' ');
}
