import type { ReactElement } from 'react';

import { useWeekSchedule } from '@/hooks/coach/useSchedule';
import { useShareText } from '@/hooks/useShareText';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useToday } from '@/hooks/useToday';
import type { WeekSchedule } from '@/utils/coach/schedule';
import { formatTrainerWeekText, formatWeekText } from '@/utils/coach/shareText';
import { formatTrainerLabel } from '@/utils/coach/trainerSummary';
import type { Day } from '@/utils/dates';

import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';
import { openNewSlot } from '../common/navigation';

/** The header buttons of the Schedule tab. */
export function ScheduleActions({ selectedDay }: { selectedDay: Day }): ReactElement {
  const today = useToday();
  const shareText = useShareText();
  const { data: shownWeek } = useWeekSchedule(selectedDay);
  const menu = useSheetTarget<SheetAction[]>();

  function shareWeek(week: WeekSchedule): void {
    const shareAllClasses = (): void => shareText(formatWeekText(week, today));
    const trainerActions = week.trainers
      .filter(({ id }) => week.classes.some(({ trainerId }) => trainerId === id))
      .map((trainer): SheetAction => ({
        label: `${formatTrainerLabel(trainer, week.trainers)}: classes and lessons`,
        icon: 'person-outline',
        onPress: () => shareText(formatTrainerWeekText(week, trainer, today)),
      }));
    if (trainerActions.length === 0) return shareAllClasses();
    menu.openSheet([
      { label: 'All classes', icon: 'calendar-outline', onPress: shareAllClasses },
      ...trainerActions,
    ]);
  }

  return (
    <>
      {shownWeek && shownWeek.classes.length > 0 && (
        <IconButton icon="share-outline" label="Share week" onPress={() => shareWeek(shownWeek)} />
      )}
      <IconButton icon="add" label="Add class" onPress={() => openNewSlot(selectedDay)} />
      {menu.target && (
        <ActionSheet
          title="Share this week"
          actions={menu.target}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
    </>
  );
}
