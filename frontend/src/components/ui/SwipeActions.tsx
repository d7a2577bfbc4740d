import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

import type { SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { Text } from './Text';

const ACTION_WIDTH = 74;

export interface RowAction extends SheetAction {
  /** The background of its swipe button. The default is neutral. */
  color?: ColorName;
}

interface SwipeActionsProps {
  actions: RowAction[];
  /** The buttons mount only while this is true. Their width is always reserved for measuring. */
  isVisible: boolean;
  onClose(): void;
}

export function SwipeActions({ actions, isVisible, onClose }: SwipeActionsProps): ReactElement {
  return (
    <View className="-ml-4 mb-2.5 mr-4 flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isVisible &&
        actions.map(({ label, icon, color, onPress }) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => {
              onClose();
              onPress();
            }}
            className="ml-1.5 flex-1 items-center justify-center gap-1 rounded-control active:opacity-70"
            style={{ backgroundColor: COLORS[color ?? 'border'] }}
          >
            <Icon name={icon} color={color ? 'background' : 'foreground'} />
            <Text variant="smallBold" color={color ? 'background' : 'foreground'}>
              {label}
            </Text>
          </Pressable>
        ))}
    </View>
  );
}
