import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Action } from './TextButton';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  color?: ColorName;
  action?: Action;
  /** Secondary actions, shown below `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  description,
  color = 'brand',
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconTile icon={icon} color={color} size={72} />
      <Text role="heading" aria-level={2} variant="heading" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      {description ? (
        <Text color="secondary" className="w-full max-w-72 text-center">
          {description}
        </Text>
      ) : null}
      <View className="mt-3 w-full max-w-64 gap-2.5">
        {action && <Button isCompact {...action} />}
        {children}
      </View>
    </View>
  );
}
