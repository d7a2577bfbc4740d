import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { findClosureById, saveClosure } from '@/db/coach/closureQueries';
import { coachDraftStore } from '@/store/draftStore';
import { selectScheduleDay } from '@/store/scheduleDayStore';
import { closureFormSchema, type ClosureFormValues } from '@/utils/coach/formSchemas';
import { daySchema } from '@/utils/fieldSchemas';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export type ClosureFormSource = FormSource<ClosureFormValues>;

/** A saved closure, or a new one for `date`. */
export type ClosureFormTarget = { id: string } | { date?: string };

export function useClosureFormSource(
  target: ClosureFormTarget,
): UseQueryResult<ClosureFormSource | null> {
  const today = useToday();
  return useFormSource<ClosureFormSource>(async (reader) => {
    if ('id' in target) {
      const closure = await findClosureById(reader, target.id);
      return (
        closure && { id: closure.id, isNew: false, draftKey: closure.id, initialValues: closure }
      );
    }
    const date = daySchema.safeParse(target.date).data ?? today;
    const initialValues = { startDate: date, endDate: date, reason: '' };
    return { id: randomUUID(), isNew: true, draftKey: 'newClosure', initialValues };
  });
}

export function useClosureForm(source: ClosureFormSource): DraftForm<ClosureFormValues> {
  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(closureFormSchema),
    async saveValues(transaction, values) {
      const before = { ...source.initialValues, id: source.id };
      const currentClosure = (await findClosureById(transaction, source.id)) ?? before;
      await saveClosure(
        transaction,
        applyChanges(currentClosure, { before, after: { ...before, ...values } }),
      );
    },
    onSaved: ({ startDate }) => selectScheduleDay(startDate),
  });
}
