import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from '@/utils/options';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap rounded-control border-2 border-border bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px] active:opacity-70"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-1 ${isSelected ? 'bg-brand-tint' : 'bg-transparent'}`}
            >
              <Text variant="captionBold" color={isSelected ? 'brand' : 'secondary'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
