import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CHALLENGE_LEVEL_COLORS,
  CHALLENGE_LEVEL_LABELS,
  CHALLENGE_LEVELS,
  CHALLENGE_TEMPLATES,
  type ChallengeLevel,
} from '@/constants/challengeTemplates';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { formatGoal } from '@/utils/challenges/challengeText';
import { formatCount } from '@/utils/numberFormat';

import { type TemplateActions, type TemplateChoice, TemplateSheet } from './TemplateSheet';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ScrollBody } from '../ui/ScrollBody';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** Three flame icons, of which one to three are highlighted. */
function LevelMeter({ level }: { level: ChallengeLevel }): ReactElement {
  const levelIndex = CHALLENGE_LEVELS.indexOf(level);
  return (
    <View className="flex-row">
      {CHALLENGE_LEVELS.map((key, index) => (
        <Icon
          key={key}
          name="flame"
          size={16}
          color={index <= levelIndex ? CHALLENGE_LEVEL_COLORS[level] : 'border'}
        />
      ))}
    </View>
  );
}

function TemplateCard({
  template,
  level,
  onPress,
}: TemplateChoice & { onPress(): void }): ReactElement {
  const { title, technique, targetCount, days } = template;
  const color = CHALLENGE_LEVEL_COLORS[level];
  return (
    <PressableCard
      aria-label={`${title}: ${technique}, ${formatGoal(template, 'submission')}`}
      onPress={onPress}
      className="grow basis-[45%]"
      contentClassName="p-3"
    >
      <View className="mb-1.5 flex-row flex-wrap items-center justify-between">
        <Text variant="numberLarge" color={color}>
          {targetCount}×
        </Text>
        <Badge label={formatCount(days, 'day')} color={color} />
      </View>
      <Text variant="bodyBold">{technique}</Text>
      <Text variant="caption" color="secondary">
        {title}
      </Text>
    </PressableCard>
  );
}

export function TemplateChooser(actions: TemplateActions): ReactElement {
  const sheet = useSheetTarget<TemplateChoice>();
  return (
    <>
      <ScrollBody>
        {CHALLENGE_LEVELS.map((level) => (
          <View key={level} className="gap-2.5 pt-1">
            <SectionHeader title={CHALLENGE_LEVEL_LABELS[level]}>
              <LevelMeter level={level} />
            </SectionHeader>
            <View className="flex-row flex-wrap gap-2.5">
              {CHALLENGE_TEMPLATES[level].map((template) => (
                <TemplateCard
                  key={template.title}
                  template={template}
                  level={level}
                  onPress={() => sheet.openSheet({ template, level })}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollBody>
      {sheet.target && (
        <TemplateSheet
          {...sheet.target}
          {...actions}
          isVisible={sheet.isVisible}
          onClose={sheet.closeSheet}
        />
      )}
    </>
  );
}
