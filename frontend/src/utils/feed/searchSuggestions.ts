import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Section } from '@/types/api';

import type { SubmissionTotal } from '../stats/rankings';
import { getTechniqueKey } from '../techniques/names';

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
  /** The journal says that the user was caught in this technique. */
  isConceded: boolean;
}

/** Returns the section's usual searches. For grappling, the most conceded submissions come first. */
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
    .map(({ name }) => ({ text: name, isConceded: true }));
  return uniqBy([...conceded, ...defaults], ({ text }) => getTechniqueKey(text));
}
