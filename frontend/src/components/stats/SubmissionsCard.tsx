import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/utils/numberFormat';
import type { SubmissionTotal } from '@/utils/stats/rankings';

import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_ROW_COUNT = 5;

function SubmissionRow({
  total,
  maxCount,
}: {
  total: SubmissionTotal;
  maxCount: number;
}): ReactElement {
  const { name, landedCount, concededCount } = total;
  // Padding the monospaced counts to one length gives the bars of all rows the same width.
  const padCount = (count: number): string =>
    String(count).padStart(String(maxCount).length, '\u00a0');

  return (
    <ListRow
      title={name}
      aria-label={`${name}: landed ${landedCount}, caught in ${concededCount}`}
      onPress={() => router.navigate({ pathname: '/sessions', params: { techniqueName: name } })}
      trailing={
        <View aria-hidden className="w-[60%] flex-row items-center gap-2.5">
          <View className="flex-1 gap-[3px]">
            <ProgressBar label="Landed" value={landedCount} max={maxCount} height={7} />
            <ProgressBar
              label="Caught in"
              value={concededCount}
              max={maxCount}
              height={7}
              color="destructive"
            />
          </View>
          <Text variant="number" color="brand">
            {padCount(landedCount)}
          </Text>
          <Text variant="number" color="destructive">
            {padCount(concededCount)}
          </Text>
        </View>
      }
    />
  );
}

export const SubmissionsCard = memo(function SubmissionsCard({
  totals,
}: {
  totals: SubmissionTotal[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const maxCount = Math.max(
    ...totals.map((total) => Math.max(total.landedCount, total.concededCount)),
  );
  const [mostConceded] = [...totals].sort((a, b) => b.concededCount - a.concededCount);

  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Submissions">
        <View className="flex-row gap-3">
          <Text variant="caption" color="brand">
            Landed
          </Text>
          <Text variant="caption" color="destructive">
            Caught in
          </Text>
        </View>
      </SectionHeader>
      {totals.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((total) => (
        <SubmissionRow key={total.name} total={total} maxCount={maxCount} />
      ))}
      {totals.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${totals.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {mostConceded && mostConceded.concededCount > 0 && (
        <View className="flex-row items-center gap-2 border-t-2 border-border pt-2">
          <Text variant="caption" color="secondary" className="flex-1">
            Caught most in: <Text variant="captionBold">{mostConceded.name}</Text>,{' '}
            {formatCount(mostConceded.concededCount, 'time')}
          </Text>
          <TextButton
            label="Find videos"
            onPress={() =>
              router.navigate({
                pathname: '/videos',
                params: { technique: mostConceded.name, intent: 'defences' },
              })
            }
          />
        </View>
      )}
    </Card>
  );
});
