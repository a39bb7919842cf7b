import { addDays, type Day } from '../../../diary/days';
import { fold } from '../../../diary/text';
import { Refusal } from '../../Refusal';
import { calendarDay } from '../calendarDay';
import { dateOrders, type DateOption, type DateOrder, type Questions } from '../Reading';
import { getMonthsByName } from './calendarNames';
import {
  MAX_DATE_TIME_LENGTH,
  minuteOf,
  minuteOfFraction,
  normalizeTime,
  splitTime,
} from './times';

/** What a spreadsheet's unformatted dates count from. */
const SERIAL_EPOCH = '1899-12-30';

/** Year, month and day. */
type Parts = (string | undefined)[];

export interface WrittenDate {
  /** One for each order that can read it. */
  options: [DateOption, ...DateOption[]];
  /** When the cell holds a time too. */
  minute: number | null;
}

/** What the other cells of a row say about its date. */
interface DateConstraints {
  year: number | null;
  /** `year` replaces the cell's own, which a spreadsheet added to "3 January". */
  overridesYear?: boolean;
  /** From Sunday as 0. Checked only where the cell has a year, so a spreadsheet has rewritten it. */
  weekday?: number;
}

/**
 * A file's dates. Date libraries settle 01/02/24 by locale, one date at a time. Here the whole column
 * settles it, and if it cannot, the user does.
 */
export class DateColumn {
  private readonly seen = new Map<string, { written: string; options: DateOption[] }>();
  private readonly months = getMonthsByName();
  /** The orders under which every date so far can be read. */
  private fitting: readonly DateOrder[] = dateOrders;
  private readonly digitCounts = new Set<number>();

  constructor(private readonly latest: Day) {}

  /** Null unless `cell` is a date that meets `constraints`. */
  add(cell: string, constraints: DateConstraints): WrittenDate | null {
    if (cell.length > MAX_DATE_TIME_LENGTH) return null;
    const { date, time } = splitTime(normalizeTime(fold(cell)));
    this.validateSerial(date);
    const [, serial, fraction] = /^(\d{5})(?:[.,](\d+))?$/.exec(date) ?? [];
    let minute = Number(fraction) > 0 ? minuteOfFraction(Number(`0.${fraction}`)) : null;
    if (time !== undefined) minute = minuteOf(time);
    if (time !== undefined && minute === null) return null;

    const written = serial ? addDays(SERIAL_EPOCH, Number(serial)) : date;
    const options = this.optionsOf(written, constraints);
    return options.length > 0 ? { options: options as WrittenDate['options'], minute } : null;
  }

  /** Like `dayOf`, this is for once every date has been added. */
  get question(): Questions['dateOrder'] {
    // The example is the date that distinguishes the most orders.
    let question: Questions['dateOrder'] = null;
    for (const { written, options } of this.seen.values()) {
      const distinct = options
        .filter(({ order }) => this.mightBe(order))
        .filter(({ day }, index, all) => all.findIndex((other) => other.day === day) === index);
      const countToExceed: number = question?.options.length ?? 1;
      if (distinct.length > countToExceed) question = { written, options: distinct };
    }
    return question;
  }

  /** While the question is unanswered, it is one of the days that it could be. */
  dayOf({ options }: WrittenDate, answer: DateOrder | null): Day {
    const meant = answer ?? this.fitting[0];
    return (options.find(({ order }) => order === meant) ?? options[0]).day;
  }

  /** A spreadsheet drops the leading zero of 010324, which then looks like a serial number. */
  private validateSerial(date: string): void {
    if (!/^\d{5,6}$/.test(date)) return;
    this.digitCounts.add(date.length);
    if (this.digitCounts.size === 1) return;
    throw new Refusal(
      `Dates without separators, such as “${date}”, can be read in several ways. Write them like 2024-01-31.`,
    );
  }

  /** A column that mixes orders fits none, and then any might be meant. */
  private mightBe(order: DateOrder): boolean {
    return this.fitting.length === 0 || this.fitting.includes(order);
  }

  private optionsOf(written: string, constraints: DateConstraints): DateOption[] {
    const { year, overridesYear, weekday } = constraints;
    const key = `${year} ${weekday} ${written}`;
    const known = this.seen.get(key);
    if (known) return known.options;

    const options: DateOption[] = [];
    for (const order of dateOrders) {
      const [y, m, d] = this.partsOf(written, order);
      const day = calendarDay(year ?? fullYear(y), Number(m), Number(d));
      if (day === null) continue;
      if (year !== null && y !== undefined) {
        if (!overridesYear && fullYear(y) !== year) continue;
        if (weekday !== undefined && new Date(day).getUTCDay() !== weekday) continue;
      }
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
    // In "15/3 20h" the last number is an hour, and must not be parsed as the year.
    if (/\d ?(h|uhr|[ap]\.? ?m\.?)$/.test(written)) return [];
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
