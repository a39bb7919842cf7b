import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Documents } from '../../core/ports/Documents';
import type { Folder } from '../../core/ports/Files';

export function phoneDocuments(scratch: Folder): Documents {
  /** iOS hands over a copy. Android lends another app's file, which may not allow seeking. */
  async function bringIn(uri: string, name: string) {
    if (Platform.OS === 'ios') return scratch.adopt(uri, name);
    const copy = new File(scratch.uri(name));
    copy.parentDirectory.create({ idempotent: true });
    await new File(uri).copy(copy);
  }

  return {
    async pick() {
      // On Android, the picker's own copying freezes the screen for as long as a large archive takes.
      const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
      if (!picked) return null;
      const copyName = `picked-${Date.now()}`;
      const release = () => scratch.remove(copyName);
      try {
        await bringIn(picked.uri, copyName);
        return { ...(await scratch.open(copyName)), name: picked.name, release };
      } catch (error) {
        await release();
        throw error;
      }
    },
    share: (uri, mimeType) => shareAsync(uri, { mimeType }),
  };
}
