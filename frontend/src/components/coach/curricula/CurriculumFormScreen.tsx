import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  type CurriculumFormSource,
  useCurriculumForm,
  useCurriculumFormSource,
} from '@/hooks/coach/useCurriculumForm';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { listBackdatedSeriesIds } from '@/utils/coach/curriculum';
import { countLessons } from '@/utils/coach/formSchemas';
import { getWeekStart } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';

import { CurriculumClassesField } from './CurriculumClassesField';
import { ExistingPlansField } from './ExistingPlansField';
import { Banner } from '../../ui/Banner';
import { DateTimeField } from '../../ui/DateTimeField';
import { TextField } from '../../ui/TextField';
import { CheckboxField } from '../common/CheckboxField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';

function CurriculumForm({ source }: { source: CurriculumFormSource }): ReactElement {
  const draftForm = useCurriculumForm(source);
  const { control } = draftForm.form;
  const weekStartsOn = useWeekStartsOn();
  const { field: startDate, fieldState } = useController({ control, name: 'startDate' });
  const lessonCount = useWatch({ control, compute: countLessons });
  const slotIds = useWatch({ control, name: 'slotIds' });
  const backdatedIds = listBackdatedSeriesIds(
    { slotIds, startDate: startDate.value },
    source.initialValues.startDate,
    source.slots,
    useToday(),
  );

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save curriculum">
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Fundamentals"
        autoCapitalize="words"
      />
      <ExistingPlansField control={control} />
      <TextField
        control={control}
        name="newTitles"
        label="New lessons, one title a line"
        placeholder={'Mount escapes\nSide control escapes\nClosed guard: posture'}
        multiline
      />
      <CurriculumClassesField control={control} slots={source.selectableSlots} />
      <DateTimeField
        label="First week"
        day={{
          value: startDate.value,
          onChange: (day) => startDate.onChange(getWeekStart(day, weekStartsOn)),
        }}
        error={fieldState.error?.message}
      />
      {backdatedIds.length > 0 && (
        <Banner
          icon="information-circle"
          color="highlight"
          message="Its classes will show on the schedule from that week too."
        />
      )}
      <CheckboxField
        control={control}
        name="repeats"
        title="Repeat"
        subtitle={`Start again after ${lessonCount > 0 ? formatCount(lessonCount, 'week') : 'the last lesson'}`}
      />
    </DraftFormBody>
  );
}

/** Without `id`, adds a curriculum. */
export function CurriculumFormScreen({ id }: { id?: string }): ReactElement {
  const query = useCurriculumFormSource(id);
  return (
    <RecordScreen kind="curriculum" title={id ? 'Edit curriculum' : 'New curriculum'} query={query}>
      {(source) => <CurriculumForm source={source} />}
    </RecordScreen>
  );
}
