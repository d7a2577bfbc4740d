import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { ImageSharing } from '../types/imageSharing';

export const imageSharing: ImageSharing = {
  // The default `tmpfile` result has a random name, and on iOS no `file://` scheme.
  capturePng: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),

  async sharePng(fileName, base64) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
