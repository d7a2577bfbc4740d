import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_SUBMISSION_COUNT } from '@/constants/limits';
import type { EntryTechnique } from '@/utils/journal/journalEntry';
import { canBeSubmission } from '@/utils/techniques/names';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Counter } from '../ui/Counter';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const COUNTERS = [
  { property: 'landedCount', label: 'Landed', color: 'brand' },
  { property: 'concededCount', label: 'Caught in', color: 'destructive' },
] as const;

interface TechniqueCardProps {
  technique: EntryTechnique;
  onChange(technique: EntryTechnique): void;
  onRemove(): void;
}

export function TechniqueCard({ technique, onChange, onRemove }: TechniqueCardProps): ReactElement {
  const { name, landedCount, concededCount } = technique;
  const isDrilled = landedCount + concededCount === 0;

  return (
    <Card className="">
      <View className="flex-row items-center gap-2 pl-3.5">
        <Text variant="bodyBold" numberOfLines={2} className="my-2.5 flex-1">
          {name}
        </Text>
        {isDrilled && <Badge label="Drilled" color="gray" />}
        <IconButton variant="flat" icon="close" label={`Remove ${name}`} onPress={onRemove} />
      </View>
      {(canBeSubmission(name) || !isDrilled) && (
        <View className="flex-row gap-4 px-3 pb-3">
          {COUNTERS.map(({ property, label, color }) => (
            <View key={property} className="flex-1 gap-1.5">
              <Text variant="captionBold" color={color} className="text-center">
                {label}
              </Text>
              <Counter
                label={`${name} ${label.toLowerCase()}`}
                value={technique[property]}
                max={MAX_SUBMISSION_COUNT}
                color={color}
                onChange={(count) => onChange({ ...technique, [property]: count })}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
