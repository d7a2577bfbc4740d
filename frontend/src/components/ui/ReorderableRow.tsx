import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COLORS } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SwipeActions } from './SwipeActions';
import type { RowProps } from './rowProps';

// Leaves the left edge of the screen to the back gesture of iOS.
const SWIPE_AREA = { left: -32 };

interface ReorderableRowProps<Row> extends RowProps<Row> {
  /** Names the row's menu button for screen readers. */
  name: string;
  accessibleLabel: string;
  onPress(): void;
  children: ReactNode;
}

/** A card of a `ReorderableList`, with swipe actions, a menu button and a drag handle. */
export function ReorderableRow<Row>(props: ReorderableRowProps<Row>): ReactElement {
  const { row, name, accessibleLabel, isDragging, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function closeOtherRows(): void {
    props.setActiveSwipeable(swipeableRef);
  }

  function handleSwipeStart(): void {
    setIsSwiped(true);
    closeOtherRows();
  }

  function handleMenuPress(): void {
    closeOtherRows();
    props.onOpenMenu(row);
  }

  function handleDragStart(): void {
    closeOtherRows();
    props.startDrag();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDragging}
      hitSlop={SWIPE_AREA}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <SwipeActions actions={props.listSwipeActions(row)} isVisible={isSwiped} onClose={close} />
      )}
    >
      <Card
        className="mx-4 mb-2.5 flex-row items-center"
        style={{ borderColor: isDragging ? COLORS.brandBorder : COLORS.border }}
      >
        <Pressable
          role="button"
          aria-label={accessibleLabel}
          disabled={isSwiped}
          onPressIn={closeOtherRows}
          onPress={props.onPress}
          className="min-h-[76px] flex-1 justify-center gap-2 py-2.5 pl-2.5 active:opacity-50"
        >
          {children}
        </Pressable>
        <IconButton
          variant="flat"
          icon="ellipsis-horizontal"
          label={`Options for ${name}`}
          onPress={handleMenuPress}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          disabled={isSwiped}
          onPressIn={handleDragStart}
          className="w-11 items-center justify-center self-stretch"
        >
          <Icon name="reorder-three" size={24} color={isDragging ? 'brand' : 'secondary'} />
        </Pressable>
      </Card>
    </Swipeable>
  );
}
