import { eq, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array/uniq';

import type { Video } from '@/types/api';
import type { PlaylistItem, VideoMetadata } from '@/utils/playlists/playlist';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { listItems } from './playlistItemQueries';
import { playlistItems } from '../schema/playlists';
import { saveRecords } from '../syncedRecords';

const isIncomplete = eq(playlistItems.title, '');
const durationUpdatedAt = sql`coalesce(
  json_extract(${playlistItems.fieldUpdatedAt}, '$.durationSec'), ${playlistItems.updatedAt})`;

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

/** Returns the ids of the saved videos with a `durationSec` that was stored before `cutoff`. */
export async function listVideoIdsWithOldDuration(reader: Reader, cutoff: Date): Promise<string[]> {
  const items = await listItems(
    reader,
    isNotNull(playlistItems.durationSec),
    lt(durationUpdatedAt, cutoff.toISOString()),
  );
  return uniq(items.map(({ videoId }) => videoId));
}

/** Sets `durationSec` of every item of `videos`, and renews its timestamp. */
export async function saveDurations(
  transaction: Transaction,
  videos: Pick<Video, 'id' | 'durationSec'>[],
): Promise<void> {
  const durationsById = new Map(videos.map(({ id, durationSec }) => [id, durationSec]));
  const items = await listItems(
    transaction,
    inArray(playlistItems.videoId, [...durationsById.keys()]),
  );
  // `saveRecords` stamps only changed fields, so the old value is cleared first.
  const clearedItems = items.map((item) => ({ ...item, durationSec: null }));
  await saveRecords(transaction, ENTITIES.playlist_item, clearedItems);
  const updatedItems = items.map((item) => ({
    ...item,
    durationSec: durationsById.get(item.videoId) ?? null,
  }));
  await saveRecords(transaction, ENTITIES.playlist_item, updatedItems);
}
