import { subDays } from 'date-fns/subDays';
import { eq, isNotNull, lt } from 'drizzle-orm';

import type { PlaylistItem, VideoMetadata } from '@/utils/playlists/playlist';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { listItems } from './playlistItemQueries';
import { playlistItems } from '../schema/playlists';
import { saveRecords } from '../syncedRecords';

// YouTube limits stored API data to 30 days, and the server's copy can already be 7 days old.
const MAX_DURATION_AGE_DAYS = 21;

const isIncomplete = eq(playlistItems.title, '');

/** Returns the items that were saved from a link and have no metadata yet. */
export function listIncompleteItems(reader: Reader): Promise<PlaylistItem[]> {
  return listItems(reader, isIncomplete);
}

/** Does nothing if the item with `id` has been removed or completed in the meantime. */
export async function completeItem(
  transaction: Transaction,
  id: string,
  metadata: VideoMetadata,
): Promise<void> {
  const [item] = await listItems(transaction, eq(playlistItems.id, id), isIncomplete);
  if (item) await saveRecords(transaction, ENTITIES.playlist_item, [{ ...item, ...metadata }]);
}

/** Clears `durationSec` of the items added over `MAX_DURATION_AGE_DAYS` before `now`. */
export async function clearExpiredDurations(transaction: Transaction, now: Date): Promise<void> {
  const items = await listItems(
    transaction,
    isNotNull(playlistItems.durationSec),
    lt(playlistItems.addedAt, subDays(now, MAX_DURATION_AGE_DAYS).toISOString()),
  );
  const updatedItems = items.map((item) => ({ ...item, durationSec: null }));
  await saveRecords(transaction, ENTITIES.playlist_item, updatedItems);
}
