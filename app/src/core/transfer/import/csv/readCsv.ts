import { addDays, momentOn, today, type Day } from '../../../diary/days';
import type { Clock } from '../../../ports/Clock';
import { withoutFormulaGuard } from '../../formulaGuard';
import type { Pace } from '../../Pace';
import { plainText } from '../plainText';
import type { Answers, Incoming, Questions, Reading, Skipped } from '../Reading';
import type { Columns } from './columns';
import { DateColumn } from './DateColumn';
import { levelOf, MoodColumn } from './MoodColumn';
import { readTable, type TableRow } from './readTable';
import { minuteOf } from './times';

/** Daylio's CSV, ours, or any with a date column and a mood column. */
export async function readCsv(text: string, pace: Pace): Promise<Reading> {
  const table = await readTable(text, pace.part(0, 0.4));
  const { kind, names, indexOf, others } = table.columns;
  const sheet = new Sheet(table.columns, pace.clock);
  const rows: Reading['rows'] = [];
  await pace.part(0.4, 1).each(table.rows, (row) => rows.push(sheet.add(row)));

  const remarks = others.some((index) => /mood/i.test(names[index] ?? ''))
    ? [
        `Moods come from “${names[indexOf.mood]}”. To use another column, name only that one “Mood”.`,
      ]
    : [];
  return { kind, questions: sheet.questions(), rows, remarks };
}

const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}”`;

/** Sees every row before it reads any, as what a date or a mood means depends on its whole column. */
class Sheet {
  private readonly dates: DateColumn;
  private readonly moods: MoodColumn;
  private readonly minutes = new Map<string, number | null>();
  private readonly filledOthers = new Set<number>();
  /** Tomorrow has already begun somewhere. */
  private readonly latest: Day;
  private readonly tagSeparator: RegExp;

  constructor(
    private readonly columns: Columns,
    private readonly clock: Clock,
  ) {
    this.latest = addDays(today(clock), 1);
    this.dates = new DateColumn(this.latest);
    this.moods = new MoodColumn(this.heading(columns.indexOf.mood));
    this.tagSeparator = columns.kind === 'Spreadsheet' ? /[,;|]\s*/ : /\|\s*/;
  }

  /** The function that it gives is for after `questions`. */
  add({ number, cells }: TableRow): (answers: Answers) => Incoming | Skipped {
    const { indexOf, names, others } = this.columns;
    const skip = (reason: string): Skipped => ({ where: `Row ${number}`, reason });
    if (cells.slice(names.length).some((cell) => cell.trim() !== ''))
      return () => skip('It has more cells than there are headings. Put its text in quotes.');

    const written = this.writtenDate(cells);
    if (written === '') return () => skip('It has no date.');
    const date = this.dates.add(written, this.year(cells));
    if (!date) return () => skip(`${quoted(written)} is not a whole date, such as 2024-01-31.`);
    const mood = this.moods.add(this.cell(cells, indexOf.mood));
    if (!mood) return () => skip('It has no mood.');
    for (const index of others) if (this.cell(cells, index)) this.filledOthers.add(index);

    return (answers) => {
      const day = this.dates.dayOf(date, answers.dateOrder);
      if (day > this.latest) return skip(`${quoted(written)} is in the future.`);
      const level = levelOf(mood, answers);
      if (typeof level === 'string') return skip(level);

      const moodAsked = level !== mood.known;
      const minute = this.minute(this.cell(cells, indexOf.time));
      // What an entry has no room for goes into its note, so that nothing is lost.
      const noted = [
        moodAsked ? indexOf.mood : undefined,
        minute === null ? indexOf.time : undefined,
        ...(answers.keepsOtherColumns ? others : []),
      ];
      const { createdAt, utcOffsetMin, untimed } = momentOn(day, minute ?? date.minute, this.clock);
      return {
        day,
        createdAt,
        utcOffsetMin,
        untimed,
        mood: level,
        moodAsked,
        title: this.cell(cells, indexOf.title),
        note: this.note(cells, noted),
        tagNames: this.cell(cells, indexOf.tags).split(this.tagSeparator).filter(Boolean),
        private: /^(y|yes|true|x|1)$/i.test(this.cell(cells, indexOf.private)),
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

  private heading(index: number): string {
    return this.columns.names[index] || `Column ${index + 1}`;
  }

  private cell(cells: string[], index: number | undefined): string {
    const text = index === undefined ? '' : (cells[index] ?? '').trim();
    return this.columns.kind === 'Video Diary CSV' ? withoutFormulaGuard(text) : text;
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

  private minute(time: string): number | null {
    if (!this.minutes.has(time)) this.minutes.set(time, minuteOf(time));
    return this.minutes.get(time) ?? null;
  }

  private note(cells: string[], noted: (number | undefined)[]): string {
    const written = this.cell(cells, this.columns.indexOf.note);
    const lines = [this.columns.kind === 'Daylio CSV' ? plainText(written) : written, ''];
    for (const index of noted) {
      const value = this.cell(cells, index);
      if (index !== undefined && value !== '') lines.push(`${this.heading(index)}: ${value}`);
    }
    lines.push(this.cell(cells, this.columns.indexOf.scales));
    return lines.join('\n').trim();
  }
}
