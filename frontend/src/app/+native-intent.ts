import { loadLastTabPath } from '@/services/lastTab';

// The router substitutes the root URL when the app starts without a link.
const ROOT_URL_PATTERN = /^(underhook:)?\/*$/;
// expo-sharing opens this URL. `SharedLinkReceiver` reads the shared text.
const SHARE_URL = 'underhook://expo-sharing';

/** Maps the URL that opened the app to a route. `initial` is true at launch. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  if (path === SHARE_URL) return '/playlists';
  if (initial && ROOT_URL_PATTERN.test(path)) return loadLastTabPath();
  return path;
}
