import type { Section } from '@/types/api';

import { buildDefenceSearchText } from './searchQueries';
import type { SubmissionTotal } from '../stats/rankings';

const MAX_CONCEDED_SUGGESTION_COUNT = 4;

const DEFAULT_SEARCH_TEXTS: Record<Section, string[]> = {
  bjj: [
    'Half guard',
    'Side control',
    'Armbar',
    'Triangle',
    'Closed guard',
    'Mount',
    'Kimura',
    'Guillotine',
    'Single leg',
    'Heel hook',
  ],
  mobility: ['Hip', 'Lower back', 'Neck', 'Shoulder', 'Knee', 'Warm-up', 'Grip', 'Recovery'],
};

export interface SearchSuggestion {
  text: string;
  /** `text` finds defences of a submission that the user conceded. */
  isConceded: boolean;
}

/** Returns the default searches of `section`, after defences of the most conceded submissions. */
export function listSearchSuggestions(
  section: Section,
  submissionTotals: SubmissionTotal[],
): SearchSuggestion[] {
  const defaults = DEFAULT_SEARCH_TEXTS[section].map((text) => ({ text, isConceded: false }));
  if (section !== 'bjj') return defaults;

  const conceded = submissionTotals
    .filter(({ concededCount }) => concededCount > 0)
    .sort((a, b) => b.concededCount - a.concededCount)
    .slice(0, MAX_CONCEDED_SUGGESTION_COUNT)
    .map(({ name }) => ({ text: buildDefenceSearchText(name), isConceded: true }));
  return [...conceded, ...defaults];
}
