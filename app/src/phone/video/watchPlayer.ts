import type { VideoPlayer } from 'expo-video';

/** Longer than the stop that a seek makes, and than the gap between stopping and `playToEnd`. */
const SETTLE_MS = 300;

/**
 * A player starts loading as it is made, so either outcome may be there already.
 * Returns a function that stops watching.
 */
export function watchLoading(
  player: VideoPlayer,
  onLoad: (durationSec: number | null) => void,
  onError: () => void,
): () => void {
  const failure = player.addListener('statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  const load = player.addListener('sourceLoad', ({ duration }) => {
    // iOS sends this for a source that failed too.
    if (player.status !== 'error') onLoad(duration > 0 ? duration : null);
  });

  if (player.status === 'error') {
    failure.remove();
    onError();
  } else if (player.duration > 0) {
    load.remove();
    onLoad(player.duration);
  }
  return () => {
    failure.remove();
    load.remove();
  };
}

/** The player does not say why it stopped: it was the system if it stays stopped yet could play. */
export function watchInterruptions(player: VideoPlayer, onInterrupted: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkOnceSettled() {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (!player.playing && player.status === 'readyToPlay') onInterrupted();
    }, SETTLE_MS);
  }
  const playing = player.addListener('playingChange', checkOnceSettled);
  const status = player.addListener('statusChange', checkOnceSettled);
  return () => {
    clearTimeout(timer);
    playing.remove();
    status.remove();
  };
}
