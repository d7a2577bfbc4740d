// Each directory in test/dumps has the data of one release and is never edited.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findSyncState } from '@/db/sync/syncStateQueries';
import { buildChannel } from '@test/builders/feed';
import { listRowsOfEveryEntity } from '@test/storedRecords';
import { createTestDevice } from '@test/testDevice';

const DUMPS_DIRECTORY = path.join(__dirname, '../dumps');

describe.each(readdirSync(DUMPS_DIRECTORY))('the data of release %s', (release) => {
  const readDumpFile = (fileName) =>
    readFileSync(path.join(DUMPS_DIRECTORY, release, fileName), 'utf8');
  let device;

  beforeEach(async () => {
    device = await createTestDevice({ databaseDump: readDumpFile('database.sql') });
    for (const [key, value] of Object.entries(JSON.parse(readDumpFile('asyncStorage.json')))) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    }
  });

  it('keeps every row', async () => {
    const expectedRows = JSON.parse(readDumpFile('expectedRows.json'));

    expect(await listRowsOfEveryEntity(device.database)).toMatchObject(expectedRows);
  });

  it('finds an entry by its partner', async () => {
    await device.launchApp('/sessions?partnerName=joao');

    expect(screen.getByText('Won the underhook 🥋')).toBeOnTheScreen();
  });

  it('keeps the account', async () => {
    expect(await findSyncState(device.database)).toMatchObject({ email: 'sam@example.com' });
  });

  it('keeps the preferences', async () => {
    await device.launchApp('/settings');

    expect(screen.getByText('5 sessions a week')).toBeOnTheScreen();
  });

  it('keeps a draft', async () => {
    await device.launchApp('/entry/new');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half written');
  });

  it('keeps the follows', async () => {
    device.services.api.feed.channels = [buildChannel({ id: 'mat-notes', name: 'Mat Notes' })];

    await device.launchApp('/channels');

    expect(screen.getByRole('checkbox', { name: 'Follow Mat Notes' })).toBeChecked();
  });

  it('keeps the timer settings', async () => {
    await device.launchApp('/timer');

    expect(screen.getByRole('radio', { name: 'Shark tank' })).toBeChecked();
  });
});
