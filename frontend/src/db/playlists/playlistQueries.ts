import { and, count, desc, eq, min, sql } from 'drizzle-orm';

import type { Playlist, PlaylistDraft, PlaylistSummary } from '@/utils/playlists/playlist';
import type { PlaylistMove } from '@/utils/playlists/playlistRows';
import { calculateMoveUpdates, SORT_INDEX_GAP } from '@/utils/playlists/sortOrder';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { getRecordColumns } from '../recordColumns';
import { playlistItems, playlists } from '../schema/playlists';
import { deleteRecords, saveRecords } from '../syncedRecords';

const playlistColumns = getRecordColumns(playlists);

/** Returns the pinned playlists and then the rest, each in manual order. */
export async function listPlaylistSummaries(reader: Reader): Promise<PlaylistSummary[]> {
  const isInPlaylist = and(eq(playlistItems.playlistId, playlists.id), isLive(playlistItems));
  const videoCount = reader.select({ value: count() }).from(playlistItems).where(isInPlaylist);
  const coverUrl = reader
    .select({ value: playlistItems.thumbnailUrl })
    .from(playlistItems)
    .where(isInPlaylist)
    .orderBy(playlistItems.sortIndex, playlistItems.id)
    .limit(1);

  return reader
    .select({
      ...playlistColumns,
      videoCount: sql<number>`${videoCount}`,
      coverUrl: sql<string | null>`${coverUrl}`,
    })
    .from(playlists)
    .where(isLive(playlists))
    .orderBy(desc(playlists.pinned), playlists.sortIndex, playlists.id);
}

export async function findPlaylist(reader: Reader, id: string): Promise<Playlist | null> {
  const [playlist] = await reader
    .select(playlistColumns)
    .from(playlists)
    .where(and(eq(playlists.id, id), isLive(playlists)));
  return playlist ?? null;
}

async function buildNewPlaylist(reader: Reader, draft: PlaylistDraft): Promise<Playlist> {
  const [row] = await reader.select({ minSortIndex: min(playlists.sortIndex) }).from(playlists);
  return {
    ...draft,
    pinned: false,
    notes: '',
    sortIndex: (row?.minSortIndex ?? 0) - SORT_INDEX_GAP,
    createdAt: new Date().toISOString(),
  };
}

/** Updates the playlist, or creates it at the start of the manual order. */
export async function savePlaylist(transaction: Transaction, draft: PlaylistDraft): Promise<void> {
  const { id, name, gameplanCategory } = draft;
  const playlist =
    (await findPlaylist(transaction, id)) ?? (await buildNewPlaylist(transaction, draft));
  await saveRecords(transaction, ENTITIES.playlist, [{ ...playlist, name, gameplanCategory }]);
}

export async function savePlaylistNotes(
  transaction: Transaction,
  { id, notes }: Pick<Playlist, 'id' | 'notes'>,
): Promise<void> {
  const playlist = await findPlaylist(transaction, id);
  if (playlist) await saveRecords(transaction, ENTITIES.playlist, [{ ...playlist, notes }]);
}

/** `sortIndex` is kept, so that unpinning returns the playlist to its previous position. */
export async function setPlaylistPinned(
  transaction: Transaction,
  { id, pinned }: Pick<Playlist, 'id' | 'pinned'>,
): Promise<void> {
  const playlist = await findPlaylist(transaction, id);
  if (playlist) await saveRecords(transaction, ENTITIES.playlist, [{ ...playlist, pinned }]);
}

export async function movePlaylist(transaction: Transaction, move: PlaylistMove): Promise<void> {
  const { id, pinned } = move;
  const rows = await transaction
    .select(playlistColumns)
    .from(playlists)
    .where(isLive(playlists))
    .orderBy(playlists.sortIndex, playlists.id);
  await saveRecords(transaction, ENTITIES.playlist, calculateMoveUpdates(rows, move));
  if (pinned !== undefined) await setPlaylistPinned(transaction, { id, pinned });
}

export async function deletePlaylist(transaction: Transaction, id: string): Promise<void> {
  await deleteRecords(transaction, ENTITIES.playlist_item, eq(playlistItems.playlistId, id));
  await deleteRecords(transaction, ENTITIES.playlist, eq(playlists.id, id));
}
