import { router } from 'expo-router';
import { maxBy } from 'es-toolkit/array/maxBy';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DayRange } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { getMaxOutcomeCount, type SubmissionTotal } from '@/utils/stats/rankings';

import { openSessions } from './openSessions';
import { OutcomeLegend, OutcomeRow } from '../charts/OutcomeRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_ROW_COUNT = 5;
const LABELS = { landedLabel: 'Landed', concededLabel: 'Caught in' };

interface SubmissionsCardProps {
  range: DayRange;
  totals: SubmissionTotal[];
}

export function SubmissionsCard({ range, totals }: SubmissionsCardProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const mostConceded = maxBy(totals, ({ concededCount }) => concededCount);
  if (!mostConceded) return null;
  const maxCount = getMaxOutcomeCount(totals);

  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Submissions">
        <OutcomeLegend {...LABELS} />
      </SectionHeader>
      {totals.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((total, rank) => (
        <OutcomeRow
          key={rank}
          {...LABELS}
          title={total.name}
          counts={total}
          maxCount={maxCount}
          onPress={() => openSessions({ range, techniqueName: total.name, outcome: 'either' })}
        />
      ))}
      {totals.length > COLLAPSED_ROW_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${totals.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {mostConceded.concededCount > 0 && (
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
}
