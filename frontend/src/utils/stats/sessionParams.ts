import * as z from 'zod/mini';

import {
  CATEGORIES,
  CATEGORY_LABELS,
  SESSION_TYPE_LABELS,
  SESSION_TYPES,
} from '@/constants/journal';
import { TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';

import { daySchema } from '../fieldSchemas';
import { getConcededLabel } from './trends';

export const KIND_PLURAL_LABELS: Record<TechniqueKind, string> = {
  submission: 'Submissions',
  position: 'Positions',
  sweep: 'Sweeps',
  pass: 'Passes',
  takedown: 'Takedowns',
  escape: 'Escapes',
  control: 'Controls',
  concept: 'Concepts',
};

const sessionParamsSchema = z.partial(
  z.object({
    startDay: daySchema,
    endDay: daySchema,
    category: z.enum(CATEGORIES),
    sessionType: z.enum(SESSION_TYPES),
    partnerName: z.string(),
    techniqueName: z.string(),
    kind: z.enum(TECHNIQUE_KINDS),
    outcome: z.enum(['landed', 'conceded', 'either']),
    hasRounds: z.stringbool(),
  }),
);

export type SessionParams = z.infer<typeof sessionParamsSchema>;

/** Parses the parameters of `/sessions`. Returns null if one of them is invalid. */
export function parseSessionParams(params: unknown): SessionParams | null {
  return sessionParamsSchema.safeParse(params).data ?? null;
}

/** Returns a label for each condition of `params` except the range, the most specific first. */
export function listConditionLabels(params: SessionParams): string[] {
  const { techniqueName, kind, partnerName, category, sessionType, outcome, hasRounds } = params;
  const concededLabel = getConcededLabel(kind);
  const outcomeLabels = {
    landed: 'Landed',
    conceded: concededLabel,
    either: `Landed or ${concededLabel.toLowerCase()}`,
  };
  return [
    techniqueName ?? (kind && KIND_PLURAL_LABELS[kind]),
    partnerName && `With ${partnerName}`,
    sessionType && SESSION_TYPE_LABELS[sessionType],
    category && CATEGORY_LABELS[category],
    outcome && outcomeLabels[outcome],
    hasRounds && 'Rounds logged',
  ].flatMap((label) => label || []);
}
