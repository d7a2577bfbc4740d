import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useRecentChallenges } from '@/hooks/challenges/useChallenges';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/store/toastStore';
import type { Challenge } from '@/utils/challenges/challenge';
import { listNewCompletions } from '@/utils/challenges/challengeList';
import type { ChallengeProgress } from '@/utils/challenges/progress';

function announceCompletions(challenges: Challenge[]): void {
  const [challenge] = challenges;
  if (challenges.length > 1) {
    showToast(`${challenges.length} challenges complete. Oss!`, {
      label: 'View',
      onPress: () => router.navigate('/challenges'),
    });
  } else if (challenge) {
    const { id, technique } = challenge;
    showToast(`${technique} challenge complete. Oss!`, {
      label: 'View',
      onPress: () => router.navigate({ pathname: '/challenges/[id]', params: { id } }),
    });
  }
}

/** Shows a toast when a saved session or a sync completes a challenge. Mount it once. */
export function ChallengeCompletionNotifier(): null {
  const today = useToday();
  const challenges = useRecentChallenges(today).data;
  const previousChallengesRef = useRef<ChallengeProgress[]>([]);
  const pathname = usePathname();

  useEffect(() => {
    if (!challenges) return;
    const completedChallenges = listNewCompletions(
      previousChallengesRef.current,
      challenges,
      today,
    );
    previousChallengesRef.current = challenges;
    // On a challenge's own route, `Celebration` replaces the toast.
    announceCompletions(completedChallenges.filter(({ id }) => pathname !== `/challenges/${id}`));
  }, [challenges, pathname, today]);

  return null;
}
