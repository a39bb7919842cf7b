import { fold, oneLine } from '../../../diary/text';

const clock =
  /^(\d{1,2})(?:(?:[:.h]| h )?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|h|uhr)?$/;
/** A zone after the time is passed over: an entry stays on the day, and at the time, that is written. */
const timeAfterDate =
  /(?:t|,? (?:at )?)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?|\d{1,2} ?[ap]m) ?(?:z|[a-z]{2,3}t|utc)?(?:[+-]\d\d?:?(?:\d\d)?)?$/;

/** The group captures the words for AM. */
const localizedMeridiem = /(上午|午前|오전|vorm\.|öö)|下午|午後|오후|nachm\.|ös/;
const leadingMeridiem = /\b([ap]m) (\d\d?:\d\d(?::\d\d)?)$/;
const dottedTimeAfterDate = /(\d[-./]\d+[-./]\d+,? \d\d?)[.h](\d\d)(?:\.\d\d)?$/;
const numericDate = /\d[-./] ?\d+[-./] ?\d/;
export const MAX_DATE_TIME_LENGTH = 80;

/** A spreadsheet's unformatted time. */
export const minuteOfFraction = (fraction: number): number =>
  Math.min(Math.floor(fraction * 1440 + 0.02), 1439);

/** The minute of the day, or null when the text is not a time. */
export function minuteOf(written: string): number | null {
  if (written.length > MAX_DATE_TIME_LENGTH) return null;
  const text = normalizeTime(fold(written));
  const { date, time = text } = splitTime(text);
  // Only a date may precede the time. Other text can change its meaning, as in "evening 8:30".
  const [, hours, minutes = 0, half] = clock.exec(numericDate.test(date) ? time : text) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!(hour <= (half ? 12 : 23) && minute <= 59)) return null;
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
}

/** Rewrites the time that ends a folded `text`, such as "오후 8:05", in its English form. */
export function normalizeTime(text: string): string {
  const match = localizedMeridiem.exec(text);
  const translated = match ? oneLine(text.replace(match[0], match[1] ? ' am ' : ' pm ')) : text;
  if (!translated.includes(' ')) return translated;
  return translated.replace(leadingMeridiem, '$2 $1').replace(dottedTimeAfterDate, '$1:$2');
}

/** Parts a folded "2024-03-01 08:15". */
export function splitTime(text: string): { date: string; time: string | undefined } {
  const match = text.includes(':') || text.endsWith('m') ? timeAfterDate.exec(text) : null;
  return { date: text.slice(0, match?.index), time: match?.[1] };
}
