import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { isCelebrated, markCelebrated } from '@/store/celebrationStore';

export const CELEBRATION_DURATION_MS = 3500;

/** Starts the celebration on mount unless it has already played. Returns whether it is playing. */
export function useCelebration(challengeId: string): boolean {
  const [isPlaying, setIsPlaying] = useState(() => !isCelebrated(challengeId));

  useEffect(() => {
    if (!isPlaying) return;
    markCelebrated(challengeId);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Challenge complete');
    const timeoutId = setTimeout(() => setIsPlaying(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [challengeId, isPlaying]);

  return isPlaying;
}
