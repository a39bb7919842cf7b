/** Digits, and the marks that people group them with. */
const WRITTEN_NUMBER = /\+?[\s(]?\d(?:[\d\s().\u2010-\u2015-]|\/(?=\d))*/g;

/**
 * The number to dial in whatever was typed, such as "111, option 2", or '' if there is none. It is only
 * ever digits after an optional plus, so nothing typed can add to a `tel:` or `sms:` address.
 */
export function numberIn(phoneText: string): string {
  const written = phoneText.normalize('NFKC').match(WRITTEN_NUMBER) ?? [];
  return written
    .map((number) => (number.startsWith('+') ? number.replace('(0)', '') : number))
    .map((number) => number.replace(/[^+\d]/g, ''))
    .reduce((longest, number) => (number.length > longest.length ? number : longest), '');
}
