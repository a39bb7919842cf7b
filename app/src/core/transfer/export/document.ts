import type { Content } from '../Content';
import type { Pace } from '../Pace';
import type { Described } from './describeDiary';

const ENTRIES_AT_A_TIME = 100;

/** A text file that is written a few entries at a time, and never held whole. */
export interface Document {
  opening: string;
  entries: readonly Described[];
  spell: (entry: Described, index: number) => string;
  closing: string;
}

export const documentContent =
  ({ opening, entries, spell, closing }: Document, pace: Pace): Content =>
  async (append) => {
    const write = (text: string): Promise<void> => append(new TextEncoder().encode(text));
    await write(opening);
    for (let start = 0; start < entries.length; start += ENTRIES_AT_A_TIME) {
      const some = entries.slice(start, start + ENTRIES_AT_A_TIME);
      await write(some.map((entry, index) => spell(entry, start + index)).join(''));
      pace.report((start + some.length) / entries.length);
      await pace.rest();
    }
    await write(closing);
  };
