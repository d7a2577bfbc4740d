import { useServices } from '@/services/servicesContext';
import { showErrorToast } from '@/store/toastStore';
import { logError } from '@/utils/errorLog';

/** Returns a function that opens the system's share sheet. */
export function useShareText(): (text: string) => void {
  const { documentAccess } = useServices();
  return (text) => {
    documentAccess.shareText(text).catch((error: unknown) => {
      logError('shareText', error);
      showErrorToast('Couldn’t share that. Try again.');
    });
  };
}
