import { reaction } from 'mobx';
import { RETRY_DELAYS_MS } from '../backup/UploadQueue';
import type { Clip } from '../diary/records';
import type { SessionContext } from '../SessionContext';

/**
 * Downloads the `wanted` clip whenever it is only in the backup, unless videos are waiting for Wi-Fi.
 * It tries a few times, and starts again on reconnecting and each time the app is opened.
 */
export function keepOnPhone(wanted: () => Clip | undefined, context: SessionContext): void {
  const { backup, clipFiles, device, ports, signal } = context;
  let cancelRetry = (): void => {};

  const missing = (): Clip | undefined => {
    const clip = wanted();
    const mayFetch = backup.reachable && device.mayUpload && device.presence === 'active';
    return mayFetch && clip?.remote === 'stored' && !clipFiles.hasVideo(clip) ? clip : undefined;
  };

  const download = (failures: number): void => {
    const clip = missing();
    if (!clip) return;
    backup.downloads.keep(clip).then(
      () => backup.downloads.fetchThumbnail(clip, signal),
      () => {
        const delay = RETRY_DELAYS_MS[failures];
        cancelRetry();
        if (delay && !signal.aborted)
          cancelRetry = ports.clock.after(delay, () => download(failures + 1));
      },
    );
  };

  const stopWatching = reaction(missing, () => download(0), { fireImmediately: true });
  signal.addEventListener('abort', () => {
    stopWatching();
    cancelRetry();
  });
}
