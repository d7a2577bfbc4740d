import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { WEEKDAYS } from '@/constants/coach';
import { findSlot, resolveSlotLinks, saveSlots } from '@/db/coach/slotQueries';
import { coachDraftStore } from '@/store/draftStore';
import { useWeekStartsOn } from '@/store/preferencesStore';
import {
  slotFormSchema,
  type SlotFormValues,
  type ValidSlotFormValues,
} from '@/utils/coach/formSchemas';
import type { ClassSlot } from '@/utils/coach/records';
import { applyChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export interface SlotFormSource extends FormSource<SlotFormValues> {
  savedSlot?: ClassSlot;
}

export type SlotFormControl = Control<SlotFormValues, unknown, ValidSlotFormValues>;

/** A saved slot, or a new one with `weekday` selected. */
export type SlotFormTarget = { id: string } | { weekday: number };

function buildNewSlotValues(selectedWeekday: number): SlotFormValues {
  return {
    title: '',
    weekdays: WEEKDAYS.filter((weekday) => weekday === selectedWeekday),
    startTime: '18:00',
    durationMin: '60',
    trainerId: null,
    lessonPlanId: null,
  };
}

export function useSlotFormSource(target: SlotFormTarget): UseQueryResult<SlotFormSource | null> {
  return useFormSource<SlotFormSource>(async (reader) => {
    if ('weekday' in target) {
      const initialValues = buildNewSlotValues(target.weekday);
      return { id: randomUUID(), isNew: true, draftKey: 'newSlot', initialValues };
    }
    const storedSlot = await findSlot(reader, target.id);
    if (!storedSlot) return null;
    const slot = await resolveSlotLinks(reader, storedSlot);
    const initialValues = {
      ...slot,
      weekdays: [slot.weekday],
      durationMin: String(slot.durationMin),
    };
    return { id: slot.id, isNew: false, draftKey: slot.id, initialValues, savedSlot: slot };
  });
}

export function useSlotForm(
  source: SlotFormSource,
): DraftForm<SlotFormValues, ValidSlotFormValues> {
  const calendar = { today: useToday(), weekStartsOn: useWeekStartsOn() };
  // A new class saves one slot per weekday. Fixed ids make a repeated save write the same rows.
  const [newSlotKeys] = useState(() => WEEKDAYS.map((weekday) => ({ id: randomUUID(), weekday })));

  return useDraftForm({
    draftStore: coachDraftStore,
    source,
    resolver: zodResolver(slotFormSchema),
    async saveValues(transaction, { weekdays, ...fields }) {
      const before = source.savedSlot;
      if (!before) {
        const newSlots = newSlotKeys
          .filter(({ weekday }) => weekdays.includes(weekday))
          .map((slotKey) => ({
            ...fields,
            ...slotKey,
            startDate: null,
            endDate: null,
            requiresLesson: true,
          }));
        return saveSlots(transaction, newSlots, calendar);
      }
      const after = { ...before, ...fields, weekday: weekdays[0] ?? before.weekday };
      const currentSlot = (await findSlot(transaction, before.id)) ?? before;
      return saveSlots(transaction, [applyChanges(currentSlot, { before, after })], calendar);
    },
  });
}
