import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  createSyncDevice,
  EMAIL,
  getServerAccount,
  holdNextResponse,
  listServerRecords,
  OTHER_EMAIL,
  waitForChangeSync,
} from '@test/syncDevice';

import { ApiError } from '../api/apiError';

const entry = buildEntry({ imageKey: 'photo' });

describe('launch', () => {
  it('resumes the stored session', async () => {
    const device = await createSignedInDevice();

    await device.launchService();

    expect(device.getState().account).toEqual({ status: 'signed_in', email: EMAIL });
  });

  it('deletes a keychain token that survived a reinstall', async () => {
    const device = await createSyncDevice();
    await device.tokenStore.setToken('previous-install');

    await device.launchService();

    expect(await device.tokenStore.getToken()).toBeNull();
  });

  it('reports a failed read of the session, and retries automatically', async () => {
    const device = await createSignedInDevice();
    device.connection.failurePattern = /from "sync_state"/;
    await device.launchService();
    expect(device.getState().account.status).toBe('unavailable');

    device.connection.failurePattern = null;
    await jest.advanceTimersByTimeAsync(2000);

    expect(device.getState().account.status).toBe('signed_in');
  });

  it.each([
    ['missing', async () => null],
    ['unreadable', () => Promise.reject(new Error('Could not decrypt the value'))],
  ])('treats a user whose token is %s as expired', async (_name, getToken) => {
    const device = await createSignedInDevice();
    device.tokenStore.getToken = getToken;

    await device.launchService();

    expect(device.getState().account).toEqual({ status: 'expired', email: EMAIL });
  });
});

describe('sign-out', () => {
  it('revokes the token and closes the socket', async () => {
    const { api, service, tokenStore } = await createSignedInDevice();

    await service.signOut();

    expect(await tokenStore.getToken()).toBeNull();
    expect([api.server.accountsByToken.size, api.server.tokensBySocket.size]).toEqual([0, 0]);
  });

  it('works offline and erases nothing', async () => {
    const device = await createSignedInDevice({ entries: [entry] });
    device.api.server.isReachable = false;

    await device.service.signOut();
    await device.launchService();

    expect(device.getState().account.status).toBe('signed_out');
    expect(await device.listEntries()).toEqual([entry]);
  });

  it('keeps a later deletion for the next sign-in', async () => {
    const device = await createSignedInDevice({ entries: [entry] });
    await device.service.signOut();
    await device.deleteEntry(entry);

    await device.signIn();

    expect(listServerRecords(device.api)).toMatchObject([{ deleted: true }]);
  });
});

it('stops at a 401 and keeps the unsent change', async () => {
  const device = await createSignedInDevice();
  device.api.server.accountsByToken.clear();

  await device.saveEntry(buildEntry());
  await waitForChangeSync();

  expect(device.getState().account.status).toBe('expired');
  expect((await device.getSummary()).dirtyRecordCount).toBe(1);
});

describe('a change of account', () => {
  it('backs up every record and photo to the new account on merge', async () => {
    const device = await createSignedInDevice({ entries: [entry] });

    await device.signIn(OTHER_EMAIL, 'merge');

    const { records, images } = getServerAccount(device.api, OTHER_EMAIL);
    expect([records.size, images.size]).toEqual([1, 1]);
  });

  it('merges a record that the new account once deleted', async () => {
    const device = await createSyncDevice({ entries: [entry] });
    const otherDevice = await createSignedInDevice({ api: device.api, entries: [entry] });
    await otherDevice.deleteEntry(entry);
    await waitForChangeSync();

    await device.signIn();

    expect(await otherDevice.listEntries()).toEqual([entry]);
  });

  it('does not carry an earlier deletion into the new account', async () => {
    const { api } = await createSignedInDevice({ entries: [entry] });
    const device = await createSyncDevice({ api, entries: [entry] });
    await device.deleteEntry(entry);

    await device.signIn();

    expect(await device.listEntries()).toEqual([entry]);
  });

  it('does not apply a deletion in the previous account to the new account', async () => {
    const device = await createSignedInDevice({ entries: [entry] });
    await device.signIn(OTHER_EMAIL, 'merge');
    await device.deleteEntry(entry);
    await waitForChangeSync();

    await device.signIn(EMAIL, 'merge');

    expect(await device.listEntries()).toEqual([entry]);
  });

  it('removes the data from the device only', async () => {
    const device = await createSignedInDevice({ entries: [entry] });

    await device.signIn(OTHER_EMAIL, 'remove');

    expect(await device.listEntries()).toEqual([]);
    expect(await device.imageStore.listImageKeys()).toEqual([]);
    expect(listServerRecords(device.api, OTHER_EMAIL)).toEqual([]);
    expect(listServerRecords(device.api, EMAIL)).toMatchObject([{ deleted: false }]);
  });

  it.each([
    ['records', undefined],
    ['401', new ApiError('invalid_token')],
  ])('ignores the previous account’s late %s', async (_name, error) => {
    const { api } = await createSignedInDevice({ entries: [entry] });
    const device = await createSyncDevice({ api });
    const releaseResponse = holdNextResponse(api.sync, 'exchangeRecords');
    await device.signIn(EMAIL);

    await device.signIn(OTHER_EMAIL, 'remove');
    await releaseResponse(error);

    expect(await device.listEntries()).toEqual([]);
    expect(device.getState()).toEqual({
      account: { status: 'signed_in', email: OTHER_EMAIL },
      progress: null,
      failure: null,
    });
  });

  it('keeps the data and sends none if it fails halfway', async () => {
    const device = await createSignedInDevice();
    await device.saveEntry(entry);
    device.connection.failurePattern = /insert into "sync_state"/;

    await expect(device.signIn(OTHER_EMAIL, 'remove')).rejects.toThrow();
    await device.launchService();

    expect(await device.listEntries()).toEqual([entry]);
    expect(listServerRecords(device.api, OTHER_EMAIL)).toEqual([]);
  });
});
