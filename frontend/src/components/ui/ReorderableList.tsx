import { type ReactElement, type RefObject, useCallback, useRef, useState } from 'react';
import DraggableFlatList, {
  type DragEndParams,
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ITEM_GAP, SCREEN_GUTTER } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { playHaptic } from '@/services/haptics';
import { buildMove, type Move } from '@/utils/playlists/sortOrder';

// The list's pan gesture covers only the drag handles, which leaves the rest to scrolls and swipes.
const DRAG_HANDLE_AREA = { right: -SCREEN_GUTTER, width: 48 };
const CONTAINER_STYLE = { flex: 1, marginHorizontal: -SCREEN_GUTTER };
// In screen heights. The list renders every mounted cell again when a drag starts or ends.
const RENDER_WINDOW_SIZE = 5;

type DragValues = Parameters<Required<DraggableFlatListProps<unknown>>['onAnimValInit']>[0];
type SwipeableRef = RefObject<SwipeableMethods | null>;

export interface RowControls {
  isDragging: boolean;
  startDrag(): void;
  /** Closes the swipe actions of the row that was active before. */
  setActiveSwipeable(swipeable: SwipeableRef): void;
}

interface ReorderableListProps<Row> {
  rows: Row[];
  header: ReactElement;
  renderRow(row: Row, controls: RowControls): ReactElement;
  /** Saves a drop. The list returns to the order of `rows` if this rejects. */
  onMove(move: Move, droppedRows: Row[]): Promise<void>;
}

/**
 * The library resets these only when the keys change. A stale `activeIndexAnim` offsets the next
 * drag of that row by the distance scrolled in between.
 */
function resetDragValues({ activeIndexAnim, spacerIndexAnim, touchTranslate }: DragValues): void {
  activeIndexAnim.value = -1;
  spacerIndexAnim.value = -1;
  touchTranslate.value = 0;
}

export function ReorderableList<Row extends { id: string }>({
  rows,
  header,
  renderRow,
  onMove,
}: ReorderableListProps<Row>): ReactElement {
  const bottomInset = useBottomInset();
  const activeSwipeableRef = useRef<SwipeableRef>(null);
  const dragValuesRef = useRef<DragValues>(null);
  // Keeps a dropped row in position until the saved order arrives in `rows`.
  const [drop, setDrop] = useState<{ sourceRows: Row[]; droppedRows: Row[] } | null>(null);

  const setActiveSwipeable = useCallback((swipeable: SwipeableRef) => {
    const previousSwipeable = activeSwipeableRef.current;
    if (previousSwipeable !== swipeable) previousSwipeable?.current?.close();
    activeSwipeableRef.current = swipeable;
  }, []);

  const renderItem = useCallback(
    ({ item, isActive, drag }: RenderItemParams<Row>) =>
      renderRow(item, { isDragging: isActive, startDrag: drag, setActiveSwipeable }),
    [renderRow, setActiveSwipeable],
  );

  const displayedRows = drop?.sourceRows === rows ? drop.droppedRows : rows;

  function handleDragBegin(): void {
    // A pan that dragged no row, such as one on the header, leaves its distance in `touchTranslate`.
    if (dragValuesRef.current) dragValuesRef.current.touchTranslate.value = 0;
    playHaptic('dragStart');
  }

  function handleDragEnd({ from, to, data: droppedRows }: DragEndParams<Row>): void {
    const movedRow = displayedRows[from];
    if (!movedRow || from === to) {
      if (dragValuesRef.current) resetDragValues(dragValuesRef.current);
      return;
    }
    setDrop({ sourceRows: rows, droppedRows });
    onMove(buildMove(displayedRows, movedRow.id, to), droppedRows).catch(() => setDrop(null));
  }

  return (
    <DraggableFlatList
      data={displayedRows}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: ITEM_GAP }}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      onAnimValInit={(dragValues) => {
        dragValuesRef.current = dragValues;
      }}
      dragHitSlop={DRAG_HANDLE_AREA}
      windowSize={RENDER_WINDOW_SIZE}
      containerStyle={CONTAINER_STYLE}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
