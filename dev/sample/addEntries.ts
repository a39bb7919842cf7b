import { addDays, momentOn, today } from '../../app/src/core/diary/days';
import type { NewEntry } from '../../app/src/core/diary/Diary';
import type { Session } from '../../app/src/core/Session';
import { DAY_ROOMS, NIGHT_ROOMS } from '../browser/drawScene';

/** A clip if it has a duration, and otherwise a check-in. Today at 09:00, unless it says. */
export type SampleEntry = Partial<NewEntry> &
  Pick<NewEntry, 'mood'> & { daysAgo?: number; time?: string };

/** Adds entries through the real core, each clip with a video and a thumbnail. Gives their ids. */
export async function addEntries(session: Session, samples: SampleEntry[]): Promise<string[]> {
  const { diary, clipFiles, ports } = session;
  const now = today(ports.clock);
  const entries = [];
  for (const { daysAgo = 0, time = '09:00', ...fields } of samples) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    const moment = momentOn(fields.day ?? addDays(now, -daysAgo), hour * 60 + minute, ports.clock);
    const entry = { id: crypto.randomUUID(), ...moment, ...fields };
    if (entry.durationSec) {
      // Its MP4 library is large, and a launch should not wait for it.
      const { sampleVideo } = await import('./sampleVideo');
      const rooms = hour < 6 || hour > 20 ? NIGHT_ROOMS : DAY_ROOMS;
      const video = await sampleVideo(rooms[entries.length % rooms.length]!, entry.durationSec);
      await clipFiles.writeVideo(entry, (append) => append(video));
      await clipFiles.makeThumbnail(entry);
      // At once, or a reload would find a video with no record and offer it as a draft.
      diary.add(entry);
    }
    entries.push(entry);
  }
  diary.addAll(entries);
  return entries.map(({ id }) => id);
}
