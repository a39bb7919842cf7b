import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { problemOf, problemWords, type Problem } from '../../core/backup/problems';
import type { Clip } from '../../core/diary/records';
import { TextButton } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { useAccountState, useSession } from '../context';
import { getUnavailableLabel } from '../entry/uploadWords';
import { NoPicture } from './NoPicture';
import { FilePicture, Picture } from './Picture';
import type { Playhead } from './Playhead';

interface Props {
  clip: Clip;
  playhead: Playhead;
}

/** A clip's video from wherever it is, or the reason that it cannot be shown. */
export const ClipPicture = observer(function ClipPicture({ clip, playhead }: Props) {
  const { clipFiles, backup } = useSession();
  const accountState = useAccountState();
  const uri = clipFiles.videoUri(clip);

  if (uri !== null) return <FilePicture uri={uri} playhead={playhead} />;
  if (!backup.reachable)
    return <NoPicture icon="cloud-offline-outline" title={getUnavailableLabel(accountState)} />;
  if (!clip.remote) return <NoPicture icon="time-outline" title="This video has not arrived yet" />;
  return <RemotePicture clip={clip} playhead={playhead} />;
});

/** Streams the video, and downloads it if that fails. */
const RemotePicture = observer(function RemotePicture({ clip, playhead }: Props) {
  const { downloads } = useSession().backup;
  const [streams, setStreams] = useState(true);
  const [problem, setProblem] = useState<Problem | null>(null);

  const download = (): void => {
    setStreams(false);
    setProblem(null);
    downloads.keep(clip).catch((error: unknown) => setProblem(problemOf(error)));
  };

  if (streams) return <Stream clip={clip} playhead={playhead} onError={download} />;
  return problem ? (
    <NoPicture
      icon="alert-circle-outline"
      title="This video could not be played"
      detail={problemWords[problem]}
    >
      <TextButton label="Try again" onPress={download} />
    </NoPicture>
  ) : (
    <NoPicture icon="cloud-download-outline" title="Downloading this clip">
      <ProgressBar label="Downloading this clip" fraction={downloads.fractionOf(clip) ?? 0} />
    </NoPicture>
  );
});

function Stream({ clip, playhead, onError }: Props & { onError: () => void }): ReactNode {
  const { downloads } = useSession().backup;
  const [uri, setUri] = useState<string | null>(null);

  // An edit to the clip's record must not restart its stream.
  const open = useEffectEvent((signal: AbortSignal) =>
    downloads.playbackUri(clip, signal).then(setUri, () => signal.aborted || onError()),
  );
  useEffect(() => {
    const shown = new AbortController();
    void open(shown.signal);
    return () => shown.abort();
  }, []);

  return uri === null ? <NoPicture /> : <Picture uri={uri} playhead={playhead} onError={onError} />;
}
