import { observer } from 'mobx-react-lite';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { TextButton } from '../../ui/Button';
import { useViews } from '../context';
import type { PlayerViewProps } from '../views';
import { NoPicture } from './NoPicture';
import type { Playhead } from './Playhead';

/** The whole picture shows, unless the frame around it crops it. */
export const Fit = createContext<PlayerViewProps['fit']>('contain');

interface Props {
  uri: string;
  playhead: Playhead;
}

/** The native player, following a playhead. */
export const Picture = observer(function Picture({
  uri,
  playhead,
  onError,
}: Props & { onError: () => void }) {
  const { Player } = useViews();
  return (
    <>
      <Player
        key={uri}
        ref={playhead.attach}
        uri={uri}
        fit={useContext(Fit)}
        playing={playhead.playing && playhead.loaded}
        onLoad={(sec) => playhead.noteLoaded(sec)}
        onTime={(sec) => playhead.noteTime(sec)}
        onInterrupted={() => playhead.pause()}
        onEnd={() => playhead.finish()}
        onError={onError}
      />
      {!playhead.loaded && <NoPicture />}
    </>
  );
});

/** A file on this phone. */
export function FilePicture(props: Props): ReactNode {
  const [failed, setFailed] = useState(false);
  if (!failed) return <Picture {...props} onError={() => setFailed(true)} />;
  return (
    <NoPicture
      icon="alert-circle-outline"
      title="This video could not be played"
      detail="Its file may be damaged. Nothing has been removed."
    >
      <TextButton label="Try again" onPress={() => setFailed(false)} />
    </NoPicture>
  );
}
