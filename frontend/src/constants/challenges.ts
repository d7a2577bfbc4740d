import type { ColorName } from './theme';

export const MAX_TARGET_COUNT = 1000;
export const MAX_CHALLENGE_DAYS = 365;
/** A completion is announced and celebrated until this many days after the last day. */
export const CELEBRATION_WINDOW_DAYS = 7;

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
