import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { LinkedText } from './LinkedText';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@/hooks/journal/useCustomTechniqueNames', () => ({
  useCustomTechniqueNames: () => ['Houdini'],
}));

it.each([
  ['knee slice', 'Knee cut'],
  ['houdinis', 'Houdini'],
])('opens the page of "%s"', (spelling, name) => {
  render(<LinkedText text={`Drilled ${spelling} today`} />);

  fireEvent.press(screen.getByRole('link', { name: spelling }));

  expect(router.push).toHaveBeenLastCalledWith({ pathname: '/technique', params: { name } });
});

it('opens a URL', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<LinkedText text="See https://example.com/a." />);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.com/a');
});

it('plays a YouTube link in the app from its start time', () => {
  render(<LinkedText text="See https://youtu.be/aB3_x-9QzL0?t=90" />);

  fireEvent.press(screen.getByRole('link'));

  expect(router.push).toHaveBeenLastCalledWith({
    pathname: '/video/[id]',
    params: { id: 'aB3_x-9QzL0', startSec: 90 },
  });
});
