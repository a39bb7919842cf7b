import type { Files } from '../ports/Files';

/** Left free, so that the diary can still be saved. */
const SPARE_BYTES = 20e6;

export class NoSpaceError extends Error {
  constructor(
    readonly neededBytes: number,
    readonly freeBytes: number,
  ) {
    super('Not enough space');
  }
}

export async function requireSpace(files: Files, bytes: number): Promise<void> {
  const free = await files.freeBytes();
  if (free !== null && free < bytes + SPARE_BYTES)
    throw new NoSpaceError(bytes + SPARE_BYTES, free);
}
