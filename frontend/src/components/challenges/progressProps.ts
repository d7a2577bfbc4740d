import type { ChallengeProgress } from '@/utils/challenges/progress';
import type { Day } from '@/utils/dates';

/** The components of one screen share `today`, so that they change status together at midnight. */
export interface ProgressProps {
  progress: ChallengeProgress;
  today: Day;
}
