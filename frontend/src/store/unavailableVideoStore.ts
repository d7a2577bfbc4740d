import * as z from 'zod/mini';

import { createPersistedStore } from './persistedStore';

/** The videos that the player reported as removed or not embeddable, until they play again. */
const useUnavailableVideoStore = createPersistedStore({
  name: 'unavailableVideos',
  schema: z.object({ videoIds: z.array(z.string()) }),
  initialState: { videoIds: [] },
});

export function useIsVideoUnavailable(videoId: string): boolean {
  return useUnavailableVideoStore(({ videoIds }) => videoIds.includes(videoId));
}

export function setVideoUnavailable(videoId: string, isUnavailable: boolean): void {
  const { videoIds } = useUnavailableVideoStore.getState();
  if (videoIds.includes(videoId) === isUnavailable) return;
  useUnavailableVideoStore.setState({
    videoIds: isUnavailable ? [...videoIds, videoId] : videoIds.filter((id) => id !== videoId),
  });
}
