import type { ReactElement } from 'react';

import {
  type LessonPlanFormSource,
  type LessonPlanFormTarget,
  useLessonPlanForm,
  useLessonPlanFormSource,
} from '@/hooks/coach/useLessonPlanForm';

import { FocusField } from './FocusField';
import { PlannedDateField } from './PlannedDateField';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../shared/DraftFormBody';
import { RecordScreen } from '../shared/RecordScreen';

function LessonPlanForm({ source }: { source: LessonPlanFormSource }): ReactElement {
  const draftForm = useLessonPlanForm(source);
  const { control } = draftForm.form;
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
      />
      <PlannedDateField control={control} />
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
