import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';

import { findRecordableClass, findTaughtClass, saveTaughtClass } from '@/db/coach/historyQueries';
import { coachDraftStore } from '@/store/draftStore';
import { taughtClassFormSchema, type TaughtClassFormValues } from '@/utils/coach/formSchemas';
import type { TaughtClass } from '@/utils/coach/records';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export interface TaughtClassFormSource extends FormSource<TaughtClassFormValues> {
  record: TaughtClass;
}

function convertRecordToFormValues(record: TaughtClass): TaughtClassFormValues {
  const { trainerId, trainerName, lessonPlanId, lessonTitle, lessonFocus, lessonBody } = record;
  return {
    trainer: { trainerId, trainerName },
    lesson: { lessonPlanId, lessonTitle, lessonFocus, lessonBody },
    notes: record.notes,
  };
}

export function useTaughtClassFormSource(id: string): UseQueryResult<TaughtClassFormSource | null> {
  const today = useToday();
  return useFormSource(async (reader) => {
    const record = await findRecordableClass(reader, id, today);
    if (!record) return null;
    const initialValues = convertRecordToFormValues(record);
    return { id, isNew: record.status !== 'taught', draftKey: id, initialValues, record };
  });
}

/** The form holds the recorded text itself, so only choosing another trainer or lesson changes it. */
export function useTaughtClassForm(
  source: TaughtClassFormSource,
  onSaved: (record: TaughtClass) => void,
): DraftForm<TaughtClassFormValues> {
  function buildRecord({ trainer, lesson, notes }: TaughtClassFormValues): TaughtClass {
    return { ...source.record, ...trainer, ...lesson, notes };
  }

  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(taughtClassFormSchema),
    async saveValues(transaction, values) {
      const before = source.record;
      const after = buildRecord(values);
      const currentRecord = (await findTaughtClass(transaction, source.id)) ?? before;
      await saveTaughtClass(transaction, applyChanges(currentRecord, { before, after }));
    },
    onSaved: (values) => onSaved(buildRecord(values)),
  });
}
