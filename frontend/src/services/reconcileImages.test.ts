import { listEntryDrafts, saveEntryDraft, useEntryDraftStore } from '@/store/entryDraftStore';
import { buildEntry } from '@test/builders/journal';
import { createFakeImageStore } from '@test/fakes/fakeImageStore';
import { createTestDatabase } from '@test/testDatabase';

import { reconcileImages } from './reconcileImages';

const saveDraft = (entryId, imageKey) =>
  saveEntryDraft({ entryId, isNew: true, values: { imageKey } });

beforeEach(() => useEntryDraftStore.setState({ drafts: [] }));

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

  expect(listEntryDrafts().map(({ values }) => values.imageKey)).toEqual(['pending', null]);
  expect(await imageStore.listImageKeys()).toEqual(['pending']);
});
