import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { SCREEN_GUTTER } from '@/constants/theme';

import { ChoiceChips } from './ChoiceChips';

it('scrolls to a selected chip that is off the screen', () => {
  const options = [{ value: 'drills', label: 'Drills' }];
  render(<ChoiceChips label="Presets" layout="scroll" options={options} value="drills" />);

  fireEvent(screen.getByRole('radio'), 'layout', {
    nativeEvent: { layout: { x: Dimensions.get('window').width, width: 100 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
    x: 100 + 2 * SCREEN_GUTTER,
    animated: false,
  });
});
