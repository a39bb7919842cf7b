import { wallTime, type Moment } from '../../diary/days';
import type { Diary } from '../../diary/Diary';
import { isClip, type Entry } from '../../diary/records';
import { fold } from '../../diary/text';
import type { Pace } from '../Pace';
import type { Incoming } from './Reading';

/** What is compared, spelled so that saving a file again, or changing zone, makes no difference. */
interface Likeness<Of extends Incoming | Entry = Incoming | Entry> {
  of: Of;
  minute: string;
  title: string;
  note: string;
  tags: string;
}

interface Test {
  keyOf: (likeness: Likeness) => string;
  fits?: (row: Likeness<Incoming>, live: Likeness<Entry>, diary: Diary) => boolean;
}

const contentOf = ({ of, title, note, tags }: Likeness): string =>
  `\n${of.mood}\n${title}\n${note}\n${tags}`;

/** The surest comes first, so that no row takes an entry which is another's exact match. */
const tests: Test[] = [
  { keyOf: (likeness) => likeness.of.createdAt + contentOf(likeness) },
  { keyOf: (likeness) => likeness.minute + contentOf(likeness) },
  { keyOf: ({ minute }) => minute, fits: differsOnlyWhereChanged },
];

/**
 * The live entry that each incoming one already is. An entry answers for one row at most, so two
 * identical rows are two entries.
 */
export async function findTwins(
  incoming: readonly Incoming[],
  diary: Diary,
  pace: Pace,
): Promise<Map<Incoming, Entry>> {
  const twins = new Map<Incoming, Entry>();
  const { byId } = diary.tags;
  const likenessOf = likenesses();
  const days = new Set(incoming.map(({ day }) => day));
  const lives = new Set<Likeness<Entry>>();
  await pace.part(0, 0.3).each(diary.entries, (entry) => {
    const tagName = (id: string): string => byId.get(id)?.name ?? '';
    if (days.has(entry.day)) lives.add(likenessOf(entry, entry.tagIds.map(tagName)));
  });
  if (lives.size === 0) return twins;
  const rows = new Set<Likeness<Incoming>>();
  await pace.part(0.3, 0.6).each(incoming, (row) => rows.add(likenessOf(row, row.tagNames)));

  const matching = pace.part(0.8, 0.8);
  for (const { keyOf, fits = () => true } of tests) {
    const alike = new Map<string, Likeness<Entry>[]>();
    await matching.each([...lives], (live) => {
      const key = keyOf(live);
      if (!alike.get(key)?.push(live)) alike.set(key, [live]);
    });
    await matching.each([...rows], (row) => {
      const candidates = alike.get(keyOf(row)) ?? [];
      const twin = candidates.findLast(
        (live) => !isAnotherTake(row.of, live.of) && fits(row, live, diary),
      );
      if (!twin) return;
      twins.set(row.of, twin.of);
      candidates.splice(candidates.lastIndexOf(twin), 1);
      lives.delete(twin);
      rows.delete(row);
    });
  }
  return twins;
}

/** Changing an entry or a tag here, or giving another answer about a mood, makes no row new again. */
function differsOnlyWhereChanged(
  row: Likeness<Incoming>,
  live: Likeness<Entry>,
  diary: Diary,
): boolean {
  const { mood, stamps = {}, tagIds, untimed, importId } = live.of;
  // A day is too little to have in common with an entry that was written here.
  if (untimed && importId === undefined) return false;
  return (
    (mood === row.of.mood || 'mood' in stamps || row.of.moodAsked === true) &&
    (live.title === row.title || 'title' in stamps) &&
    (live.note === row.note || 'note' in stamps || hasSameBaseNote(row, live)) &&
    (live.tags === row.tags ||
      Object.keys(stamps).some((field) => field.startsWith('tag:')) ||
      tagIds.some((id) => diary.replica.tables.tags.get(id)?.stamps?.name))
  );
}

/**
 * True if the notes differ only in that one import appended more values than the other. That depends
 * on `keepsOtherColumns`, and on whether the file was Daylio's CSV or its backup.
 */
function hasSameBaseNote(row: Likeness<Incoming>, live: Likeness<Entry>): boolean {
  if (row.of.baseNote === undefined || live.of.importId === undefined) return false;
  const baseNote = fold(row.of.baseNote);
  if (!live.note.startsWith(baseNote)) return false;
  // The padding keeps "mood: 1" from matching "mood: 10".
  const getSuffix = ({ note }: Likeness): string => `${note.slice(baseNote.length).trim()} `;
  const [rowSuffix, liveSuffix] = [getSuffix(row), getSuffix(live)];
  return (
    rowSuffix.includes(liveSuffix) || (liveSuffix.includes(': ') && liveSuffix.includes(rowSuffix))
  );
}

/** Two clips from one minute can differ in nothing but their videos. */
const isAnotherTake = (row: Incoming, entry: Entry): boolean =>
  row.video !== undefined && isClip(entry) && row.createdAt !== entry.createdAt;

const minuteOf = (moment: Moment): string =>
  moment.untimed ? moment.day : String(Math.floor(wallTime(moment) / 60_000));

function likenesses() {
  const foldedTags = new Map<string, string>();
  const foldTag = (name: string): string | undefined =>
    foldedTags.get(name) ?? foldedTags.set(name, fold(name)).get(name);
  return <Of extends Incoming | Entry>(of: Of, tagNames: readonly string[]): Likeness<Of> => ({
    of,
    minute: minuteOf(of),
    title: of.title && fold(of.title),
    note: of.note && fold(of.note),
    tags: [...new Set(tagNames.map(foldTag).filter(Boolean))].sort().join('\n'),
  });
}
