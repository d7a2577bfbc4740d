import type { ColorName } from './theme';

export const MAX_TARGET_COUNT = 1000;
export const MAX_CHALLENGE_DAYS = 365;

export type ChallengeStatus = 'active' | 'completed' | 'expired' | 'abandoned';

export const CHALLENGE_STATUS_LABELS: Record<ChallengeStatus, string> = {
  active: 'Active',
  completed: 'Completed',
  expired: 'Expired',
  abandoned: 'Abandoned',
};

export const CHALLENGE_STATUS_COLORS: Record<ChallengeStatus, ColorName> = {
  active: 'brand',
  completed: 'orange',
  expired: 'gray',
  abandoned: 'gray',
};
