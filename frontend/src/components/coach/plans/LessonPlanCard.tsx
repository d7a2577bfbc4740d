import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { coachDraftStore } from '@/store/draftStore';
import { formatPlanDates, type LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';
import type { Day } from '@/utils/dates';
import { formatBlocks } from '@/utils/timer/timerFormat';

import { Badge } from '../../ui/Badge';
import { PressableCard } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { openLesson, openLessonPlanForm } from '../common/navigation';

interface LessonPlanCardProps {
  plan: LessonPlanSummary;
  today: Day;
  onOpenMenu(plan: LessonPlanSummary): void;
}

export const LessonPlanCard = memo(function LessonPlanCard({
  plan,
  today,
  onOpenMenu,
}: LessonPlanCardProps): ReactElement {
  const { id, title, focus, blocks, isWeekly } = plan;
  const blocksText = blocks.length > 0 && formatBlocks(blocks);
  const hasDraft = coachDraftStore.useDrafts((drafts) => id in drafts);
  const datesText = formatPlanDates(plan, today);
  const labelParts = [
    title,
    focus,
    datesText,
    blocksText,
    isWeekly && 'every week',
    hasDraft && 'unsaved changes',
  ];

  return (
    <View>
      <PressableCard
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => (hasDraft ? openLessonPlanForm(id) : openLesson(id))}
        contentClassName="gap-1 py-3 pl-4 pr-12"
      >
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {datesText}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {focus !== '' && (
            <View className="max-w-full">
              <Badge label={focus} color="purple" />
            </View>
          )}
          {blocksText !== false && <Badge label={blocksText} color="gray" />}
          {isWeekly && <Badge label="Every week" color="gray" />}
          {hasDraft && <Badge label="Unsaved changes" color="highlight" />}
        </View>
      </PressableCard>
      <View className="absolute right-1.5 top-1">
        <IconButton
          variant="flat"
          icon="ellipsis-horizontal"
          label={`More for ${title}`}
          onPress={() => onOpenMenu(plan)}
        />
      </View>
    </View>
  );
});
