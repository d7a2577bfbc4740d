import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChannelsScreen } from '@/components/channels/ChannelsScreen';
import { sectionSchema } from '@/utils/feed/feedSchemas';

export default function ChannelsRoute(): ReactElement {
  const { section } = useLocalSearchParams();
  return <ChannelsScreen section={sectionSchema.safeParse(section).data ?? 'bjj'} />;
}
