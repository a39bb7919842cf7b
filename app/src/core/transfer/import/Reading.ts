import type { Day, Moment } from '../../diary/days';
import type { EntryFields } from '../../diary/Diary';
import type { Mood } from '../../diary/mood';
import type { Entry } from '../../diary/records';
import type { Container } from '../../ports/Camera';
import type { FileHead } from '../diaryFile';
import type { ZipMember } from '../zip/readZip';

/** An entry as a file gives it. */
export type Incoming = Moment &
  Omit<EntryFields, 'mood'> &
  Partial<Pick<Entry, 'exerciseId' | 'promptIndex'>> & {
    /** Null until the user has said what the file's word or number means. */
    mood: Mood | null;
    /** The mood rests on an answer, which may have been another when the file was last imported. */
    moodAsked?: boolean;
    /** The start of `note`: the file's own text, before any "Heading: value" lines were appended. */
    baseNote?: string;
    /** Its id in the diary that exported it. */
    formerId?: string;
    video?: { member: ZipMember; container?: Container; durationSec: number };
  };

export interface Skipped {
  /** "Row 12", as a spreadsheet counts them. */
  where: string;
  reason: string;
}

export const dateOrders = ['day-first', 'month-first', 'year-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

export interface DateOption {
  order: DateOrder;
  day: Day;
}

/** The numbers for the worst mood and the best. Either can be the greater. */
export interface Scale {
  worst: number;
  best: number;
}

/** Null unless two different numbers were typed. */
export function scaleOf(typedWorst: string, typedBest: string): Scale | null {
  const numberOf = (typed: string): number => Number(typed.trim().replace(',', '.') || NaN);
  const [worst, best] = [numberOf(typedWorst), numberOf(typedBest)];
  return Number.isFinite(best - worst) && best !== worst ? { worst, best } : null;
}

/** What only the user knows about a file. */
export interface Questions {
  moodNames: { name: string; rows: number }[];
  /** A date from the file, and the days that it could be. */
  dateOrder: { written: string; options: DateOption[] } | null;
  /** The least and the greatest of the moods that are numbers. Unless `needed`, they are 1 to 5. */
  scale: { least: number; greatest: number; needed: boolean } | null;
  /** Columns that an entry has no field for. */
  otherColumns: string[];
}

export interface Answers {
  moods: ReadonlyMap<string, Mood | 'leave-out'>;
  dateOrder: DateOrder | null;
  scale: Scale | null;
  keepsOtherColumns: boolean;
}

export const noQuestions: Questions = {
  moodNames: [],
  dateOrder: null,
  scale: null,
  otherColumns: [],
};

export const firstAnswers = ({ scale }: Questions): Answers => ({
  moods: new Map(),
  dateOrder: null,
  scale: scale?.needed ? null : { worst: 1, best: 5 },
  keepsOtherColumns: true,
});

export const isAnswered = (questions: Questions, answers: Answers): boolean =>
  questions.moodNames.every(({ name }) => answers.moods.has(name)) &&
  (questions.dateOrder === null || answers.dateOrder !== null) &&
  answers.scale !== null;

/** A file that has been opened, whatever its kind. */
export interface Reading {
  kind: 'Daylio CSV' | 'Daylio backup' | 'Spreadsheet' | 'Video Diary CSV' | 'Video Diary export';
  questions: Questions;
  /** One function for each row, which reads it in the light of the answers. */
  rows: ((answers: Answers) => Incoming | Skipped)[];
  /** What else the user should know before importing it. */
  remarks: string[];
  /** Only our own export has more than entries. */
  head?: FileHead;
}
