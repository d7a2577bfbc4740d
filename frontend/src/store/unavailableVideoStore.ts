import { createPersistedStore } from './persistedStore';

/** The videos that the player reported as removed or not embeddable, until they play again. */
const useUnavailableVideoStore = createPersistedStore<{ videoIds: string[] }>('unavailableVideos', {
  videoIds: [],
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
