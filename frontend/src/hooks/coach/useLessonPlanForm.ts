import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';

import {
  attachLessonPlan,
  findLessonPlan,
  listAttachedClassIds,
  saveLessonPlan,
} from '@/db/coach/lessonPlanQueries';
import { listUpcomingPlanClasses } from '@/db/coach/upcomingLessons';
import type { Reader } from '@/db/database';
import { coachDraftStore, NEW_PLAN_DRAFT_PREFIX } from '@/store/draftStore';
import { lessonPlanFormSchema, type LessonPlanFormValues } from '@/utils/coach/formSchemas';
import { type LessonPlan, parseClassId } from '@/utils/coach/records';
import type { ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';
import { daySchema } from '@/utils/fieldSchemas';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export interface LessonPlanFormSource extends FormSource<LessonPlanFormValues> {
  /** The next class that takes the plan from a curriculum or as its usual lesson. */
  recurringClass?: ScheduledClass;
}

export type LessonPlanFormControl = Control<LessonPlanFormValues, unknown, LessonPlanFormValues>;

/** A saved plan, or a new one for the comma-separated `classIds`, dated as the first of them. */
export type LessonPlanFormTarget = { id: string } | { classIds: string };

function buildNewPlanSource(classIdsText: string): LessonPlanFormSource {
  const classIds = classIdsText
    .split(',')
    .filter((classId) => daySchema.safeParse(parseClassId(classId).date).success);
  const plannedFor = classIds[0] ? parseClassId(classIds[0]).date : null;
  return {
    id: randomUUID(),
    isNew: true,
    draftKey: NEW_PLAN_DRAFT_PREFIX + classIdsText,
    initialValues: { title: '', focus: '', body: '', blocks: [], plannedFor, classIds },
  };
}

async function loadSavedPlanSource(
  reader: Reader,
  id: string,
  today: Day,
): Promise<LessonPlanFormSource | null> {
  const plan = await findLessonPlan(reader, id);
  if (!plan) return null;
  const classes = await listUpcomingPlanClasses(reader, id, today);
  const initialValues = {
    ...plan,
    plannedFor: classes.length > 0 ? null : plan.plannedFor,
    classIds: await listAttachedClassIds(reader, id, today),
  };
  const recurringClass = classes.find(({ defaultPlan }) => defaultPlan?.id === id);
  return { id, isNew: false, draftKey: id, initialValues, recurringClass };
}

export function useLessonPlanFormSource(
  target: LessonPlanFormTarget,
): UseQueryResult<LessonPlanFormSource | null> {
  const today = useToday();
  return useFormSource(async (reader) =>
    'id' in target
      ? loadSavedPlanSource(reader, target.id, today)
      : buildNewPlanSource(target.classIds),
  );
}

export function useLessonPlanForm(
  source: LessonPlanFormSource,
  onSaved: (values: LessonPlanFormValues) => void,
): DraftForm<LessonPlanFormValues> {
  const previousClassIds = source.isNew ? [] : source.initialValues.classIds;
  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(lessonPlanFormSchema),
    async saveValues(transaction, { classIds, ...fields }) {
      await attachLessonPlan(transaction, source.id, classIds, previousClassIds);
      const before: LessonPlan = { ...source.initialValues, id: source.id };
      // A plan that a class uses takes its dates from the schedule.
      const after = {
        ...before,
        ...fields,
        plannedFor: classIds.length > 0 ? null : fields.plannedFor,
      };
      const currentPlan = (await findLessonPlan(transaction, source.id)) ?? before;
      await saveLessonPlan(transaction, applyChanges(currentPlan, { before, after }));
    },
    onSaved,
  });
}
