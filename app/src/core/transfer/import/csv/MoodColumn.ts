import { moods, moodWords, type Mood } from '../../../diary/mood';
import { compareText, fold, oneLine } from '../../../diary/text';
import { Refusal } from '../../Refusal';
import { importLimits } from '../importLimits';
import type { Answers, Questions, Scale } from '../Reading';

/** Daylio's own names, worst first. Any other name is the user's, who alone knows its level. */
const englishDaylioNames = ['awful', 'bad', 'meh', 'good', 'rad'];
const daylioNames = [
  englishDaylioNames,
  ['okropnie', 'źle', 'tak sobie', 'dobrze', 'wspaniale'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
];
/** Fewer matches do not identify a language: "bien" and "horrible" are both French and Spanish. */
const MIN_LANGUAGE_MATCHES = 3;
const ourNames = moods.map((mood) => fold(moodWords[mood]));

const numeric = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d\d?)?)(?: ?(?:\/|of|out of) ?(\d+)| ?(%))?$/;
const absent = /^(|[-–—?]+|n\/?a|nan|null|-?inf(inity)?|#[a-z/0]+[!?]?)$/;
const oneToFive = /(?:(?:^|[^\d-])1 ?(?:[-–—_]|\.\.|to) ?|\/ ?|out of )5(?!\d)/;
/** "Out of 10", "(0-10)" or "1 = best", but no part of a date. */
const scaleInCaption = /out of \d|(?:^|[\s(])(?:[01] ?(?:[-–—]|to) ?\d+(?![-./]?\d)|\d ?=)/;

/** All the cells that say the same. */
export interface WrittenMood {
  name: string;
  rows: number;
  number: number | null;
  /** 10 in "7/10", and 100 in "70%". */
  denominator: number | null;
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
    // Any other number, except a year, may describe another scale, and "1 = best" may reverse it.
    this.isOneToFive = !/[\d%=]/.test(
      fold(heading)
        .replace(oneToFive, '')
        .replace(/20\d\d/, ''),
    );
  }

  /** Takes a title or a cell from a row of units, either of which can state the scale. */
  addCaption(caption: string): void {
    if (scaleInCaption.test(fold(caption).replace(oneToFive, ''))) this.isOneToFive = false;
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
    const [, digits, outOf, percent] = numeric.exec(folded) ?? [];
    const number = digits === undefined ? null : Number(digits.replace(',', '.'));
    const denominator = percent ? 100 : outOf ? Number(outOf) : null;
    if (number !== null && (!moods[number - 1] || (denominator ?? 5) !== 5))
      this.isOneToFive = false;

    const mood = this.byName.get(folded) ?? {
      name: oneLine(cell).normalize('NFKC').replace(/\.$/, ''),
      rows: 0,
      number,
      denominator,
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
    const bestMatch = daylioNames.reduce((best, names) =>
      matches(names) > matches(best) ? names : best,
    );
    return matches(bestMatch) >= MIN_LANGUAGE_MATCHES ? bestMatch : englishDaylioNames;
  }
}

/** The level, null while its question is unanswered, or why the row is left out. */
export function levelOf(mood: WrittenMood, { moods: named, scale }: Answers): Mood | null | string {
  if (mood.number === null) {
    const level = mood.known ?? named.get(mood.name) ?? null;
    return level === 'leave-out' ? `You chose to leave out “${mood.name}”.` : level;
  }
  if (!scale) return null;
  const maximum = Math.max(scale.worst, scale.best);
  if (mood.denominator !== null && mood.denominator !== maximum)
    return `The mood ${mood.name} is not out of ${maximum}.`;
  return (
    moodOnScale(mood.number, scale) ??
    `The mood ${mood.name} is not between ${scale.worst} and ${scale.best}.`
  );
}
