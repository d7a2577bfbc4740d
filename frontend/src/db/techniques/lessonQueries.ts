import { and, desc, eq, sql } from 'drizzle-orm';

import type { Day } from '@/utils/dates';

import { buildTechniqueCondition } from '../coach/searchCondition';
import { isLive } from '../conditions';
import type { Reader } from '../database';
import { lessonPlans, taughtClasses } from '../schema/coach';

export interface TaughtLesson {
  title: string;
  lastDate: Day;
  lastClassId: string;
  /** Null if the plan has been deleted. */
  lessonPlanId: string | null;
}

/** Returns each lesson that taught `techniqueName` once, the most recently taught first. */
export async function listTaughtLessons(
  reader: Reader,
  techniqueName: string,
): Promise<TaughtLesson[]> {
  const coversTechnique = await buildTechniqueCondition(reader, taughtClasses, techniqueName);
  return reader
    .select({
      title: sql<string>`coalesce(${taughtClasses.lessonTitle}, ${taughtClasses.classTitle})`,
      // With one max() in a query, SQLite reads the ungrouped columns from the row that has it.
      lastDate: sql<Day>`max(${taughtClasses.date})`,
      lastClassId: taughtClasses.id,
      lessonPlanId: lessonPlans.id,
    })
    .from(taughtClasses)
    .leftJoin(lessonPlans, and(eq(lessonPlans.id, taughtClasses.lessonPlanId), isLive(lessonPlans)))
    .where(and(isLive(taughtClasses), coversTechnique))
    .groupBy(lessonPlans.id, taughtClasses.lessonTitle)
    .orderBy(({ lastDate }) => desc(lastDate));
}
