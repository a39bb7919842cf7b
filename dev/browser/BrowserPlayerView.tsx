import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { PlayerViewProps } from '../../app/src/screens/views';
import { durationOf } from './browserVideoTools';

const TIME_EVERY_MS = 100;

export function BrowserPlayerView({ ref, uri, playing, fit, ...on }: PlayerViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const tellTime = useEffectEvent(on.onTime);
  const interrupt = useEffectEvent(on.onInterrupted);

  useImperativeHandle(
    ref,
    () => ({
      seekTo(sec) {
        if (video.current) video.current.currentTime = sec;
      },
    }),
    [],
  );

  useEffect(() => {
    const player = video.current;
    if (!player || !playing) return;
    player.play().catch((error: Error) => {
      // A browser plays sound only once the page has been touched.
      if (error.name === 'NotAllowedError') interrupt();
    });
    const timer = setInterval(() => tellTime(player.currentTime), TIME_EVERY_MS);
    return () => {
      clearInterval(timer);
      player.pause();
    };
  }, [playing, uri]);

  return (
    <video
      ref={video}
      className="native-view"
      style={{ objectFit: fit }}
      src={uri}
      aria-hidden
      playsInline
      preload="auto"
      onLoadedData={({ currentTarget }) => on.onLoad(durationOf(currentTarget))}
      onPause={({ currentTarget: { paused, ended } }) => {
        if (playing && paused && !ended) on.onInterrupted();
      }}
      onEnded={() => on.onEnd()}
      onError={() => on.onError()}
    />
  );
}
