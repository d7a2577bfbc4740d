import { type ReactElement, useState } from 'react';

import { useToday } from '@/hooks/useToday';
import type { Day } from '@/utils/dates';
import { buildOptions } from '@/utils/options';

import { openNewLessonPlan, openNewTrainer } from './common/navigation';
import { HistoryTab } from './history/HistoryTab';
import { LessonPlansTab } from './plans/LessonPlansTab';
import { ScheduleActions } from './schedule/ScheduleActions';
import { ScheduleTab } from './schedule/ScheduleTab';
import { TrainersTab } from './trainers/TrainersTab';
import { IconButton } from '../ui/IconButton';
import { StackScreen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';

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
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const selectedDay = chosenDay ?? today;

  const { actions, content } = {
    schedule: {
      actions: <ScheduleActions selectedDay={selectedDay} />,
      content: <ScheduleTab selectedDay={selectedDay} onSelectDay={setChosenDay} />,
    },
    plans: {
      actions: <IconButton icon="add" label="Add lesson plan" onPress={openNewLessonPlan} />,
      content: <LessonPlansTab />,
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
      {content}
    </StackScreen>
  );
}
