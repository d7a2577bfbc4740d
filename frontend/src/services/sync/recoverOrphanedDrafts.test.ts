import { listEntryDrafts, useEntryDraftStore } from '@/store/entryDraftStore';
import { buildEntry } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { recoverOrphanedDrafts } from './recoverOrphanedDrafts';

const draft = { entryId: 'entry', isNew: false, values: { notes: 'Unsaved' } };

beforeEach(() => useEntryDraftStore.setState({ drafts: [draft] }));

it('offers the draft of a deleted entry as a new session', async () => {
  await recoverOrphanedDrafts(await createTestDatabase());

  expect(listEntryDrafts()).toEqual([{ ...draft, isNew: true }]);
});

it('leaves the draft of an existing entry', async () => {
  await recoverOrphanedDrafts(
    await createTestDatabase({ journal_entry: [buildEntry({ id: 'entry' })] }),
  );

  expect(listEntryDrafts()).toEqual([draft]);
});
