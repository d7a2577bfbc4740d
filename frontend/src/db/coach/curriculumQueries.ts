import { eq, inArray, type SQL } from 'drizzle-orm';

import {
  buildCurriculumCycle,
  type CurriculumDetails,
  type CurriculumSummary,
} from '@/utils/coach/curriculumCycle';
import type { Curriculum, LessonPlan } from '@/utils/coach/records';
import { getSeriesId, listCurrentSlots } from '@/utils/coach/slotVersions';
import { addDaysToDay, type Day, listWeekDays } from '@/utils/dates';
import type { Move } from '@/utils/playlists/sortOrder';
import { compareNames } from '@/utils/text';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { curricula, lessonPlans } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listClosures, listCurricula, listLessonPlans, listSlots } from './liveRecords';
import { listScheduledClasses } from './scheduleQueries';
import { scheduleCurricula } from './scheduleRecords';
import { countLookaheadDays } from './upcomingLessons';

export async function findCurriculum(reader: Reader, id: string): Promise<Curriculum | null> {
  const [curriculum] = await listCurricula(reader, eq(curricula.id, id));
  return curriculum ?? null;
}

/** Returns the current pass of each curriculum that matches `condition`, sorted by name. */
export async function listCurriculumSummaries(
  reader: Reader,
  today: Day,
  condition?: SQL,
): Promise<CurriculumSummary[]> {
  const matches = await listCurricula(reader, condition);
  if (matches.length === 0) return [];
  const records = {
    curricula: matches,
    slots: await listSlots(reader),
    closures: await listClosures(reader),
  };
  const endDate = addDaysToDay(today, await countLookaheadDays(reader, records, today));
  const planIds = matches.flatMap(({ lessonPlanIds }) => lessonPlanIds);
  const plans = await listLessonPlans(reader, inArray(lessonPlans.id, planIds));
  const currentSeriesIds = listCurrentSlots(records.slots, today).map(getSeriesId);

  return (await scheduleCurricula(reader, records, endDate))
    .map((curriculum) => ({
      ...buildCurriculumCycle(curriculum, today, endDate),
      weeklyClassCount: curriculum.slotIds.filter((id) => currentSeriesIds.includes(id)).length,
      lessonPlans: plans.filter(({ id }) => curriculum.lessonPlanIds.includes(id)),
    }))
    .sort((first, second) => compareNames(first.name, second.name));
}

export async function findCurriculumDetails(
  reader: Reader,
  id: string,
  today: Day,
): Promise<CurriculumDetails | null> {
  const [summary] = await listCurriculumSummaries(reader, today, eq(curricula.id, id));
  if (!summary) return null;
  const dates = summary.weeks.flatMap(({ weekStart, status }) =>
    weekStart && status !== 'upcoming' ? listWeekDays(weekStart) : [],
  );
  const classes = await listScheduledClasses(reader, dates);
  return {
    ...summary,
    classes: classes.filter(({ slotId }) => slotId !== null && summary.slotIds.includes(slotId)),
    closures: await listClosures(reader),
  };
}

/**
 * Moves `startDate` to the start of the current pass. Without this, a change of the lesson count or
 * of `repeats` would recount the earlier passes and give this week another lesson.
 */
export async function dropFinishedPasses(
  transaction: Transaction,
  id: string,
  today: Day,
): Promise<void> {
  const [summary] = await listCurriculumSummaries(transaction, today, eq(curricula.id, id));
  const startDate = summary?.weeks[0]?.weekStart;
  if (startDate && summary.passIndex > 0)
    await saveCurriculum(transaction, { ...summary, startDate });
}

/** Saves `curriculum`, with a new lesson plan for each of `newLessons` appended to it. */
export async function saveCurriculum(
  transaction: Transaction,
  curriculum: Curriculum,
  newLessons: Pick<LessonPlan, 'id' | 'title'>[] = [],
): Promise<void> {
  const plans = newLessons.map((lesson) => ({
    ...lesson,
    focus: '',
    body: '',
    plannedFor: null,
    blocks: [],
  }));
  const lessonPlanIds = [...new Set([...curriculum.lessonPlanIds, ...plans.map(({ id }) => id)])];
  await saveRecords(transaction, ENTITIES.lesson_plan, plans);
  await saveRecords(transaction, ENTITIES.curriculum, [{ ...curriculum, lessonPlanIds }]);
}

/** Puts the plan `move.id` after `move.previousId`, and adds it if the curriculum lacks it. */
export async function moveCurriculumLesson(
  transaction: Transaction,
  curriculumId: string,
  move: Move,
): Promise<void> {
  const curriculum = await findCurriculum(transaction, curriculumId);
  if (!curriculum) return;
  const lessonPlanIds = curriculum.lessonPlanIds.filter((id) => id !== move.id);
  lessonPlanIds.splice(lessonPlanIds.indexOf(move.previousId ?? '') + 1, 0, move.id);
  await saveCurriculum(transaction, { ...curriculum, lessonPlanIds });
}

export async function removeCurriculumLesson(
  transaction: Transaction,
  curriculumId: string,
  planId: string,
  today: Day,
): Promise<void> {
  await dropFinishedPasses(transaction, curriculumId, today);
  const curriculum = await findCurriculum(transaction, curriculumId);
  if (!curriculum) return;
  const lessonPlanIds = curriculum.lessonPlanIds.filter((id) => id !== planId);
  await saveCurriculum(transaction, { ...curriculum, lessonPlanIds });
}

export function deleteCurriculum(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.curriculum, eq(curricula.id, id));
}
