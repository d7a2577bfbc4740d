import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { dropFinishedPasses, findCurriculum, saveCurriculum } from '@/db/coach/curriculumQueries';
import { listSlots } from '@/db/coach/liveRecords';
import { updateSlots } from '@/db/coach/slotQueries';
import { coachDraftStore } from '@/store/draftStore';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { sortByWeekTime } from '@/utils/coach/classTimes';
import { listBackdatedSeriesIds } from '@/utils/coach/curriculum';
import {
  countLessons,
  curriculumFormSchema,
  type CurriculumFormValues,
  parseLessonTitles,
} from '@/utils/coach/formSchemas';
import type { ClassSlot, Curriculum } from '@/utils/coach/records';
import { getSeriesId, listCurrentSlots } from '@/utils/coach/slotVersions';
import { type Day, getWeekStart } from '@/utils/dates';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export interface CurriculumFormSource extends FormSource<CurriculumFormValues> {
  slots: ClassSlot[];
  /** The weekly classes that can follow the curriculum. */
  selectableSlots: ClassSlot[];
}

export type CurriculumFormControl = Control<CurriculumFormValues, unknown, CurriculumFormValues>;

function buildNewCurriculum(startDate: Day): Curriculum {
  return { id: randomUUID(), name: '', lessonPlanIds: [], slotIds: [], startDate, repeats: true };
}

/** Without `id`, returns a new curriculum that starts this week. */
export function useCurriculumFormSource(id?: string): UseQueryResult<CurriculumFormSource | null> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useFormSource(async (reader) => {
    const curriculum = id
      ? await findCurriculum(reader, id)
      : buildNewCurriculum(getWeekStart(today, weekStartsOn));
    if (!curriculum) return null;
    const slots = await listSlots(reader);
    const selectableSlots = listCurrentSlots(slots, today).filter(
      (slot) => slot.requiresLesson || curriculum.slotIds.includes(getSeriesId(slot)),
    );
    return {
      id: curriculum.id,
      isNew: !id,
      draftKey: id ?? 'newCurriculum',
      initialValues: { ...curriculum, newTitles: '' },
      slots,
      selectableSlots: sortByWeekTime(selectableSlots, weekStartsOn),
    };
  });
}

export function useCurriculumForm(source: CurriculumFormSource): DraftForm<CurriculumFormValues> {
  const today = useToday();
  // Fixed ids make a repeated save write the same plans.
  const [planIdPrefix] = useState(() => randomUUID());
  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(curriculumFormSchema),
    async saveValues(transaction, { newTitles, ...fields }) {
      const before: Curriculum = { ...source.initialValues, id: source.id };
      const backdatedIds = listBackdatedSeriesIds(fields, before.startDate, source.slots, today);
      await updateSlots(transaction, backdatedIds, { startDate: fields.startDate });
      const lessonCount = countLessons({ ...fields, newTitles });
      if (lessonCount !== before.lessonPlanIds.length || fields.repeats !== before.repeats) {
        await dropFinishedPasses(transaction, source.id, today);
      }
      const currentCurriculum = (await findCurriculum(transaction, source.id)) ?? before;
      await saveCurriculum(
        transaction,
        applyChanges(currentCurriculum, { before, after: { ...before, ...fields } }),
        parseLessonTitles(newTitles).map((title, index) => ({
          id: `${planIdPrefix}-${index}`,
          title,
        })),
      );
    },
  });
}
