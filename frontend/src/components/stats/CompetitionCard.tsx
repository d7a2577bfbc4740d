import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MEDAL_COLORS, MEDAL_LABELS, MEDALS } from '@/constants/journal';
import type { DayRange } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import type { CompetitionRecord } from '@/utils/stats/rankings';

import { openSessions } from './openSessions';
import { Figure } from '../charts/Figure';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const RESULT_FIGURES = [
  { result: 'win', label: 'Won', color: 'brand' },
  { result: 'loss', label: 'Lost', color: 'destructive' },
  { result: 'draw', label: 'Drawn', color: 'foreground' },
] as const;

interface CompetitionCardProps {
  range: DayRange;
  record: CompetitionRecord;
}

export function CompetitionCard({ range, record }: CompetitionCardProps): ReactElement | null {
  const { eventCount, resultCounts, medalCounts } = record;
  if (eventCount === 0) return null;
  const medals = MEDALS.filter((medal) => medalCounts[medal] > 0);
  const summaryParts = [
    formatCount(eventCount, 'event'),
    ...RESULT_FIGURES.map(({ result, label }) => `${label} ${resultCounts[result]}`),
    ...medals.map((medal) => `${MEDAL_LABELS[medal]} ${medalCounts[medal]}`),
  ];

  return (
    <PressableCard
      aria-label={`Competition record: ${summaryParts.join(', ')}`}
      onPress={() => openSessions({ range, sessionType: 'competition' })}
    >
      <SectionHeader title="Competition record">
        <Text variant="caption" color="secondary">
          {formatCount(eventCount, 'event')}
        </Text>
      </SectionHeader>
      <View className="flex-row">
        {RESULT_FIGURES.map(({ result, label, color }) => (
          <Figure key={result} label={label} value={resultCounts[result]} color={color} />
        ))}
      </View>
      {medals.length > 0 && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {medals.map((medal) => (
            <View key={medal} className="flex-row items-center gap-1.5">
              <Icon name="medal" color={MEDAL_COLORS[medal]} />
              <Text>
                {MEDAL_LABELS[medal]} × {medalCounts[medal]}
              </Text>
            </View>
          ))}
        </View>
      )}
    </PressableCard>
  );
}
