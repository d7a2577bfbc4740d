import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { PressableCard } from '../ui/Card';
import { Text } from '../ui/Text';

// `maxLargeLength` is the longest value that fits at the large size on a 320 px screen.
const LAYOUTS = {
  2: { className: 'grow basis-[45%]', maxLargeLength: 6 },
  3: { className: 'flex-1', maxLargeLength: 3 },
};

// The window width, divided by the font scale, below which three tiles would clip their labels.
const MIN_THREE_TILE_WIDTH = 300;

interface FigureTileProps {
  label: string;
  valueText: string;
  color: ColorName;
  caption?: string;
  tilesPerRow?: keyof typeof LAYOUTS;
  /** Opens the sessions that `valueText` counts. */
  onPress(): void;
}

/** One figure in a wrapping row of tiles. */
export function FigureTile(props: FigureTileProps): ReactElement {
  const { label, valueText, color, caption, tilesPerRow = 3, onPress } = props;
  const { width, fontScale } = useWindowDimensions();
  const { className, maxLargeLength } =
    LAYOUTS[width / fontScale < MIN_THREE_TILE_WIDTH ? 2 : tilesPerRow];
  return (
    <PressableCard
      aria-label={`${label}: ${valueText}${caption ? `, ${caption}` : ''}`}
      className={className}
      contentClassName="py-2.5 pl-3 pr-0.5"
      onPress={onPress}
    >
      <Text variant="label" color="secondary" numberOfLines={1}>
        {label}
      </Text>
      <View className="min-h-9 justify-center">
        <Text
          variant={valueText.length > maxLargeLength ? 'numberMedium' : 'numberLarge'}
          color={color}
        >
          {valueText}
        </Text>
      </View>
      {caption ? (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      ) : null}
    </PressableCard>
  );
}
