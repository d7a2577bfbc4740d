import type { ReactElement } from 'react';

import { useFeedPages } from '@/hooks/feed/useFeedPages';
import type { Section } from '@/types/api';

import { VideoCard } from './VideoCard';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { TabScreen } from '../ui/Screen';

const HEADINGS: Record<Section, { overline: string; title: string }> = {
  bjj: { overline: 'Technique feed', title: 'Train' },
  mobility: { overline: 'Strength and mobility', title: 'Mobility' },
};

export function FeedScreen({ section }: { section: Section }): ReactElement {
  const query = useFeedPages(section);
  return (
    <TabScreen {...HEADINGS[section]}>
      <List
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <VideoCard video={item} />}
        refreshing={query.isRefetching}
        onRefresh={() => query.refetch()}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        ListFooterComponent={
          <QueryView
            query={query}
            errorTitle="Couldn’t load videos"
            skeleton={{ rowCount: 2, rowHeight: 280 }}
          >
            {(videos) => videos.length === 0 && <EmptyState icon="film" title="No videos yet" />}
          </QueryView>
        }
      />
    </TabScreen>
  );
}
