import type { UseQueryResult } from '@tanstack/react-query';

import {
  findPlaylistDetail,
  listItemsOfVideo,
  listPlaylistIdsWithVideo,
  listSavedVideosOfTechnique,
} from '@/db/playlists/playlistItemQueries';
import { listPlaylistSummaries } from '@/db/playlists/playlistQueries';
import { playlistItems, playlists } from '@/db/schema/playlists';
import type { PlaylistDetail, PlaylistSummary, SavedVideo } from '@/utils/playlists/playlist';

import { useDatabaseQuery } from '../useDatabase';

const PLAYLIST_TABLES = [playlists, playlistItems];

export function usePlaylistSummaries(): UseQueryResult<PlaylistSummary[]> {
  return useDatabaseQuery({
    queryKey: ['playlistSummaries'],
    tables: PLAYLIST_TABLES,
    queryFn: listPlaylistSummaries,
  });
}

/** The data is null if there is no such playlist. */
export function usePlaylistDetail(
  playlistId: string | undefined,
): UseQueryResult<PlaylistDetail | null> {
  return useDatabaseQuery({
    queryKey: ['playlistDetail', playlistId],
    tables: PLAYLIST_TABLES,
    queryFn: async (reader) => (playlistId ? findPlaylistDetail(reader, playlistId) : null),
  });
}

export function usePlaylistIdsWithVideo(videoId: string): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ['playlistIdsWithVideo', videoId],
    tables: PLAYLIST_TABLES,
    queryFn: (reader) => listPlaylistIdsWithVideo(reader, videoId),
  });
}

export function useSavedVideosOfTechnique(techniqueName: string): UseQueryResult<SavedVideo[]> {
  return useDatabaseQuery({
    queryKey: ['savedVideosOfTechnique', techniqueName],
    tables: PLAYLIST_TABLES,
    queryFn: (reader) => listSavedVideosOfTechnique(reader, techniqueName),
  });
}

export function useItemsOfVideo(videoId: string): UseQueryResult<SavedVideo[]> {
  return useDatabaseQuery({
    queryKey: ['itemsOfVideo', videoId],
    tables: PLAYLIST_TABLES,
    queryFn: (reader) => listItemsOfVideo(reader, videoId),
  });
}
