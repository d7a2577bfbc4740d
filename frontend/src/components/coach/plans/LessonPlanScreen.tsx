import type { ReactElement } from 'react';

import {
  type LessonPlanFormSource,
  type LessonPlanFormTarget,
  useLessonPlanForm,
  useLessonPlanFormSource,
} from '@/hooks/coach/useLessonPlanForm';
import { useShareText } from '@/hooks/useShareText';
import { formatLessonPlanText } from '@/utils/coach/shareText';

import { FocusField } from './FocusField';
import { PlannedDateField } from './PlannedDateField';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';

const MIN_BODY_HEIGHT = 184;

function LessonPlanForm({ source }: { source: LessonPlanFormSource }): ReactElement {
  const draftForm = useLessonPlanForm(source);
  const { control, handleSubmit } = draftForm.form;
  const shareText = useShareText();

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
      <PlannedDateField control={control} planId={source.id} />
      <Button
        label="Share"
        variant="secondary"
        icon="share-outline"
        isCompact
        onPress={handleSubmit((values) => shareText(formatLessonPlanText(values)))}
      />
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
