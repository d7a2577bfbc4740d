import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildEntry } from '@test/builders/journal';
import { pressButton } from '@test/interactions';
import { createTestDevice, renderApp } from '@test/testDevice';

it('opens the journal with Retry after the database failed to open', async () => {
  const device = await createTestDevice({
    records: { journal_entry: [buildEntry({ notes: 'Still here' })] },
  });
  device.services.openSqliteConnection.mockRejectedValueOnce(new Error('disk I/O error'));
  await device.launchApp('/journal');
  expect(screen.getByText('Couldn’t open your training data')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Still here')).toBeOnTheScreen();
});

it('keeps a database that it cannot migrate', async () => {
  const { connection, launchApp } = await createTestDevice({
    records: { journal_entry: [buildEntry()] },
  });
  await connection.executeStatement('PRAGMA user_version = 99');

  await launchApp('/journal');

  expect(screen.getByText('Couldn’t open your training data')).toBeOnTheScreen();
  expect(await connection.executeStatement('SELECT count(*) FROM journal_entry')).toEqual([[1]]);
});

async function renderFailingScreen() {
  const device = await createTestDevice();
  device.services.DateTimePicker = () => {
    throw new Error('simulated render failure');
  };
  await device.launchApp('/entry/new');
  // React logs the error that the boundary catches.
  console.error = jest.fn();

  await pressButton(/^Date:/);
  return device;
}

it('opens the journal although the stored timer run is invalid', async () => {
  const device = await createTestDevice({
    records: { journal_entry: [buildEntry({ notes: 'Still here' })] },
  });
  await AsyncStorage.setItem('store:timerRun', '{"state":{"run":{}},"version":0}');

  await device.launchApp('/journal');

  expect(screen.getByText('Still here')).toBeOnTheScreen();
});

it('shows the error boundary when a screen throws', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('includes the error of a failed screen in the diagnostics', async () => {
  const { services } = await renderFailingScreen();

  await pressButton('Share diagnostics');

  expect(services.documentAccess.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/ render: Error$/),
  );
});

it('navigates from an unknown link to the journal', async () => {
  await renderApp('/no-such-screen');

  await pressButton('Open the journal');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
