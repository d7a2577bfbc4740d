export const GAMEPLAN_CATEGORIES = ['position', 'submission', 'concept'] as const;
export type GameplanCategory = (typeof GAMEPLAN_CATEGORIES)[number];
