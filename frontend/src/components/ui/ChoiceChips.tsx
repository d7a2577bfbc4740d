import { type ReactElement, useRef } from 'react';
import {
  Dimensions,
  type LayoutRectangle,
  type ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';
import type { Option } from '@/utils/options';

import { Chip } from './Chip';
import { HorizontalScroll } from './HorizontalScroll';

const CHIP_CLASS_NAMES = { scroll: '', wrap: '', fill: 'grow', threeColumns: 'grow basis-[30%]' };
/** Above this system text scale, a third of a row truncates a label such as "Competition". */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  layout?: keyof typeof CHIP_CLASS_NAMES;
}

/** A single choice among chips. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'fill',
}: ChoiceChipsProps<Value>): ReactElement {
  const isTextLarge = useWindowDimensions().fontScale > MAX_THREE_COLUMN_FONT_SCALE;
  const chipClassName =
    CHIP_CLASS_NAMES[layout === 'threeColumns' && isTextLarge ? 'fill' : layout];
  const scrollRef = useRef<ScrollView>(null);

  function scrollIntoView({ x, width }: LayoutRectangle): void {
    const overflowWidth = x + width + 2 * SCREEN_GUTTER - Dimensions.get('window').width;
    if (overflowWidth > 0) scrollRef.current?.scrollTo({ x: overflowWidth, animated: false });
  }

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-1.5 ${layout === 'scroll' ? '' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          accessibleLabel={option.accessibleLabel}
          isSelected={option.value === value}
          isDense={chipClassName !== ''}
          className={chipClassName}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent }) =>
            option.value === value && scrollIntoView(nativeEvent.layout)
          }
        />
      ))}
    </View>
  );
  return layout === 'scroll' ? <HorizontalScroll ref={scrollRef}>{group}</HorizontalScroll> : group;
}
