import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWeekSchedule } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { getWeekday, moveToWeekday } from '@/utils/coach/classTimes';
import type { WeekSchedule } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';

import { DayClasses } from './DayClasses';
import { WeekGrid } from './WeekGrid';
import { WeekNavigator } from './WeekNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { ScrollBody } from '../../ui/ScrollBody';
import { openNewSlot } from '../common/navigation';

interface ScheduleTabProps {
  selectedDay: Day;
  onSelectDay(day: Day): void;
}

export function ScheduleTab({ selectedDay, onSelectDay }: ScheduleTabProps): ReactElement {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const query = useWeekSchedule(selectedDay);

  function renderWeek(week: WeekSchedule): ReactElement {
    if (week.classes.length === 0) {
      return (
        <EmptyState
          icon="calendar"
          title="No classes yet"
          description="Add your weekly classes, then plan a lesson for each date."
          action={{ label: 'Add a class', onPress: () => openNewSlot(selectedDay) }}
        />
      );
    }
    // While another week loads, `week` is still the previous one, so it must take no taps.
    const shownDay = moveToWeekday(week.weekStart, getWeekday(selectedDay), weekStartsOn);
    return (
      <View
        className="gap-2.5"
        style={{ pointerEvents: query.isPlaceholderData ? 'none' : 'auto' }}
      >
        <WeekGrid week={week} today={today} selectedDay={shownDay} onSelectDay={onSelectDay} />
        <DayClasses week={week} day={shownDay} today={today} />
      </View>
    );
  }

  return (
    <>
      <WeekNavigator today={today} selectedDay={selectedDay} onSelectDay={onSelectDay} />
      <ScrollBody>
        <QueryView
          query={query}
          errorTitle="Couldn’t load the schedule"
          skeleton={{ rowCount: 2, rowHeight: 240 }}
        >
          {renderWeek}
        </QueryView>
      </ScrollBody>
    </>
  );
}
