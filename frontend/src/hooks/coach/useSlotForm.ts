import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { WEEKDAYS } from '@/constants/coach';
import { listSlots } from '@/db/coach/liveRecords';
import { addSlots, changeWeeklyClass, resolveSlotLinks } from '@/db/coach/slotQueries';
import type { Reader } from '@/db/database';
import { coachDraftStore } from '@/store/draftStore';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { selectScheduleDay } from '@/store/scheduleDayStore';
import { getLatestDay, getWeekday, getWeekdayOffset } from '@/utils/coach/classTimes';
import {
  slotFormSchema,
  type SlotFormValues,
  type ValidSlotFormValues,
} from '@/utils/coach/formSchemas';
import type { ClassSlot } from '@/utils/coach/records';
import { findCurrentSlot, getSeriesId, listSiblingSlots } from '@/utils/coach/slotVersions';
import { addDaysToDay, type Day, getWeekStart } from '@/utils/dates';
import { daySchema } from '@/utils/fieldSchemas';
import { pickChanges } from '@/utils/objects';

import { type DraftForm, useDraftForm } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';
import { useToday } from '../useToday';

export interface SlotFormSource extends FormSource<SlotFormValues> {
  savedSlot?: ClassSlot;
  /** The same class on other weekdays. */
  siblingSlots: ClassSlot[];
}

export type SlotFormControl = Control<SlotFormValues, unknown, ValidSlotFormValues>;

/** The weekly class with the series `id` as it is on `date`, or a new one with `weekday` selected. */
export type SlotFormTarget = { id: string; date?: string } | { weekday: number };

function buildNewSlotSource(selectedWeekday: number, weekStart: Day): SlotFormSource {
  const initialValues = {
    title: '',
    weekdays: WEEKDAYS.filter((weekday) => weekday === selectedWeekday),
    startTime: '18:00',
    durationMin: '60',
    trainerId: null,
    lessonPlanId: null,
    requiresLesson: true,
    fromDate: weekStart,
    includesSiblings: false,
  };
  return { id: randomUUID(), isNew: true, draftKey: 'newSlot', initialValues, siblingSlots: [] };
}

async function loadSavedSlotSource(
  reader: Reader,
  id: string,
  date: Day,
  fromDate: Day,
): Promise<SlotFormSource | null> {
  const slots = await listSlots(reader);
  const storedSlot = findCurrentSlot(slots, id, date);
  if (!storedSlot) return null;
  const savedSlot = await resolveSlotLinks(reader, storedSlot);
  const initialValues = {
    ...savedSlot,
    weekdays: [savedSlot.weekday],
    durationMin: String(savedSlot.durationMin),
    fromDate,
    includesSiblings: false,
  };
  const siblingSlots = listSiblingSlots(savedSlot, slots, date);
  return { id, isNew: false, draftKey: id, initialValues, savedSlot, siblingSlots };
}

export function useSlotFormSource(target: SlotFormTarget): UseQueryResult<SlotFormSource | null> {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  return useFormSource(async (reader) => {
    if ('weekday' in target)
      return buildNewSlotSource(target.weekday, getWeekStart(today, weekStartsOn));
    const date = daySchema.safeParse(target.date).data ?? today;
    // From the start of its week, so that a later class can move to an earlier weekday.
    const fromDate = getLatestDay(today, [getWeekStart(date, weekStartsOn)]);
    return loadSavedSlotSource(reader, target.id, getLatestDay(today, [date]), fromDate);
  });
}

/** Returns the date of the first class from `fromDate` on, or `today` if it has a class. */
function findVisibleDay({ weekdays, fromDate }: ValidSlotFormValues, today: Day): Day {
  if (fromDate <= today && weekdays.includes(getWeekday(today))) return today;
  const offsets = weekdays.map((weekday) => getWeekdayOffset(weekday, getWeekday(fromDate)));
  return addDaysToDay(fromDate, Math.min(...offsets));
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
    async saveValues(transaction, { weekdays, fromDate, includesSiblings, ...fields }) {
      const before = source.savedSlot;
      if (!before) {
        const newSlots = newSlotKeys
          .filter(({ weekday }) => weekdays.includes(weekday))
          .map((slotKey) => ({ ...fields, ...slotKey, startDate: fromDate, endDate: null }));
        return addSlots(transaction, newSlots, calendar.today);
      }
      const siblingChanges = pickChanges<typeof fields>({ before, after: fields });
      for (const sibling of includesSiblings ? source.siblingSlots : []) {
        const change = { seriesId: getSeriesId(sibling), changes: siblingChanges, fromDate };
        await changeWeeklyClass(transaction, change, calendar);
      }
      const [weekday = before.weekday] = weekdays;
      const changes = weekday === before.weekday ? siblingChanges : { ...siblingChanges, weekday };
      return changeWeeklyClass(transaction, { seriesId: source.id, changes, fromDate }, calendar);
    },
    onSaved: (values) => selectScheduleDay(findVisibleDay(values, calendar.today)),
  });
}
