import { moods, moodWords, type Mood } from '../../../diary/mood';
import { compareText, fold, oneLine } from '../../../diary/text';
import { Refusal } from '../../Refusal';
import { importLimits } from '../importLimits';
import type { Answers, Questions, Scale } from '../Reading';

/** Daylio's own names, worst first. Any other name is the user's, who alone knows its level. */
const daylioNames = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
];
const ourNames = moods.map((mood) => fold(moodWords[mood]));

const numeric = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d\d?)?)(?: ?(?:\/|of|out of) ?(\d+)| ?(%))?$/;
const absent = /^(|[-–—?]+|n\/?a|nan|null|-?inf(inity)?|#[a-z/0]+[!?]?)$/;
/** "Mood (0-10)", "Mood out of 10". */
const scaleInHeading = /(?:(-?\d+) ?(?:-|–|to) ?\+?|\/ ?|out of )(\d+)/;

/** All the cells that say the same. */
export interface WrittenMood {
  name: string;
  rows: number;
  number: number | null;
  /** What it is without asking. Set by `settle`. */
  known?: Mood;
}

/** Five equal steps along the scale. Undefined for a number that is not on it. */
function moodOnScale(number: number, { worst, best }: Scale): Mood | undefined {
  const share = (number - worst) / (best - worst);
  return share >= 0 && share <= 1 ? moods[Math.round(4 * share)] : undefined;
}

/** A file's moods, which can be names, numbers or both. */
export class MoodColumn {
  private readonly byCell = new Map<string, WrittenMood | null>();
  private readonly byName = new Map<string, WrittenMood>();
  private isOneToFive: boolean;

  constructor(private readonly heading: string) {
    const [, from = '1', to = '5'] = scaleInHeading.exec(fold(heading)) ?? [];
    // "1 = best" could turn the scale round.
    this.isOneToFive = from === '1' && to === '5' && !heading.includes('=');
  }

  /** Null when the cell holds no mood. */
  add(cell: string): WrittenMood | null {
    if (!this.byCell.has(cell)) this.byCell.set(cell, this.read(cell));
    const mood = this.byCell.get(cell) ?? null;
    if (mood) mood.rows++;
    return mood;
  }

  /** Once every cell has been added: what is left to ask. */
  settle(): Pick<Questions, 'moodNames' | 'scale'> {
    const names = this.vocabulary();
    const moodNames: Questions['moodNames'] = [];
    let [least, greatest] = [Infinity, -Infinity];
    for (const [folded, mood] of this.byName) {
      const { name, rows, number } = mood;
      if (number === null) {
        mood.known = moods[names.indexOf(folded)];
        if (!mood.known) moodNames.push({ name, rows });
      } else {
        if (this.isOneToFive) mood.known = moods[number - 1];
        [least, greatest] = [Math.min(least, number), Math.max(greatest, number)];
      }
    }
    return {
      moodNames: moodNames.sort((a, b) => compareText(a.name, b.name)),
      scale: least > greatest ? null : { least, greatest, needed: !this.isOneToFive },
    };
  }

  private read(cell: string): WrittenMood | null {
    const folded = fold(cell).replace(/\.$/, '').replace('−', '-');
    if (absent.test(folded)) return null;
    const [, digits, outOf = '5', percent] = numeric.exec(folded) ?? [];
    const number = digits === undefined ? null : Number(digits.replace(',', '.'));
    if (number !== null && (!moods[number - 1] || outOf !== '5' || percent))
      this.isOneToFive = false;

    const mood = this.byName.get(folded) ?? {
      name: oneLine(cell).normalize('NFKC').replace(/\.$/, ''),
      rows: 0,
      number,
    };
    this.byName.set(folded, mood);
    return mood;
  }

  /** One language to a file: among English names, "super" is the user's own and not the French. */
  private vocabulary(): string[] {
    const written = [...this.byName].flatMap(([name, { number }]) => (number === null ? name : []));
    if (written.length > importLimits.moodNames) {
      throw new Refusal(
        `The column “${this.heading}” has over ${importLimits.moodNames} different moods. Give each row a number, or one of a few words.`,
      );
    }
    const matches = (names: string[]): number => written.filter((w) => names.includes(w)).length;
    if (matches(ourNames) === written.length) return ourNames;
    return daylioNames.reduce((best, names) => (matches(names) > matches(best) ? names : best));
  }
}

/** The level, null while its question is unanswered, or why the row is left out. */
export function levelOf(mood: WrittenMood, { moods: named, scale }: Answers): Mood | null | string {
  if (mood.number === null) {
    const level = mood.known ?? named.get(mood.name) ?? null;
    return level === 'leave-out' ? `You chose to leave out “${mood.name}”.` : level;
  }
  if (!scale) return null;
  return (
    moodOnScale(mood.number, scale) ??
    `The mood ${mood.name} is not between ${scale.worst} and ${scale.best}.`
  );
}
