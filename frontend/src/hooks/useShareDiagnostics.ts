import { Platform } from 'react-native';

import { APP_VERSION } from '@/constants/about';
import { describeLoggedErrors } from '@/utils/errorLog';

import { useShareText } from './useShareText';

function buildDiagnostics(): string {
  const errorLines = describeLoggedErrors();
  return [
    `Underhook ${APP_VERSION}`,
    `${Platform.OS} ${Platform.Version}`,
    `Errors since launch: ${errorLines.length}`,
    ...errorLines,
  ].join('\n');
}

/** Returns a function that opens the share sheet with the versions and the recent errors. */
export function useShareDiagnostics(): () => void {
  const shareText = useShareText();
  return () => shareText(buildDiagnostics());
}
