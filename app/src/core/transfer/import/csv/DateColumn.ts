import { addDays, type Day } from '../../../diary/days';
import { fold } from '../../../diary/text';
import { calendarDay } from '../calendarDay';
import { dateOrders, type DateOrder, type Questions } from '../Reading';
import { monthsByName } from './monthsByName';
import { minuteOf, minuteOfFraction, splitTime } from './times';

/** What a spreadsheet's unformatted dates count from. */
const SERIAL_EPOCH = '1899-12-30';
const LONGEST = 80;

/** The day that a date is under each order, for the orders that can read it. */
type Days = Partial<Record<DateOrder, Day>>;

export interface WrittenDate {
  days: Days;
  /** When the cell holds a time too. */
  minute: number | null;
}

const distinct = (days: Days, orders: readonly DateOrder[]): Day[] => [
  ...new Set(orders.flatMap((order) => days[order] ?? [])),
];

/**
 * A file's dates. Date libraries settle 01/02/24 by locale, one date at a time. Here the whole column
 * settles it, and if it cannot, the user does.
 */
export class DateColumn {
  private readonly seen = new Map<string, Days>();
  private readonly months = monthsByName();
  /** The orders under which every date so far can be read. */
  private fitting: readonly DateOrder[] = dateOrders;

  constructor(private readonly latest: Day) {}

  /** `year` comes from a column of its own. It wins, as a spreadsheet adds this year to "3 January". */
  add(written: string, year: number | null): WrittenDate {
    if (written.length > LONGEST) return { days: {}, minute: null };
    const text = fold(written);
    const [, serial, fraction] = /^(\d{5})(?:[.,](\d+))?$/.exec(text) ?? [];
    if (serial) {
      const minute = Number(fraction) > 0 ? minuteOfFraction(Number(`0.${fraction}`)) : null;
      return { days: this.daysOf(addDays(SERIAL_EPOCH, Number(serial)), year), minute };
    }
    const { date, time } = splitTime(text);
    const minute = time === undefined ? null : minuteOf(time);
    return { days: time !== undefined && minute === null ? {} : this.daysOf(date, year), minute };
  }

  get question(): Questions['dateOrder'] {
    for (const [key, days] of this.seen) {
      if (distinct(days, this.orders).length < 2) continue;
      const options = this.orders.flatMap((order) => {
        const day = days[order];
        return day ? { order, day } : [];
      });
      return { written: key.slice(0, key.lastIndexOf('|')), options };
    }
    return null;
  }

  /** Once every date has been added. With its question unanswered, it is one of the days it could be. */
  dayOf({ days }: WrittenDate, answer: DateOrder | null): Day | null {
    const order = answer ?? this.orders[0];
    return (order && days[order]) ?? distinct(days, dateOrders)[0] ?? null;
  }

  /** A column that mixes orders fits none, and then any might be meant. */
  private get orders(): readonly DateOrder[] {
    return this.fitting.length > 0 ? this.fitting : dateOrders;
  }

  private daysOf(date: string, year: number | null): Days {
    const key = `${date}|${year}`;
    const known = this.seen.get(key);
    if (known) return known;

    const possible = this.readings(date).flatMap(([order, y, m, d]) => {
      const day = calendarDay(year ?? fullYear(y), Number(m), Number(d));
      return day === null ? [] : [[order, day] as const];
    });
    // 31/01/24 is not in 2031. But a swap of day and month is never settled by one being in the future.
    const days: Days = Object.fromEntries(
      possible.filter(
        ([order, day]) => order !== 'year-first' || day <= this.latest || day === possible[0]?.[1],
      ),
    );
    if (possible.length > 0) this.fitting = this.fitting.filter((order) => days[order]);
    this.seen.set(key, days);
    return days;
  }

  /** Year, month and day as each order would take them. */
  private readings(date: string): [DateOrder, ...(string | undefined)[]][] {
    const [a, b, c, extra] =
      /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+/g) ?? [];
    const always = (...parts: (string | undefined)[]) =>
      dateOrders.map((order): [DateOrder, ...typeof parts] => [order, ...parts]);
    if (a === undefined || extra !== undefined) return [];

    // The last such word, since a weekday comes first and "mar" is also Tuesday.
    const words = date.split(/[\d\s.,/'-]+/);
    const month = words.flatMap((word) => this.months.get(word) ?? []).pop();
    if (month !== undefined) {
      if (c !== undefined) return [];
      return a.length === 4 ? always(a, `${month}`, b) : always(b, `${month}`, a);
    }
    if (a.length === 4) return always(a, b, c);
    return [
      ['day-first', c, b, a],
      ['month-first', c, a, b],
      ['year-first', a, b, c],
    ];
  }
}

function fullYear(digits = ''): number {
  const year = Number(digits);
  return digits.length === 2 ? year + (year < 70 ? 2000 : 1900) : year;
}
