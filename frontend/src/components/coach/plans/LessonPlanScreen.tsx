import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  type LessonPlanFormControl,
  type LessonPlanFormSource,
  type LessonPlanFormTarget,
  useLessonPlanForm,
  useLessonPlanFormSource,
} from '@/hooks/coach/useLessonPlanForm';
import { useScheduledClasses } from '@/hooks/coach/useSchedule';
import { showToast } from '@/store/toastStore';
import type { LessonPlanFormValues } from '@/utils/coach/formSchemas';
import { parseClassId } from '@/utils/coach/records';

import { FocusField } from './FocusField';
import { PlannedDateField } from './PlannedDateField';
import { BlocksField } from '../../timer/BlocksField';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';
import { openLesson } from '../common/navigation';

const MIN_BODY_HEIGHT = 184;

/** Compares the total of the blocks with the first class that takes the plan. */
function LessonBlocksField({
  control,
  source,
}: {
  control: LessonPlanFormControl;
  source: LessonPlanFormSource;
}): ReactElement {
  const { value, onChange } = useController({ control, name: 'blocks' }).field;
  const [classId] = useWatch({ control, name: 'classIds' });
  const { data: classes } = useScheduledClasses(classId ? [parseClassId(classId).date] : []);
  const firstClass = classes?.find(({ id }) => id === classId) ?? source.recurringClass;
  return (
    <BlocksField
      value={value}
      onChange={onChange}
      classDurationMin={firstClass?.durationMin ?? null}
    />
  );
}

function LessonPlanForm({ source }: { source: LessonPlanFormSource }): ReactElement {
  const draftForm = useLessonPlanForm(source, offerNewPlan);
  const { control } = draftForm.form;

  // The list is sorted by date, so a new plan can be outside the viewport.
  function offerNewPlan({ title }: LessonPlanFormValues): void {
    if (!source.isNew) return;
    showToast(`Added “${title}”`, { label: 'Open', onPress: () => openLesson(source.id) });
  }

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save lesson plan">
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Half guard: winning the underhook"
      />
      <FocusField control={control} />
      <TextField
        control={control}
        name="body"
        label="Plan"
        placeholder="Warm-up, techniques, drills and rounds"
        multiline
        style={{ minHeight: MIN_BODY_HEIGHT }}
      />
      <LessonBlocksField control={control} source={source} />
      <PlannedDateField control={control} source={source} />
    </DraftFormBody>
  );
}

export function LessonPlanScreen({ target }: { target: LessonPlanFormTarget }): ReactElement {
  const query = useLessonPlanFormSource(target);
  return (
    <RecordScreen
      kind="lessonPlan"
      title={'id' in target ? 'Lesson plan' : 'New lesson plan'}
      query={query}
    >
      {(source) => <LessonPlanForm source={source} />}
    </RecordScreen>
  );
}
