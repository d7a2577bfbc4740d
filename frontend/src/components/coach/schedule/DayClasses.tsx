import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';

import { useLogClass } from '@/hooks/coach/useLogClass';
import {
  useCurrentMinute,
  useNearbyClasses,
  useSetCancelled,
  useSetSubstitute,
} from '@/hooks/coach/useSchedule';
import { useRunClass } from '@/hooks/timer/useStartRun';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { findClosure } from '@/utils/coach/curriculum';
import {
  findCurrentClass,
  findOverlappingClass,
  hasClassEnded,
  hasClassStarted,
  type ScheduledClass,
  type WeekSchedule,
} from '@/utils/coach/schedule';
import { findCurrentSlot } from '@/utils/coach/slotVersions';
import { formatDay, formatDayRange } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ClassCard } from './ClassCard';
import { ClassLessonSheet } from './ClassLessonSheet';
import { type ClassHandlers, findRunAction, getMainAction, listMenuActions } from './classActions';
import { ActionSheet } from '../../ui/ActionSheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { openClosure, openNewSlot } from '../common/navigation';
import { TrainerPickerSheet } from '../trainers/TrainerPickerSheet';

interface DayProps {
  week: WeekSchedule;
  day: Day;
  today: Day;
}

interface DayClassesProps extends DayProps {
  openingClassId: string | undefined;
  onOpeningCardLayout(layout: LayoutRectangle): void;
}

function DayHeader({ week, day, today }: DayProps): ReactElement {
  const title = formatDay(day, 'weekdayDayMonthLong');
  const closure = findClosure(week.closures, day);
  if (!closure) {
    return (
      <SectionHeader title={title}>
        <TextButton
          label="Close the gym"
          onPress={() => router.navigate({ pathname: '/coach/closure/new', params: { date: day } })}
        />
      </SectionHeader>
    );
  }
  const rangeText = formatDayRange({ startDay: closure.startDate, endDay: closure.endDate }, today);
  return (
    <>
      <SectionHeader title={title} />
      <Banner
        icon="lock-closed"
        color="gray"
        message={joinDetails([`Gym closed ${rangeText}`, closure.reason])}
        action={{ label: 'Edit', onPress: () => openClosure(closure.id) }}
      />
    </>
  );
}

function formatSheetTitle({ classTitle, date }: ScheduledClass): string {
  return `${classTitle} · ${formatDay(date, 'weekdayDayMonth')}`;
}

/** The cards of one day's classes, and the sheets that their actions open. */
export const DayClasses = memo(function DayClasses({
  week,
  day,
  today,
  openingClassId,
  onOpeningCardLayout,
}: DayClassesProps): ReactElement {
  const menu = useSheetTarget<ScheduledClass>();
  const lessonSheet = useSheetTarget<ScheduledClass>();
  const { target: substitutedClass, ...substituteSheet } = useSheetTarget<ScheduledClass>();
  const setCancelled = useSetCancelled();
  const setSubstitute = useSetSubstitute();
  const runClass = useRunClass();
  const logClass = useLogClass();
  const currentMinute = useCurrentMinute();
  const currentClass = findCurrentClass(useNearbyClasses().data ?? [], currentMinute);
  const timingLabel =
    currentClass && hasClassStarted(currentClass, currentMinute) ? 'On now' : 'Next';
  const dayClasses = week.classes.filter(({ date }) => date === day);
  const upcomingClasses = [...week.classes, ...week.adjacentClasses].filter(
    ({ status, date }) => status === 'scheduled' && date >= today,
  );
  const handlers: ClassHandlers = {
    chooseLesson: lessonSheet.openSheet,
    chooseSubstitute: substituteSheet.openSheet,
    runClass,
    logClass,
    setCancelled: (classId, cancelled) => setCancelled({ classId, cancelled }),
  };

  return (
    <>
      <DayHeader week={week} day={day} today={today} />
      {dayClasses.map((scheduledClass) => (
        <ClassCard
          key={scheduledClass.slotId ?? scheduledClass.id}
          scheduledClass={scheduledClass}
          today={today}
          timingLabel={scheduledClass.id === currentClass?.id ? timingLabel : null}
          overlappingClass={findOverlappingClass(scheduledClass.id, upcomingClasses)}
          mainAction={getMainAction(scheduledClass, today, handlers)}
          runAction={
            hasClassEnded(scheduledClass, currentMinute)
              ? null
              : findRunAction(scheduledClass, today, handlers)
          }
          onOpenMenu={() => menu.openSheet(scheduledClass)}
          onLayout={({ nativeEvent }) =>
            scheduledClass.id === openingClassId && onOpeningCardLayout(nativeEvent.layout)
          }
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
          actions={listMenuActions(
            menu.target,
            findCurrentSlot(week.slots, menu.target.slotId, today) !== undefined,
            handlers,
          )}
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
          emptySubtitle={
            substitutedClass.defaultTrainerName
              ? `${substitutedClass.defaultTrainerName} teaches`
              : 'The class has no trainer'
          }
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
