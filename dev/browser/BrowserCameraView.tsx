import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { CameraViewProps } from '../../app/src/screens/views';
import { openCamera } from './browserCamera';
import { recordTake } from './takes';

export function BrowserCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const stream = useRef<Promise<MediaStream>>(null);
  const take = useRef<AbortController>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const open = new AbortController();
    stream.current = openCamera(facing, open.signal);
    stream.current.then(
      (opened) => {
        if (video.current && !open.signal.aborted) video.current.srcObject = opened;
      },
      () => fail(),
    );
    return () => open.abort();
  }, [facing]);

  useImperativeHandle(
    ref,
    () => ({
      async record(maxSec) {
        const stop = (take.current = new AbortController());
        const limit = setTimeout(() => stop.abort(), maxSec * 1000);
        try {
          return stream.current && (await recordTake(await stream.current, stop.signal));
        } finally {
          clearTimeout(limit);
        }
      },
      stop: () => take.current?.abort(),
    }),
    [],
  );

  return (
    <video
      ref={video}
      className="native-view"
      style={{ objectFit: 'cover', scale: facing === 'front' ? '-1 1' : undefined }}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => onReady()}
    />
  );
}
