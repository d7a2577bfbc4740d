import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  EMAIL,
  flushPromises,
  getServerAccount,
  holdNextResponse,
  OTHER_EMAIL,
} from '@test/syncDevice';

import { findPreviousAccount } from './localData';
import { ApiError } from '../api/apiError';

const entry = buildEntry({ imageKey: 'photo' });

/** Returns a signed-in device that has not yet received `entry` from the server. */
async function createOutdatedDevice() {
  const device = await createSignedInDevice();
  device.api.server.tokensBySocket.clear();
  await createSignedInDevice({ api: device.api, entries: [entry] });
  return device;
}

it('first downloads the missing records and photos', async () => {
  const device = await createOutdatedDevice();

  await device.service.deleteAccount();

  expect(getServerAccount(device.api)).toBeUndefined();
  expect(await device.listEntries()).toEqual([entry]);
  expect(await device.imageStore.listImageKeys()).toEqual(['photo']);
});

it('deletes nothing if a photo cannot be stored', async () => {
  const device = await createOutdatedDevice();
  device.imageStore.saveImage.mockRejectedValue(new Error('No space left on device'));

  await expect(device.service.deleteAccount()).rejects.toThrow('No space');

  expect(getServerAccount(device.api).images.size).toBe(1);
  expect(device.getState().account.status).toBe('signed_in');
});

it('lets a later account back up everything', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  await device.service.deleteAccount();

  await device.signIn();

  const { records, images } = getServerAccount(device.api);
  expect([records.size, images.size]).toEqual([1, 1]);
});

it('asks about the data before a sign-in with another address', async () => {
  const device = await createSignedInDevice({ entries: [entry] });

  await device.service.deleteAccount();

  expect(await findPreviousAccount(device, { email: OTHER_EMAIL })).toMatchObject({
    email: EMAIL,
    isDeleted: true,
  });
});

it('reports the deletion on another device, also after a restart', async () => {
  const device = await createSignedInDevice();
  const otherDevice = await createSignedInDevice({ api: device.api });

  await device.service.deleteAccount();
  await flushPromises();
  await otherDevice.launchService();

  expect(otherDevice.getState().account).toEqual({ status: 'deleted', email: EMAIL });
});

it('reports a deletion whose response was lost', async () => {
  const device = await createSignedInDevice();
  await holdNextResponse(device.api.account, 'deleteAccount')(new ApiError('unreachable'));

  await expect(device.service.deleteAccount()).rejects.toThrow('unreachable');
  await flushPromises();

  expect(device.getState().account.status).toBe('deleted');
});
