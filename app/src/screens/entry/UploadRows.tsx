import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { problemOf, problemWords } from '../../core/backup/problems';
import type { Clip } from '../../core/diary/records';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/List';
import { ProgressBar } from '../../ui/ProgressBar';
import { useAccountState, useSession } from '../context';
import { uploadWords } from './uploadWords';

/** Where the video is, with Retry after a failure and a way to keep a remote one here. */
export const UploadRows = observer(function UploadRows({ clip }: { clip: Clip }) {
  const session = useSession();
  const accountState = useAccountState();
  const { backup, clipFiles, notices } = session;
  const upload = backup.uploads.stateOf(clip);
  const downloaded = backup.downloads.fractionOf(clip);
  const canKeep = backup.reachable && clip.remote === 'stored' && !clipFiles.hasVideo(clip);

  const keep = (): void =>
    void backup.downloads
      .keep(clip)
      .catch((error: unknown) => notices.problem(problemWords[problemOf(error)]));

  const action =
    upload.state === 'uploading' ? (
      <ProgressBar label="Upload progress" fraction={upload.fraction} />
    ) : upload.state === 'failed' ? (
      <Button
        kind="secondary"
        icon="refresh"
        label="Retry"
        onPress={() => backup.uploads.retry(clip)}
      />
    ) : downloaded !== null ? (
      <ProgressBar label="Download progress" fraction={downloaded} />
    ) : (
      canKeep && (
        <Button
          kind="secondary"
          icon="download-outline"
          label="Keep on this phone"
          onPress={keep}
        />
      )
    );

  return (
    <>
      <ListRow {...uploadWords(clip, session, accountState)} />
      {action && <View style={{ paddingBottom: 12 }}>{action}</View>}
    </>
  );
});
