import type { ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Icon, type IconName } from './Icon';
import { getSurfaceTextColor, RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  accessibleLabel?: string;
  /** Reduces the padding, for chips that grow to share a row. */
  isDense?: boolean;
  className?: string;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  disabled,
  icon,
  accessibleLabel = label,
  isDense = false,
  className = '',
  onLayout,
}: ChipProps): ReactElement {
  const variant = isSelected ? 'primary' : 'secondary';
  const color = getSurfaceTextColor(variant);
  return (
    <RaisedPressable
      variant={variant}
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      className={`min-h-11 min-w-11 max-w-72 ${className}`}
      contentClassName={`flex-row items-center justify-center gap-1.5 ${getPaddingClassName(isDense, isSelected)}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="captionBold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </RaisedPressable>
  );
}

/** A selected chip has no side border, so extra padding keeps its width. */
function getPaddingClassName(isDense: boolean, isSelected: boolean): string {
  if (isDense) return isSelected ? 'px-1' : 'px-0.5';
  return isSelected ? 'px-3.5' : 'px-3';
}
