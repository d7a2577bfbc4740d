import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ReorderableList } from './ReorderableList';

jest.mock('react-native-draggable-flatlist', () => 'DraggableFlatList');
jest.mock('@/hooks/useBottomInset', () => ({ useBottomInset: () => 0 }));

const ROWS = [{ id: 'first' }, { id: 'second' }];

/** Returns the library's values after a pan of 3 px with the row at `activeIndex`. */
function renderAfterPan(activeIndex) {
  const dragValues = {
    activeIndexAnim: { value: activeIndex },
    spacerIndexAnim: { value: activeIndex },
    touchTranslate: { value: 3 },
  };
  render(
    <ReorderableList rows={ROWS} header={<View />} renderRow={jest.fn()} onMove={jest.fn()} />,
  );
  fireEvent(screen.root, 'animValInit', dragValues);
  return dragValues;
}

it('resets the drag state after a drop at the same index', () => {
  const dragValues = renderAfterPan(1);

  fireEvent(screen.root, 'dragEnd', { from: 1, to: 1, data: ROWS });

  expect(dragValues).toEqual({
    activeIndexAnim: { value: -1 },
    spacerIndexAnim: { value: -1 },
    touchTranslate: { value: 0 },
  });
});

it('starts a drag without the offset of a pan that dragged no row', () => {
  const dragValues = renderAfterPan(-1);

  fireEvent(screen.root, 'dragBegin', 0);

  expect(dragValues.touchTranslate.value).toBe(0);
});
