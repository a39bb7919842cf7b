import Papa from 'papaparse';
import { moodWords } from '../../diary/mood';
import { exerciseById } from '../../exercises/catalogue';
import { looksLikeFormula } from '../formulaGuard';
import { clockTime, type Described, type Description } from './describeDiary';
import type { Document } from './document';

const columns: Record<string, (entry: Described) => string | number | null | undefined> = {
  date: ({ day }) => day,
  time: clockTime,
  mood: ({ mood }) => mood,
  mood_word: ({ mood }) => moodWords[mood],
  title: ({ title }) => title,
  note: ({ note }) => note,
  tags: ({ tags }) => tags.join(' | '),
  private: (entry) => (entry.private ? 'yes' : 'no'),
  exercise: ({ exerciseId }) => exerciseById(exerciseId)?.title,
  seconds: ({ durationSec }) => durationSec,
  video: ({ video }) => video,
};

// All text is quoted, so that a spreadsheet which splits at semicolons finds no cell inside it.
const line = (cells: unknown[]): string =>
  Papa.unparse([cells], {
    escapeFormulae: looksLikeFormula,
    quotes: (cell) => typeof cell === 'string',
  });

export const diaryCsv = ({ entries }: Description): Document => ({
  // Excel reads UTF-8 only after a byte order mark.
  opening: Papa.BYTE_ORDER_MARK + Object.keys(columns).join(),
  entries,
  spell: (entry) => `\r\n${line(Object.values(columns).map((cellOf) => cellOf(entry)))}`,
  closing: '\r\n',
});
