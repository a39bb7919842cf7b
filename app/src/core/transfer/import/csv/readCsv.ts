import { addDays, momentOn, today, type Day } from '../../../diary/days';
import { counted, fold } from '../../../diary/text';
import type { Clock } from '../../../ports/Clock';
import { unescapeFormulas } from '../../formulaGuard';
import type { Pace } from '../../Pace';
import { Refusal } from '../../Refusal';
import { importLimits } from '../importLimits';
import { plainText } from '../plainText';
import type { Answers, Incoming, Questions, Reading, Skipped } from '../Reading';
import { getWeekdaysByName } from './calendarNames';
import type { Columns } from './columns';
import { DateColumn, type WrittenDate } from './DateColumn';
import { levelOf, MoodColumn } from './MoodColumn';
import { readTable, type TableRow } from './readTable';
import { TimeColumn } from './TimeColumn';

const trueValue = /^(y|yes|true|x|1|private|ja|oui|s[iíì]|tak|wahr|vrai|verdadero|vero|waar)$/i;
const falseValue = /^(|-|n|no|false|0|public|nein|non|nee|nej|nie|falsch|faux|falso|onwaar)$/i;

/** Daylio's CSV, ours, or any with a date column and a mood column. */
export async function readCsv(text: string, pace: Pace): Promise<Reading> {
  const table = await readTable(text, pace.part(0, 0.4));
  const sheet = new Sheet(table.columns, table.preamble, pace.clock);
  const rows: Reading['rows'] = [];
  await pace.part(0.4, 1).each(table.rows, (row) => rows.push(sheet.add(row)));
  const remarks = [...table.remarks, ...sheet.getRemarks()];
  return { kind: table.columns.kind, questions: sheet.questions(), rows, remarks };
}

const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

function describeInvalidDate(cell: string, year: number | null): string {
  if (cell === '') return 'It has no date.';
  return year === null
    ? `${quoted(cell)} is not a whole date, such as 2024-01-31.`
    : `${quoted(cell)} cannot be read as a date in ${year}, the year in its row.`;
}

/** Sees every row before it reads any, as what a date or a mood means depends on its whole column. */
class Sheet {
  private readonly dates: DateColumn;
  private readonly moods: MoodColumn;
  private readonly times = new TimeColumn();
  private readonly weekdays = getWeekdaysByName();
  private readonly weekdayPrefixes = new Set(
    [...this.weekdays.keys()].flatMap((name) =>
      Array.from(name, (_, end) => name.slice(0, end + 1)),
    ),
  );
  private readonly tagNames = new Set<string>();
  private readonly filledOthers = new Set<number>();
  /** Tomorrow has already begun somewhere. */
  private readonly latest: Day;
  private readonly tagSeparator: RegExp;

  constructor(
    private readonly columns: Columns,
    preamble: string[],
    private readonly clock: Clock,
  ) {
    this.latest = addDays(today(clock), 1);
    this.dates = new DateColumn(this.latest);
    this.moods = new MoodColumn(this.heading(columns.indexOf.mood));
    for (const caption of preamble) this.moods.addCaption(caption);
    this.tagSeparator = columns.kind === 'Spreadsheet' ? /[,;|]\s*/ : /\|\s*/;
  }

  /** The function that it gives is for after `questions`. */
  add({ number, cells, error }: TableRow): (answers: Answers) => Incoming | Skipped {
    const { indexOf, others } = this.columns;
    const skip = (reason: string): Skipped => ({ where: `Row ${number}`, reason });
    if (error) return () => skip(error);

    const written = this.writtenDate(cells);
    const date = this.addDate(written, cells);
    if (!date) {
      this.moods.addCaption(this.cell(cells, indexOf.mood));
      return () => skip(describeInvalidDate(written, this.year(cells)));
    }
    const mood = this.moods.add(this.cell(cells, indexOf.mood));
    if (!mood) return () => skip('It has no mood.');
    const time = this.getTime(cells);
    this.times.add(time);
    const tagNames = this.addTags(this.cell(cells, indexOf.tags));
    const otherIndexes = others.filter((index) => this.hasOwnValue(cells, index));
    for (const index of otherIndexes) this.filledOthers.add(index);

    return (answers) => {
      const day = this.dates.dayOf(date, answers.dateOrder);
      if (day > this.latest) return skip(`${quoted(written)} is in the future.`);
      const level = levelOf(mood, answers);
      if (typeof level === 'string') return skip(level);

      const moodAsked = level !== mood.known;
      const minute = this.times.getMinute(time);
      // An unrecognised value must not reveal an entry that was meant to be private.
      const privateValue = this.cell(cells, indexOf.private);
      const isPrivate = !falseValue.test(privateValue);
      // What an entry has no room for goes into its note, so that nothing is lost.
      const noted = [
        moodAsked ? indexOf.mood : undefined,
        ...(minute === null ? [indexOf.time, indexOf.minute, indexOf.meridiem] : []),
        isPrivate && !trueValue.test(privateValue) ? indexOf.private : undefined,
        ...(answers.keepsOtherColumns ? otherIndexes : []),
      ];
      const baseNote = this.getBaseNote(cells);
      const { createdAt, utcOffsetMin, untimed } = momentOn(day, minute ?? date.minute, this.clock);
      return {
        day,
        createdAt,
        utcOffsetMin,
        untimed,
        mood: level,
        moodAsked,
        title: this.cell(cells, indexOf.title),
        note: this.appendColumns(baseNote, cells, noted),
        baseNote,
        tagNames,
        private: isPrivate,
      };
    };
  }

