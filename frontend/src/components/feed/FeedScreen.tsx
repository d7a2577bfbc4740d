import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFeed } from '@/hooks/feed/useFeed';
import { useFeedSelection } from '@/hooks/feed/useFeedSelection';
import type { Section } from '@/types/api';

import { EmptyFeed } from './EmptyFeed';
import { FeedControls } from './FeedControls';
import { FeedList } from './FeedList';
import { IconButton } from '../ui/IconButton';
import { TabScreen } from '../ui/Screen';

const HEADINGS: Record<Section, { overline: string; title: string }> = {
  bjj: { overline: 'Technique feed', title: 'Train' },
  mobility: { overline: 'Strength and mobility', title: 'Mobility' },
};

export function FeedScreen({ section }: { section: Section }): ReactElement {
  const selection = useFeedSelection(section);
  const feed = useFeed(section, selection.filter);

  function openChannels(): void {
    router.navigate({ pathname: '/channels', params: { section } });
  }

  return (
    <TabScreen
      {...HEADINGS[section]}
      actions={<IconButton icon="people" label="Channels" onPress={openChannels} />}
    >
      <FeedList
        feed={feed}
        controls={<FeedControls section={section} selection={selection} />}
        emptyState={<EmptyFeed feed={feed} selection={selection} onOpenChannels={openChannels} />}
      />
    </TabScreen>
  );
}
