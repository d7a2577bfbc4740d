import * as z from 'zod/mini';

import { createPersistedStore } from './persistedStore';

const followSchema = z.object({ channelId: z.string(), createdAt: z.string() });

type Follow = z.output<typeof followSchema>;

const useFollowStore = createPersistedStore({
  name: 'follows',
  schema: z.object({ follows: z.array(followSchema) }),
  initialState: { follows: [] },
});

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
