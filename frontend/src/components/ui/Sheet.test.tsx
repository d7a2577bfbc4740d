import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Modal from 'react-native-modal';

import { flushAsyncWork } from '@test/interactions';

import { Sheet } from './Sheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderSheet(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onHidden = jest.fn();
  render(
    <Sheet isVisible title="Options" onClose={jest.fn()} onHidden={onHidden}>
      {null}
    </Sheet>,
  );
  await flushAsyncWork();
  return onHidden;
}

const emitModalEvent = (eventName) => fireEvent(screen.UNSAFE_getByType(Modal), eventName);

beforeEach(() => jest.useFakeTimers());

it('does not report hidden on iOS at the end of the animation', async () => {
  const onHidden = await renderSheet('ios');

  emitModalEvent('modalHide');

  expect(onHidden).not.toHaveBeenCalled();
});

it.each([
  ['ios', 'dismiss'],
  ['android', 'modalHide'],
])('reports hidden on %s after the %s event', async (platform, eventName) => {
  const onHidden = await renderSheet(platform);

  emitModalEvent(eventName);

  expect(onHidden).toHaveBeenCalledTimes(1);
});
