import { copy } from '../../app/src/core/media/copy';
import type { Footage } from '../../app/src/core/ports/Camera';
import { BrowserFolder } from './BrowserFolder';

const PIECE_MS = 1000;
/** A browser that has neither records WebM, which plays but does not say its length. */
const FORMATS = ['video/mp4;codecs=avc1,opus', 'video/mp4'];

const cache = new BrowserFolder('camera');
/** A browser keeps a file only once it is closed, so each second of a take is a file of its own. */
const pieces = new BrowserFolder('camera-pieces');
const underWay = new Set<string>();
/** A lock, as a second join of the same take would write over it with whatever pieces were left. */
const JOINING = 'joining';

/** Records until `stop` aborts or the camera closes. A reload leaves what it had, as a kill does. */
export async function recordTake(stream: MediaStream, stop: AbortSignal): Promise<Footage | null> {
  const options = {
    mimeType: FORMATS.find((format) => MediaRecorder.isTypeSupported(format)),
    videoBitsPerSecond: 2_000_000,
    videoKeyFrameIntervalDuration: PIECE_MS,
  };
  const recorder = new MediaRecorder(stream, options);
  const take = crypto.randomUUID();
  let count = 0;
  let written = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    const name = `${take}.${String(count++).padStart(5, '0')}`;
    written = written.then(() =>
      pieces.write(name, async (append) => append(new Uint8Array(await data.arrayBuffer()))),
    );
  };
  stop.addEventListener('abort', () => recorder.stop());

  underWay.add(take);
  try {
    recorder.start(PIECE_MS);
    await new Promise((resolve) => (recorder.onstop = resolve));
    await written;
    return count > 0 ? await navigator.locks.request(JOINING, () => join(take)) : null;
  } finally {
    underWay.delete(take);
  }
}

export async function leftoverTakes(): Promise<(Footage & { modifiedAt: number })[]> {
  await navigator.locks.request(JOINING, async () => {
    const takes = new Set((await pieces.names()).map((name) => name.split('.')[0]!));
    for (const take of takes.difference(underWay)) await join(take);
  });
  return Promise.all(
    (await cache.names()).map(async (name) => ({
      ...footage(name),
      modifiedAt: (await cache.open(name)).modifiedAt,
    })),
  );
}

export const deleteCachedFile = ({ cacheUri }: Footage): Promise<void> =>
  cache.remove(cacheUri.slice(cacheUri.lastIndexOf('/') + 1));

async function join(take: string) {
  const names = (await pieces.names()).filter((name) => name.startsWith(take)).sort();
  await cache.write(`${take}.mp4`, async (append) => {
    for (const name of names) await copy(await pieces.open(name), append);
  });
  await Promise.all(names.map((name) => pieces.remove(name)));
  return footage(`${take}.mp4`);
}

const footage = (name: string): Footage => ({ cacheUri: cache.uri(name), container: 'mp4' });
