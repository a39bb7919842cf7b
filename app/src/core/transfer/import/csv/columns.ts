import { fold } from '../../../diary/text';
import type { Reading } from '../Reading';

/** The headings that each field goes by, the surest first. A column serves one field at most. */
const headings = {
  date: [
    /^full date$/,
    /^(date|datum|data|fecha|dato|дата)$/,
    /\b(dates?|datetime|timestamp)\b/,
    /^(day|when|created( at)?|jour|día)$/,
  ],
  year: [/^year$/],
  month: [/^month$/],
  time: [/^((entry |start )?time( of day)?|hour|uhrzeit|zeit|heure|hora|ora|godzina|tijd)$/],
  title: [/^(note title|title|titel|titre|título|titolo)$/],
  note: [
    /^(notes?|notiz(en)?|notas?|notatka|notities?)$/,
    /\b(notes?|comments?|journal)\b/,
    /^(diary|text|description|details|thoughts|remarks?|kommentar|commentaires?)$/,
  ],
  tags: [/^(tags|activities)$/, /^(tag|activity|labels?|categor(y|ies))$/],
  private: [/^private$/],
  scales: [/^scales$/],
  mood: [
    /^(moods?|stimmung|humeur|umore|nastrój|stemming|humor|(estado de )?ánimo|настроение)$/,
    /\bmood (score|rating|level|value)\b/,
    /\bmood\b/,
    /\b(feel|feelings?)\b|^(rating|score|emotion)$/,
  ],
};

type Field = keyof typeof headings;

/** Columns that only say again what another does. */
const repeats = /^(date|day|weekday|day of (the )?week|month|year|mood word)$/;
/** In our own CSV, these describe a video that is not in it. */
const aboutVideo = /^(exercise|seconds|video)$/;

export interface Columns {
  kind: Reading['kind'];
  /** As they are written. */
  names: string[];
  indexOf: Partial<Record<Field, number>> & { date: number; mood: number };
  /** The columns that no field takes. */
  others: number[];
}

/** "Mood_Score (1-10):" is "mood score". */
const plain = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[([].*|[_:*?./-]/g, ' '));

/** Null unless the row names a date column and a mood column. */
export function columnsOf(row: string[]): Columns | null {
  const names = row.map((name) => name.trim());
  const plainNames = names.map(plain);
  const free = new Set(names.keys());
  const indexOf: Partial<Record<Field, number>> = {};
  for (const [field, patterns] of Object.entries(headings)) {
    const [index] = patterns.flatMap((pattern) =>
      [...free].filter((at) => pattern.test(plainNames[at] ?? '')),
    );
    if (index === undefined) continue;
    indexOf[field as Field] = index;
    free.delete(index);
  }
  const { date, mood } = indexOf;
  if (date === undefined || mood === undefined) return null;

  const has = (name: string): boolean => plainNames.includes(name);
  const isOurs = has('mood word');
  const isDaylio = has('activities') && (has('full date') || (has('year') && has('weekday')));
  const saysMore = (name = ''): boolean =>
    !repeats.test(name) && !(isOurs && aboutVideo.test(name));
  return {
    kind: isOurs ? 'Video Diary CSV' : isDaylio ? 'Daylio CSV' : 'Spreadsheet',
    names,
    indexOf: { ...indexOf, date, mood },
    others: [...free].filter((at) => saysMore(plainNames[at])),
  };
}
