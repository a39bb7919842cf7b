import { isWithin } from '../diary/days';
import { clipsOn, type DailyMood } from './dailyMoods';
import { totalOf, type Tally } from './tally';
import { numberings, units, type Span, type Unit } from './units';

/** One point or bar. With a count of zero it has no mood, and is a gap in the line. */
export interface Period extends Tally {
  span: Span;
  clips: number;
  /** Those that have an entry. */
  days: DailyMood[];
}

/** What a graph shows of a span: at most `size` periods. Page 0 is the latest. */
interface Zoom {
  unit: Unit;
  size: number;
  page: number;
}

export interface Series extends Zoom {
  /** Oldest first, with none left out. */
  periods: Period[];
  pages: number;
}

/** A period at either end is cut to the span, so that it opens only the entries that it counted. */
export function seriesOf(days: readonly DailyMood[], span: Span, zoom: Zoom): Series {
  const { unit, size } = zoom;
  const pages = pagesOf(span, unit, size);
  // Deleting the oldest entries can take away the page that was open.
  const page = Math.min(zoom.page, pages - 1);
  const numbering = numberings[unit];
  const last = numbering.numberOf(span.to) - page * size;
  const first = Math.max(numbering.numberOf(span.from), last - size + 1);

  const periods: Period[] = [];
  let next = 0;
  for (let number = last; number >= first; number--) {
    const { from, to } = numbering.spanOf(number);
    const cut = {
      from: from < span.from ? span.from : from,
      to: isWithin(to, span) ? to : span.to,
    };
    const own: DailyMood[] = [];
    for (let day = days[next]; day && day.day >= cut.from; day = days[++next])
      if (day.day <= cut.to) own.push(day);
    periods.unshift({ ...totalOf(own), span: cut, clips: clipsOn(own), days: own });
  }
  return { unit, size, page, periods, pages };
}

/** The whole span at once, in the finest unit that needs no more than `size` periods. */
export function overviewOf(days: readonly DailyMood[], span: Span, size: number): Series {
  return seriesOf(days, span, { unit: fittingUnit(span, size), size, page: 0 });
}

export const fittingUnit = (span: Span, size: number): Unit =>
  units.find((unit) => pagesOf(span, unit, size) <= 1) ?? 'year';

function pagesOf({ from, to }: Span, unit: Unit, size: number): number {
  const numbering = numberings[unit];
  return Math.ceil((numbering.numberOf(to) - numbering.numberOf(from) + 1) / size);
}
