import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { ChoiceChips } from './ChoiceChips';
import { Field } from './Field';
import { Input } from './Input';
import { Text } from './Text';

// Holds three digits, and leaves room for the chips beside it on a 320 px screen.
const MIN_INPUT_WIDTH = 86;

const QUICK_OPTIONS = ['45', '60', '90', '120'].map((value) => ({
  value,
  label: value,
  accessibleLabel: `${value} minutes`,
}));

interface DurationFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A form field for typed minutes, with chips for the usual class lengths. */
export function DurationField<Values extends FieldValues, Output>(
  props: DurationFieldProps<Values, Output>,
): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController(props);
  const { fontScale } = useWindowDimensions();

  return (
    <Field label="Duration" error={error?.message}>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View className="grow" style={{ width: MIN_INPUT_WIDTH * Math.max(1, fontScale) }}>
          <Input
            ref={ref}
            label="Duration in minutes"
            value={value}
            onChangeText={onChange}
            isInvalid={invalid}
            isMonospaced
            inputMode="numeric"
            trailing={
              <Text
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={1}
                className="-ml-3 pr-2"
              >
                min
              </Text>
            }
          />
        </View>
        <View className="grow-[3]">
          <ChoiceChips
            label="Usual durations"
            options={QUICK_OPTIONS}
            value={value}
            onChange={onChange}
          />
        </View>
      </View>
    </Field>
  );
}
