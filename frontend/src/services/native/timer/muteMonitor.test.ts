import { addVolumeListener, getVolume } from 'react-native-volume-manager';

import { installFakeAppState } from '@test/fakes/fakeAppState';

import { createMuteMonitor } from './muteMonitor';

jest.mock('react-native-volume-manager', () => ({
  addVolumeListener: jest.fn(),
  getVolume: jest.fn(),
}));

async function monitorVolume(initialVolume) {
  const setAppState = installFakeAppState();
  const volumeListeners = new Set();
  getVolume.mockResolvedValue({ volume: initialVolume });
  addVolumeListener.mockImplementation((listener) => {
    volumeListeners.add(listener);
    // The Android module unregisters its one receiver when any listener is removed.
    return { remove: () => volumeListeners.clear() };
  });
  const subscribeToMuteState = createMuteMonitor();
  const listener = jest.fn();
  subscribeToMuteState(listener);
  await Promise.resolve();
  const emitVolume = (event) => volumeListeners.forEach((volumeListener) => volumeListener(event));
  return { listener, emitVolume, setAppState, subscribeToMuteState };
}

it('reports a device that is already muted', async () => {
  const { listener } = await monitorVolume(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('follows a change of the volume', async () => {
  const { listener, emitVolume } = await monitorVolume(0);

  emitVolume({ volume: 0.1 });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('ignores the ring volume', async () => {
  const { listener, emitVolume } = await monitorVolume(0.5);

  emitVolume({ volume: 0, type: 'ring' });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reads the volume again when the app returns', async () => {
  const { listener, setAppState } = await monitorVolume(0.5);
  getVolume.mockResolvedValue({ volume: 0 });

  setAppState('active');
  await Promise.resolve();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('keeps reporting after another listener unsubscribes', async () => {
  const { listener, emitVolume, subscribeToMuteState } = await monitorVolume(0.5);
  const unsubscribe = subscribeToMuteState(jest.fn());

  unsubscribe();
  emitVolume({ volume: 0, type: 'music' });

  expect(listener).toHaveBeenLastCalledWith(true);
});
