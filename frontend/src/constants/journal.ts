import type { ColorName } from './theme';

export const CATEGORIES = ['gi', 'nogi', 'wrestling', 'mma', 'judo', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  gi: 'Gi',
  nogi: 'No-Gi',
  wrestling: 'Wrestling',
  mma: 'MMA',
  judo: 'Judo',
  other: 'Other',
};

export const CATEGORY_COLORS: Record<Category, ColorName> = {
  gi: 'blue',
  nogi: 'brand',
  wrestling: 'orange',
  mma: 'pink',
  judo: 'purple',
  other: 'gray',
};

export const SESSION_TYPES = [
  'class',
  'open_mat',
  'roll',
  'private',
  'competition',
  'other',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  class: 'Class',
  open_mat: 'Open mat',
  roll: 'Roll',
  private: 'Private',
  competition: 'Competition',
  other: 'Other',
};

export const MEDALS = ['gold', 'silver', 'bronze'] as const;
export type Medal = (typeof MEDALS)[number];

export const MEDAL_LABELS: Record<Medal, string> = {
  gold: 'Gold',
  silver: 'Silver',
  bronze: 'Bronze',
};

export const MEDAL_COLORS: Record<Medal, ColorName> = {
  gold: 'warning',
  silver: 'foreground',
  bronze: 'orange',
};

export const MATCH_RESULTS = ['win', 'loss', 'draw'] as const;
export type MatchResult = (typeof MATCH_RESULTS)[number];

export const MATCH_RESULT_LABELS: Record<MatchResult, string> = {
  win: 'Win',
  loss: 'Loss',
  draw: 'Draw',
};

export const MATCH_RESULT_COLORS: Record<MatchResult, ColorName> = {
  win: 'brand',
  loss: 'destructive',
  draw: 'gray',
};
