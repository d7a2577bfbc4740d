import { useWindowDimensions } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';

const CARD_BORDER_AND_PADDING = 18;

/** Returns the content width of a `Card`. With `onLayout`, a chart would be one render late. */
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_GUTTER + CARD_BORDER_AND_PADDING);
}
