import { type ReactElement, type RefObject, useCallback, useRef } from 'react';
import { type LayoutRectangle, type ScrollView, View } from 'react-native';

import { useWeekSchedule } from '@/hooks/coach/useSchedule';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { getWeekday, moveToWeekday } from '@/utils/coach/classTimes';
import type { WeekSchedule } from '@/utils/coach/schedule';
import { listCurrentSlots } from '@/utils/coach/slotVersions';
import type { Day } from '@/utils/dates';

import { DayClasses } from './DayClasses';
import { DAY_HEADER_HEIGHT } from './DayColumn';
import { UnmarkedClasses } from './UnmarkedClasses';
import { WeekGrid } from './WeekGrid';
import { WeekNavigator } from './WeekNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { QueryView } from '../../ui/QueryView';
import { ScrollBody } from '../../ui/ScrollBody';
import { openNewSlot } from '../common/navigation';

interface ScheduleTabProps {
  selectedDay: Day;
  /** The class to scroll into view. */
  openingClassId: string | undefined;
  onSelectDay(day: Day): void;
}

interface OpeningLayout {
  viewport?: LayoutRectangle;
  card?: LayoutRectangle;
}

/** Returns a function that takes both layouts, in any order, and then scrolls once to show the card. */
function useOpeningScroll(
  scrollRef: RefObject<ScrollView | null>,
): (layout: OpeningLayout) => void {
  const bottomInset = useBottomInset();
  const layoutRef = useRef<OpeningLayout>({});
  return useCallback(
    (layout) => {
      if (layoutRef.current.viewport && layoutRef.current.card) return;
      layoutRef.current = { ...layoutRef.current, ...layout };
      const { viewport, card } = layoutRef.current;
      if (!viewport || !card) return;
      const overflowHeight = card.y + card.height + bottomInset - viewport.height;
      // A smaller overflow is mostly padding, and scrolling by it would clip the day headers.
      if (overflowHeight > DAY_HEADER_HEIGHT)
        scrollRef.current?.scrollTo({ y: Math.min(overflowHeight, card.y), animated: false });
    },
    [bottomInset, scrollRef],
  );
}

export function ScheduleTab({
  selectedDay,
  openingClassId,
  onSelectDay,
}: ScheduleTabProps): ReactElement {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const query = useWeekSchedule(selectedDay);
  const scrollRef = useRef<ScrollView>(null);
  const reportLayout = useOpeningScroll(scrollRef);
  const reportCardLayout = useCallback(
    (card: LayoutRectangle) => reportLayout({ card }),
    [reportLayout],
  );

  function renderWeek(week: WeekSchedule): ReactElement {
    if (week.classes.length === 0) {
      const hasTimetable = listCurrentSlots(week.slots, today).length > 0;
      return (
        <EmptyState
          icon="calendar"
          title={hasTimetable ? 'No classes this week' : 'No classes yet'}
          description={
            hasTimetable ? undefined : 'Add your weekly classes, then plan their lessons.'
          }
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
        <DayClasses
          week={week}
          day={shownDay}
          today={today}
          openingClassId={openingClassId}
          onOpeningCardLayout={reportCardLayout}
        />
      </View>
    );
  }

  return (
    <>
      <UnmarkedClasses />
      <WeekNavigator today={today} selectedDay={selectedDay} onSelectDay={onSelectDay} />
      <ScrollBody
        ref={scrollRef}
        onLayout={({ nativeEvent }) => reportLayout({ viewport: nativeEvent.layout })}
      >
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
