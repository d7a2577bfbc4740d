import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChartPage } from '@/hooks/charts/useChartPage';
import { formatRangeWithYear } from '@/utils/stats/ranges';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ChartPagerProps {
  page: ChartPage;
  /** Completes the button labels: "Earlier weeks". */
  unitLabel: string;
}

/** Renders nothing when the whole range fits on one page. */
export function ChartPager({ page, unitLabel }: ChartPagerProps): ReactElement | null {
  const { range, hasEarlierPage, hasLaterPage } = page;
  if (!hasEarlierPage && !hasLaterPage) return null;
  return (
    <View className="-mx-3 -my-1 flex-row items-center">
      <IconButton
        variant="flat"
        icon="chevron-back"
        label={`Earlier ${unitLabel}`}
        color={hasEarlierPage ? 'foreground' : 'border'}
        disabled={!hasEarlierPage}
        onPress={page.showEarlierPage}
      />
      <Text variant="caption" color="secondary" className="flex-1 text-center">
        {formatRangeWithYear(range)}
      </Text>
      <IconButton
        variant="flat"
        icon="chevron-forward"
        label={`Later ${unitLabel}`}
        color={hasLaterPage ? 'foreground' : 'border'}
        disabled={!hasLaterPage}
        onPress={page.showLaterPage}
      />
    </View>
  );
}
