// Each directory in test/dumps has the data of one release and is never edited.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, screen } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ENTITY_NAMES } from '@/db/entities';
import { findEntry } from '@/db/journal/journalQueries';
import { EPOCH } from '@/db/schema/syncColumns';
import { findSyncState } from '@/db/sync/syncStateQueries';
import { loadLastTabPath } from '@/services/lastTab';
import { isCelebrated } from '@/store/celebrationStore';
import { findPendingCodeEmail } from '@/store/codeRequestStore';
import { useLastImportStore } from '@/store/lastImportStore';
import { hydratePersistedStores } from '@/store/persistedStore';
import { useIsVideoUnavailable } from '@/store/unavailableVideoStore';
import { parseJournalCsv } from '@/utils/csv/parseJournalCsv';
import { buildChannel } from '@test/builders/feed';
import { FIELDS_ADDED_IN_1_1 } from '@test/builders/sync';
import { listVideoTitles } from '@test/feedDevice';
import { pressButton } from '@test/interactions';
import { listRows, listRowsOfEveryEntity } from '@test/storedRecords';
import { createTestDevice } from '@test/testDevice';
import { reportPortraitFrame } from '@test/timerInteractions';

const DUMPS_DIRECTORY = path.join(__dirname, '../dumps');
const RELEASES = readdirSync(DUMPS_DIRECTORY);

function readDumpFile(release, fileName) {
  return readFileSync(path.join(DUMPS_DIRECTORY, release, fileName), 'utf8');
}

async function loadStores(release, fileName) {
  for (const [key, value] of Object.entries(JSON.parse(readDumpFile(release, fileName)))) {
    await AsyncStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
}

async function createReleaseDevice(release) {
  const device = await createTestDevice({ databaseDump: readDumpFile(release, 'database.sql') });
  await loadStores(release, 'asyncStorage.json');
  return device;
}

it('has a dumped row of every entity', () => {
  const rows = RELEASES.flatMap((release) =>
    JSON.parse(readDumpFile(release, 'expectedRows.json')),
  );

  expect(new Set(rows.map(({ entity }) => entity))).toEqual(new Set(ENTITY_NAMES));
});

describe.each(RELEASES)('the data of release %s', (release) => {
  let device;

  beforeEach(async () => {
    device = await createReleaseDevice(release);
  });

  it('keeps every row', async () => {
    const expectedRows = JSON.parse(readDumpFile(release, 'expectedRows.json'));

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
    await loadStores(release, 'drafts.json');
    await device.launchApp('/entry/tokyo');

    await pressButton(/^Save/);

    expect(await findEntry(device.database, 'tokyo')).toEqual({ ...entry, notes: 'Half edited' });
  });

  it('saves the draft of a new entry, with defaults for the fields that it lacks', async () => {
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
    await loadStores(release, 'drafts.json');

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

describe('the further data of release 1.1.0', () => {
  let device;

  beforeEach(async () => {
    device = await createReleaseDevice('1.1.0');
    await hydratePersistedStores();
  });

  it('keeps the position of a paused class run', async () => {
    await device.launchApp('/timer-run');
    reportPortraitFrame();

    expect(screen.getByText('Drills')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('keeps the saved feed', async () => {
    device.services.api.feed.isReachable = false;

    await device.launchApp('/videos?technique=Knee cut');

    expect(listVideoTitles()).toEqual(['Knee cut basics']);
  });

  it.each([
    ['/coach/curriculum/new', 'Advanced'],
    ['/coach/closure/new', 'Easter'],
  ])('keeps the draft of %s', async (url, expectedValue) => {
    await loadStores('1.1.0', 'drafts.json');

    await device.launchApp(url);

    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
  });

  it('keeps the last tab', async () => {
    expect(await loadLastTabPath()).toBe('/journal');
  });

  it('keeps the celebrated challenges', () => {
    expect(isCelebrated('first-armbar')).toBe(true);
  });

  it('keeps a request for a sign-in code', () => {
    jest.setSystemTime(new Date('2027-01-05T10:10:00Z'));

    expect(findPendingCodeEmail()).toBe('sam@example.com');
  });

  it('keeps the last import', () => {
    expect(useLastImportStore.getState().lastImport.fileName).toBe('history.csv');
  });

  it('keeps the unavailable videos', () => {
    const { result } = renderHook(() => useIsVideoUnavailable('removed-video'));

    expect(result.current).toBe(true);
  });

  it('imports the CSV export with its rounds and competition', () => {
    const expectedEntries = JSON.parse(readDumpFile('1.1.0', 'expectedImport.json'));

    const { entries } = parseJournalCsv(readDumpFile('1.1.0', 'export.csv'));

    expect(entries).toMatchObject(expectedEntries);
  });
});

describe('the migration from release 1.0.0', () => {
  const databaseDump = readDumpFile('1.0.0', 'database.sql');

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
