import type { ReactElement } from 'react';

import { useLessonPlan, useUpcomingPlanClasses } from '@/hooks/coach/useLessonPlans';
import { useRunClass } from '@/hooks/timer/useStartRun';
import { useShareText } from '@/hooks/useShareText';
import { useToday } from '@/hooks/useToday';
import { formatClassStart } from '@/utils/coach/classTimes';
import { type LessonPlan, parseClassId } from '@/utils/coach/records';
import type { ScheduledClass } from '@/utils/coach/schedule';
import { formatLessonText } from '@/utils/coach/shareText';
import { formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { LinkedText } from '../../techniques/LinkedText';
import { BlockList } from '../../timer/BlockList';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { StackScreen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { RecordView } from '../common/RecordScreen';
import { openLessonPlanForm } from '../common/navigation';

const MAX_CLASS_LINE_COUNT = 7;

function listDateLines(
  { plannedFor }: LessonPlan,
  classes: ScheduledClass[],
  today: Day,
): string[] {
  if (classes.length === 0 && plannedFor !== null && plannedFor >= today) {
    return [formatDay(plannedFor, 'weekdayDayMonthLong')];
  }
  return classes
    .filter(({ status }) => status === 'scheduled')
    .slice(0, MAX_CLASS_LINE_COUNT)
    .map((scheduledClass) => `${formatClassStart(scheduledClass)} · ${scheduledClass.classTitle}`);
}

function LessonContent({ plan, classId }: { plan: LessonPlan; classId?: string }): ReactElement {
  const { id, title, focus, body, blocks } = plan;
  const runClass = useRunClass();
  const today = useToday();
  const { data: classes } = useUpcomingPlanClasses(id, today);
  const dateLines = classes ? listDateLines(plan, classes, today) : [];
  // The run's summary marks its class taught, which must not be a class on another day.
  const runClassId = classId && parseClassId(classId).date === today ? classId : null;

  return (
    <ScrollBody>
      <Card className="gap-1 p-4">
        <LinkedText text={title} variant="title" />
        {focus !== '' && <LinkedText text={focus} />}
      </Card>
      <Button
        label="Run class"
        icon="play"
        isCompact
        onPress={() => runClass({ name: title, blocks, lessonText: body, classId: runClassId })}
      />
      <Card className="gap-2 p-4">
        <SectionHeader title="Plan" />
        {body === '' ? (
          <Button
            label="Write the plan"
            variant="secondary"
            icon="create-outline"
            isCompact
            onPress={() => openLessonPlanForm(id)}
          />
        ) : (
          <LinkedText text={body} />
        )}
      </Card>
      <BlockList blocks={blocks} />
      {dateLines.length > 0 && (
        <Card className="gap-2 p-4">
          <SectionHeader title="Planned for" />
          <Text color="secondary">{dateLines.join('\n')}</Text>
        </Card>
      )}
    </ScrollBody>
  );
}

/** A lesson plan for reading. `classId` is the class from which it was opened. */
export function LessonScreen({ id, classId }: { id: string; classId?: string }): ReactElement {
  const query = useLessonPlan(id);
  const shareText = useShareText();
  const { data: loadedPlan } = query;
  const actions = loadedPlan && (
    <>
      <IconButton
        icon="share-outline"
        label="Share lesson"
        onPress={() => shareText(formatLessonText(loadedPlan))}
      />
      <IconButton
        icon="create-outline"
        label="Edit lesson plan"
        onPress={() => openLessonPlanForm(id)}
      />
    </>
  );
  return (
    <StackScreen title="Lesson" actions={actions}>
      <RecordView kind="lessonPlan" query={query}>
        {(plan) => <LessonContent plan={plan} classId={classId} />}
      </RecordView>
    </StackScreen>
  );
}
