import type { DocumentAccess } from '@/services/types/documentAccess';
import { showToast } from '@/store/toastStore';

import { pickBrowserFile } from './pickBrowserFile';

/** Replaces the share sheet with a download for files and with the clipboard for text. */
export const browserDocumentAccess: DocumentAccess = {
  async pickDocument() {
    const file = await pickBrowserFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      // A browser makes no temporary copy of the file.
      deleteCopy: () => undefined,
    };
  },

  async shareCsvFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied to the clipboard');
  },
};
