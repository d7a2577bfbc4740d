import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  createSyncDevice,
  getServerAccount,
  holdNextResponse,
  listServerRecords,
  waitForChangeSync,
} from '@test/syncDevice';

import { ApiError } from '../api/apiError';
import { deleteUnreferencedImages } from '../reconcileImages';

const entry = buildEntry({ imageKey: 'photo' });
const olderEntry = buildEntry({ imageKey: 'older', startedAt: '2026-01-01T10:00:00+00:00' });

const listServerImages = (api) => [...getServerAccount(api).images.keys()];

/** Makes every upload of `entry`'s photo fail with `code`. */
function failUploads({ api }, code) {
  const { uploadImage } = api.media;
  return jest
    .spyOn(api.media, 'uploadImage')
    .mockImplementation(async (imageKey, ...parameters) => {
      if (imageKey === entry.imageKey) throw new ApiError(code);
      return uploadImage(imageKey, ...parameters);
    });
}

it('transfers a photo to another device', async () => {
  const { api } = await createSignedInDevice({ entries: [entry] });

  const device = await createSignedInDevice({ api });

  expect(await device.imageStore.listImageKeys()).toEqual(['photo']);
});

it('does not upload a photo that no saved entry uses', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  device.imageStore.imageKeys.add('draft-photo');
  await device.deleteEntry(entry);

  await device.signIn();

  expect(listServerImages(device.api)).toEqual([]);
});

it('does not upload a photo again after a restart', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  const uploadSpy = jest.spyOn(device.api.media, 'uploadImage');

  await device.launchService();

  expect(uploadSpy).not.toHaveBeenCalled();
});

it('resumes a failed upload after a restart', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  const uploadSpy = failUploads(device, 'unreachable');
  await device.signIn();

  uploadSpy.mockRestore();
  await device.launchService();

  expect(listServerImages(device.api)).toEqual(['photo']);
});

it('doubles the delay between failed uploads', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  const uploadSpy = failUploads(device, 'storage_unavailable');

  await device.signIn();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(uploadSpy).toHaveBeenCalledTimes(4);
});

it.each([
  ['unreachable', { failed: 1 }],
  ['invalid_image', { rejected: 1 }],
  ['account_full', { account_full: 1 }],
])('reports a photo that fails with %s, and uploads the others', async (code, expectedCounts) => {
  const device = await createSyncDevice({ entries: [entry, olderEntry] });
  failUploads(device, code);

  await device.signIn();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listServerImages(device.api)).toEqual(['older']);
  expect((await device.getSummary()).imageCounts).toEqual(expectedCounts);
});

it('does not retry a rejected photo automatically', async () => {
  const device = await createSyncDevice({ entries: [entry] });
  const uploadSpy = failUploads(device, 'too_large');

  await device.signIn();
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(uploadSpy).toHaveBeenCalledTimes(1);
});

it('downloads a photo once the other device has uploaded it', async () => {
  const sender = await createSyncDevice({ entries: [entry] });
  const uploadSpy = failUploads(sender, 'unreachable');
  await sender.signIn();
  const receiver = await createSignedInDevice({ api: sender.api });
  expect((await receiver.getSummary()).imageCounts).toEqual({ not_on_server: 1 });

  uploadSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(6000);

  expect(await receiver.imageStore.listImageKeys()).toEqual(['photo']);
});

it('downloads a photo whose local file is missing', async () => {
  const device = await createSignedInDevice({ entries: [entry] });

  await device.imageStore.deleteImage('photo');
  await device.launchService();

  expect(await device.imageStore.listImageKeys()).toEqual(['photo']);
});

it('downloads the photo of a deleted entry that another device’s edit restores', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  const otherDevice = await createSignedInDevice({ api: device.api });
  device.api.server.isReachable = false;
  await device.deleteEntry(entry);
  await device.launchService();
  await deleteUnreferencedImages(device.database, device.imageStore);
  await jest.advanceTimersByTimeAsync(100);

  device.api.server.isReachable = true;
  await otherDevice.saveEntry({ ...entry, notes: 'Edited' });
  await waitForChangeSync();

  expect(await device.imageStore.listImageKeys()).toEqual(['photo']);
});

it('uploads the photo of an edited entry again, in case the server has removed it', async () => {
  const device = await createSignedInDevice({ entries: [entry] });
  getServerAccount(device.api).images.clear();

  await device.saveEntry({ ...entry, notes: 'Edited' });
  await waitForChangeSync();

  expect(listServerImages(device.api)).toEqual(['photo']);
});

it('backs up a new change while a photo is stalled', async () => {
  const device = await createSyncDevice({ entries: [entry, olderEntry] });
  holdNextResponse(device.api.media, 'uploadImage');
  await device.signIn();

  await device.saveEntry(buildEntry());
  await waitForChangeSync();

  expect(listServerRecords(device.api)).toHaveLength(3);
});

it('does not count a failed download as an unsent photo', async () => {
  const { api } = await createSignedInDevice({ entries: [entry, olderEntry] });
  jest.spyOn(api.media, 'downloadImage').mockRejectedValue(new ApiError('unreachable'));

  const { imageCounts, pendingDownloadCount } = await (
    await createSignedInDevice({ api })
  ).getSummary();

  expect([imageCounts, pendingDownloadCount]).toEqual([{}, 2]);
});
