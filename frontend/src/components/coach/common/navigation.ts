import { router } from 'expo-router';

import { getWeekday } from '@/utils/coach/classTimes';
import type { Day } from '@/utils/dates';

/** Opens the class form with the weekday of `day` selected. */
export function openNewSlot(day: Day): void {
  router.navigate({ pathname: '/coach/class/new', params: { weekday: getWeekday(day) } });
}

/** Opens the form that changes a weekly class from `date` on, or from today if that is later. */
export function openSlot(id: string, date: Day): void {
  router.navigate({ pathname: '/coach/class/[id]', params: { id, date } });
}

/** `classIds` is a comma-separated list of the classes that take the new plan. */
export function openNewLessonPlan(classIds?: string): void {
  router.navigate({ pathname: '/coach/plan/new', params: classIds ? { classIds } : {} });
}

/** Opens a plan for reading. `classId` is the class that Run class then runs. */
export function openLesson(id: string, classId?: string): void {
  router.navigate({ pathname: '/coach/lesson/[id]', params: classId ? { id, classId } : { id } });
}

export function openLessonPlanForm(id: string): void {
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

export function openClosure(id: string): void {
  router.navigate({ pathname: '/coach/closure/[id]', params: { id } });
}
