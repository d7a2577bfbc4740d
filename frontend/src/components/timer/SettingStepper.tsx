import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { TimerFormControl } from '@/hooks/timer/useTimerSetup';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  findAdjacentSteps,
  formatSetting,
  maskTimeText,
  normalizeSettingText,
  type SettingName,
} from '@/utils/timer/timerForm';

import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

// Typing "7:00" passes through "0:07", which should not flash an error.
const ERROR_DELAY_MS = 400;
const MAX_TEXT_LENGTH = 6;

interface SettingStepperProps {
  control: TimerFormControl;
  name: SettingName;
  label: string;
}

/** Minus and plus buttons around a value that can also be typed. */
export function SettingStepper({ control, name, label }: SettingStepperProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: 'warnSec' } });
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
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(name === 'rounds' ? text : maskTimeText(text))}
          onBlur={() => onChange(normalizeSettingText(name, value))}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          selectionColor={COLORS.brandBorder}
          cursorColor={COLORS.brand}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1}
          className={`h-11 w-[72px] rounded-control border-2 p-0 font-mono text-[21px] text-foreground outline-none ${errorMessage ? 'border-destructive' : 'border-transparent focus:border-brand-border'}`}
          style={{ textAlign: 'center' }}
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
