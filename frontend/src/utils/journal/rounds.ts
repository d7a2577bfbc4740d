import { uniqBy } from 'es-toolkit/array/uniqBy';

import { GENERAL_TECHNIQUE_NAMES } from '@/constants/techniques';

import type { EntryRound } from './journalEntry';
import { getPartnerKey, splitPartnerNames } from './partners';
import { getTechniqueKey } from '../techniques/names';
import { joinDetails } from '../text';

const MAX_RECENT_PARTNER_COUNT = 7;
const SUBMISSION_ROW_COUNT = 3;
const DEFAULT_SUBMISSION_NAMES = ['Armbar', 'Triangle', 'Rear naked choke'];

interface OutcomeSources {
  pickedNames: string[];
  recentSubmissionNames: string[];
  usedNames: string[];
}

export function createEmptyRound(): EntryRound {
  return { partner: null, techniques: [], result: null };
}

/**
 * Returns the names that add a round: the recent ones, then any others in `partner` and `rounds`.
 * Adding a round therefore never moves a name.
 */
export function listRoundPartnerNames(
  recentNames: string[],
  { partner, rounds }: { partner: string; rounds: EntryRound[] },
): string[] {
  const names = [
    ...recentNames.slice(0, MAX_RECENT_PARTNER_COUNT),
    ...splitPartnerNames(partner),
    ...rounds.map((round) => round.partner?.trim() ?? ''),
  ];
  return uniqBy(names.filter(Boolean), getPartnerKey);
}

/** Returns the rows of a round's sheet. `pickedNames` come first, where they need no scrolling. */
export function listOutcomeNames({
  pickedNames,
  recentSubmissionNames,
  usedNames,
}: OutcomeSources): string[] {
  const submissionNames = uniqBy(
    [...recentSubmissionNames, ...DEFAULT_SUBMISSION_NAMES],
    getTechniqueKey,
  ).slice(0, SUBMISSION_ROW_COUNT);
  const names = [...pickedNames, ...submissionNames, ...GENERAL_TECHNIQUE_NAMES, ...usedNames];
  return uniqBy(names, getTechniqueKey);
}

/** "Round 2 · Marcus", or "Match 1" for a match without an opponent. */
export function formatRoundTitle(round: EntryRound, index: number, isMatch: boolean): string {
  return joinDetails([`${isMatch ? 'Match' : 'Round'} ${index + 1}`, round.partner]);
}
