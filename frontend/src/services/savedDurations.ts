import { subDays } from 'date-fns/subDays';
import { chunk } from 'es-toolkit/array/chunk';

import type { Database } from '@/db/database';
import { listVideoIdsWithOldDuration, saveDurations } from '@/db/playlists/videoMetadataQueries';
import { logError } from '@/utils/errorLog';

import { hasErrorCode } from './api/apiError';
import type { FeedApi } from './api/feedApi';

const REFRESH_AGE_DAYS = 14;
// YouTube limits stored API data to 30 days, and the server's copy can already be 7 days old.
const MAX_AGE_DAYS = 21;
const CONCURRENT_REQUEST_COUNT = 10;

async function fetchDurationSec(feedApi: FeedApi, videoId: string): Promise<number | null> {
  try {
    return (await feedApi.getVideo(videoId)).durationSec;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

async function refreshDueDurations(database: Database, feedApi: FeedApi): Promise<void> {
  const dueIds = await listVideoIdsWithOldDuration(database, subDays(new Date(), REFRESH_AGE_DAYS));
  for (const ids of chunk(dueIds, CONCURRENT_REQUEST_COUNT)) {
    const videos = await Promise.all(
      ids.map(async (id) => ({ id, durationSec: await fetchDurationSec(feedApi, id) })),
    );
    await database.runTransaction((transaction) => saveDurations(transaction, videos));
  }
}

function clearExpiredDurations(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const ids = await listVideoIdsWithOldDuration(transaction, subDays(new Date(), MAX_AGE_DAYS));
    const videos = ids.map((id) => ({ id, durationSec: null }));
    await saveDurations(transaction, videos);
  });
}

/** Refreshes the old durations of saved videos from the server, or else clears the expired ones. */
export async function updateSavedDurations(database: Database, feedApi: FeedApi): Promise<void> {
  try {
    await refreshDueDurations(database, feedApi);
  } catch (error) {
    logError('refreshDueDurations', error);
    await clearExpiredDurations(database);
  }
}
