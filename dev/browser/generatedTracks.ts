import type { CameraViewProps } from '../../app/src/screens/views';
import { DAY_ROOMS, drawScene } from './drawScene';

const FRAME_MS = 1000 / 15;

/** An open fifth, in hertz. */
export const CHORD = [220, 330];
export const CHORD_VOLUME = 0.04;

export type Facing = CameraViewProps['facing'];

interface Generated {
  track: MediaStreamTrack;
  stop(): void;
}

export function generatedPicture(facing: Facing): Generated {
  const canvas = Object.assign(document.createElement('canvas'), { width: 540, height: 960 });
  const context = canvas.getContext('2d')!;
  const room = DAY_ROOMS[facing === 'front' ? 0 : 1];
  const draw = () => drawScene(context, room, performance.now() / 1000);
  const timer = setInterval(draw, FRAME_MS);
  return { track: canvas.captureStream().getTracks()[0]!, stop: () => clearInterval(timer) };
}

export function generatedTone(): Generated {
  const audio = new AudioContext();
  const volume = new GainNode(audio, { gain: CHORD_VOLUME });
  const output = new MediaStreamAudioDestinationNode(audio);
  volume.connect(output);
  for (const frequency of CHORD) {
    const note = new OscillatorNode(audio, { frequency });
    note.connect(volume);
    note.start();
  }
  return { track: output.stream.getTracks()[0]!, stop: () => void audio.close() };
}
