import { createPersistedStore } from './persistedStore';

interface Follow {
  channelId: string;
  createdAt: string;
}

const useFollowStore = createPersistedStore<{ follows: Follow[] }>('follows', { follows: [] });

export function useFollows(): Follow[] {
  return useFollowStore((state) => state.follows);
}

export function setChannelFollowed(channelId: string, isFollowed: boolean): void {
  useFollowStore.setState(({ follows }) => {
    const otherFollows = follows.filter((follow) => follow.channelId !== channelId);
    const newFollow = { channelId, createdAt: new Date().toISOString() };
    return { follows: isFollowed ? [...otherFollows, newFollow] : otherFollows };
  });
}
