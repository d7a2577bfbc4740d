import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SCREEN_GUTTER } from '@/constants/theme';

const CARD_BORDER_AND_PADDING = 18;

/** Returns the content width of a `Card`. With `onLayout`, a chart would be one render late. */
export function useChartWidth(): number {
  return useSafeAreaFrame().width - 2 * (SCREEN_GUTTER + CARD_BORDER_AND_PADDING);
}
