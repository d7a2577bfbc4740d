import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

// react-native-modal replaces a duration of 0 with its default.
const INSTANT_DURATION_MS = 1;

/** Returns the duration of a transition in milliseconds, following the reduced motion setting. */
export function useAnimationDuration(): number {
  return useReducedMotion() ? INSTANT_DURATION_MS : ANIMATION_DURATION_MS;
}
