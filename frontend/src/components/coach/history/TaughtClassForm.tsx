import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useLogClass } from '@/hooks/coach/useLogClass';
import { useScheduledClasses } from '@/hooks/coach/useSchedule';
import { type TaughtClassFormSource, useTaughtClassForm } from '@/hooks/coach/useTaughtClassForm';
import { showToast } from '@/store/toastStore';
import { formatTimeRange } from '@/utils/coach/classTimes';
import {
  buildLessonSnapshot,
  buildTrainerSnapshot,
  type LessonPlan,
  type TaughtClass,
} from '@/utils/coach/records';
import { findOverlappingClass, listAdjacentDates } from '@/utils/coach/schedule';
import { formatDay } from '@/utils/dateFormat';

import { LinkedText } from '../../techniques/LinkedText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SheetField } from '../../ui/SheetField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { LessonPickerSheet } from '../plans/LessonPickerSheet';
import { TrainerPickerSheet } from '../trainers/TrainerPickerSheet';

const JOURNAL_LABEL = 'Log in my journal';

/** Recorded `text` whose link was cleared matches no option of a picker, not even the empty one. */
function getSelectedId(linkId: string | null, text: string | null): string | null | undefined {
  return text === null ? null : (linkId ?? undefined);
}

export function TaughtClassForm({ source }: { source: TaughtClassFormSource }): ReactElement {
  const { record, isNew } = source;
  const draftForm = useTaughtClassForm(source, offerJournalEntry);
  const { control, getValues } = draftForm.form;
  const { value: trainer, onChange: setTrainer } = useController({
    control,
    name: 'trainer',
  }).field;
  const { value: lesson, onChange: setLesson } = useController({ control, name: 'lesson' }).field;
  const logClass = useLogClass();
  const { data: nearbyClasses = [] } = useScheduledClasses(listAdjacentDates(record.date));
  const overlappingClass = findOverlappingClass(
    record.id,
    nearbyClasses.map((other) => (other.id === record.id ? { ...other, ...trainer } : other)),
  );

  function offerJournalEntry(savedRecord: TaughtClass): void {
    if (!isNew) return;
    showToast('Marked taught', {
      label: JOURNAL_LABEL,
      onPress: () => logClass(savedRecord),
    });
  }

  function selectPlan(plan: LessonPlan | null): void {
    // Choosing the recorded plan again must not replace its text with a later version.
    if (plan?.id !== lesson.lessonPlanId) setLesson(buildLessonSnapshot(plan));
  }

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save to History">
      <Card className="gap-1 p-4">
        <Text variant="heading">{record.classTitle}</Text>
        <Text variant="caption" color="secondary">
          {formatDay(record.date, 'weekdayShort')}, {formatDay(record.date, 'dayMonthYear')} ·{' '}
          {formatTimeRange(record)}
        </Text>
      </Card>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What worked, and what to revisit"
        multiline
      />
      <SheetField
        label="Taught by"
        icon="person-outline"
        valueText={trainer.trainerName ?? 'No trainer'}
      >
        {(sheetProps) => (
          <TrainerPickerSheet
            {...sheetProps}
            title="Who taught it?"
            emptyLabel="No trainer"
            selectedId={getSelectedId(trainer.trainerId, trainer.trainerName)}
            onSelect={(selectedTrainer) => setTrainer(buildTrainerSnapshot(selectedTrainer))}
          />
        )}
      </SheetField>
      {overlappingClass && (
        <Banner
          icon="warning"
          message={`${trainer.trainerName} also has ${overlappingClass.classTitle} at this time`}
        />
      )}
      <SheetField
        label="Lesson"
        icon="document-text-outline"
        valueText={lesson.lessonTitle ?? 'No lesson'}
      >
        {(sheetProps) => (
          <LessonPickerSheet
            {...sheetProps}
            title="What was taught?"
            day={record.date}
            selectedId={getSelectedId(lesson.lessonPlanId, lesson.lessonTitle)}
            onSelect={selectPlan}
          />
        )}
      </SheetField>
      {lesson.lessonFocus ? (
        <Text variant="captionBold" color="purple">
          Focus: {lesson.lessonFocus}
        </Text>
      ) : null}
      {lesson.lessonBody ? <LinkedText text={lesson.lessonBody} /> : null}
      {!isNew && (
        <Button
          label={JOURNAL_LABEL}
          variant="secondary"
          icon="book-outline"
          isCompact
          onPress={() => logClass({ ...record, ...lesson, notes: getValues('notes') })}
        />
      )}
    </DraftFormBody>
  );
}
