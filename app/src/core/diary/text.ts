/** In code points, or in items. They bind what is typed; a merge or an import cuts nothing. */
export const limits = {
  title: 80,
  note: 10_000,
  tagName: 30,
  tagsPerEntry: 10,
  crisisNotes: 2000,
  crisisContacts: 5,
};

/** Variation selectors and zero-width spaces. Joiners stay, as they change what is written. */
const invisible = /[\uFE00-\uFE0F\u200B\u2060\uFEFF]|\uDB40[\uDD00-\uDDEF]/g;

/** Accents still count. */
export const foldLetters = (text: string): string =>
  text
    .replace(invisible, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('ς', 'σ');

/** The one spelling by which tags are the same and searches match. */
export const fold = (text: string): string => oneLine(foldLetters(text));

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const lengthOf = (text: string): number => Array.from(text).length;

/** By code unit: the same on every phone, and right for ISO dates. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** "1 clip", "2 clips". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
