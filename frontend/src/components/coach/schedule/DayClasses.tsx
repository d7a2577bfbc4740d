import { memo, type ReactElement } from 'react';

import { useSetCancelled, useSetSubstitute } from '@/hooks/coach/useSchedule';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import {
  findOverlappingClass,
  type ScheduledClass,
  type WeekSchedule,
} from '@/utils/coach/schedule';
import { formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { ClassCard } from './ClassCard';
import { ClassLessonSheet } from './ClassLessonSheet';
import { type ClassHandlers, getMainAction, listMenuActions } from './classActions';
import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { openNewSlot } from '../common/navigation';
import { TrainerPickerSheet } from '../trainers/TrainerPickerSheet';

interface DayClassesProps {
  week: WeekSchedule;
  day: Day;
  today: Day;
}

function formatSheetTitle({ classTitle, date }: ScheduledClass): string {
  return `${classTitle} · ${formatDay(date, 'weekdayDayMonth')}`;
}

/** The cards of one day's classes, and the sheets that their actions open. */
export const DayClasses = memo(function DayClasses({
  week,
  day,
  today,
}: DayClassesProps): ReactElement {
  const menu = useSheetTarget<ScheduledClass>();
  const lessonSheet = useSheetTarget<ScheduledClass>();
  const { target: substitutedClass, ...substituteSheet } = useSheetTarget<ScheduledClass>();
  const setCancelled = useSetCancelled();
  const setSubstitute = useSetSubstitute();
  const dayClasses = week.classes.filter(({ date }) => date === day);
  const upcomingClasses = [...week.classes, ...week.adjacentClasses].filter(
    ({ status, date }) => status === 'scheduled' && date >= today,
  );
  const handlers: ClassHandlers = {
    chooseLesson: lessonSheet.openSheet,
    chooseSubstitute: substituteSheet.openSheet,
    setCancelled: (classId, cancelled) => setCancelled({ classId, cancelled }),
  };

  return (
    <>
      <SectionHeader title={formatDay(day, 'weekdayDayMonthLong')} />
      {dayClasses.map((scheduledClass) => (
        <ClassCard
          key={scheduledClass.slotId ?? scheduledClass.id}
          scheduledClass={scheduledClass}
          overlappingClass={findOverlappingClass(scheduledClass.id, upcomingClasses)}
          mainAction={getMainAction(scheduledClass, today, handlers)}
          onOpenMenu={() => menu.openSheet(scheduledClass)}
        />
      ))}
      {dayClasses.length === 0 && (
        <Card>
          <Text color="secondary">No classes on this day.</Text>
          <Button
            label="Add a class"
            variant="secondary"
            icon="add"
            isCompact
            onPress={() => openNewSlot(day)}
          />
        </Card>
      )}
      {menu.target && (
        <ActionSheet
          title={formatSheetTitle(menu.target)}
          actions={listMenuActions(menu.target, handlers)}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
      {lessonSheet.target && (
        <ClassLessonSheet
          title={formatSheetTitle(lessonSheet.target)}
          scheduledClass={lessonSheet.target}
          weekClasses={week.classes}
          isVisible={lessonSheet.isVisible}
          onClose={lessonSheet.closeSheet}
        />
      )}
      {substitutedClass && (
        <TrainerPickerSheet
          title={`Substitute for ${formatSheetTitle(substitutedClass)}`}
          emptyLabel="No substitute"
          selectedId={substitutedClass.hasSubstitute ? substitutedClass.trainerId : null}
          onSelect={(trainer) =>
            setSubstitute({ scheduledClass: substitutedClass, trainerId: trainer?.id ?? null })
          }
          isVisible={substituteSheet.isVisible}
          onClose={substituteSheet.closeSheet}
        />
      )}
    </>
  );
});
