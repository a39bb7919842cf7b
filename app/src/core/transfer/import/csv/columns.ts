import { fold } from '../../../diary/text';
import type { Reading } from '../Reading';

/** The headings that each field goes by, the surest first. A column serves one field at most. */
const headings = {
  date: [
    /^full date$/,
    /^(date|datum|data|fecha|dato|tarih|дата)$/,
    /^(entry|log|diary) date$/,
    /\bdates?\b/,
    /\b(datetime|timestamp)\b/,
    /^(day|when|created( at)?|jour|día)$/,
  ],
  year: [/^year$/],
  month: [/^month$/],
  weekday: [/^(weekday|wochentag|day of (the )?week)$/],
  time: [/^((entry |start )?time( of day)?|hour|uhrzeit|zeit|heure|hora|ora|godzina|tijd)$/],
  minute: [/^minute$/],
  meridiem: [/^am ?pm$/],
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
    /^(moods?|stimmung|humeur|umore|nastrój|stemming|hum[oöø]r|ruh hali|(estado de )?ánimo|настроение)$/,
    /\b(mood (score|rating|level|value)|overall mood)\b/,
    /\bmood\b/,
    /\b(feel|feelings?)\b|^(rating|score|emotion)$/,
  ],
};

type Field = keyof typeof headings;

/** Columns that only say again what another does. */
const repeats = /^(month|year|mood word)$/;
/** In our own CSV, these describe a video that is not in it. */
const aboutVideo = /^(exercise|seconds|video)$/;

export interface Columns {
  kind: Reading['kind'];
  /** As they are written. */
  names: string[];
  indexOf: Partial<Record<Field, number>> & { date: number; mood: number };
  /** The columns that no field takes. */
  others: number[];
  /** The one of `others` that is headed "Day", or -1. It can hold weekdays, or what happened that day. */
  dayIndex: number;
}

/** "Mood_Score (1-10):" is "mood score". */
const plain = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[([].*|[_:*?./-]/g, ' '));

/** Null unless the row names a date column and a mood column. */
export function columnsOf(row: string[]): Columns | null {
  const names = row.map((name) => name.trim());
  const isGerman = names.some((name) => /^stimmung/i.test(name));
  const plainNames = names.map(plain).map((name) => (isGerman && name === 'tag' ? 'day' : name));
  const free = new Set(names.keys());
  const indexOf: Partial<Record<Field, number>> = {};
  for (const [field, patterns] of Object.entries(headings)) {
    const [index] = patterns.flatMap((pattern) =>
      [...free].filter((at) => pattern.test(plainNames[at] ?? '')),
    );
    const isTimePart = field === 'minute' || field === 'meridiem';
    if (index === undefined || (isTimePart && indexOf.time === undefined)) continue;
    indexOf[field as Field] = index;
    free.delete(index);
  }
  const { date, mood } = indexOf;
  if (date === undefined || mood === undefined) return null;

  const has = (name: string): boolean => plainNames.includes(name);
  const isOurs = has('mood word');
  const isDaylio = has('activities') && (has('full date') || (has('year') && has('weekday')));
  const saysMore = (name = ''): boolean =>
    !repeats.test(name) &&
    !(name === 'date' && has('full date')) &&
    !(isOurs && aboutVideo.test(name));
  return {
    kind: isOurs ? 'Video Diary CSV' : isDaylio ? 'Daylio CSV' : 'Spreadsheet',
    names,
    indexOf: { ...indexOf, date, mood },
    others: [...free].filter((at) => saysMore(plainNames[at])),
    dayIndex: plainNames.findIndex(
      (name, index) => free.has(index) && /^(day|jour|día)$/.test(name),
    ),
  };
}
