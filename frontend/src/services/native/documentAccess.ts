import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentAccess } from '../types/documentAccess';

export const documentAccess: DocumentAccess = {
  async pickDocument() {
    // No type filter: file providers report CSV under many MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    // `asset.uri` names a copy in the cache directory, never the user's own file.
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      deleteCopy: () => file.delete(),
    };
  },

  async shareCsvFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
