import * as z from 'zod/mini';

import { MAX_CHALLENGE_DAYS, MAX_TARGET_COUNT } from '@/constants/challenges';
import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import type { TechniqueKind } from '@/constants/techniques';

import type { ChallengeGoal } from './challenge';
import { createIntegerTextSchema, createRequiredTextSchema } from '../fieldSchemas';
import { formatNumber } from '../numberFormat';
import { isCountableKind } from '../techniques/names';

const challengeFormSchema = z.object({
  technique: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Choose a technique'),
  targetCount: createIntegerTextSchema(
    1,
    MAX_TARGET_COUNT,
    `The target must be 1–${formatNumber(MAX_TARGET_COUNT)}`,
  ),
  days: createIntegerTextSchema(
    1,
    MAX_CHALLENGE_DAYS,
    `A challenge must last 1–${MAX_CHALLENGE_DAYS} days`,
  ),
});

export type ChallengeFormValues = z.input<typeof challengeFormSchema>;

/** Also requires a countable technique. `getKind` knows the kinds of the user's own techniques. */
export function createChallengeFormSchema(
  getKind: (name: string) => TechniqueKind,
): typeof challengeFormSchema {
  return z.extend(challengeFormSchema, {
    technique: challengeFormSchema.shape.technique.check(
      z.refine(
        (name) => isCountableKind(getKind(name)),
        'Choose a submission, sweep, pass, takedown or escape',
      ),
    ),
  });
}

export const DEFAULT_CHALLENGE_FORM_VALUES: ChallengeFormValues = {
  technique: '',
  targetCount: '10',
  days: '30',
};

export function convertGoalToFormValues(goal: ChallengeGoal): ChallengeFormValues {
  const { technique, targetCount, days } = goal;
  return { technique, targetCount: String(targetCount), days: String(days) };
}
