import { sumBy } from 'es-toolkit/math/sumBy';

import type { MatchResult, Medal } from '@/constants/journal';
import type { TechniqueKind } from '@/constants/techniques';

import type { OutcomeCounts } from './trends';

export interface SubmissionTotal extends OutcomeCounts {
  name: string;
}

export interface OutcomeTotal extends SubmissionTotal {
  kind: TechniqueKind;
  /** At least one of the counted sessions has rounds. */
  hasRounds: boolean;
}

export interface TechniqueFrequency {
  name: string;
  sessionCount: number;
}

export interface PartnerTotal {
  name: string;
  sessionCount: number;
  roundCount: number;
}

/** The submissions conceded to one partner. */
export interface PartnerSubmissions {
  partnerName: string;
  concededCount: number;
  /** The most frequent first. */
  submissions: { name: string; concededCount: number }[];
}

export interface CompetitionRecord {
  eventCount: number;
  resultCounts: Record<MatchResult, number>;
  medalCounts: Record<Medal, number>;
}

export function filterByKind(totals: OutcomeTotal[], kind: TechniqueKind): OutcomeTotal[] {
  return totals.filter((total) => total.kind === kind);
}

export function sumOutcomes(totals: OutcomeCounts[]): OutcomeCounts {
  return {
    landedCount: sumBy(totals, ({ landedCount }) => landedCount),
    concededCount: sumBy(totals, ({ concededCount }) => concededCount),
  };
}

export function getMaxOutcomeCount(totals: OutcomeCounts[]): number {
  return Math.max(...totals.map((total) => Math.max(total.landedCount, total.concededCount)));
}
