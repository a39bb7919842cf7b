import type { LocalFile } from '../../app/src/core/ports/Files';

export function fileSource(file: File): LocalFile {
  return {
    size: file.size,
    modifiedAt: file.lastModified,
    version: `${file.size}-${file.lastModified}`,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}
