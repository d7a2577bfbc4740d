import { omit } from 'es-toolkit/object/omit';

import { buildEntry, buildRound } from '@test/builders/journal';
import { buildSyncRecord } from '@test/builders/sync';
import { listRows } from '@test/storedRecords';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import { ENTITIES } from '../entities';
import { applyDeferredRecords, applyIncomingRecords } from './incomingRecords';
import { getJournalPage } from '../journal/journalQueries';
import { deferredRecords } from '../schema/sync';

const PAST = '2000-01-01T00:00:00.000Z';
const FUTURE = '2999-01-01T00:00:00.000Z';
const localEntry = buildEntry({ notes: 'Local' });
const remoteEntry = { ...localEntry, notes: 'Remote' };

const applyRecords = (database, ...records) =>
  database.runTransaction((transaction) => applyIncomingRecords(transaction, records, []));
const listDeferredRecords = async (database) =>
  (await database.select().from(deferredRecords)).map(({ record }) => record);

afterEach(() => jest.restoreAllMocks());

it.each([
  ['an older record leaves', () => PAST, { notes: 'Local', dirty: true }],
  ['a newer record replaces', () => FUTURE, { notes: 'Remote', dirty: false }],
  ['a record of the same time replaces', (row) => row.updatedAt, { notes: 'Remote', dirty: false }],
])('%s an unsent change', async (_name, getUpdatedAt, expectedRow) => {
  const database = await createTestDatabase({ journal_entry: [localEntry] });
  const [row] = await listRows(database);

  await applyRecords(database, buildSyncRecord(remoteEntry, { updatedAt: getUpdatedAt(row) }));

  expect(await listRows(database)).toMatchObject([expectedRow]);
});

it('sends a row again if the server returns an older version of it', async () => {
  const database = await createTestDatabase();
  await applyRecords(database, buildSyncRecord(localEntry, { updatedAt: FUTURE }));

  await applyRecords(database, buildSyncRecord(remoteEntry, { updatedAt: PAST }));

  expect(await listRows(database)).toMatchObject([{ notes: 'Local', dirty: true }]);
});

it('lets an edit win over a record from a device whose clock is ahead', async () => {
  const database = await createTestDatabase();
  await applyRecords(database, buildSyncRecord(remoteEntry, { updatedAt: FUTURE }));

  await saveTestRecords(database, { journal_entry: [localEntry] });

  expect(await listRows(database)).toMatchObject([{ updatedAt: '2999-01-01T00:00:00.001Z' }]);
});

it('makes a received entry searchable', async () => {
  const database = await createTestDatabase();

  await applyRecords(database, buildSyncRecord(buildEntry({ partner: 'João' })));

  expect(await getJournalPage(database, { searchQuery: 'joao' })).toHaveLength(1);
});

it('ignores a field that this version lacks', async () => {
  const database = await createTestDatabase();

  await applyRecords(database, buildSyncRecord({ ...remoteEntry, intensity: 7 }));

  expect(await listRows(database)).toMatchObject([remoteEntry]);
});

it('drops the timestamp of a field that this version lacks', async () => {
  const database = await createTestDatabase();
  const fieldUpdatedAt = { intensity: PAST, notes: PAST };

  await applyRecords(
    database,
    buildSyncRecord({ ...remoteEntry, intensity: 7 }, { fieldUpdatedAt }),
  );

  expect((await listRows(database))[0].fieldUpdatedAt).toEqual({ notes: PAST });
});

it('keeps an unsent field that a newer record omits', async () => {
  const database = await createTestDatabase({ journal_entry: [{ ...localEntry, medal: 'gold' }] });

  await applyRecords(
    database,
    buildSyncRecord(omit(remoteEntry, ['medal']), { updatedAt: FUTURE }),
  );

  expect(await listRows(database)).toMatchObject([{ notes: 'Remote', medal: 'gold', dirty: true }]);
});

it('sends a synced field again if an earlier app restores the record without it', async () => {
  const database = await createTestDatabase();
  await applyRecords(database, buildSyncRecord({ ...localEntry, medal: 'gold' }));

  await applyRecords(
    database,
    buildSyncRecord(omit(remoteEntry, ['medal']), { updatedAt: FUTURE }),
  );

  expect(await listRows(database)).toMatchObject([{ notes: 'Remote', medal: 'gold', dirty: true }]);
});

it('merges a newer field into a row with an unsent change', async () => {
  const database = await createTestDatabase({ journal_entry: [localEntry] });
  const timestamps = { updatedAt: FUTURE, fieldUpdatedAt: { notes: PAST } };

  await applyRecords(database, buildSyncRecord({ ...remoteEntry, durationMin: 45 }, timestamps));

  expect(await listRows(database)).toMatchObject([
    { notes: 'Local', durationMin: 45, dirty: true },
  ]);
});

it('dates a record after a received deletion whose row was purged', async () => {
  const database = await createTestDatabase();
  await applyRecords(
    database,
    buildSyncRecord(localEntry, { updatedAt: FUTURE, deleted: true, data: null }),
  );

  await saveTestRecords(database, { journal_entry: [localEntry] });

  expect(await listRows(database)).toMatchObject([{ updatedAt: '2999-01-01T00:00:00.001Z' }]);
});

it('accepts an edit that is later than a deletion but earlier than a move of that record', async () => {
  const database = await createTestDatabase();
  const buildMovedRecord = (deletedUpdatedAt) =>
    buildSyncRecord(remoteEntry, {
      updatedAt: FUTURE,
      fieldUpdatedAt: { deleted: deletedUpdatedAt },
    });
  await applyRecords(database, { ...buildMovedRecord(PAST), deleted: true, data: null });

  await applyRecords(database, buildMovedRecord('2027-01-01T00:00:00.000Z'));

  expect(await listRows(database)).toMatchObject([{ notes: 'Remote', deleted: false }]);
});

describe('a record that this version cannot store', () => {
  const samboRecord = buildSyncRecord({ ...remoteEntry, category: 'sambo' });

  it.each([
    ['an unknown entity', buildSyncRecord({ id: 'medal' }, { entity: 'competition' })],
    ['an unknown enum value', samboRecord],
    [
      'an unknown result of a round',
      buildSyncRecord(buildEntry({ rounds: [buildRound('Sam', [], 'walkover')] })),
    ],
    ['a missing value', buildSyncRecord(buildEntry({ durationMin: null }))],
    ['a value of another type', buildSyncRecord(buildEntry({ techniques: 'Armbar' }))],
  ])('is deferred for %s, and does not block the others', async (_name, record) => {
    const database = await createTestDatabase();

    await applyRecords(database, record, buildSyncRecord(buildEntry({ id: 'supported' })));

    expect(await listDeferredRecords(database)).toEqual([record]);
    expect(await listRows(database)).toMatchObject([{ id: 'supported' }]);
  });

  it('is applied once the app supports it', async () => {
    const database = await createTestDatabase();
    await applyRecords(database, samboRecord);
    jest.replaceProperty(ENTITIES.journal_entry.enumValues, 'category', ['sambo']);

    await database.runTransaction(applyDeferredRecords);

    expect(await listRows(database)).toMatchObject([{ category: 'sambo' }]);
    expect(await listDeferredRecords(database)).toEqual([]);
  });

  it('is dropped when its deletion arrives', async () => {
    const database = await createTestDatabase();
    await applyRecords(database, samboRecord);

    await applyRecords(database, { ...samboRecord, updatedAt: FUTURE, deleted: true, data: null });

    expect(await listDeferredRecords(database)).toEqual([]);
  });
});
