import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COLORS } from '@/constants/theme';

import type { RowControls } from './ReorderableList';
import { type RowAction, SwipeActions } from './SwipeActions';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface ReorderableRowProps extends RowControls {
  /** Names the row's menu button for screen readers. */
  name: string;
  accessibleLabel: string;
  swipeActions: RowAction[];
  onPress(): void;
  /** Opens the menu that offers the swipe actions and reordering without a gesture. */
  onOpenMenu(): void;
  children: ReactNode;
}

/** A card of a `ReorderableList`, with swipe actions, a menu button and a drag handle. */
export function ReorderableRow(props: ReorderableRowProps): ReactElement {
  const { name, accessibleLabel, swipeActions, isDragging, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function closeOtherRows(): void {
    props.setActiveSwipeable(swipeableRef);
  }

  function handleSwipeStart(): void {
    setIsSwiped(true);
    closeOtherRows();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDragging}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <SwipeActions actions={swipeActions} isVisible={isSwiped} onClose={close} />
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
          onPress={props.onOpenMenu}
        />
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          disabled={isSwiped}
          onPressIn={props.startDrag}
          className="w-11 items-center justify-center self-stretch"
        >
          <Icon name="reorder-three" size={24} color={isDragging ? 'brand' : 'secondary'} />
        </Pressable>
      </Card>
    </Swipeable>
  );
}
