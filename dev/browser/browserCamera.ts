import type { Camera, CameraPermissions, Permission } from '../../app/src/core/ports/Camera';
import { generatedPicture, generatedTone, type Facing } from './generatedTracks';
import { deleteCachedFile, leftoverTakes } from './takes';

export const browserCamera: Camera = {
  permissions: () => permissions('unasked'),

  async requestPermissions() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(await hardware());
      for (const track of stream.getTracks()) track.stop();
      return await permissions('granted');
    } catch {
      return permissions('denied');
    }
  },

  leftovers: leftoverTakes,
  deleteCachedFile,
};

/** The webcam and the microphone until `signal` aborts. What the computer lacks is generated. */
export async function openCamera(facing: Facing, signal: AbortSignal): Promise<MediaStream> {
  const { video, audio } = await hardware();
  const facingMode = facing === 'front' ? 'user' : 'environment';
  const stream =
    video || audio
      ? await navigator.mediaDevices.getUserMedia({
          audio,
          video: video && { facingMode, width: 540, height: 720 },
        })
      : new MediaStream();
  const generated = [
    ...(video ? [] : [generatedPicture(facing)]),
    ...(audio ? [] : [generatedTone()]),
  ];
  for (const { track } of generated) stream.addTrack(track);

  const close = () => [...stream.getTracks(), ...generated].forEach((source) => source.stop());
  if (signal.aborted) close();
  else signal.addEventListener('abort', close);
  return stream;
}

async function hardware() {
  const kinds = (await navigator.mediaDevices.enumerateDevices()).map(({ kind }) => kind);
  return { video: kinds.includes('videoinput'), audio: kinds.includes('audioinput') };
}

async function permissions(whenUndecided: Permission): Promise<CameraPermissions> {
  const { video, audio } = await hardware();
  const read = async (name: PermissionName, real: boolean) => {
    const { state } = await navigator.permissions.query({ name });
    if (state !== 'prompt') return state;
    // A browser never asks about a device that is not there.
    return real ? whenUndecided : 'granted';
  };
  return { camera: await read('camera', video), microphone: await read('microphone', audio) };
}
