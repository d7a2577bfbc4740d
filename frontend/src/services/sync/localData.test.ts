import { coachDraftStore, entryDraftStore } from '@/store/draftStore';
import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  createSyncDevice,
  EMAIL,
  getServerAccount,
  OTHER_EMAIL,
} from '@test/syncDevice';

import { findPreviousAccount } from './localData';

const draft = { notes: 'Half written' };

beforeEach(() => entryDraftStore.discardAllDrafts());

it('finds no previous account before the first sign-in', async () => {
  const device = await createSyncDevice({ entries: [buildEntry()] });

  expect(await findPreviousAccount(device, { email: EMAIL })).toBeNull();
});

it('finds no previous account for a new account with the same address', async () => {
  const device = await createSignedInDevice();

  expect(await findPreviousAccount(device, { userId: 'new', email: EMAIL })).toBeNull();
});

it('finds no previous account for another spelling of the account’s address', async () => {
  const device = await createSyncDevice();
  await device.signIn('ana@bücher.example');
  const { userId } = getServerAccount(device.api, 'ana@bücher.example');

  const nextAccount = { userId, email: 'ana@xn--bcher-kva.example' };

  expect(await findPreviousAccount(device, nextAccount)).toBeNull();
});

it('counts the records, photos and drafts that were never backed up', async () => {
  const device = await createSignedInDevice({ entries: [buildEntry({ imageKey: 'uploaded' })] });
  await device.service.signOut();
  device.imageStore.imageKeys.add('local');
  await device.saveEntry(buildEntry({ imageKey: 'local' }));
  entryDraftStore.saveDraft('entry', draft);

  expect(await findPreviousAccount(device, { email: OTHER_EMAIL })).toEqual({
    email: EMAIL,
    unsyncedChangeCount: 3,
    pendingDownloadCount: 0,
    hasMore: false,
    isDeleted: false,
  });
});

it.each([
  ['merge', [draft]],
  ['remove', []],
])('applies the choice to %s to the drafts too', async (localDataChoice, expectedDrafts) => {
  const device = await createSignedInDevice();
  entryDraftStore.saveDraft('entry', draft);

  await device.signIn(OTHER_EMAIL, localDataChoice);

  expect(Object.values(entryDraftStore.getDrafts())).toEqual(expectedDrafts);
});

it('removes the coach drafts with the records', async () => {
  const device = await createSignedInDevice();
  coachDraftStore.saveDraft('plan', { title: 'Back takes' });

  await device.signIn(OTHER_EMAIL, 'remove');

  expect(coachDraftStore.getDrafts()).toEqual({});
});
