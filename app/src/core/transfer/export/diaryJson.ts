import type { Description } from './describeDiary';
import type { Document } from './document';

/** One entry to a line. */
export const diaryJson = ({ head, entries }: Description): Document => ({
  opening: JSON.stringify(head, null, 2).replace(/\n}$/, ',\n  "entries": ['),
  entries,
  spell: (entry, index) => `${index === 0 ? '' : ','}\n    ${JSON.stringify(entry)}`,
  closing: '\n  ]\n}\n',
});
