import type { ReactElement } from 'react';

import { useWeekSchedule } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import { listSiblingClasses, type ScheduledClass } from '@/utils/coach/schedule';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

interface ClassChecklistProps {
  planId: string;
  day: Day;
  classIds: string[];
  onChange(classIds: string[]): void;
}

function describeClass(scheduledClass: ScheduledClass, planId: string): string {
  const { date, startTime, trainerName, lessonPlanId, lessonTitle } = scheduledClass;
  const hasOtherLesson = lessonPlanId !== null && lessonPlanId !== planId;
  const startText = `${formatDay(date, 'weekdayShort')} ${formatClockTime(startTime)}`;
  return [startText, trainerName, hasOtherLesson && `Now: ${lessonTitle}`]
    .filter(Boolean)
    .join(' · ');
}

function ClassRows({
  planId,
  day,
  classIds,
  onChange,
  weekClasses,
}: ClassChecklistProps & { weekClasses: ScheduledClass[] }): ReactElement {
  const today = useToday();
  const isChecked = ({ id }: ScheduledClass): boolean => classIds.includes(id);
  // The slot form sets a weekly lesson, so unchecking it here would have no effect.
  const hasPlanEveryWeek = ({ lessonPlanId, defaultLessonPlanId }: ScheduledClass): boolean =>
    lessonPlanId === planId && defaultLessonPlanId === planId;
  const offeredClasses = weekClasses.filter(
    (candidate) =>
      candidate.status === 'scheduled' &&
      !hasPlanEveryWeek(candidate) &&
      (candidate.date === day || isChecked(candidate)),
  );
  const siblingIds = new Set(
    offeredClasses
      .filter(isChecked)
      .flatMap((checkedClass) => listSiblingClasses(checkedClass, weekClasses, today))
      .filter((sibling) => !isChecked(sibling))
      .map(({ id }) => id),
  );

  function toggleClass(classId: string): void {
    onChange(
      classIds.includes(classId) ? classIds.filter((id) => id !== classId) : [...classIds, classId],
    );
  }

  return (
    <Card className="gap-2 px-4 py-3">
      {offeredClasses.length === 0 && (
        <Text color="secondary">No classes to plan on this day.</Text>
      )}
      {offeredClasses.map((offeredClass) => (
        <CheckRow
          key={offeredClass.id}
          role="checkbox"
          title={offeredClass.classTitle}
          subtitle={describeClass(offeredClass, planId)}
          isChecked={isChecked(offeredClass)}
          onPress={() => toggleClass(offeredClass.id)}
        />
      ))}
      {siblingIds.size > 0 && (
        <TextButton
          label={`Add ${formatCount(siblingIds.size, 'matching class', 'matching classes')} that week`}
          onPress={() => onChange([...classIds, ...siblingIds])}
        />
      )}
    </Card>
  );
}

/** Offers the classes of `day`, and lists the checked classes on the other days of its week. */
export function ClassChecklist(props: ClassChecklistProps): ReactElement {
  const query = useWeekSchedule(props.day);
  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load that day’s classes"
      skeleton={{ rowCount: 1 }}
    >
      {({ classes }) => <ClassRows {...props} weekClasses={classes} />}
    </QueryView>
  );
}
