import { wallTime, type Moment } from '../../diary/days';
import type { Diary } from '../../diary/Diary';
import { isClip, type Entry } from '../../diary/records';
import { fold } from '../../diary/text';
import type { Pace } from '../Pace';
import type { Incoming } from './Reading';

/** What is compared, spelled so that saving a file again, or changing zone, makes no difference. */
interface Likeness {
  minute: string;
  mood: number | null;
  title: string;
  note: string;
  tags: string;
}

type Live = Likeness & { entry: Entry };

const keyOf = ({ minute, mood, title, note, tags }: Likeness): string =>
  `${minute}\n${mood}\n${title}\n${note}\n${tags}`;

const minuteOf = (moment: Moment): string =>
  moment.untimed ? moment.day : String(Math.floor(wallTime(moment) / 60_000));

/**
 * The live entry that each incoming one already is. An entry answers for one row at most, so two
 * identical rows are two entries. Changing an entry here does not make its row new again.
 */
export async function findTwins(
  incoming: readonly Incoming[],
  diary: Diary,
  pace: Pace,
): Promise<Map<Incoming, Entry>> {
  const twins = new Map<Incoming, Entry>();
  const taken = new Set<Entry>();
  const take = (row: Incoming, shelf: Live[] = [], fits: (live: Live) => boolean): void => {
    for (let at = shelf.length - 1; at >= 0; at--) {
      const live = shelf[at];
      if (!live || isAnotherTake(row, live.entry) || !fits(live)) continue;
      twins.set(row, live.entry);
      taken.add(live.entry);
      return void shelf.splice(at, 1);
    }
  };

  const { byId } = diary.tags;
  const likenessOf = likenesses();
  const days = new Set(incoming.map(({ day }) => day));
  const lives: Live[] = [];
  const alike = new Map<string, Live[]>();
  await pace.part(0, 0.4).each(diary.entries, (entry) => {
    if (!days.has(entry.day)) return;
    const tagNames = entry.tagIds.flatMap((id) => byId.get(id)?.name ?? []);
    const live = Object.assign(likenessOf(entry, tagNames), { entry });
    lives.push(live);
    shelve(alike, keyOf(live), live);
  });
  if (lives.length === 0) return twins;

  const unmatched: [Incoming, Likeness][] = [];
  await pace.part(0.4, 0.8).each(incoming, (row) => {
    const likeness = likenessOf(row, row.tagNames);
    take(row, alike.get(keyOf(likeness)), () => true);
    if (!twins.has(row)) unmatched.push([row, likeness]);
  });

  const atMinute = new Map<string, Live[]>();
  await pace.part(0.8, 0.9).each(lives, (live) => {
    // A whole day is too little in common with an entry that was written here and then changed.
    const couldBeARow = live.entry.importId !== undefined || !live.entry.untimed;
    if (couldBeARow && !taken.has(live.entry)) shelve(atMinute, live.minute, live);
  });
  await pace.part(0.9, 1).each(unmatched, ([row, likeness]) => {
    take(row, atMinute.get(likeness.minute), ({ entry, mood, title, note, tags }) => {
      const edited = Object.keys(entry.stamps ?? {});
      return (
        (mood === likeness.mood || edited.includes('mood') || row.moodAsked === true) &&
        (title === likeness.title || edited.includes('title')) &&
        (note === likeness.note || edited.includes('note')) &&
        (tags === likeness.tags ||
          edited.some((field) => field.startsWith('tag:')) ||
          entry.tagIds.some((id) => diary.replica.tables.tags.get(id)?.stamps?.name))
      );
    });
  });
  return twins;
}

/** Two clips from one minute can differ in nothing but their videos. */
const isAnotherTake = (row: Incoming, entry: Entry): boolean =>
  row.video !== undefined && isClip(entry) && row.createdAt !== entry.createdAt;

function shelve(shelves: Map<string, Live[]>, key: string, live: Live): void {
  if (!shelves.get(key)?.push(live)) shelves.set(key, [live]);
}

function likenesses(): (entry: Incoming | Entry, tagNames: readonly string[]) => Likeness {
  const foldedTags = new Map<string, string>();
  const foldTag = (name: string): string | undefined =>
    foldedTags.get(name) ?? foldedTags.set(name, fold(name)).get(name);
  return (entry, tagNames) => ({
    minute: minuteOf(entry),
    mood: entry.mood,
    title: entry.title && fold(entry.title),
    note: entry.note && fold(entry.note),
    tags: [...new Set(tagNames.map(foldTag).filter(Boolean))].sort().join('\n'),
  });
}
