import { problemWords } from '../../core/backup/problems';
import type { Clip } from '../../core/diary/records';
import type { SessionContext } from '../../core/SessionContext';
import type { IconName } from '../../ui/Icon';
import type { AccountState } from '../context';

interface UploadWords {
  icon: IconName;
  title: string;
  detail: string;
  urgent?: boolean;
}

/** The label for a remote-only clip while `backup.reachable` is false. */
export function getUnavailableLabel(accountState: AccountState): string {
  if (accountState === 'connected') return 'Available when online';
  if (accountState === 'deleted') return 'Deleted with the account';
  return 'Available when signed in';
}

/** Where a clip's video is, in words. */
export function uploadWords(
  clip: Clip,
  { backup, clipFiles, device }: SessionContext,
  accountState: AccountState,
): UploadWords {
  const here = clipFiles.hasVideo(clip);
  const upload = backup.uploads.stateOf(clip);

  // `clip.remote` is stale once the account is deleted, because sync has stopped.
  if (accountState === 'deleted') {
    const detail = 'Your backup was deleted with the account.';
    return here
      ? { icon: 'phone-portrait-outline', title: 'Local', detail }
      : { icon: 'alert-circle-outline', title: 'Not on this phone', detail };
  }
  if (upload.state === 'uploaded') {
    const detail = here
      ? 'Encrypted in your backup, and on this phone.'
      : 'Encrypted in your backup, and plays from there.';
    return { icon: 'cloud-done-outline', title: 'Uploaded', detail };
  }
  if (!here && clip.remote) {
    const detail = `It is ${clip.remote} on the server, and not on this phone. Any phone that still has it will upload it again.`;
    return { icon: 'alert-circle-outline', title: 'Video missing', detail, urgent: true };
  }
  if (!here) {
    return {
      icon: 'time-outline',
      title: 'On another phone',
      detail: 'The phone that recorded it has not uploaded it yet.',
    };
  }
  if (upload.state === 'failed') {
    const detail = `${problemWords[upload.problem]} The clip is safe on this phone.`;
    return { icon: 'alert-circle-outline', title: 'Upload failed', detail, urgent: true };
  }
  if (upload.state === 'uploading') {
    const detail = upload.retrying
      ? 'It stopped, and will try again shortly.'
      : `${Math.floor(100 * upload.fraction)}% sent, encrypted.`;
    return { icon: 'cloud-upload-outline', title: 'Uploading', detail };
  }
  const when = !backup.reachable
    ? 'when you are online'
    : device.mayUpload
      ? 'in its turn'
      : 'on Wi-Fi';
  return {
    icon: 'phone-portrait-outline',
    title: 'Local',
    detail:
      accountState === 'connected'
        ? `Saved on this phone. It will be backed up ${when}.`
        : 'Saved on this phone. Nothing is backed up while you are signed out.',
  };
}
