import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BELT_LABELS } from '@/constants/coach';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatWeeklyClasses, type TrainerSummary } from '@/utils/coach/trainerSummary';
import { formatNumber, pluralizeNoun } from '@/utils/numberFormat';

import { BeltIcon } from '../../belt/BeltIcon';
import { PressableCard } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { openTrainer } from '../common/navigation';

export function TrainerCard({ trainer }: { trainer: TrainerSummary }): ReactElement {
  const { id, name, belt, notes, slots, taughtCount } = trainer;
  const classLines = formatWeeklyClasses(slots, useWeekStartsOn());
  const beltText = `${BELT_LABELS[belt]} belt`;
  const totals = [
    { count: slots.length, label: `${pluralizeNoun(slots.length, 'class', 'classes')} a week` },
    { count: taughtCount, label: `${pluralizeNoun(taughtCount, 'class', 'classes')} taught` },
  ];
  const totalTexts = totals.map(({ count, label }) => `${count} ${label}`);

  return (
    <PressableCard
      aria-label={[name, beltText, ...totalTexts, ...classLines].join(', ')}
      onPress={() => openTrainer(id)}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="secondary">
            {beltText}
          </Text>
        </View>
        <View aria-hidden>
          <BeltIcon belt={belt} width={76} />
        </View>
      </View>
      {notes !== '' && <Text numberOfLines={3}>{notes}</Text>}
      <View className="flex-row gap-2">
        {totals.map(({ count, label }) => (
          <View key={label} className="flex-1 rounded-control bg-control px-3 py-2">
            <Text variant="numberMedium">{formatNumber(count)}</Text>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {classLines.length > 0 && (
        <Text variant="caption" color="secondary">
          {classLines.join('\n')}
        </Text>
      )}
    </PressableCard>
  );
}
