import { Linking } from 'react-native';

import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';

/** Opens `url` in the browser, or in the app that handles its host. A failure shows a toast. */
export function openLink(url: string): void {
  Linking.openURL(url).catch((error: unknown) => {
    logError('Linking.openURL', error);
    showErrorToast('Couldn’t open the link on this phone.');
  });
}
