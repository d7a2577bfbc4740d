import { useQueries } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { completeItem, listIncompleteItems } from '@/db/playlists/videoMetadataQueries';
import { playlistItems } from '@/db/schema/playlists';
import { useDatabase, useDatabaseQuery } from '@/hooks/useDatabase';
import { useToday } from '@/hooks/useToday';
import { updateSavedDurations } from '@/services/savedDurations';
import { useServices } from '@/services/servicesContext';
import { setVideoUnavailable } from '@/store/unavailableVideoStore';
import { logError } from '@/utils/errorLog';
import type { PlaylistItem, VideoMetadata } from '@/utils/playlists/playlist';

/** Completes saved links from oEmbed once the device is online, and updates durations daily. */
export function SavedVideoUpdater(): null {
  const database = useDatabase();
  const { api, oEmbedApi } = useServices();
  const today = useToday();
  const { data: incompleteItems = [] } = useDatabaseQuery({
    queryKey: ['incompletePlaylistItems'],
    tables: [playlistItems],
    queryFn: listIncompleteItems,
  });

  async function loadMetadata({ id, videoId }: PlaylistItem): Promise<VideoMetadata | null> {
    const metadata = await oEmbedApi.findMetadata(videoId);
    setVideoUnavailable(videoId, metadata === null);
    if (metadata) {
      await database.runTransaction((transaction) => completeItem(transaction, id, metadata));
    }
    return metadata;
  }

  // By default a query waits for a connection, retries with backoff, and runs again on focus.
  useQueries({
    queries: incompleteItems.map((item) => ({
      queryKey: ['playlistItemCompletion', item.id],
      queryFn: () => loadMetadata(item),
      staleTime: millisecondsInDay,
      gcTime: 0,
    })),
  });

  useEffect(() => {
    updateSavedDurations(database, api.feed).catch((error: unknown) =>
      logError('updateSavedDurations', error),
    );
  }, [database, api.feed, today]);

  return null;
}
