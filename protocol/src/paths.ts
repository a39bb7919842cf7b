export const userPrefix = (userId: string): string => `users/${userId}/`;

export const videoPath = (userId: string, clipId: string): string =>
  `${userPrefix(userId)}clips/${clipId}.mp4`;

export const thumbnailPath = (userId: string, clipId: string): string =>
  `${userPrefix(userId)}clips/${clipId}.jpg`;

/** The whole diary. */
export const metaPath = (userId: string): string => `${userPrefix(userId)}meta.json`;

/** The records that `meta.json` lacks, so that one edit sends kilobytes. */
export const recentMetaPath = (userId: string): string => `${userPrefix(userId)}meta.recent.json`;

const storedName = /^(meta(\.recent)?\.json|clips\/[\w-]{1,64}\.(mp4|jpg))$/;

/** An exact match with one of the four paths above, so nothing needs decoding or normalising. */
export function isOwnPath(userId: string, path: string): boolean {
  const prefix = userPrefix(userId);
  return path.startsWith(prefix) && storedName.test(path.slice(prefix.length));
}
