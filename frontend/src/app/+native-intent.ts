import { loadLastTabPath } from '@/services/lastTab';

// The router substitutes the root URL when the app starts without a link.
const ROOT_URL_PATTERN = /^(underhook:)?\/*$/;

/** Maps the URL that opened the app to a route. `initial` is true at launch. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | Promise<string> {
  if (initial && ROOT_URL_PATTERN.test(path)) return loadLastTabPath();
  return path;
}
