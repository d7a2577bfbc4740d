// Each directory in test/dumps has the data of one release and is never edited.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findEntry } from '@/db/journal/journalQueries';
import { EPOCH } from '@/db/schema/syncColumns';
import { findSyncState } from '@/db/sync/syncStateQueries';
import { buildChannel } from '@test/builders/feed';
import { FIELDS_ADDED_IN_1_1 } from '@test/builders/sync';
import { pressButton } from '@test/interactions';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';
import { createTestDevice } from '@test/testDevice';

const DUMPS_DIRECTORY = path.join(__dirname, '../dumps');

describe.each(readdirSync(DUMPS_DIRECTORY))('the data of release %s', (release) => {
  const readDumpFile = (fileName) =>
    readFileSync(path.join(DUMPS_DIRECTORY, release, fileName), 'utf8');
  let device;

  async function loadStores(fileName) {
    for (const [key, value] of Object.entries(JSON.parse(readDumpFile(fileName)))) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    }
  }

  beforeEach(async () => {
    device = await createTestDevice({ databaseDump: readDumpFile('database.sql') });
    await loadStores('asyncStorage.json');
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

  it('saves the draft of a saved entry', async () => {
    const entry = await findEntry(device.database, 'tokyo');
    await loadStores('drafts.json');
    await device.launchApp('/entry/tokyo');

    await pressButton(/^Save/);

    expect(await findEntry(device.database, 'tokyo')).toEqual({ ...entry, notes: 'Half edited' });
  });

  it('saves the draft of a new entry, which lacks the newer fields', async () => {
    await device.launchApp('/entry/new');

    await pressButton(/^Save/);

    expect(await findEntry(device.database, 'draft')).toMatchObject({
      notes: 'Half written',
      durationMin: 90,
      rounds: [],
    });
  });

  it.each([
    ['/coach/plan/new', 'Back takes'],
    ['/coach/plan/underhook', 'Frame, swim, stand.'],
    ['/coach/trainer/new', 'Yuki'],
    ['/coach/trainer/ana', 'Ana Ribeiro'],
    ['/coach/class/new', 'Kids'],
    ['/coach/class/fundamentals', 'Basics'],
    ['/coach/taught/fundamentals:2027-01-04', 'Full mat'],
  ])('keeps the draft of %s', async (url, expectedValue) => {
    await loadStores('drafts.json');

    await device.launchApp(url);

    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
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

describe('the migration from release 1.0.0', () => {
  const databaseDump = readFileSync(path.join(DUMPS_DIRECTORY, '1.0.0/database.sql'), 'utf8');

  it('resets the cursor, so that the fields which that release ignored arrive', async () => {
    const { database } = await createTestDevice({ databaseDump });

    expect((await findSyncState(database)).cursor).toBe(0);
  });

  it.each(Object.entries(FIELDS_ADDED_IN_1_1))(
    'dates the added fields of %s at the epoch',
    async (entity, fields) => {
      const { database } = await createTestDevice({ databaseDump });

      const [{ fieldUpdatedAt }] = await listRows(database, entity);

      expect(fieldUpdatedAt).toEqual(Object.fromEntries(fields.map((field) => [field, EPOCH])));
    },
  );
});
