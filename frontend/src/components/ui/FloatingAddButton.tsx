import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useToastClearance } from '@/hooks/useToastClearance';

import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import type { Action } from './TextButton';

const BUTTON_SIZE = 60;

export function FloatingAddButton({ label, onPress }: Action): ReactElement {
  const bottomInset = useBottomInset();
  useToastClearance(bottomInset + BUTTON_SIZE);
  return (
    <View className="absolute right-4" style={{ bottom: bottomInset }}>
      <RaisedPressable
        variant="primary"
        aria-label={label}
        onPress={onPress}
        className="h-[60px] w-[60px]"
        contentClassName="items-center justify-center"
      >
        <Icon name="add" size={30} color="background" />
      </RaisedPressable>
    </View>
  );
}
