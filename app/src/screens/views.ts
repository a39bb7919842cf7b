import type { ComponentType, Ref } from 'react';
import type { Recorder } from '../core/ports/Camera';

export interface CameraViewProps {
  ref: Ref<Recorder>;
  facing: 'front' | 'back';
  /** Fires at least once for each mount. On iOS it does not fire again after a switch. */
  onReady: () => void;
  onError: () => void;
}

export interface Playback {
  seekTo(sec: number): void;
}

export interface PlayerViewProps {
  ref: Ref<Playback>;
  uri: string;
  playing: boolean;
  fit: 'cover' | 'contain';
  /** The first frame can be shown. The duration is null when the file does not say. */
  onLoad: (durationSec: number | null) => void;
  /** About ten times a second while playing. */
  onTime: (sec: number) => void;
  /** The system paused it: a call, or the app left the screen. */
  onInterrupted: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** The native views that an entry point hands in. Each fills its parent and draws no controls. */
export interface Views {
  Camera: ComponentType<CameraViewProps>;
  Player: ComponentType<PlayerViewProps>;
}
