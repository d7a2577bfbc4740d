import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { VideoLink } from '@/utils/feed/videoUrl';
import { formatSeconds } from '@/utils/numberFormat';

import { MenuCard } from '../ui/MenuCard';

/** The action for a YouTube link in the search field. */
export function PastedLinkCard({ videoId, startSec }: VideoLink): ReactElement {
  const params = { id: videoId, startSec: startSec ?? undefined };
  return (
    <MenuCard
      icon="link"
      color="brand"
      title="Open this video"
      summary={startSec ? `Starts at ${formatSeconds(startSec)}` : 'From your YouTube link'}
      onPress={() => router.navigate({ pathname: '/video/[id]', params })}
    />
  );
}
