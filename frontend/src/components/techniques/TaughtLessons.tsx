import { type ReactElement, useState } from 'react';

import { useTaughtLessons } from '@/hooks/techniques/useTechniques';
import { formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { openLesson, openTaughtClass } from '../coach/common/navigation';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_BATCH = 10;

interface TaughtLessonsProps {
  techniqueName: string;
  today: Day;
}

export function TaughtLessons({ techniqueName, today }: TaughtLessonsProps): ReactElement | null {
  const { data: lessons = [], isError, refetch } = useTaughtLessons(techniqueName);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);

  if (isError) {
    return (
      <Banner
        icon="alert-circle"
        color="destructive"
        message="Couldn’t load the lessons"
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (lessons.length === 0) return null;

  return (
    <Card className="gap-1.5 px-4 py-3">
      <SectionHeader title="Lessons that taught it" />
      {lessons.slice(0, rowLimit).map(({ title, lastDate, lastClassId, lessonPlanId }) => (
        <ListRow
          key={lastClassId}
          title={title}
          subtitle={`Last taught ${formatShortDay(lastDate, today)}`}
          trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
          onPress={() => (lessonPlanId ? openLesson(lessonPlanId) : openTaughtClass(lastClassId))}
        />
      ))}
      {lessons.length > rowLimit && (
        <TextButton label="More lessons" onPress={() => setRowLimit(rowLimit + ROWS_PER_BATCH)} />
      )}
    </Card>
  );
}
