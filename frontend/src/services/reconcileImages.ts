import type { Reader } from '@/db/database';
import { listEntryImageKeys } from '@/db/journal/journalQueries';
import { entryDraftStore } from '@/store/draftStore';

import type { ImageStore } from './types/imageStore';

/** The form saves its draft before it opens the picker, so the photo belongs to the latest draft. */
async function attachPendingImage(imageStore: ImageStore): Promise<void> {
  const imageKey = await imageStore.recoverPendingImage();
  const [draftKey, draft] = Object.entries(entryDraftStore.getDrafts()).at(-1) ?? [];
  if (imageKey && draftKey) entryDraftStore.saveDraft(draftKey, { ...draft, imageKey });
}

export async function deleteUnreferencedImages(
  reader: Reader,
  imageStore: ImageStore,
): Promise<void> {
  // A reference moves from draft to entry, so reading in this order misses no concurrent save.
  const storedKeys = await imageStore.listImageKeys();
  const draftKeys = Object.values(entryDraftStore.getDrafts()).map(({ imageKey }) => imageKey);
  const referencedKeys = new Set([...draftKeys, ...(await listEntryImageKeys(reader))]);
  for (const imageKey of storedKeys) {
    if (!referencedKeys.has(imageKey)) await imageStore.deleteImage(imageKey);
  }
}

/** Attaches a pending photo to its draft and deletes unreferenced photos. Runs at startup. */
export async function reconcileImages(reader: Reader, imageStore: ImageStore): Promise<void> {
  await attachPendingImage(imageStore);
  await deleteUnreferencedImages(reader, imageStore);
}
