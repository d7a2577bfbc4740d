import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentRank } from '@/hooks/belt/useBelt';
import { formatRank } from '@/utils/belt/ranks';

import { MenuCard } from '../ui/MenuCard';

export function BeltMenuCard(): ReactElement {
  const promotion = useCurrentRank().data?.promotion;
  return (
    <MenuCard
      icon="ribbon"
      color="blue"
      title="Belt"
      summary={promotion ? formatRank(promotion) : 'Promotions and milestones'}
      onPress={() => router.navigate('/belt')}
    />
  );
}
