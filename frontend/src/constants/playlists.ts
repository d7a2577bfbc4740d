export const GAMEPLAN_CATEGORIES = ['position', 'submission', 'concept'] as const;
export type GameplanCategory = (typeof GAMEPLAN_CATEGORIES)[number];

export const GAMEPLAN_CATEGORY_LABELS: Record<GameplanCategory, string> = {
  position: 'Position',
  submission: 'Submission',
  concept: 'Concept',
};