  questions(): Questions {
    const filled = this.columns.others.filter((index) => this.filledOthers.has(index));
    return {
      ...this.moods.settle(),
      dateOrder: this.dates.question,
      otherColumns: filled.map((index) => this.heading(index)),
    };
  }

  getRemarks(): string[] {
    const { indexOf, others } = this.columns;
    const hasOtherColumn = (pattern: RegExp): boolean =>
      others.some((index) => pattern.test(this.heading(index)));
    const invalidTime = this.times.findInvalidCell();
    return [
      hasOtherColumn(/(^|[^a-z])date|timestamp/i) &&
        `Dates come from “${this.heading(indexOf.date)}”. To use another column, name only that one “Date”.`,
      hasOtherColumn(/mood/i) &&
        `Moods come from “${this.heading(indexOf.mood)}”. To use another column, name only that one “Mood”.`,
      invalidTime !== undefined &&
        `A time that cannot be read, such as ${quoted(invalidTime)}, is kept in the entry’s note.`,
    ].filter((remark) => remark !== false);
  }

  private addDate(written: string, cells: string[]): WrittenDate | null {
    const year = this.year(cells);
    if (this.columns.kind !== 'Daylio CSV' || year === null)
      return this.dates.add(written, { year });

    // Daylio's oldest format has "March 17", which a spreadsheet can take for 1 March 2017.
    const weekdayName = this.cell(cells, this.columns.indexOf.weekday);
    const weekday = this.weekdays.get(fold(weekdayName));
    const date = this.dates.add(written, { year, overridesYear: true, weekday });
    if (date || !this.dates.add(written, { year, overridesYear: true })) return date;
    throw new Refusal(
      `A spreadsheet has changed this file’s dates: ${quoted(written)} is not a ${weekdayName} in ${year}. Import the file as Daylio exported it.`,
    );
  }

  private addTags(cell: string): string[] {
    const { kind, indexOf } = this.columns;
    const names = cell.split(this.tagSeparator).filter(Boolean);
    if (kind !== 'Spreadsheet' || indexOf.tags === undefined) return names;
    for (const name of names) this.tagNames.add(name);
    if (this.tagNames.size <= importLimits.tagNames) return names;
    throw new Refusal(
      `The column “${this.heading(indexOf.tags)}” has over ${counted(importLimits.tagNames, 'different tag')}. Give it another heading, such as “Other”, to keep it in the notes.`,
    );
  }

  /** False for an empty cell, and for a weekday or a number in a "Day" column beside the date. */
  private hasOwnValue(cells: string[], index: number): boolean {
    const value = this.cell(cells, index);
    if (index !== this.columns.dayIndex) return value !== '';
    return !/^[\d./-]*$/.test(value) && !this.weekdayPrefixes.has(fold(value).replace('.', ''));
  }

  private heading(index: number): string {
    return this.columns.names[index] || `Column ${index + 1}`;
  }

  private cell(cells: string[], index: number | undefined): string {
    const text = index === undefined ? '' : (cells[index] ?? '').trim();
    return this.columns.kind === 'Video Diary CSV' ? unescapeFormulas(text) : text;
  }

  private year(cells: string[]): number | null {
    const year = Number(this.cell(cells, this.columns.indexOf.year));
    return year >= 1900 ? year : null;
  }

  /** Year, month and day can each have a column. */
  private writtenDate(cells: string[]): string {
    const { date, month, year } = this.columns.indexOf;
    const written = this.cell(cells, date);
    if (month === undefined || !/^\d\d?$/.test(written)) return written;
    return `${this.cell(cells, year)}-${this.cell(cells, month)}-${written}`;
  }

  /** The minute and AM or PM can each have a column. */
  private getTime(cells: string[]): string {
    const { indexOf } = this.columns;
    const minute = this.cell(cells, indexOf.minute);
    const time = this.cell(cells, indexOf.time) + (minute && `:${minute.padStart(2, '0')}`);
    return `${time} ${this.cell(cells, indexOf.meridiem)}`.trim();
  }

  private getBaseNote(cells: string[]): string {
    const note = this.cell(cells, this.columns.indexOf.note);
    return this.columns.kind === 'Daylio CSV' ? plainText(note) : note;
  }

  private appendColumns(note: string, cells: string[], indexes: (number | undefined)[]): string {
    const lines = [note, ''];
    for (const index of indexes) {
      const value = this.cell(cells, index);
      if (index !== undefined && value !== '') lines.push(`${this.heading(index)}: ${value}`);
    }
    lines.push(this.cell(cells, this.columns.indexOf.scales));
    return lines.join('\n').trim();
  }
}
