import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { MAX_SUBMISSION_COUNT } from '@/constants/limits';
import type { EntryTechnique } from '@/utils/journal/journalEntry';
import { type CountProperty, hasCounts } from '@/utils/journal/techniqueCounts';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RaisedPressable } from '../ui/RaisedPressable';
import { Text } from '../ui/Text';

const COLUMN_CLASS_NAME = 'w-[19%] min-w-11';
const BUTTONS = {
  landedCount: { label: 'landed', variant: 'primary' },
  concededCount: { label: 'caught in', variant: 'destructive' },
} as const;

interface CountRowProps {
  technique: EntryTechnique;
  /** False hides the count buttons. */
  isCountable?: boolean;
  onIncrement(property: CountProperty): void;
  onClear(): void;
  /** Marks a row without counts as drilled, and offers to remove it. */
  onRemove?(): void;
}

interface CountButtonProps extends Pick<CountRowProps, 'technique' | 'onIncrement'> {
  property: CountProperty;
}

interface CountHeaderProps {
  partnerName?: string | null;
  children?: ReactNode;
}

/** Names the two columns of the `CountRow`s below it. `children` fill the start of the row. */
export function CountHeader({ partnerName, children }: CountHeaderProps): ReactElement {
  const className = `text-center uppercase ${COLUMN_CLASS_NAME}`;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">{children}</View>
      <Text variant="smallBold" color="brand" className={className}>
        You
      </Text>
      <Text variant="smallBold" color="destructive" numberOfLines={1} className={className}>
        {partnerName || 'Them'}
      </Text>
    </View>
  );
}

function CountButton({ technique, property, onIncrement }: CountButtonProps): ReactElement {
  const { label, variant } = BUTTONS[property];
  const count = technique[property];

  function incrementAndAnnounce(): void {
    onIncrement(property);
    AccessibilityInfo.announceForAccessibility(String(count + 1));
  }

  return (
    <RaisedPressable
      variant={count > 0 ? variant : 'secondary'}
      aria-label={`Increase ${technique.name} ${label}`}
      accessibilityValue={{ text: String(count) }}
      disabled={count >= MAX_SUBMISSION_COUNT}
      onPress={incrementAndAnnounce}
      className={`min-h-11 ${COLUMN_CLASS_NAME}`}
      contentClassName="items-center justify-center"
    >
      {count > 0 ? (
        <Text variant="numberMedium" color="background">
          {count}
        </Text>
      ) : (
        <Icon name="add" />
      )}
    </RaisedPressable>
  );
}

/** A technique with a button for each of its two counts. One press adds 1. */
export function CountRow(props: CountRowProps): ReactElement {
  const { technique, isCountable = true, onIncrement, onClear, onRemove } = props;
  const { name } = technique;
  const isCounted = hasCounts(technique);
  return (
    <View className="min-h-11 flex-row items-center gap-1.5">
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {name}
        </Text>
        {!isCounted && onRemove && (
          <Text variant="caption" color="secondary">
            Drilled
          </Text>
        )}
      </View>
      {isCounted && (
        <IconButton variant="flat" icon="close-circle" label={`Clear ${name}`} onPress={onClear} />
      )}
      {!isCounted && onRemove && (
        <IconButton
          variant="flat"
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      )}
      {(isCountable || isCounted) && (
        <>
          <CountButton technique={technique} property="landedCount" onIncrement={onIncrement} />
          <CountButton technique={technique} property="concededCount" onIncrement={onIncrement} />
        </>
      )}
    </View>
  );
}
