import { FileMode, type File } from 'expo-file-system';
import type { LocalFile } from '../../core/ports/Files';

export function localFile(file: File): LocalFile {
  if (!file.exists) throw new Error('There is no such file.');
  const { size } = file;
  const modifiedAt = file.lastModified ?? 0;
  return {
    size,
    modifiedAt,
    version: `${size}-${modifiedAt}`,
    // `File.slice` would load the whole file first.
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
