import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

interface PickerButtonProps {
  /** Read by screen readers before `valueText`. */
  label: string;
  icon: IconName;
  valueText: string;
  onPress(): void;
}

/** Shows a field's value and opens its picker. */
export function PickerButton({ label, icon, valueText, onPress }: PickerButtonProps): ReactElement {
  return (
    <RaisedPressable
      variant="secondary"
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      className="min-h-12 max-w-full grow"
      contentClassName="flex-row items-center gap-2.5 px-3.5 py-2"
    >
      <Icon name={icon} size={18} color="brand" />
      <Text className="shrink">{valueText}</Text>
    </RaisedPressable>
  );
}
