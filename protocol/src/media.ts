import { z } from 'zod';

export const mediaRoutes = {
  /**
   * GET lists. Under it, at `/<path>`: GET and HEAD read (Range, If-None-Match, If-Match); PUT writes
   * a small file as application/octet-stream (If-Match, or `If-None-Match: *`) and answers with its
   * ETag; DELETE removes the file and any partial upload, and succeeds when there is neither.
   */
  files: '/v1/files',
  /**
   * tus 1.0, with creation, creation-with-upload and termination. `Upload-Metadata` names the `path`.
   * Location is relative. A new upload replaces any unfinished one to the same path.
   */
  uploads: '/v1/uploads',
} as const;

/** What the app sends in one request: the smallest part that S3 takes. */
export const UPLOAD_PART_BYTES = 5 * 1024 * 1024;

export const listQuery = z.object({
  prefix: z.string().max(200),
  /** The `next` of the page before. */
  after: z.string().max(200).optional(),
});

export const listPage = z.object({
  files: z.array(z.object({ path: z.string(), size: z.int() })),
  next: z.string().nullable(),
});
export type ListPage = z.infer<typeof listPage>;
