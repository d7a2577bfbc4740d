import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import {
  type ChallengeFormValues,
  createChallengeFormSchema,
} from '@/utils/challenges/challengeForm';

import { GoalCard } from './GoalCard';
import { TechniquePickerSheet } from '../techniques/TechniquePickerSheet';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SheetField } from '../ui/SheetField';
import { TextField } from '../ui/TextField';

const NUMBER_FIELDS = {
  targetCount: { label: 'Target', unit: 'times', quickValues: ['3', '5', '10', '25', '50'] },
  days: { label: 'Days', unit: 'days', quickValues: ['7', '14', '30', '60', '90'] },
};

interface FieldProps {
  control: Control<ChallengeFormValues, unknown, ChallengeGoal>;
}

function TechniqueField({ control }: FieldProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'technique' });

  return (
    <SheetField
      label="Technique"
      icon="search"
      valueText={value || 'Choose one'}
      error={error?.message}
    >
      {(sheetProps) => <TechniquePickerSheet {...sheetProps} isCountableOnly onSelect={onChange} />}
    </SheetField>
  );
}

function NumberField({
  control,
  name,
}: FieldProps & { name: keyof typeof NUMBER_FIELDS }): ReactElement {
  const { label, unit, quickValues } = NUMBER_FIELDS[name];
  const { value, onChange } = useController({ control, name }).field;
  const options = quickValues.map((text) => ({
    value: text,
    label: text,
    accessibleLabel: `${text} ${unit}`,
  }));

  return (
    <View className="gap-2">
      <TextField control={control} name={name} label={label} inputMode="numeric" isMonospaced />
      <ChoiceChips
        label={`Usual numbers of ${unit}`}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

function GoalPreview({ control }: FieldProps): ReactElement | null {
  const schema = createChallengeFormSchema(useTechniqueKinds());
  const { data: goal } = schema.safeParse(useWatch({ control }));
  return goal ? <GoalCard goal={goal} color="brand" /> : null;
}

export function ChallengeFields({ control }: FieldProps): ReactElement {
  return (
    <>
      <TechniqueField control={control} />
      <NumberField control={control} name="targetCount" />
      <NumberField control={control} name="days" />
      <GoalPreview control={control} />
    </>
  );
}
