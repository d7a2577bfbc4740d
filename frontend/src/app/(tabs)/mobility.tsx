import type { ReactElement } from 'react';

import { FeedScreen } from '@/components/feed/FeedScreen';

export default function MobilityRoute(): ReactElement {
  return <FeedScreen section="mobility" />;
}
