import type { ReactElement } from 'react';

import { FeedScreen } from '@/components/feed/FeedScreen';

export default function TrainRoute(): ReactElement {
  return <FeedScreen section="bjj" />;
}
