import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getSurfaceTextColor, RaisedPressable, type SurfaceVariant } from './RaisedPressable';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: SurfaceVariant;
  icon?: IconName;
  isCompact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers, when several buttons have the same one. */
  accessibleLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  disabled = false,
  isLoading = false,
  accessibleLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const color = getSurfaceTextColor(variant);
  return (
    <RaisedPressable
      variant={variant}
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      className={`${isCompact ? 'min-h-12' : 'min-h-14'} ${className}`}
      contentClassName="flex-row items-center justify-center gap-2 px-4 py-2"
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </RaisedPressable>
  );
}
