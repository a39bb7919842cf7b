import { counted } from '../../diary/text';
import { Refusal } from '../Refusal';

/** Text is held in memory whole, so it has limits. Videos have none but the phone's free space. */
export const importLimits = {
  csvBytes: 40e6,
  jsonBytes: 100e6,
  rows: 200_000,
  rowLength: 1e6,
  moodNames: 100,
  tagNames: 2000,
};

export function requireSize(bytes: number, limit: number): void {
  if (bytes <= limit) return;
  throw new Refusal(
    `This file is too large: the limit is ${limit / 1e6} MB of text. If it is a diary, export or save it a few years at a time.`,
  );
}

export function requireRowCount(count: number): void {
  if (count <= importLimits.rows) return;
  throw new Refusal(
    `This file has more than ${counted(importLimits.rows, 'row')}, the most that one import takes. Split it, and import each part.`,
  );
}
