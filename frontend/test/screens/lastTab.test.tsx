import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { FeedScreen } from '@/components/feed/FeedScreen';
import { pressTab } from '@test/interactions';
import { createTestDevice, renderApp } from '@test/testDevice';

const LAUNCH_URL = 'underhook:///';

it('opens Train on a first launch', async () => {
  await renderApp(LAUNCH_URL);

  expect(screen.getByRole('tab', { name: 'Train' })).toBeSelected();
});

it('opens Train if the stored tab does not exist', async () => {
  const device = await createTestDevice();
  await AsyncStorage.setItem('lastTab', 'removed');

  await device.launchApp(LAUNCH_URL);

  expect(screen.getByRole('tab', { name: 'Train' })).toBeSelected();
});

describe('after the Journal tab was used', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp(LAUNCH_URL);
    await pressTab('Journal');
  });

  it('reopens on Journal', async () => {
    await device.launchApp(LAUNCH_URL);

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });

  it('does not mount Train', async () => {
    await device.launchApp(LAUNCH_URL);

    expect(screen.UNSAFE_queryByType(FeedScreen)).toBeNull();
  });

  it('follows a link to another tab', async () => {
    await device.launchApp('/timer');

    expect(screen.getByRole('tab', { name: 'Timer' })).toBeSelected();
  });

  it('reopens on Journal after a link opened a screen above the tabs', async () => {
    await device.launchApp('/settings');

    await device.launchApp(LAUNCH_URL);

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });
});
