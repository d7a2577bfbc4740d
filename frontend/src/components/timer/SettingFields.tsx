import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  findAdjacentSteps,
  formatSetting,
  maskTimeText,
  normalizeSettingText,
  type SettingName,
  type TimerFormValues,
} from '@/utils/timer/timerForm';

import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';

// Typing "7:00" passes through "0:07", which should not flash an error.
const ERROR_DELAY_MS = 400;
const MAX_TEXT_LENGTH = 6;
const INPUT_STYLE = { textAlign: 'center', paddingLeft: 0, paddingRight: 0 } as const;

interface SettingStepperProps {
  name: SettingName;
  label: string;
}

/** Minus and plus buttons around a value that can also be typed. */
function SettingStepper({ name, label }: SettingStepperProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<TimerFormValues>({ name, rules: { deps: 'warnSec' } });
  const delayedMessage = useDebouncedValue(error?.message, ERROR_DELAY_MS);
  const errorMessage = error && delayedMessage;
  const { lowerStep, higherStep } = findAdjacentSteps(name, value);

  function selectStep(step: number | undefined): void {
    if (step !== undefined) onChange(formatSetting(name, step));
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1">
        <Text variant="heading" maxFontSizeMultiplier={1.15} className="flex-1">
          {label}
        </Text>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={lowerStep === undefined}
          onPress={() => selectStep(lowerStep)}
        />
        <Input
          ref={ref}
          label={label}
          value={value}
          onChangeText={(text) => onChange(name === 'rounds' ? text : maskTimeText(text))}
          onBlur={() => onChange(normalizeSettingText(name, value))}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={1}
          isMonospaced
          isInvalid={Boolean(errorMessage)}
          className="w-[72px]"
          style={INPUT_STYLE}
        />
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={higherStep === undefined}
          onPress={() => selectStep(higherStep)}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

/** Edits the `TimerFormValues` of the nearest `FormProvider`. */
export function SettingFields(): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <SettingStepper name="rounds" label="Rounds" />
      <SettingStepper name="workSec" label="Round length" />
      <SettingStepper name="restSec" label="Rest" />
      <SettingStepper name="warnSec" label="Warning" />
    </Card>
  );
}
