import type { Files } from '../ports/Files';

/** Removes exports and picked files that were left behind. A failure waits for the next launch. */
export function sweepScratch(files: Files): void {
  files.scratch.erase().catch(() => {});
}
