import type { ReactElement } from 'react';

import type { Feed } from '@/hooks/feed/useFeed';
import { openLink } from '@/services/openLink';

import { Button } from '../ui/Button';

export function SearchYouTubeButton({ feed }: { feed: Feed }): ReactElement {
  // `section` is "bjj" or "mobility". Without it, YouTube answers "triangle" with geometry.
  const query = encodeURIComponent(`${feed.filter.searchQuery} ${feed.section}`);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="logo-youtube"
      label="Search YouTube"
      onPress={() => openLink(`https://www.youtube.com/results?search_query=${query}`)}
    />
  );
}
