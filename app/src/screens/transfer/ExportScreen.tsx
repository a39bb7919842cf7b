import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { problemWords } from '../../core/backup/problems';
import { counted } from '../../core/diary/text';
import { Exporter, type Exported } from '../../core/transfer/export/Exporter';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatBytes } from '../../ui/formats';
import { Screen } from '../../ui/Screen';
import { useCore, useFormats, useSession } from '../context';
import type { ScreenProps } from '../routes';
import { ExportContents } from './ExportContents';
import { JobStatus } from './JobStatus';
import { Reasons } from './Reasons';

export const ExportScreen = observer(function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { lock } = useCore();
  const session = useSession();
  const [exporter] = useState(() => new Exporter(session, lock));
  useEffect(() => () => void exporter.discard(), [exporter]);
  const { ready, job } = exporter;

  return (
    <Screen
      title="Export everything"
      onBack={() => navigation.goBack()}
      footer={
        <JobStatus job={job} spaceAdvice="Choose fewer dates, and export your diary in pieces.">
          {ready ? (
            <SaveButtons exporter={exporter} />
          ) : (
            <Button label="Make my export" onPress={() => void exporter.exportEverything()} />
          )}
        </JobStatus>
      }
    >
      {ready ? <Ready {...ready} /> : <ExportContents exporter={exporter} />}
    </Screen>
  );
});

/** The second button deletes the ZIP, so it says "Done" only once the share sheet has been opened. */
function SaveButtons({ exporter }: { exporter: Exporter }): ReactNode {
  const [hasShared, setHasShared] = useState(false);
  const saveArchive = (): void => void exporter.save().then(() => setHasShared(true));
  return (
    <>
      <Button icon="share-outline" label="Save the ZIP" onPress={saveArchive} />
      <TextButton
        label={hasShared ? 'Done' : 'Discard without saving'}
        onPress={() => void exporter.discard()}
      />
    </>
  );
}

function Ready({ size, leftOut }: Exported): ReactNode {
  const formats = useFormats();
  return (
    <>
      <EmptyState
        icon="archive-outline"
        title={
          leftOut.length === 0
            ? 'Your export is ready'
            : `Your export is ready, without ${counted(leftOut.length, 'video')}`
        }
        detail={`It is ${formatBytes(size)}, and not encrypted. Save it somewhere private, and let that finish. This phone’s copy is removed when you leave this screen.`}
      />
      <Reasons
        title="Videos that are not in it"
        items={leftOut}
        wordsFor={({ clip, problem }) => ({
          title: [formats.moment(clip, 'shortWithYear'), !clip.private && clip.title]
            .filter(Boolean)
            .join(' · '),
          detail: problemWords[problem],
        })}
      />
    </>
  );
}
