import { maxBy } from 'es-toolkit/array/maxBy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayRange } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import type { SubmissionTotal } from '@/utils/stats/rankings';

import { SubmissionRows } from './SubmissionRows';
import { OutcomeLegend } from '../charts/OutcomeRow';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const LABELS = { landedLabel: 'Landed', concededLabel: 'Caught in' };

interface SubmissionsCardProps {
  range: DayRange;
  totals: SubmissionTotal[];
}

export function SubmissionsCard({ range, totals }: SubmissionsCardProps): ReactElement | null {
  const mostConceded = maxBy(totals, ({ concededCount }) => concededCount);
  if (!mostConceded) return null;

  return (
    <Card className="gap-1 px-4 pb-2 pt-4">
      <SectionHeader title="Submissions">
        <OutcomeLegend {...LABELS} />
      </SectionHeader>
      <SubmissionRows {...LABELS} totals={totals} filter={{ range }} />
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
