import type { ReactElement } from 'react';

import { useWeekSchedule } from '@/hooks/coach/useSchedule';
import { useShareText } from '@/hooks/useShareText';
import { useToday } from '@/hooks/useToday';
import { formatWeekText } from '@/utils/coach/shareText';
import type { Day } from '@/utils/dates';

import { IconButton } from '../../ui/IconButton';
import { openNewSlot } from '../common/navigation';

/** The header buttons of the Schedule tab. */
export function ScheduleActions({ selectedDay }: { selectedDay: Day }): ReactElement {
  const today = useToday();
  const shareText = useShareText();
  const { data: week } = useWeekSchedule(selectedDay);
  return (
    <>
      {week && week.classes.length > 0 && (
        <IconButton
          icon="share-outline"
          label="Share week"
          onPress={() => shareText(formatWeekText(week, today))}
        />
      )}
      <IconButton icon="add" label="Add class" onPress={() => openNewSlot(selectedDay)} />
    </>
  );
}
