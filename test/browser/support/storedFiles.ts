import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { TestServer } from '../../support/server';

/** All that is on the server's disk, unfinished uploads too. A name is its path, then a version. */
export async function storedFiles({ dataDir }: TestServer) {
  const found = await readdir(dataDir, { recursive: true, withFileTypes: true });
  return found
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((file) => ({ name: relative(dataDir, file), read: () => readFile(file) }));
}
