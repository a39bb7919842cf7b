import type { Footage } from '../../../app/src/core/ports/Camera';
import type { Subject } from '../../../app/src/core/recording/Draft';
import { Take } from '../../../app/src/core/recording/Take';
import type { TestPhone } from '../../support/TestPhone';

interface Options {
  subject?: Subject;
  /** What the camera does once it is told to stop. */
  onStop?: 'resolves' | 'rejects' | 'gives nothing' | 'never settles';
  writesFile?: boolean;
}

/** Starts a take on a camera that, like a phone's, writes to the cache from its first moment. */
export async function startTake(
  { ports, session }: Pick<TestPhone, 'ports' | 'session'>,
  { subject = {}, onStop = 'resolves', writesFile = true }: Options = {},
) {
  const take = new Take(session);
  const video = crypto.getRandomValues(new Uint8Array(32));
  const footage: Footage = {
    cacheUri: `cache:/Camera/${crypto.randomUUID()}.mov`,
    container: 'mov',
  };
  const reviewed: string[] = [];
  const camera = {
    calls: 0,
    write() {
      ports.files.put(footage.cacheUri, video);
      ports.camera.left.push({ ...footage, modifiedAt: ports.clock.now() });
    },
    handOver() {},
    stop() {},
    record: () =>
      new Promise<Footage | null>((resolve, reject) => {
        camera.calls++;
        if (writesFile) camera.write();
        camera.handOver = () => resolve(footage);
        camera.stop = {
          resolves: camera.handOver,
          rejects: () => reject(new Error('Interrupted')),
          'gives nothing': () => resolve(null),
          'never settles': () => {},
        }[onStop];
      }),
  };
  const start = () => take.record(camera, subject, (id) => reviewed.push(id));
  void start();
  await ports.clock.advance(0);

  return {
    take,
    camera,
    video,
    reviewed,
    start,
    /** Gives the id of the draft that Review opened on. */
    async stopAfter(ms: number) {
      await ports.clock.advance(ms);
      take.stop();
      await ports.clock.advance(20_000);
      return reviewed[0]!;
    },
  };
}

export const draftVideos = ({ ports, session: { drafts } }: TestPhone) =>
  drafts.all.map((draft) => ports.files.bytesAt(drafts.videoUri(draft)!));
