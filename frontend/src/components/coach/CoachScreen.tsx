import { type ReactElement, useEffect, useState } from 'react';

import { useOpeningClass } from '@/hooks/coach/useSchedule';
import { useToday } from '@/hooks/useToday';
import { selectScheduleDay, useScheduleDayStore } from '@/store/scheduleDayStore';
import { buildOptions } from '@/utils/options';

import { openNewLessonPlan, openNewTrainer } from './common/navigation';
import { HistoryTab } from './history/HistoryTab';
import { LessonPlansTab } from './plans/LessonPlansTab';
import { ScheduleActions } from './schedule/ScheduleActions';
import { ScheduleTab } from './schedule/ScheduleTab';
import { TrainersTab } from './trainers/TrainersTab';
import { CompactTimerBar } from '../timer/CompactTimerBar';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';

const TABS = ['schedule', 'plans', 'trainers', 'history'] as const;
const TAB_OPTIONS = buildOptions(TABS, {
  schedule: 'Schedule',
  plans: 'Lesson Plans',
  trainers: 'Trainers',
  history: 'History',
});

export function CoachScreen(): ReactElement {
  const today = useToday();
  const [tab, setTab] = useState<(typeof TABS)[number]>('schedule');
  const [planSearchText, setPlanSearchText] = useState('');
  const { chosenDay } = useScheduleDayStore();
  const openingClass = useOpeningClass();
  const selectedDay = chosenDay ?? openingClass?.date ?? today;
  useEffect(() => () => selectScheduleDay(null), []);

  function addLessonPlan(): void {
    // An active search query could filter out the new plan.
    setPlanSearchText('');
    openNewLessonPlan();
  }

  const { actions, content } = {
    schedule: {
      actions: <ScheduleActions selectedDay={selectedDay} />,
      content:
        openingClass === undefined ? (
          <Skeleton rowCount={2} rowHeight={240} />
        ) : (
          <ScheduleTab
            selectedDay={selectedDay}
            openingClassId={chosenDay ? undefined : openingClass?.id}
            onSelectDay={selectScheduleDay}
          />
        ),
    },
    plans: {
      actions: <IconButton icon="add" label="Add lesson plan" onPress={addLessonPlan} />,
      content: <LessonPlansTab searchText={planSearchText} onSearch={setPlanSearchText} />,
    },
    trainers: {
      actions: <IconButton icon="add" label="Add trainer" onPress={openNewTrainer} />,
      content: <TrainersTab />,
    },
    history: {
      actions: null,
      content: <HistoryTab onOpenSchedule={() => setTab('schedule')} />,
    },
  }[tab];

  return (
    <StackScreen title="Coach" actions={actions}>
      <SegmentedControl label="Coach tools" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <CompactTimerBar />
      {content}
    </StackScreen>
  );
}
