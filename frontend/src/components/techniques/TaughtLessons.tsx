import type { ReactElement } from 'react';

import { useTaughtLessons } from '@/hooks/techniques/useTechniques';
import { formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { openLesson, openTaughtClass } from '../coach/common/navigation';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { ExpandableRows } from '../ui/ExpandableRows';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_BATCH = 10;

interface TaughtLessonsProps {
  techniqueName: string;
  today: Day;
}

export function TaughtLessons({ techniqueName, today }: TaughtLessonsProps): ReactElement | null {
  const { data: lessons = [], isError, refetch } = useTaughtLessons(techniqueName);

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
      <ExpandableRows
        items={lessons}
        initialRowCount={INITIAL_ROW_COUNT}
        rowsPerBatch={ROWS_PER_BATCH}
        buttonLabel="More lessons"
        renderRow={({ title, lastDate, lastClassId, lessonPlanId }) => (
          <ListRow
            key={lastClassId}
            title={title}
            subtitle={`Last taught ${formatShortDay(lastDate, today)}`}
            trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
            onPress={() => (lessonPlanId ? openLesson(lessonPlanId) : openTaughtClass(lastClassId))}
          />
        )}
      />
    </Card>
  );
}
