import { and, desc, eq, max, type SQL } from 'drizzle-orm';

import {
  buildPlaylistItemId,
  createPlaylistItem,
  type PlaylistDetail,
  type PlaylistItem,
  type SavedVideo,
  type VideoSnapshot,
} from '@/utils/playlists/playlist';
import type { ItemAnnotation } from '@/utils/playlists/playlistForms';
import { calculateMoveUpdates, type Move, SORT_INDEX_GAP } from '@/utils/playlists/sortOrder';
import { listMentionedNames } from '@/utils/techniques/mentions';
import { findCatalogueTechnique, getTechniqueKey } from '@/utils/techniques/names';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { getRecordColumns } from '../recordColumns';
import { findPlaylist } from './playlistQueries';
import { playlistItems, playlists } from '../schema/playlists';
import { deleteRecords, saveRecords } from '../syncedRecords';

const itemColumns = getRecordColumns(playlistItems);

export async function listItems(reader: Reader, ...conditions: SQL[]): Promise<PlaylistItem[]> {
  return reader
    .select(itemColumns)
    .from(playlistItems)
    .where(and(...conditions, isLive(playlistItems)))
    .orderBy(playlistItems.sortIndex, playlistItems.id);
}

async function findItem(reader: Reader, id: string): Promise<PlaylistItem | null> {
  const [item] = await listItems(reader, eq(playlistItems.id, id));
  return item ?? null;
}

export async function findPlaylistDetail(
  reader: Reader,
  playlistId: string,
): Promise<PlaylistDetail | null> {
  const playlist = await findPlaylist(reader, playlistId);
  if (!playlist) return null;
  return { playlist, items: await listItems(reader, eq(playlistItems.playlistId, playlistId)) };
}

export async function listPlaylistIdsWithVideo(reader: Reader, videoId: string): Promise<string[]> {
  const rows = await reader
    .select({ id: playlists.id })
    .from(playlistItems)
    .innerJoin(playlists, eq(playlists.id, playlistItems.playlistId))
    .where(and(eq(playlistItems.videoId, videoId), isLive(playlistItems), isLive(playlists)));
  return rows.map(({ id }) => id);
}

/** Returns the live items of live playlists that match `condition`, last added first. */
async function listSavedVideos(reader: Reader, condition?: SQL): Promise<SavedVideo[]> {
  return reader
    .select({ ...itemColumns, playlistName: playlists.name })
    .from(playlistItems)
    .innerJoin(playlists, eq(playlists.id, playlistItems.playlistId))
    .where(and(condition, isLive(playlistItems), isLive(playlists)))
    .orderBy(desc(playlistItems.addedAt), playlistItems.id);
}

/** Returns the item of `videoId` in each playlist that holds it, last added first. */
export function listItemsOfVideo(reader: Reader, videoId: string): Promise<SavedVideo[]> {
  return listSavedVideos(reader, eq(playlistItems.videoId, videoId));
}

/** Returns the items whose title or note names `techniqueName` in any spelling. */
export async function listSavedVideosOfTechnique(
  reader: Reader,
  techniqueName: string,
): Promise<SavedVideo[]> {
  const techniqueKey = getTechniqueKey(techniqueName);
  const customNames = findCatalogueTechnique(techniqueName) ? [] : [techniqueName];
  const mentionsTechnique = (text: string): boolean =>
    listMentionedNames(text, customNames).some((name) => getTechniqueKey(name) === techniqueKey);
  const videos = await listSavedVideos(reader);
  return videos.filter(({ title, note }) => mentionsTechnique(title) || mentionsTechnique(note));
}

/** Does nothing if the item's playlist has been deleted. */
export async function savePlaylistItem(
  transaction: Transaction,
  item: PlaylistItem,
): Promise<void> {
  if (await findPlaylist(transaction, item.playlistId)) {
    await saveRecords(transaction, ENTITIES.playlist_item, [item]);
  }
}

/** Appends `video`. If the playlist already holds it, changes nothing and returns that item. */
export async function addVideoToPlaylist(
  transaction: Transaction,
  { playlistId, video }: { playlistId: string; video: VideoSnapshot },
): Promise<{ existingItem: PlaylistItem | null }> {
  const existingItem = await findItem(transaction, buildPlaylistItemId(playlistId, video.id));
  if (existingItem) return { existingItem };
  const [row] = await transaction
    .select({ maxSortIndex: max(playlistItems.sortIndex) })
    .from(playlistItems)
    .where(eq(playlistItems.playlistId, playlistId));
  const sortIndex = (row?.maxSortIndex ?? 0) + SORT_INDEX_GAP;
  await savePlaylistItem(transaction, createPlaylistItem(playlistId, video, sortIndex));
  return { existingItem: null };
}

export async function annotatePlaylistItem(
  transaction: Transaction,
  { id, ...annotation }: { id: string } & Partial<ItemAnnotation>,
): Promise<void> {
  const item = await findItem(transaction, id);
  if (item) await savePlaylistItem(transaction, { ...item, ...annotation });
}

export async function movePlaylistItem(transaction: Transaction, move: Move): Promise<void> {
  const item = await findItem(transaction, move.id);
  if (!item) return;
  const items = await listItems(transaction, eq(playlistItems.playlistId, item.playlistId));
  await saveRecords(transaction, ENTITIES.playlist_item, calculateMoveUpdates(items, move));
}

/** Returns the removed item, from which `savePlaylistItem` can restore it. */
export async function removePlaylistItem(
  transaction: Transaction,
  id: string,
): Promise<PlaylistItem | null> {
  const item = await findItem(transaction, id);
  await deleteRecords(transaction, ENTITIES.playlist_item, eq(playlistItems.id, id));
  return item;
}
