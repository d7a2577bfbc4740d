import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useLessonPlan } from '@/hooks/coach/useLessonPlans';
import {
  type SlotFormSource,
  type SlotFormTarget,
  useSlotForm,
  useSlotFormSource,
} from '@/hooks/coach/useSlotForm';
import { useTrainerOptions } from '@/hooks/coach/useTrainers';

import { WeekdaysField } from './WeekdaysField';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateTimeField } from '../../ui/DateTimeField';
import { DurationField } from '../../ui/DurationField';
import { SheetField } from '../../ui/SheetField';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';
import { openNewTrainer } from '../common/navigation';
import { LessonPickerSheet } from '../plans/LessonPickerSheet';

const NO_DEFAULT_LESSON_LABEL = 'None, it changes each week';

function SlotForm({ source }: { source: SlotFormSource }): ReactElement {
  const draftForm = useSlotForm(source);
  const { control } = draftForm.form;
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: lessonPlanId } = useController({ control, name: 'lessonPlanId' });
  const { data: lessonPlan } = useLessonPlan(lessonPlanId.value);
  const trainerOptions = [...useTrainerOptions(), { value: null, label: 'No trainer' }];

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save class">
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Fundamentals"
        autoCapitalize="words"
      />
      <WeekdaysField
        control={control}
        savedWeekday={source.isNew ? undefined : source.initialValues.weekdays[0]}
      />
      <DateTimeField
        label="Starts at"
        time={{ value: startTime.value, onChange: startTime.onChange }}
      />
      <DurationField control={control} name="durationMin" />
      <View>
        <ChoiceField
          control={control}
          name="trainerId"
          label="Trainer"
          layout="wrap"
          options={trainerOptions}
        />
        <View className="-mb-2 items-start">
          <TextButton label="Add a trainer" onPress={openNewTrainer} />
        </View>
      </View>
      <SheetField
        label="Usual lesson"
        icon="document-text-outline"
        valueText={lessonPlan?.title ?? NO_DEFAULT_LESSON_LABEL}
      >
        {(sheetProps) => (
          <LessonPickerSheet
            {...sheetProps}
            title="Usual lesson"
            emptyLabel={NO_DEFAULT_LESSON_LABEL}
            selectedId={lessonPlanId.value}
            onSelect={(plan) => lessonPlanId.onChange(plan?.id ?? null)}
          />
        )}
      </SheetField>
    </DraftFormBody>
  );
}

export function SlotScreen({ target }: { target: SlotFormTarget }): ReactElement {
  const query = useSlotFormSource(target);
  return (
    <RecordScreen kind="slot" title={'id' in target ? 'Weekly class' : 'New class'} query={query}>
      {(source) => <SlotForm source={source} />}
    </RecordScreen>
  );
}
