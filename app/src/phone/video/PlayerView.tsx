import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Playback, PlayerViewProps } from '../../screens/views';
import { watchInterruptions, watchLoading } from './watchPlayer';

function configure(player: VideoPlayer) {
  // AirPlay would send the diary to whichever television the phone last used.
  player.allowsExternalPlayback = false;
  player.timeUpdateEventInterval = 0.1;
}

const playbackOf = (player: VideoPlayer): Playback => ({
  seekTo: (sec) => void (player.currentTime = sec),
});

export function PlayerView({ ref, uri, playing, fit, ...events }: PlayerViewProps): ReactNode {
  const player = useVideoPlayer(uri, configure);
  const onLoad = useEffectEvent(events.onLoad);
  const onError = useEffectEvent(events.onError);
  const onInterrupted = useEffectEvent(events.onInterrupted);

  useImperativeHandle(ref, () => playbackOf(player), [player]);
  useEventListener(player, 'playToEnd', () => events.onEnd());
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // Android goes on reporting while paused.
    if (playing) events.onTime(currentTime);
  });
  useEffect(() => watchLoading(player, onLoad, onError), [player]);
  useEffect(() => {
    if (!playing) return player.pause();
    player.play();
    return watchInterruptions(player, onInterrupted);
  }, [player, playing]);

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and screen transitions.
      surfaceType="textureView"
    />
  );
}
