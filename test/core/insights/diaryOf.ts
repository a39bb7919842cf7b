import { schemas, type Entry, type Tag } from '../../../app/src/core/diary/records';
import { compareText } from '../../../app/src/core/diary/text';
import { graphsOf } from '../../../app/src/core/insights/graphs';
import type { Range } from '../../../app/src/core/insights/ranges';

/** A Thursday. */
export const TODAY = '2027-01-07';

export type Sketch = Partial<Entry>;

const noon = (day: string) => `${day}T12:00:00Z`;
const blank = schemas.entries.parse({ id: 'entry', createdAt: noon(TODAY), day: TODAY, mood: 3 });

/** Newest first. Unless it says, an entry is a check-in at noon today. */
export const diaryOf = (sketches: Sketch[]): Entry[] =>
  sketches
    .map((sketch) => ({ ...blank, createdAt: noon(sketch.day ?? TODAY), ...sketch }))
    .sort((a, b) => compareText(b.day, a.day));

/** Each tag is named after its id. */
export function graphsFor(sketches: Sketch[], range: Range = 'all', today = TODAY) {
  const ids = new Set(sketches.flatMap(({ tagIds = [] }) => tagIds));
  const tagOf = (id: string): Tag => ({ id, name: id, color: 'sage', createdAt: noon(TODAY) });
  return graphsOf(diaryOf(sketches), new Map([...ids].map((id) => [id, tagOf(id)])), range, today)!;
}
