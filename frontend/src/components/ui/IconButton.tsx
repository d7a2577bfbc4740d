import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { getSurfaceTextColor, RaisedPressable, type SurfaceVariant } from './RaisedPressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `flat` has no surface, for use inside a field or a card. */
  variant?: SurfaceVariant | 'flat';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color,
  ...props
}: IconButtonProps): ReactElement {
  if (variant === 'flat') {
    return (
      <Pressable
        role="button"
        aria-label={label}
        className="h-11 w-11 items-center justify-center active:opacity-50"
        {...props}
      >
        <Icon name={icon} size={22} color={color ?? 'secondary'} />
      </Pressable>
    );
  }
  return (
    <RaisedPressable
      variant={variant}
      aria-label={label}
      className="h-11 w-11"
      contentClassName="items-center justify-center"
      {...props}
    >
      <Icon name={icon} color={color ?? getSurfaceTextColor(variant)} />
    </RaisedPressable>
  );
}
