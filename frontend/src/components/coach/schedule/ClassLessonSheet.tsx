import { type ReactElement, useState } from 'react';

import { useAssignLesson } from '@/hooks/coach/useSchedule';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import { useToday } from '@/hooks/useToday';
import { listSiblingClasses, type ScheduledClass } from '@/utils/coach/schedule';
import { formatCount } from '@/utils/numberFormat';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import type { SheetVisibilityProps } from '../../ui/Sheet';
import { openNewLessonPlan } from '../common/navigation';
import { LessonPickerSheet } from '../plans/LessonPickerSheet';

interface ClassLessonSheetProps extends SheetVisibilityProps {
  title: string;
  scheduledClass: ScheduledClass;
  weekClasses: ScheduledClass[];
}

/** Chooses the lesson of one class, or of the classes with its title in that week. */
export function ClassLessonSheet({
  scheduledClass,
  weekClasses,
  ...props
}: ClassLessonSheetProps): ReactElement {
  const { classTitle, date, lessonPlanId, defaultPlan, hasNoLesson } = scheduledClass;
  // The choice persists between openings, so that a term takes three taps a week.
  const [includesSiblings, setIncludesSiblings] = useState(false);
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(props.onClose);
  const assignLesson = useAssignLesson();
  const siblings = listSiblingClasses(scheduledClass, weekClasses, useToday());
  const classIds = [scheduledClass, ...(includesSiblings ? siblings : [])].map(({ id }) => id);
  const siblingsText = formatCount(
    siblings.length,
    `more ${classTitle} class`,
    `more ${classTitle} classes`,
  );
  const ownPlanId = lessonPlanId === defaultPlan?.id ? null : lessonPlanId;

  function selectNoLesson(): void {
    props.onClose();
    assignLesson({ classIds, lessonPlanId: null, hasNoLesson: true });
  }

  return (
    <LessonPickerSheet
      {...props}
      day={date}
      emptyLabel={defaultPlan ? `As scheduled: ${defaultPlan.title}` : 'Not planned yet'}
      selectedId={hasNoLesson ? undefined : ownPlanId}
      onSelect={(plan) =>
        assignLesson({ classIds, lessonPlanId: plan?.id ?? null, hasNoLesson: false })
      }
      extraOption={
        <CheckRow
          role="radio"
          title="No lesson on this date"
          isChecked={hasNoLesson}
          onPress={selectNoLesson}
        />
      }
      onHidden={runPendingAction}
      footer={
        <>
          {siblings.length > 0 && (
            <Card className="px-3.5 py-0.5">
              <CheckRow
                role="checkbox"
                title={`Also for ${siblingsText} this week`}
                isChecked={includesSiblings}
                onPress={() => setIncludesSiblings(!includesSiblings)}
              />
            </Card>
          )}
          <Button
            label="New lesson plan"
            variant="secondary"
            icon="add"
            isCompact
            onPress={() => closeAndRun(() => openNewLessonPlan(classIds.join()))}
          />
        </>
      }
    />
  );
}
