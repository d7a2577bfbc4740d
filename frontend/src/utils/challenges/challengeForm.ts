import * as z from 'zod/mini';

import { MAX_CHALLENGE_DAYS, MAX_TARGET_COUNT } from '@/constants/challenges';
import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import type { ChallengeGoal } from './challenge';
import { createIntegerTextSchema, createRequiredTextSchema } from '../fieldSchemas';
import { formatNumber } from '../numberFormat';
import { canBeSubmission } from '../techniques/names';

export const challengeFormSchema = z.object({
  technique: createRequiredTextSchema(MAX_SINGLE_LINE_LENGTH, 'Choose a submission').check(
    z.refine(canBeSubmission, 'Challenges count submissions. Choose a choke or a lock.'),
  ),
  targetCount: createIntegerTextSchema(
    1,
    MAX_TARGET_COUNT,
    `The target must be 1–${formatNumber(MAX_TARGET_COUNT)} submissions`,
  ),
  days: createIntegerTextSchema(
    1,
    MAX_CHALLENGE_DAYS,
    `A challenge must last 1–${MAX_CHALLENGE_DAYS} days`,
  ),
});

export type ChallengeFormValues = z.input<typeof challengeFormSchema>;

export const DEFAULT_CHALLENGE_FORM_VALUES: ChallengeFormValues = {
  technique: '',
  targetCount: '10',
  days: '30',
};

export function convertGoalToFormValues(goal: ChallengeGoal): ChallengeFormValues {
  const { technique, targetCount, days } = goal;
  return { technique, targetCount: String(targetCount), days: String(days) };
}
