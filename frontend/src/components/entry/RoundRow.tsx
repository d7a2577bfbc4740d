import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MATCH_RESULT_COLORS, MATCH_RESULT_LABELS } from '@/constants/journal';
import type { EntryRound } from '@/utils/journal/journalEntry';
import { formatRoundTitle } from '@/utils/journal/rounds';
import { listTechniqueBadges } from '@/utils/journal/techniqueCounts';

import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RoundRowProps {
  round: EntryRound;
  index: number;
  isMatch: boolean;
  onPress(): void;
}

export function RoundRow({ round, index, isMatch, onPress }: RoundRowProps): ReactElement {
  const { partner, result } = round;
  const badges = listTechniqueBadges(round.techniques);
  const labelParts = [
    formatRoundTitle(round, index, isMatch),
    isMatch && result && MATCH_RESULT_LABELS[result],
    ...badges.map(({ label }) => label),
  ];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-1.5 border-border py-2 active:opacity-50 ${index > 0 ? 'border-t' : ''}`}
    >
      <Text variant="number" color="secondary" className="min-w-4">
        {index + 1}
      </Text>
      <View className="flex-1 flex-row flex-wrap items-center gap-1">
        <Text
          variant="bodyBold"
          color={partner ? 'foreground' : 'secondary'}
          numberOfLines={1}
          className="max-w-full grow"
        >
          {partner || (isMatch ? 'Match' : 'No partner')}
        </Text>
        {badges.map(({ label, color }) => (
          <Badge key={label} label={label} color={color} />
        ))}
      </View>
      {isMatch && result && (
        <Text variant="bodyBold" color={MATCH_RESULT_COLORS[result]}>
          {MATCH_RESULT_LABELS[result]}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Pressable>
  );
}
