import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import type { GridBlock } from '@/utils/coach/weekGrid';
import { getTint } from '@/utils/colors';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

export const BLOCK_HEIGHT = 42;

export function NoLessonMark(): ReactElement {
  return <View className="h-[7px] w-[7px] rounded-full bg-warning" />;
}

/** One class in the grid. Its text keeps its size: the day's cards repeat it at the system size. */
export const ClassBlock = memo(function ClassBlock({
  scheduledClass,
  color,
  labelLines,
  isUnplanned,
}: GridBlock): ReactElement {
  const { status } = scheduledClass;
  const isCancelled = status === 'cancelled';

  return (
    <View
      className="items-center overflow-hidden rounded-md"
      style={{
        height: BLOCK_HEIGHT,
        backgroundColor: isCancelled ? COLORS.control : getTint(color),
      }}
    >
      <View
        className="h-[3px] self-stretch"
        style={{ backgroundColor: COLORS[isCancelled ? 'border' : color] }}
      />
      <View className="flex-1 justify-center">
        {labelLines.map((line, index) => (
          <Text
            key={index}
            variant="smallBold"
            color={isCancelled ? 'secondary' : color}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={1}
            style={{
              lineHeight: 13,
              letterSpacing: -0.3,
              textDecorationLine: isCancelled ? 'line-through' : 'none',
            }}
            className="text-center"
          >
            {line}
          </Text>
        ))}
      </View>
      <View className="h-3 justify-center">
        {status === 'taught' && <Icon name="checkmark" size={11} color={color} />}
        {isUnplanned && <NoLessonMark />}
      </View>
    </View>
  );
});
