import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ReorderableList } from './ReorderableList';

jest.mock('react-native-draggable-flatlist', () => 'DraggableFlatList');
jest.mock('@/hooks/useBottomInset', () => ({ useBottomInset: () => 0 }));

it('resets the drag state after a drop at the same index', () => {
  const rows = [{ id: 'first' }, { id: 'second' }];
  // The library leaves these values after a short drag of the second row.
  const dragValues = {
    activeIndexAnim: { value: 1 },
    spacerIndexAnim: { value: 1 },
    touchTranslate: { value: 3 },
  };
  render(
    <ReorderableList rows={rows} header={<View />} renderRow={jest.fn()} onMove={jest.fn()} />,
  );
  fireEvent(screen.root, 'animValInit', dragValues);

  fireEvent(screen.root, 'dragEnd', { from: 1, to: 1, data: rows });

  expect(dragValues).toEqual({
    activeIndexAnim: { value: -1 },
    spacerIndexAnim: { value: -1 },
    touchTranslate: { value: 0 },
  });
});
