import type { VideoTools } from '../../app/src/core/ports/VideoTools';
import { BrowserFolder } from './BrowserFolder';

const PATIENCE_MS = 15_000;
const THUMBNAIL_WIDTH = 360;
const thumbnails = new BrowserFolder('thumbnails');

export const browserVideoTools: VideoTools = {
  durationSec: (uri) => withVideo(uri, async (video) => durationOf(video)).catch(() => null),

  thumbnail: (uri) =>
    withVideo(uri, async (video) => {
      // A webcam's first frames are dark.
      video.currentTime = Math.min(1, video.duration / 2);
      await next(video, 'seeked');
      const height = (THUMBNAIL_WIDTH * video.videoHeight) / video.videoWidth;
      const canvas = new OffscreenCanvas(THUMBNAIL_WIDTH, height);
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      const name = `${crypto.randomUUID()}.jpg`;
      await thumbnails.write(name, async (append) =>
        append(new Uint8Array(await jpeg.arrayBuffer())),
      );
      return thumbnails.uri(name);
    }),
};

export const durationOf = ({ duration }: HTMLVideoElement): number | null =>
  Number.isFinite(duration) ? duration : null;

async function withVideo<T>(uri: string, read: (video: HTMLVideoElement) => Promise<T>) {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  try {
    await next(video, 'loadedmetadata');
    return await read(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

function next(video: HTMLVideoElement, event: keyof HTMLMediaElementEventMap) {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, resolve, { once: true });
    video.onerror = AbortSignal.timeout(PATIENCE_MS).onabort = () =>
      reject(new Error('The video cannot be read'));
  });
}
