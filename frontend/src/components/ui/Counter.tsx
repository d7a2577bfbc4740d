import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface CounterProps {
  /** Read by screen readers: "Increase {label}". */
  label: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** Minus and plus buttons around an integer from 0 to `max`. */
export function Counter({ label, value, max, onChange }: CounterProps): ReactElement {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= 0}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        role="status"
        aria-label={`${label}: ${value}`}
        variant="numberMedium"
        color={value === 0 ? 'secondary' : 'foreground'}
        className="min-w-8 text-center"
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
