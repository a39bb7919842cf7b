import dayjs from 'dayjs';
import da from 'dayjs/locale/da.js';
import de from 'dayjs/locale/de.js';
import es from 'dayjs/locale/es.js';
import fr from 'dayjs/locale/fr.js';
import it from 'dayjs/locale/it.js';
import nb from 'dayjs/locale/nb.js';
import nl from 'dayjs/locale/nl.js';
import pl from 'dayjs/locale/pl.js';
import pt from 'dayjs/locale/pt.js';
import ru from 'dayjs/locale/ru.js';
import sv from 'dayjs/locale/sv.js';
import tr from 'dayjs/locale/tr.js';
import { fold } from '../../../diary/text';

const languages = ['en', da, de, es, fr, it, nb, nl, pl, pt, ru, sv, tr];
const SHORTEST = 3;

/** Each month's number, by its names and by the beginnings that are no other month's. */
export function getMonthsByName(): ReadonlyMap<string, number | null> {
  const months = new Map<string, number | null>();
  for (const language of languages) {
    for (let month = 1; month <= 12; month++) {
      const date = dayjs(new Date(2000, month - 1, 15)).locale(language);
      // Some languages spell a month differently after its day.
      for (const name of [date.format('MMMM'), date.format('D MMMM').slice(3)].map(fold)) {
        for (let length = SHORTEST; length <= name.length; length++) {
          const start = name.slice(0, length);
          months.set(start, months.has(start) && months.get(start) !== month ? null : month);
        }
      }
    }
  }
  return months;
}

/** Each weekday's index, from Sunday as 0, by its full names. */
export function getWeekdaysByName(): ReadonlyMap<string, number> {
  const weekdays = new Map<string, number>();
  for (const language of languages) {
    for (let dayOfMonth = 1; dayOfMonth <= 7; dayOfMonth++) {
      const date = dayjs(new Date(2000, 0, dayOfMonth)).locale(language);
      weekdays.set(fold(date.format('dddd')), date.day());
    }
  }
  return weekdays;
}
