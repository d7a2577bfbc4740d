import { buildEntry } from '@test/builders/journal';
import { listRows } from '@test/storedRecords';
import {
  createSignedInDevice,
  createSyncDevice,
  flushPromises,
  getServerAccount,
  holdNextResponse,
  listServerRecords,
  waitForChangeSync,
} from '@test/syncDevice';

import { ApiError } from '../api/apiError';

const entry = buildEntry({ notes: 'Original' });
const editedEntry = { ...entry, notes: 'Edited' };

const buildEntries = (length) => Array.from({ length }, () => buildEntry());
const waitForRetry = () => jest.advanceTimersByTimeAsync(2000);

it('merges the data of two devices on their first sign-in', async () => {
  const first = await createSignedInDevice({ entries: [buildEntry()] });

  const second = await createSignedInDevice({ api: first.api, entries: [buildEntry()] });

  expect(await first.listEntries()).toHaveLength(2);
  expect(await second.listEntries()).toEqual(await first.listEntries());
});

it('backs up and restores more records than fit in one request', async () => {
  const { api } = await createSignedInDevice({ entries: buildEntries(1001) });

  const device = await createSignedInDevice({ api });

  expect(await device.listEntries()).toHaveLength(1001);
});

it('reports how many records it has restored so far', async () => {
  const { api } = await createSignedInDevice({ entries: buildEntries(501) });
  const device = await createSyncDevice({ api });
  const progressReports = [];
  device.service.store.subscribe(({ progress }) => progressReports.push(progress));

  await device.signIn();

  expect(progressReports).toContainEqual({ phase: 'records', restoredCount: 500 });
});

it('records that a restore is incomplete', async () => {
  const { api } = await createSignedInDevice({ entries: buildEntries(501) });
  const releaseResponse = holdNextResponse(api.sync, 'exchangeRecords');
  const device = await createSignedInDevice({ api });

  api.server.isReachable = false;
  await releaseResponse();
  await device.launchService();

  expect((await device.getSummary()).hasMore).toBe(true);
});

it('removes a deleted row from both devices by the next launch', async () => {
  const first = await createSignedInDevice({ entries: [entry] });
  const second = await createSignedInDevice({ api: first.api });

  await first.deleteEntry(entry);
  await waitForChangeSync();
  await first.launchService();

  expect([await listRows(first.database), await listRows(second.database)]).toEqual([[], []]);
});

it('does not rewrite the rows that the server returns unchanged', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  device.connection.failurePattern = /insert into "journal_entry"/;

  await device.signIn();

  expect(await listRows(device.database)).toMatchObject([{ dirty: false }]);
});

it('keeps and sends an edit made during a request', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  const releaseResponse = holdNextResponse(device.api.sync, 'exchangeRecords');
  await device.signIn();

  await device.saveEntry(editedEntry);
  await releaseResponse();

  expect(await device.listEntries()).toEqual([editedEntry]);
  expect(listServerRecords(device.api)).toMatchObject([{ data: { notes: 'Edited' } }]);
});

it('keeps an entry that Undo restores while its deletion is in flight', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  const releaseResponse = holdNextResponse(device.api.sync, 'exchangeRecords');
  await device.deleteEntry(entry);
  await waitForChangeSync();

  await device.saveEntry(entry);
  await releaseResponse();

  expect(await device.listEntries()).toEqual([entry]);
  expect(listServerRecords(device.api)).toMatchObject([{ deleted: false }]);
});

it('stamps no field for an Undo that follows Back up now', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  const [{ updatedAt }] = await listRows(device.database);
  await device.deleteEntry(entry);
  await waitForChangeSync();
  device.service.backUpNow();
  await flushPromises();

  await device.saveEntry(entry);

  expect(await listRows(device.database)).toMatchObject([{ fieldUpdatedAt: { notes: updatedAt } }]);
});

it('receives the records of a lost response on the next attempt', async () => {
  const { api } = await createSignedInDevice({ entries: [entry] });
  const device = await createSyncDevice({ api });
  const releaseResponse = holdNextResponse(api.sync, 'exchangeRecords');
  await device.signIn();

  await releaseResponse(new ApiError('unreachable'));
  await waitForRetry();

  expect(await device.listEntries()).toEqual([entry]);
});

it('receives records again after it failed to store them', async () => {
  const { api } = await createSignedInDevice({ entries: [entry] });
  const device = await createSyncDevice({ api });
  device.connection.failurePattern = /insert into "journal_entry"/;
  await device.signIn();
  expect(device.getState().failure).toBe('device_storage');

  device.connection.failurePattern = null;
  await waitForRetry();

  expect(await device.listEntries()).toEqual([entry]);
});

it('sends every record and photo again after a cursor conflict', async () => {
  const device = await createSignedInDevice({ entries: [{ ...entry, imageKey: 'photo' }] });
  const account = getServerAccount(device.api);
  Object.assign(account, { revision: 0, records: new Map(), images: new Map() });

  device.service.backUpNow();
  await flushPromises();

  expect([account.records.size, account.images.size]).toEqual([1, 1]);
});

describe('a rejected record', () => {
  async function createDeviceWithRejection(code) {
    const device = await createSyncDevice({ entries: [entry, buildEntry()] });
    device.api.sync.getRejectionCode = jest.fn(({ data }) =>
      data?.notes === 'Original' ? code : null,
    );
    await device.signIn();
    return device;
  }

  it('stays on the device and is reported', async () => {
    const device = await createDeviceWithRejection('invalid_record');

    expect(await device.getSummary()).toMatchObject({
      dirtyRecordCount: 1,
      invalidRecordCount: 1,
      invalidRecordSamples: [{ id: entry.id }],
      isAccountFull: false,
    });
  });

  it('is not sent again with later changes', async () => {
    const device = await createDeviceWithRejection('invalid_record');
    device.api.sync.getRejectionCode.mockClear();

    await device.saveEntry(buildEntry({ id: 'later' }));
    await waitForChangeSync();

    expect(device.api.sync.getRejectionCode.mock.calls).toMatchObject([[{ id: 'later' }]]);
  });

  it('is backed up once it is edited', async () => {
    const device = await createDeviceWithRejection('invalid_record');

    await device.saveEntry(editedEntry);
    await waitForChangeSync();

    expect(await device.getSummary()).toMatchObject({ dirtyRecordCount: 0, invalidRecordCount: 0 });
  });

  it('is sent again by Back up now once the account has space', async () => {
    const device = await createDeviceWithRejection('account_full');
    expect((await device.getSummary()).isAccountFull).toBe(true);
    device.api.sync.getRejectionCode = () => null;

    device.service.backUpNow();
    await flushPromises();

    expect(await device.getSummary()).toMatchObject({ dirtyRecordCount: 0, isAccountFull: false });
  });

  it('does not block the records behind a full batch of rejected ones', async () => {
    const device = await createSyncDevice({
      entries: [...buildEntries(500), buildEntry({ id: 'z' })],
    });
    device.api.sync.getRejectionCode = ({ id }) => (id === 'z' ? null : 'invalid_record');

    await device.signIn();

    expect(listServerRecords(device.api)).toMatchObject([{ id: 'z' }]);
  });
});
