import { fold } from '../../../diary/text';

const clock = /^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|h|uhr)?$/;
/** A zone after the time is passed over: an entry stays on the day, and at the time, that is written. */
const timeAfterDate =
  /(?:t|,? (?:at )?)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|\d{1,2} ?[ap]m) ?(?:z|[a-z]{2,3}t|utc)?(?:[+-]\d\d?:?(?:\d\d)?)?$/;

/** A spreadsheet's unformatted time. */
export const minuteOfFraction = (fraction: number): number =>
  Math.min(Math.floor(fraction * 1440 + 0.02), 1439);

/** The minute of the day, or null when the text is not a time. */
export function minuteOf(written: string): number | null {
  const text = fold(written);
  if (/^0[.,](\d|\d{3,})$/.test(text)) return minuteOfFraction(Number(text.replace(',', '.')));
  const [, hours, minutes = 0, half] = clock.exec(splitTime(text).time ?? text) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!(hour <= (half ? 12 : 23) && minute <= 59)) return null;
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
}

/** Parts a folded "2024-03-01 08:15". */
export function splitTime(text: string): { date: string; time: string | undefined } {
  const match = text.includes(':') || text.endsWith('m') ? timeAfterDate.exec(text) : null;
  return { date: text.slice(0, match?.index), time: match?.[1] };
}
