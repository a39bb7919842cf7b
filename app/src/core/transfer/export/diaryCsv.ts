import Papa from 'papaparse';
import { moodWords } from '../../diary/mood';
import { exerciseById } from '../../exercises/catalogue';
import { escapeFormulas } from '../formulaGuard';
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

function formatRow(entry: Described): string {
  const cells = Object.values(columns).map((getCell) =>
    escapeFormulas(String(getCell(entry) ?? '')),
  );
  return Papa.unparse([cells], { quotes: (cell: string) => /[;\t]/.test(cell) });
}

export const diaryCsv = ({ entries }: Description): Document => ({
  // Excel reads UTF-8 only after a byte order mark.
  opening: Papa.BYTE_ORDER_MARK + Object.keys(columns).join(),
  entries,
  spell: (entry) => `\r\n${formatRow(entry)}`,
  closing: '\r\n',
});
