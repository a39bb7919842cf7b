import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import type { Append, Files, Folder } from '../../core/ports/Files';
import { localFile } from './localFile';

export function phoneFiles(): Files {
  const unfinished = new Directory(Paths.document, 'unfinished');
  let writes = 0;
  // A kill can leave half a download, or a thumbnail, of a clip that is later deleted.
  [unfinished, new Directory(Paths.cache, 'ImageManipulator')].forEach(sweep);

  const folder = (directory: Directory): Folder => ({
    // Both `list` and `info` would hold up the launch with work on each of thousands of files.
    names: async () => (directory.exists ? readDirectoryAsync(directory.uri) : []),
    uri: (name) => new File(directory, name).uri,
    open: async (name) => localFile(new File(directory, name)),
    async write(name, fill) {
      const { uri } = new File(unfinished, String(writes++));
      try {
        await create(new File(uri), fill);
        move(new File(uri), new File(directory, name));
      } finally {
        remove(new File(uri));
      }
    },
    adopt: async (cacheUri, name) => move(new File(cacheUri), new File(directory, name)),
    remove: async (name) => remove(new File(directory, name)),
    usedBytes: async () => directory.info().size ?? 0,
    erase: async () => remove(directory),
  });

  return {
    folder: (id) => folder(new Directory(Paths.document, 'diaries', id)),
    scratch: folder(new Directory(Paths.cache, 'scratch')),
    // Unlike `Paths.availableDiskSpace`, this counts the space that iOS can free on demand.
    freeBytes: () => getFreeDiskStorageAsync().catch(() => null),
  };
}

async function create(file: File, fill: (append: Append) => Promise<void>) {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill(async (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

function move(source: File, target: File) {
  // Overwriting deletes the target first, so repeating a move would lose the only copy.
  if (!source.exists) throw new Error('There is no such file.');
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(target, { overwrite: true });
}

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

function sweep(directory: Directory) {
  try {
    remove(directory);
  } catch {
    // The app must still open, and the next launch tries again.
  }
}
