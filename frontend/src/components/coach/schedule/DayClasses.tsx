import { memo, type ReactElement } from 'react';

import { useChangeClass } from '@/hooks/coach/useSchedule';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { findOverlappingClass, type ScheduledClass } from '@/utils/coach/schedule';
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
import { openNewSlot } from '../shared/navigation';
import { TrainerPickerSheet } from '../trainers/TrainerPickerSheet';

interface DayClassesProps {
  weekClasses: ScheduledClass[];
  day: Day;
  today: Day;
}

function formatSheetTitle({ classTitle, date }: ScheduledClass): string {
  return `${classTitle} · ${formatDay(date, 'weekdayDayMonth')}`;
}

/** The cards of one day's classes, and the sheets that their actions open. */
export const DayClasses = memo(function DayClasses({
  weekClasses,
  day,
  today,
}: DayClassesProps): ReactElement {
  const menu = useSheetTarget<ScheduledClass>();
  const lessonSheet = useSheetTarget<ScheduledClass>();
  const { target: substitutedClass, ...substituteSheet } = useSheetTarget<ScheduledClass>();
  const changeClass = useChangeClass();
  const dayClasses = weekClasses.filter(({ date }) => date === day);
  const upcomingClasses = weekClasses.filter(
    ({ status, date }) => status === 'scheduled' && date >= today,
  );
  const handlers: ClassHandlers = {
    chooseLesson: lessonSheet.openSheet,
    chooseSubstitute: substituteSheet.openSheet,
    setCancelled: (classId, cancelled) => changeClass({ classId, cancelled }),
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
          weekClasses={weekClasses}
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
            changeClass({ classId: substitutedClass.id, trainerId: trainer?.id ?? null })
          }
          isVisible={substituteSheet.isVisible}
          onClose={substituteSheet.closeSheet}
        />
      )}
    </>
  );
});
