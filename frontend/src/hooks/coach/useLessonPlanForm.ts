import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { Control } from 'react-hook-form';

import { findLessonPlan, saveLessonPlan } from '@/db/coach/lessonPlanQueries';
import { listScheduledClasses } from '@/db/coach/scheduleQueries';
import type { Reader } from '@/db/database';
import { coachDraftStore, NEW_PLAN_DRAFT_PREFIX } from '@/store/draftStore';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { lessonPlanFormSchema, type LessonPlanFormValues } from '@/utils/coach/formSchemas';
import { type LessonPlan, parseClassId } from '@/utils/coach/records';
import { getWeekStart, listWeekDays, type WeekdayIndex } from '@/utils/dates';
import { daySchema } from '@/utils/fieldSchemas';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';

export type LessonPlanFormSource = FormSource<LessonPlanFormValues>;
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
    initialValues: { title: '', focus: '', body: '', plannedFor, classIds },
  };
}

async function loadSavedPlanSource(
  reader: Reader,
  id: string,
  weekStartsOn: WeekdayIndex,
): Promise<LessonPlanFormSource | null> {
  const plan = await findLessonPlan(reader, id);
  if (!plan) return null;
  const dates = plan.plannedFor ? listWeekDays(getWeekStart(plan.plannedFor, weekStartsOn)) : [];
  const classIds = (await listScheduledClasses(reader, dates))
    .filter(({ status, lessonPlanId }) => status === 'scheduled' && lessonPlanId === id)
    .map((scheduledClass) => scheduledClass.id);
  return { id, isNew: false, draftKey: id, initialValues: { ...plan, classIds } };
}

export function useLessonPlanFormSource(
  target: LessonPlanFormTarget,
): UseQueryResult<LessonPlanFormSource | null> {
  const weekStartsOn = useWeekStartsOn();
  return useFormSource(async (reader) =>
    'id' in target
      ? loadSavedPlanSource(reader, target.id, weekStartsOn)
      : buildNewPlanSource(target.classIds),
  );
}

export function useLessonPlanForm(source: LessonPlanFormSource): DraftForm<LessonPlanFormValues> {
  const previousClassIds = source.isNew ? [] : source.initialValues.classIds;
  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(lessonPlanFormSchema),
    async saveValues(transaction, { classIds, ...fields }) {
      const before: LessonPlan = { ...source.initialValues, id: source.id, blocks: [] };
      const after = { ...before, ...fields };
      const currentPlan = (await findLessonPlan(transaction, source.id)) ?? before;
      const plan = applyChanges(currentPlan, { before, after });
      await saveLessonPlan(transaction, plan, classIds, previousClassIds);
    },
  });
}
