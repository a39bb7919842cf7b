import type { ZodType } from 'zod';

/** Null for text that was garbled where it lay. */
export function parseStored<T>(text: string, schema: ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
