import { thumbnailPath, userPrefix, videoPath } from '@diary/protocol';
import { isClip, type Clip } from '../diary/records';
import { inSlices } from '../inSlices';
import type { BackupContext } from './BackupContext';
import { getRemoteStateFromError } from './problems';
import { uploadThumbnail } from './UploadQueue';

/**
 * Corrects what the diary believes about the server's files. Marking a video as missing is enough to
 * have it uploaded again, by whichever phone has it. Gives the deleted clips that still have files.
 */
export async function compareWithServer(context: BackupContext): Promise<string[]> {
  const { owner, media, diary, device, ports, signal } = context;
  const clipsBefore = diary.entries.filter(isClip);
  const paths = new Set<string>();
  const files = await media.list(userPrefix(owner.userId), signal);
  await inSlices(files, ports.clock, ({ path }) => paths.add(path));
  const hasVideo = (id: string): boolean => paths.has(videoPath(owner.userId, id));
  const hasThumbnail = (id: string): boolean => paths.has(thumbnailPath(owner.userId, id));

  const doubtful: Clip[] = [];
  await inSlices(clipsBefore, ports.clock, (clip) => {
    if (clip.remote !== 'stored' || !hasVideo(clip.id) || !hasThumbnail(clip.id))
      doubtful.push(clip);
  });

  // The list is already out of date for a clip whose upload ended meanwhile.
  const clips = doubtful.filter(
    ({ id, remote }) => diary.clip(id) && diary.clip(id)?.remote === remote,
  );
  const mark = (remote: Clip['remote'], test: (clip: Clip) => boolean): void =>
    diary.replica.editEach(
      'entries',
      clips.filter(test).map(({ id }) => id),
      () => ({ remote }),
    );
  mark('missing', ({ id, remote }) => remote === 'stored' && !hasVideo(id));

  for (const clip of clips) {
    if (hasVideo(clip.id) && !hasThumbnail(clip.id) && device.mayUpload)
      await uploadThumbnail(context, clip, signal);
  }
  const verifiedIds = new Set<string>();
  for (const { id, remote } of clips) {
    const isUnconfirmed = remote === undefined || remote === 'missing';
    if (isUnconfirmed && hasVideo(id) && (await canOpenVideo(context, id))) verifiedIds.add(id);
  }
  mark('stored', ({ id }) => verifiedIds.has(id));

  return diary.replica.tables.deleted.all
    .map(({ id }) => id)
    .filter((id) => hasVideo(id) || hasThumbnail(id));
}

/** The server's index can list a file that its storage has lost. */
async function canOpenVideo(
  { owner, media, signal }: BackupContext,
  clipId: string,
): Promise<boolean> {
  try {
    await media.open(videoPath(owner.userId, clipId), signal);
    return true;
  } catch (error) {
    if (getRemoteStateFromError(error)) return false;
    throw error;
  }
}
