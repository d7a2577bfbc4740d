import { groupBy } from 'es-toolkit/array/groupBy';

import { formatDay, formatDayRange } from '../dateFormat';
import { type Day, getWeekRange } from '../dates';
import { formatTimeRange } from './classTimes';
import type { LessonPlan } from './records';
import type { ScheduledClass, WeekSchedule } from './schedule';

function formatClassLine(scheduledClass: ScheduledClass): string {
  const { classTitle, status, trainerName, hasSubstitute, lessonTitle } = scheduledClass;
  const trainerText = hasSubstitute ? `${trainerName} (substitute)` : trainerName;
  const details = status === 'cancelled' ? ['CANCELLED'] : [trainerText, lessonTitle];
  return [formatTimeRange(scheduledClass), classTitle, ...details].filter(Boolean).join(' · ');
}

export function formatWeekText({ weekStart, classes }: WeekSchedule, today: Day): string {
  const paragraphs = Object.entries(groupBy(classes, ({ date }) => date)).map(
    ([date, dayClasses]) =>
      [formatDay(date, 'weekdayDayMonthLong'), ...dayClasses.map(formatClassLine)].join('\n'),
  );
  return [`Classes, ${formatDayRange(getWeekRange(weekStart), today)}`, ...paragraphs].join('\n\n');
}

export function formatLessonPlanText({
  title,
  focus,
  plannedFor,
  body,
}: Omit<LessonPlan, 'id' | 'blocks'>): string {
  const headerLines = [
    title,
    focus && `Focus: ${focus}`,
    plannedFor && `Planned for ${formatDay(plannedFor, 'weekdayDayMonthLong')}`,
  ];
  return `${headerLines.filter(Boolean).join('\n')}\n\n${body}`.trim();
}
