import type { Documents } from '../../app/src/core/ports/Documents';
import { BrowserFolder } from './BrowserFolder';
import { fileSource } from './fileSource';

export const browserDocuments: Documents = {
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? { ...fileSource(file), name: file.name, async release() {} } : null;
  },

  async share(uri, mimeType) {
    const file = await (await BrowserFolder.handleAt(uri)).getFile();
    // A copy, as the app may remove its file while the download is still reading.
    const copy = await new Response(file.stream(), {
      headers: { 'Content-Type': mimeType },
    }).blob();
    const href = URL.createObjectURL(copy);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    URL.revokeObjectURL(href);
  },
};
