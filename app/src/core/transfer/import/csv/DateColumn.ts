import { addDays, type Day } from '../../../diary/days';
import { fold } from '../../../diary/text';
import { calendarDay } from '../calendarDay';
import { dateOrders, type DateOption, type DateOrder, type Questions } from '../Reading';
import { monthsByName } from './monthsByName';
import { minuteOf, minuteOfFraction, splitTime } from './times';

/** What a spreadsheet's unformatted dates count from. */
const SERIAL_EPOCH = '1899-12-30';
const LONGEST = 80;

/** Year, month and day. */
type Parts = (string | undefined)[];

export interface WrittenDate {
  /** One for each order that can read it. */
  options: [DateOption, ...DateOption[]];
  /** When the cell holds a time too. */
  minute: number | null;
}

/**
 * A file's dates. Date libraries settle 01/02/24 by locale, one date at a time. Here the whole column
 * settles it, and if it cannot, the user does.
 */
export class DateColumn {
  private readonly seen = new Map<string, { written: string; options: DateOption[] }>();
  private readonly months = monthsByName();
  /** The orders under which every date so far can be read. */
  private fitting: readonly DateOrder[] = dateOrders;

  constructor(private readonly latest: Day) {}

  /**
   * Null when it is not a date. `year` comes from a column of its own, and wins, because a spreadsheet
   * adds the present year to "3 January".
   */
  add(cell: string, year: number | null): WrittenDate | null {
    if (cell.length > LONGEST) return null;
    const { date, time } = splitTime(fold(cell));
    const [, serial, fraction] = /^(\d{5})(?:[.,](\d+))?$/.exec(date) ?? [];
    let minute = Number(fraction) > 0 ? minuteOfFraction(Number(`0.${fraction}`)) : null;
    if (time !== undefined) minute = minuteOf(time);
    if (time !== undefined && minute === null) return null;

    const written = serial ? addDays(SERIAL_EPOCH, Number(serial)) : date;
    const options = this.optionsOf(written, year);
    return options.length > 0 ? { options: options as WrittenDate['options'], minute } : null;
  }

  /** Like `dayOf`, this is for once every date has been added. */
  get question(): Questions['dateOrder'] {
    for (const { written, options } of this.seen.values()) {
      const open = options.filter(({ order }) => this.mightBe(order));
      if (open.some(({ day }) => day !== open[0]?.day)) return { written, options: open };
    }
    return null;
  }

  /** While the question is unanswered, it is one of the days that it could be. */
  dayOf({ options }: WrittenDate, answer: DateOrder | null): Day {
    const meant = answer ?? this.fitting[0];
    return (options.find(({ order }) => order === meant) ?? options[0]).day;
  }

  /** A column that mixes orders fits none, and then any might be meant. */
  private mightBe(order: DateOrder): boolean {
    return this.fitting.length === 0 || this.fitting.includes(order);
  }

  private optionsOf(written: string, year: number | null): DateOption[] {
    const key = `${year} ${written}`;
    const known = this.seen.get(key);
    if (known) return known.options;

    const options: DateOption[] = [];
    for (const order of dateOrders) {
      const [y, m, d] = this.partsOf(written, order);
      const day = calendarDay(year ?? fullYear(y), Number(m), Number(d));
      if (day === null) continue;
      // 31/01/24 is not in 2031. But being in the future never settles a swap of day and month.
      const farFetched = order === 'year-first' && day > this.latest && day !== options[0]?.day;
      if (!farFetched) options.push({ order, day });
    }
    if (options.length > 0)
      this.fitting = this.fitting.filter((fits) => options.some(({ order }) => order === fits));
    this.seen.set(key, { written, options });
    return options;
  }

  private partsOf(written: string, order: DateOrder): Parts {
    const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(written)?.slice(1) ?? written.match(/\d+/g) ?? [];
    const [a = '', b, c] = numbers;
    // The last such word, since a weekday comes first and "mar" is also a Tuesday.
    const words = written.split(/[\d\s.,/'-]+/);
    const month = words.flatMap((word) => this.months.get(word)?.toString() ?? []).pop();

    if (month && c === undefined) return a.length === 4 ? [a, month, b] : [b, month, a];
    if (numbers.length > 3 || /\d\D*[a-z]\D*\d/.test(written)) return [];
    if (a.length === 4 || order === 'year-first') return [a, b, c];
    return order === 'day-first' ? [c, b, a] : [c, a, b];
  }
}

function fullYear(digits = ''): number {
  const year = Number(digits);
  return digits.length === 2 ? year + (year < 70 ? 2000 : 1900) : year;
}
