import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  EMAIL,
  getServerAccount,
  listServerRecords,
  waitForChangeSync,
} from '@test/syncDevice';

const entry = buildEntry({ notes: 'Original' });

let device;
let restoreDump;

beforeEach(async () => {
  device = await createSignedInDevice({ entries: [entry] });
  const account = getServerAccount(device.api);
  const dump = { revision: account.revision, records: new Map(account.records), images: new Map() };
  restoreDump = () => device.api.server.accountsByEmail.set(EMAIL, Object.assign(account, dump));
});

it('sends an edit from after the dump again', async () => {
  await device.saveEntry({ ...entry, notes: 'Edited' });
  await waitForChangeSync();

  restoreDump();
  await device.launchService();

  expect(listServerRecords(device.api)).toMatchObject([{ data: { notes: 'Edited' } }]);
});

it('sends a deletion from after the dump again, although its row was purged', async () => {
  await device.deleteEntry(entry);
  await waitForChangeSync();
  await device.launchService();

  restoreDump();
  await device.launchService();

  expect(await device.listEntries()).toEqual([]);
  expect(listServerRecords(device.api)).toMatchObject([{ deleted: true }]);
});

it('stays signed in to an account that was deleted after the dump', async () => {
  await device.service.deleteAccount();
  restoreDump();

  await device.signIn();
  await device.launchService();

  expect(device.getState().account.status).toBe('signed_in');
});
