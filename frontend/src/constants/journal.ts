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

export const SESSION_TYPES = ['class', 'open_mat', 'roll', 'private', 'other'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  class: 'Class',
  open_mat: 'Open mat',
  roll: 'Roll',
  private: 'Private',
  other: 'Other',
};
