import { entryDraftStore } from '@/store/draftStore';
import { buildEntry } from '@test/builders/journal';
import { createFakeImageStore } from '@test/fakes/fakeImageStore';
import { createTestDatabase } from '@test/testDatabase';

import { reconcileImages } from './reconcileImages';

const saveDraft = (entryId, imageKey) => entryDraftStore.saveDraft(entryId, { imageKey });

beforeEach(() => entryDraftStore.discardAllDrafts());

it('deletes only the photos that no entry or draft uses', async () => {
  const database = await createTestDatabase({ journal_entry: [buildEntry({ imageKey: 'saved' })] });
  const imageStore = createFakeImageStore();
  ['saved', 'drafted', 'unused'].forEach((imageKey) => imageStore.imageKeys.add(imageKey));
  saveDraft('draft', 'drafted');

  await reconcileImages(database, imageStore);

  expect(await imageStore.listImageKeys()).toEqual(['saved', 'drafted']);
});

it('attaches a photo picked before a restart to the latest draft', async () => {
  const imageStore = createFakeImageStore();
  imageStore.imageKeys.add('pending');
  imageStore.recoverPendingImage.mockResolvedValue('pending');
  saveDraft('older', null);
  saveDraft('latest', null);

  await reconcileImages(await createTestDatabase(), imageStore);

  expect(entryDraftStore.getDrafts()).toEqual({
    older: { imageKey: null },
    latest: { imageKey: 'pending' },
  });
  expect(await imageStore.listImageKeys()).toEqual(['pending']);
});
