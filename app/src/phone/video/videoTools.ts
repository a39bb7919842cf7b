import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { VideoTools } from '../../core/ports/VideoTools';
import { watchLoading } from './watchPlayer';

const PATIENCE_MS = 8000;
const THUMBNAIL_SIZE = { maxWidth: 480, maxHeight: 480 };
/** The first frames are dark while the camera finds its exposure. */
const THUMBNAIL_AT_SEC = 0.5;

export const videoTools: VideoTools = {
  durationSec: (uri) => withPlayer(uri, async (_, durationSec) => durationSec).catch(() => null),
  thumbnail: (uri) => withPlayer(uri, saveThumbnail),
};

async function saveThumbnail(player: VideoPlayer) {
  const [frame] = await player.generateThumbnailsAsync([THUMBNAIL_AT_SEC], THUMBNAIL_SIZE);
  if (!frame) throw new Error('The video has no picture.');
  const context = ImageManipulator.manipulate(frame);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  [image, context, frame].forEach((native) => native.release());
  return uri;
}

/** Loads the video, and frees the phone's decoder afterwards even if `read` never settles. */
async function withPlayer<T>(
  uri: string,
  read: (player: VideoPlayer, durationSec: number | null) => Promise<T>,
): Promise<T> {
  const player = createVideoPlayer(uri);
  let unwatch: (() => void) | undefined;
  try {
    return await new Promise<T>((resolve, reject) => {
      const fail = () => reject(new Error('The video could not be read.'));
      setTimeout(fail, PATIENCE_MS);
      unwatch = watchLoading(player, (sec) => void read(player, sec).then(resolve, fail), fail);
    });
  } finally {
    unwatch?.();
    player.release();
  }
}
