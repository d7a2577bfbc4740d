import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';

import { findTrainer, saveTrainer } from '@/db/coach/trainerQueries';
import { coachDraftStore } from '@/store/draftStore';
import { trainerFormSchema, type TrainerFormValues } from '@/utils/coach/formSchemas';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';

export type TrainerFormSource = FormSource<TrainerFormValues>;

const NEW_TRAINER_VALUES: TrainerFormValues = { name: '', belt: 'black', notes: '' };

/** Without `id`, returns a new trainer, which takes `newId` if that is a UUID. */
export function useTrainerFormSource(
  id?: string,
  newId?: string,
): UseQueryResult<TrainerFormSource | null> {
  return useFormSource<TrainerFormSource>(async (reader) => {
    if (id === undefined) {
      return {
        id: z.uuid().safeParse(newId).data ?? randomUUID(),
        isNew: true,
        draftKey: 'newTrainer',
        initialValues: NEW_TRAINER_VALUES,
      };
    }
    const trainer = await findTrainer(reader, id);
    return trainer && { id, isNew: false, draftKey: id, initialValues: trainer };
  });
}

export function useTrainerForm(source: TrainerFormSource): DraftForm<TrainerFormValues> {
  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(trainerFormSchema),
    async saveValues(transaction, values) {
      const before = { ...source.initialValues, id: source.id };
      const after = { ...values, id: source.id };
      const currentTrainer = (await findTrainer(transaction, source.id)) ?? before;
      await saveTrainer(transaction, applyChanges(currentTrainer, { before, after }));
    },
  });
}
