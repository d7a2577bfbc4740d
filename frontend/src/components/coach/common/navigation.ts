import { router } from 'expo-router';

import { getWeekday } from '@/utils/coach/classTimes';
import { buildJournalPrefill } from '@/utils/coach/journalPrefill';
import type { TaughtClass } from '@/utils/coach/records';
import type { Day } from '@/utils/dates';

/** Opens the class form with the weekday of `day` selected. */
export function openNewSlot(day: Day): void {
  router.navigate({ pathname: '/coach/class/new', params: { weekday: getWeekday(day) } });
}

export function openSlot(id: string): void {
  router.navigate({ pathname: '/coach/class/[id]', params: { id } });
}

/** `classIds` is a comma-separated list of the classes that take the new plan. */
export function openNewLessonPlan(classIds?: string): void {
  router.navigate({ pathname: '/coach/plan/new', params: classIds ? { classIds } : {} });
}

export function openLessonPlan(id: string): void {
  router.navigate({ pathname: '/coach/plan/[id]', params: { id } });
}

export function openNewTrainer(): void {
  router.navigate('/coach/trainer/new');
}

export function openTrainer(id: string): void {
  router.navigate({ pathname: '/coach/trainer/[id]', params: { id } });
}

export function openTaughtClass(id: string): void {
  router.navigate({ pathname: '/coach/taught/[id]', params: { id } });
}

export function openJournalEntry(taughtClass: TaughtClass): void {
  router.navigate({ pathname: '/entry/new', params: buildJournalPrefill(taughtClass) });
}
