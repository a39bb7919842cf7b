/** Numbers are text, as some start with 0. docs/release-checklist.md says how each is checked. */
export interface Country {
  /** ISO 3166-1. */
  code: string;
  name: string;
  /** In a sentence its name takes "the". */
  article?: true;
  emergency: string;
  support: { name?: string; number: string; takesTexts?: true };
}

const samaritans = { name: 'Samaritans', number: '116 123' };
const nineEightEight = { number: '988', takesTexts: true } as const;

export const countries: readonly Country[] = [
  {
    code: 'AU',
    name: 'Australia',
    emergency: '000',
    support: { name: 'Lifeline', number: '13 11 14' },
  },
  { code: 'CA', name: 'Canada', emergency: '911', support: nineEightEight },
  { code: 'IN', name: 'India', emergency: '112', support: { name: 'Tele-MANAS', number: '14416' } },
  { code: 'IE', name: 'Ireland', emergency: '112', support: samaritans },
  {
    code: 'NZ',
    name: 'New Zealand',
    emergency: '111',
    support: { number: '1737', takesTexts: true },
  },
  { code: 'ES', name: 'Spain', emergency: '112', support: { number: '024' } },
  { code: 'GB', name: 'United Kingdom', article: true, emergency: '999', support: samaritans },
  { code: 'US', name: 'United States', article: true, emergency: '911', support: nineEightEight },
];

/** The code that stands for a region which is not known. */
export const ELSEWHERE = 'ZZ';

/** For a country that is not in the table. */
export const HELPLINE_DIRECTORY = 'findahelpline.com';
