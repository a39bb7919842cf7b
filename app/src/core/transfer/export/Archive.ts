import { problemOf, type Problem } from '../../backup/problems';
import { isClip, type Clip, type Entry } from '../../diary/records';
import type { ByteSource } from '../../ports/ByteSource';
import { MediaError } from '../../ports/MediaStore';
import type { SessionContext } from '../../SessionContext';
import { contentOf } from '../Content';
import { DIARY_FILE } from '../diaryFile';
import type { Pace } from '../Pace';
import { requireSpace } from '../requireSpace';
import { writeZip, type AddMember } from '../zip/writeZip';
import { clockTime, describeDiary, type ClipPaths } from './describeDiary';
import { diaryCsv } from './diaryCsv';
import { diaryJson } from './diaryJson';
import { diaryPage } from './diaryPage';
import { documentContent } from './document';

/** A little over what the camera is asked for. It stands in for the size of a video that is not here. */
const VIDEO_BYTES_PER_SEC = 280_000;
/** The three documents, apart from what the user wrote. */
const BYTES_PER_ENTRY = 700;
/** After so many in a row the server is not asked again, as each can take a time-out to fail. */
const UNANSWERED_LIMIT = 3;
const FETCHED = 'fetched-video';

export interface LeftOut {
  clip: Clip;
  problem: Problem;
}

/** The writing of one ZIP. */
export class Archive {
  readonly leftOut: LeftOut[] = [];
  private readonly paths = new Map<string, ClipPaths>();
  private readonly namesakes = new Map<string, number>();
  private unanswered = 0;

  constructor(
    private readonly context: SessionContext,
    private readonly entries: readonly Entry[],
  ) {}

  /** Leaves the whole archive in the scratch folder, or nothing. */
  async write(name: string, pace: Pace): Promise<void> {
    const { files } = this.context.ports;
    const clips = await this.measureClips(pace);
    const total = clips.reduce(
      (sum, { size }) => sum + size,
      this.entries.reduce((sum, { note }) => sum + BYTES_PER_ENTRY + 3 * note.length, 1),
    );
    const largestFetch = clips.reduce((most, { size, here }) => Math.max(most, here ? 0 : size), 0);
    await requireSpace(files, total + largestFetch);

    // The documents come last, so that they name only the videos that did go in.
    const fill = async (add: AddMember): Promise<void> => {
      let done = 0;
      for (const { clip, size } of clips) {
        await this.addClip(add, clip, pace.part(done / total, (done += size) / total));
        await pace.rest();
      }
      await this.addDocuments(add, pace.part(done / total, 1));
    };
    try {
      await files.scratch.write(name, (append) => writeZip(append, fill));
    } finally {
      await files.scratch.remove(FETCHED);
    }
  }

  private async measureClips(pace: Pace) {
    const measured: { clip: Clip; size: number; here: boolean }[] = [];
    for (const clip of this.entries.filter(isClip).reverse()) {
      const file = await this.localVideo(clip);
      const size = file?.size ?? clip.durationSec * VIDEO_BYTES_PER_SEC;
      measured.push({ clip, size: file || this.context.backup.reachable ? size : 0, here: !!file });
      await pace.rest();
    }
    return measured;
  }

  private async addClip(add: AddMember, clip: Clip, pace: Pace): Promise<void> {
    const { backup, clipFiles } = this.context;
    let video = await this.localVideo(clip);
    const fetchShare = video ? 0 : 0.7;
    try {
      video ??= await this.fetchVideo(clip, pace.part(0, fetchShare));
    } catch (error) {
      this.leftOut.push({ clip, problem: problemOf(error) });
      if (problemOf(error) === 'network') this.unanswered++;
      return;
    }

    const name = this.nameFor(clip);
    const paths: ClipPaths = {
      video: `videos/${name}.${clip.container ?? 'mp4'}`,
      thumbnail: null,
    };
    await add(paths.video, contentOf(video, pace.part(fetchShare, 1)));
    await backup.downloads.fetchThumbnail(clip, pace.signal);
    const picture = await clipFiles.openThumbnail(clip).catch(() => null);
    if (picture) {
      paths.thumbnail = `thumbnails/${name}.jpg`;
      await add(paths.thumbnail, contentOf(picture, pace.part(1, 1)));
    }
    this.paths.set(clip.id, paths);
  }

  private async addDocuments(add: AddMember, pace: Pace): Promise<void> {
    const { diary } = this.context;
    const description = await describeDiary(diary, this.entries, this.paths, pace.part(0, 0.2));
    await add(DIARY_FILE, documentContent(diaryJson(description), pace.part(0.2, 0.3)));
    await add('diary.csv', documentContent(diaryCsv(description), pace.part(0.3, 0.6)));
    await add('index.html', documentContent(diaryPage(description), pace.part(0.6, 1)));
  }

  private localVideo(clip: Clip): Promise<ByteSource | null> {
    return this.context.clipFiles.openVideo(clip).catch(() => null);
  }

  /** Fetches it whole first, because a member that breaks off cannot be taken out of a ZIP again. */
  private async fetchVideo(clip: Clip, pace: Pace): Promise<ByteSource> {
    const { backup, ports } = this.context;
    if (!backup.reachable || this.unanswered >= UNANSWERED_LIMIT) throw new MediaError('network');
    const remote = await backup.downloads.openRemote(clip, pace.signal);
    await ports.files.scratch.remove(FETCHED);
    await ports.files.scratch.write(FETCHED, contentOf(remote, pace));
    this.unanswered = 0;
    return ports.files.scratch.open(FETCHED);
  }

  /** 2027-01-07_08-15, and then 2027-01-07_08-15_2. */
  private nameFor(clip: Clip): string {
    const name = [clip.day, clockTime(clip).replace(':', '-')].filter(Boolean).join('_');
    const count = (this.namesakes.get(name) ?? 0) + 1;
    this.namesakes.set(name, count);
    return count === 1 ? name : `${name}_${count}`;
  }
}
