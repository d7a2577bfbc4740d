import * as Haptics from 'expo-haptics';

import { logError } from '@/utils/errorLog';

const FEEDBACK_BY_EVENT = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  dragStart: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  phaseChange: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(event: keyof typeof FEEDBACK_BY_EVENT): void {
  // Feedback is optional: a device without a vibrator must not fail the action.
  FEEDBACK_BY_EVENT[event]().catch((error: unknown) => logError('playHaptic', error));
}
