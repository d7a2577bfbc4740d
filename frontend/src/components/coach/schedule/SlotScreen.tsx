import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useLessonPlan } from '@/hooks/coach/useLessonPlans';
import {
  type SlotFormControl,
  type SlotFormSource,
  type SlotFormTarget,
  useSlotForm,
  useSlotFormSource,
} from '@/hooks/coach/useSlotForm';
import { useTrainerOptions } from '@/hooks/coach/useTrainers';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { findRetainedDate } from '@/utils/coach/slotVersions';
import { formatWeekdays } from '@/utils/coach/trainerSummary';
import { formatDay } from '@/utils/dateFormat';

import { WeekdaysField } from './WeekdaysField';
import { Banner } from '../../ui/Banner';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateTimeField } from '../../ui/DateTimeField';
import { DurationField } from '../../ui/DurationField';
import { SheetField } from '../../ui/SheetField';
import { TextButton } from '../../ui/TextButton';
import { TextField } from '../../ui/TextField';
import { CheckboxField } from '../common/CheckboxField';
import { DraftFormBody } from '../common/DraftFormBody';
import { RecordScreen } from '../common/RecordScreen';
import { LessonPickerSheet } from '../plans/LessonPickerSheet';

const NO_DEFAULT_LESSON_LABEL = 'None, it changes each week';

function TrainerField({ control }: { control: SlotFormControl }): ReactElement {
  const { onChange } = useController({ control, name: 'trainerId' }).field;
  const options = useTrainerOptions();
  const newIdRef = useRef<string>(null);

  function addTrainer(): void {
    newIdRef.current = randomUUID();
    router.navigate({ pathname: '/coach/trainer/new', params: { newId: newIdRef.current } });
  }

  // Selects the trainer that was added from this form, once it has been saved.
  useEffect(() => {
    if (!options.some(({ value }) => value === newIdRef.current)) return;
    onChange(newIdRef.current);
    newIdRef.current = null;
  }, [options, onChange]);

  return (
    <View>
      <ChoiceField
        control={control}
        name="trainerId"
        label="Trainer"
        layout="wrap"
        options={[...options, { value: null, label: 'No trainer' }]}
      />
      <View className="-mb-2 items-start">
        <TextButton label="Add a trainer" onPress={addTrainer} />
      </View>
    </View>
  );
}

/** The date from which the form applies, and the other weekdays that an edit can include. */
function ScopeFields({
  control,
  source,
}: {
  control: SlotFormControl;
  source: SlotFormSource;
}): ReactElement {
  const { savedSlot, siblingSlots } = source;
  const weekStartsOn = useWeekStartsOn();
  const { field: fromDate, fieldState } = useController({ control, name: 'fromDate' });
  const [weekday = 1] = useWatch({ control, name: 'weekdays' });
  const isMoved = savedSlot !== undefined && weekday !== savedSlot.weekday;
  const retainedDate =
    isMoved && findRetainedDate(savedSlot.weekday, weekday, fromDate.value, weekStartsOn);
  const retainedText = retainedDate
    ? ` The class on ${formatDay(retainedDate, 'weekdayDayMonth')} stays where it is.`
    : '';

  return (
    <>
      <DateTimeField
        label={savedSlot ? 'Changes apply from' : 'Starts from'}
        day={{ value: fromDate.value, onChange: fromDate.onChange }}
        error={fieldState.error?.message}
      />
      {isMoved && (
        <Banner
          icon="information-circle"
          color="highlight"
          message={`Lessons, substitutes and cancellations move to the new day.${retainedText}`}
        />
      )}
      {siblingSlots.length > 0 && (
        <CheckboxField
          control={control}
          name="includesSiblings"
          title={`Also change ${formatWeekdays(siblingSlots, weekStartsOn)}`}
          subtitle="The same class on its other days"
        />
      )}
    </>
  );
}

function SlotForm({ source }: { source: SlotFormSource }): ReactElement {
  const draftForm = useSlotForm(source);
  const { control } = draftForm.form;
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: lessonPlanId } = useController({ control, name: 'lessonPlanId' });
  const { data: lessonPlan } = useLessonPlan(lessonPlanId.value);
  // An edit shows these without scrolling, as they decide which classes it changes.
  const scopeFields = <ScopeFields control={control} source={source} />;

  return (
    <DraftFormBody draftForm={draftForm} submitLabel="Save class">
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Fundamentals"
        autoCapitalize="words"
      />
      <WeekdaysField control={control} isNew={source.isNew} />
      {!source.isNew && scopeFields}
      <DateTimeField
        label="Starts at"
        time={{ value: startTime.value, onChange: startTime.onChange }}
      />
      <DurationField control={control} name="durationMin" />
      <TrainerField control={control} />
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
      <CheckboxField
        control={control}
        name="requiresLesson"
        title="Needs a lesson"
        subtitle="Turn off for an open mat"
      />
      {source.isNew && scopeFields}
    </DraftFormBody>
  );
}

export function SlotScreen({ target }: { target: SlotFormTarget }): ReactElement {
  const query = useSlotFormSource(target);
  return (
    <RecordScreen
      kind="slot"
      title={'id' in target ? 'Weekly class' : 'New class'}
      query={query}
      deleteFromDate={query.data?.initialValues.fromDate}
    >
      {(source) => <SlotForm source={source} />}
    </RecordScreen>
  );
}
