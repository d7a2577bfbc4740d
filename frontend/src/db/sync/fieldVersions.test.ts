import { eq } from 'drizzle-orm';

import { buildRecordsOfEveryEntity } from '@test/builders/sync';
import { listRows } from '@test/storedRecords';
import { createTestDatabase, saveTestRecords } from '@test/testDatabase';

import { ENTITIES } from '../entities';
import { saveTombstones } from './rowVersions';
import { EPOCH } from '../schema/syncColumns';
import { deleteRecords, getDefaultData } from '../syncedRecords';

const CREATED_AT = '2027-01-08T12:00:00.999Z';
const LATER = '2027-01-08T13:00:00.000Z';
const records = buildRecordsOfEveryEntity();
const [playlist] = records.playlist;
const { table } = ENTITIES.playlist;
let database;

const setClock = (timestamp) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));
const savePlaylist = (changes) =>
  saveTestRecords(database, { playlist: [{ ...playlist, ...changes }] });
const deletePlaylist = () =>
  database.runTransaction((transaction) =>
    deleteRecords(transaction, ENTITIES.playlist, eq(table.id, playlist.id)),
  );
const getFirstRow = async (entity = 'playlist') => (await listRows(database, entity))[0];

async function listStampedFields() {
  const { fieldUpdatedAt } = await getFirstRow();
  return [...Object.keys(getDefaultData(table)), 'deleted'].filter((name) => !fieldUpdatedAt[name]);
}

beforeEach(async () => {
  setClock(CREATED_AT);
  database = await createTestDatabase({ playlist: [playlist] });
  setClock(LATER);
});

afterEach(() => jest.restoreAllMocks());

it('lists no older field for a new record', async () => {
  expect((await getFirstRow()).fieldUpdatedAt).toEqual({});
});

it.each([
  [{ name: 'Passing' }, ['name', 'deleted']],
  [{ pinned: false }, ['pinned']],
  [{ sortIndex: 7 }, ['sortIndex']],
])('stamps the change %j as %j', async (changes, expectedFields) => {
  await savePlaylist(changes);

  expect(await listStampedFields()).toEqual(expectedFields);
});

it('stamps no data field for a deletion and its Undo', async () => {
  await deletePlaylist();
  await savePlaylist({});

  expect(await listStampedFields()).toEqual(['deleted']);
});

it('stamps a deletion that follows a move', async () => {
  await savePlaylist({ sortIndex: 7 });
  await deletePlaylist();

  expect(await listStampedFields()).toEqual(['deleted']);
});

it('writes nothing for an unchanged record', async () => {
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await savePlaylist({});

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['an edit', () => savePlaylist({ name: 'Passing' })],
  ['a deletion', deletePlaylist],
])('dates %s 1 ms after the row if the clock is behind', async (_name, writeRow) => {
  setClock('2020-01-01T00:00:00.000Z');

  await writeRow();

  expect((await getFirstRow()).updatedAt).toBe('2027-01-08T12:00:01.000Z');
});

it('does not carry a clock that was ahead to another row', async () => {
  setClock('2027-01-09T13:00:00.000Z');
  await savePlaylist({ id: 'second' });
  setClock(LATER);

  await savePlaylist({ name: 'Passing' });

  expect((await getFirstRow()).updatedAt).toBe(LATER);
});

it.each([
  ['class_override', 'cancelled', false],
  ['taught_class', 'notes', ''],
  ['playlist_item', 'startSec', null],
  ['technique_note', 'notes', ''],
])('dates the empty field of a new %s at the epoch', async (entity, field, value) => {
  await saveTestRecords(database, { [entity]: [{ ...records[entity][0], [field]: value }] });

  expect((await getFirstRow(entity)).fieldUpdatedAt[field]).toBe(EPOCH);
});

it('dates the empty field of a re-added record at its deletion', async () => {
  const item = { ...records.playlist_item[0], note: '' };
  await database.runTransaction((transaction) =>
    saveTombstones(transaction, ENTITIES.playlist_item.table, [{ ...item, updatedAt: CREATED_AT }]),
  );

  await saveTestRecords(database, { playlist_item: [item] });

  expect((await getFirstRow('playlist_item')).fieldUpdatedAt.note).toBe(CREATED_AT);
});
