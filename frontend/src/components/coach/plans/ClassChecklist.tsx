import type { ReactElement } from 'react';

import { useScheduledClasses } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatClassStart } from '@/utils/coach/classTimes';
import { parseClassId } from '@/utils/coach/records';
import { listSiblingClasses, type ScheduledClass } from '@/utils/coach/schedule';
import { type Day, getWeekStart, listWeekDays } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

interface ClassChecklistProps {
  planId: string;
  day: Day | null;
  /** The classes to list besides those of `day`. */
  listedIds: string[];
  classIds: string[];
  onChange(classIds: string[]): void;
}

function describeClass(scheduledClass: ScheduledClass, planId: string): string {
  const { status, trainerName, lessonPlanId, lessonTitle } = scheduledClass;
  const hasOtherLesson = lessonPlanId !== null && lessonPlanId !== planId;
  return joinDetails([
    formatClassStart(scheduledClass),
    status === 'cancelled' ? 'Cancelled' : trainerName,
    hasOtherLesson && `Now: ${lessonTitle}`,
  ]);
}

function ClassRows({
  planId,
  day,
  listedIds,
  classIds,
  onChange,
  classes,
  weekDays,
}: ClassChecklistProps & { classes: ScheduledClass[]; weekDays: Day[] }): ReactElement {
  const today = useToday();
  const isChecked = ({ id }: ScheduledClass): boolean => classIds.includes(id);
  // A class that takes the plan from its curriculum or its slot cannot be unchecked here.
  const canTakePlan = ({ status, lessonPlanId, defaultPlan }: ScheduledClass): boolean =>
    status === 'scheduled' && (lessonPlanId !== planId || defaultPlan?.id !== planId);
  const offeredClasses = classes.filter(
    (candidate) =>
      listedIds.includes(candidate.id) || (candidate.date === day && canTakePlan(candidate)),
  );
  const weekClasses = classes.filter(({ date }) => weekDays.includes(date));
  const siblingIds = new Set(
    weekClasses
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

/** Offers the classes of `day`, and the matching classes on the other days of its week. */
export function ClassChecklist(props: ClassChecklistProps): ReactElement {
  const weekStartsOn = useWeekStartsOn();
  const weekDays = props.day ? listWeekDays(getWeekStart(props.day, weekStartsOn)) : [];
  const listedDates = props.listedIds.map((classId) => parseClassId(classId).date);
  const query = useScheduledClasses([...new Set([...weekDays, ...listedDates])].sort());
  return (
    <QueryView
      query={query}
      errorTitle="Couldn’t load that day’s classes"
      skeleton={{ rowCount: 1 }}
    >
      {(classes) => <ClassRows {...props} classes={classes} weekDays={weekDays} />}
    </QueryView>
  );
}
