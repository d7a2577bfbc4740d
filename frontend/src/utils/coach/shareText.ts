import { groupBy } from 'es-toolkit/array/groupBy';

import { formatDay, formatDayRange, formatShortDay } from '../dateFormat';
import { type Day, getWeekRange } from '../dates';
import { formatTimeRange } from './classTimes';
import { type CurriculumSummary, findWeekPlan } from './curriculumCycle';
import type { LessonPlan, Trainer } from './records';
import type { ScheduledClass, WeekSchedule } from './schedule';
import { joinDetails } from '../text';

function formatClassLine(scheduledClass: ScheduledClass): string {
  const { classTitle, status, trainerName, hasSubstitute, lessonTitle } = scheduledClass;
  const trainerText = hasSubstitute ? `${trainerName} (substitute)` : trainerName;
  const details = status === 'cancelled' ? ['CANCELLED'] : [trainerText, lessonTitle];
  return joinDetails([formatTimeRange(scheduledClass), classTitle, ...details]);
}

function formatDayParagraphs(classes: ScheduledClass[]): string[] {
  return Object.entries(groupBy(classes, ({ date }) => date)).map(([date, dayClasses]) =>
    [formatDay(date, 'weekdayDayMonthLong'), ...dayClasses.map(formatClassLine)].join('\n'),
  );
}

export function formatLessonText({
  title,
  focus,
  body,
}: Pick<LessonPlan, 'title' | 'focus' | 'body'>): string {
  return `${focus ? `${title}\nFocus: ${focus}` : title}\n\n${body}`.trim();
}

export function formatWeekText({ weekStart, classes }: WeekSchedule, today: Day): string {
  return [
    `Classes, ${formatDayRange(getWeekRange(weekStart), today)}`,
    ...formatDayParagraphs(classes),
  ].join('\n\n');
}

/** Returns the classes of `trainer`, followed by the text of each of their lessons once. */
export function formatTrainerWeekText(
  { weekStart, classes }: WeekSchedule,
  trainer: Trainer,
  today: Day,
): string {
  const trainerClasses = classes.filter(({ trainerId }) => trainerId === trainer.id);
  const lessonTexts = trainerClasses.flatMap(({ status, lessonTitle, lessonFocus, lessonBody }) =>
    status === 'cancelled' || lessonTitle === null
      ? []
      : formatLessonText({
          title: `Lesson: ${lessonTitle}`,
          focus: lessonFocus ?? '',
          body: lessonBody ?? '',
        }),
  );
  return [
    `${trainer.name}’s classes, ${formatDayRange(getWeekRange(weekStart), today)}`,
    ...formatDayParagraphs(trainerClasses),
    ...new Set(lessonTexts),
  ].join('\n\n');
}

export function formatCurriculumText(curriculum: CurriculumSummary, today: Day): string {
  const lessonTexts = curriculum.weeks.map((week, index) => {
    const plan = findWeekPlan(curriculum, week) ?? { title: 'No lesson', focus: '', body: '' };
    const dateText = week.weekStart ? ` (${formatShortDay(week.weekStart, today)})` : '';
    return formatLessonText({ ...plan, title: `Week ${index + 1}${dateText}: ${plan.title}` });
  });
  return [curriculum.name, ...lessonTexts].join('\n\n');
}
