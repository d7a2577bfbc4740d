import { useQueries } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { type ReactElement, useEffect, useState } from 'react';

import { completeItem, listIncompleteItems } from '@/db/playlists/videoMetadataQueries';
import { playlistItems } from '@/db/schema/playlists';
import { useDatabase, useDatabaseQuery } from '@/hooks/useDatabase';
import { useToday } from '@/hooks/useToday';
import { updateSavedDurations } from '@/services/savedDurations';
import { useServices } from '@/services/servicesContext';
import { setVideoUnavailable } from '@/store/unavailableVideoStore';
import { logError } from '@/utils/errorLog';
import type { PlaylistItem, VideoMetadata } from '@/utils/playlists/playlist';

export const UPDATE_START_DELAY_MS = 10_000;

/** Completes saved links from oEmbed once the device is online, and updates durations daily. */
function ActiveUpdater(): null {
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

/** Starts after a delay, because launch needs none of this work, or when a playlist item changes. */
export function SavedVideoUpdater(): ReactElement | null {
  const database = useDatabase();
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(true), UPDATE_START_DELAY_MS);
    const unsubscribe = database.subscribeToCommits((tableNames) => {
      if (tableNames.has(getTableName(playlistItems))) setIsActive(true);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [database]);

  return isActive ? <ActiveUpdater /> : null;
}
