import { wallTime, type Day, type DayRange, type Moment } from '../core/diary/days';
import type { DeviceInfo } from '../core/ports/System';

const styles = {
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 7 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 7 Jan */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 7 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  longMonth: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof styles;

/** Dates and times in the phone's locale. They are read as UTC, so the phone's zone moves none. */
export class Formats {
  private readonly formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

  constructor(private readonly device: DeviceInfo) {}

  day(day: Day, style: Exclude<Style, 'time'> = 'withWeekday'): string {
    return this.format(Date.parse(day), style);
  }

  time(minuteOfDay: number): string {
    return this.format(minuteOfDay * 60_000, 'time');
  }

  /** Thu 7 Jan, 08:15 */
  moment(moment: Moment, style?: Exclude<Style, 'time'>): string {
    const day = this.day(moment.day, style);
    return moment.untimed ? day : `${day}, ${this.format(wallTime(moment), 'time')}`;
  }

  range({ from, to }: DayRange): string {
    const spell = (day: Day): string => this.day(day, 'shortWithYear');
    if (from === null) return to === null ? 'All time' : `Until ${spell(to)}`;
    if (to === null) return `Since ${spell(from)}`;
    if (from === to) return spell(from);
    return `${from.slice(0, 4) === to.slice(0, 4) ? this.day(from, 'short') : spell(from)} – ${spell(to)}`;
  }

  private format(time: number, style: Style): string {
    const { locale, uses24HourClock } = this.device;
    this.formatters[style] ??= new Intl.DateTimeFormat(locale, {
      ...styles[style],
      ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return this.formatters[style].format(time);
  }
}

/** 0:42 */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** In the decimal units that phones use. */
export function formatBytes(bytes: number): string {
  if (bytes >= 999.5e6) return `${Number((bytes / 1e9).toFixed(1))} GB`;
  return bytes >= 999.5e3 ? `${Math.round(bytes / 1e6)} MB` : `${Math.round(bytes / 1e3)} KB`;
}
