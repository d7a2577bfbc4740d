import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import {
  countWeekClasses,
  type CurriculumDetails,
  type CycleWeek,
  findWeekPlan,
} from '@/utils/coach/curriculumCycle';
import { formatDay } from '@/utils/dateFormat';
import { type Day, getWeekRange } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { formatBlocks } from '@/utils/timer/timerFormat';

import { PressableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { openLesson } from '../common/navigation';

/** The length of "Dec 14". Padding a monospaced date to it aligns the titles at any text size. */
const DATE_LENGTH = 6;

interface WeekTextProps {
  weekStart: Day | null;
  title: string;
  subtitle: string;
  dateColor?: ColorName;
}

interface CycleWeekRowProps {
  curriculum: CurriculumDetails;
  week: CycleWeek;
}

function WeekText({
  weekStart,
  title,
  subtitle,
  dateColor = 'secondary',
}: WeekTextProps): ReactElement {
  return (
    <>
      {weekStart !== null && (
        <Text variant="number" color={dateColor}>
          {formatDay(weekStart, 'dayMonth').padEnd(DATE_LENGTH, '\u00a0')}
        </Text>
      )}
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
}

function EmptyWeekRow(props: WeekTextProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card border-2 border-dashed border-border px-3.5 py-2.5">
      <WeekText {...props} />
    </View>
  );
}

function SkippedWeeksRow({
  curriculum,
  week: { skippedWeekStarts },
}: CycleWeekRowProps): ReactElement | null {
  const [weekStart] = skippedWeekStarts;
  if (!weekStart) return null;
  const { endDay } = getWeekRange(weekStart);
  const isClosed = curriculum.closures.some(
    ({ startDate, endDate }) => startDate <= endDay && endDate >= weekStart,
  );
  const durationText =
    skippedWeekStarts.length === 1 ? 'a week' : `${skippedWeekStarts.length} weeks`;
  return (
    <EmptyWeekRow
      weekStart={weekStart}
      title={isClosed ? 'Gym closed' : 'No classes'}
      subtitle={`Later lessons move back ${durationText}`}
    />
  );
}

function LessonRow({ curriculum, week }: CycleWeekRowProps): ReactElement {
  const { weekStart, status } = week;
  const plan = findWeekPlan(curriculum, week);
  if (!plan)
    return <EmptyWeekRow weekStart={weekStart} title="No lesson" subtitle="Its plan was deleted" />;

  const { classCount, taughtCount } = countWeekClasses(curriculum, week);
  const subtitle = {
    past: taughtCount > 0 ? `Taught ${formatCount(taughtCount, 'time')}` : 'Not marked taught',
    current:
      classCount > 0
        ? `This week · ${taughtCount} of ${classCount} taught`
        : 'This week · No class has this lesson',
    upcoming: plan.blocks.length > 0 ? formatBlocks(plan.blocks) : plan.focus,
  }[status];
  const isDone = status === 'past' && taughtCount > 0;

  return (
    <PressableCard
      aria-label={[weekStart && formatDay(weekStart, 'dayMonth'), plan.title, subtitle]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openLesson(plan.id)}
      contentClassName={`min-h-16 flex-row items-center gap-3 px-3.5 py-2.5 ${status === 'current' ? '!border-brand-border' : ''}`}
    >
      <WeekText
        weekStart={weekStart}
        title={plan.title}
        subtitle={subtitle}
        dateColor={status === 'current' ? 'brand' : 'secondary'}
      />
      <Icon
        name={isDone ? 'checkmark-circle' : 'chevron-forward'}
        color={isDone ? 'brand' : 'secondary'}
      />
    </PressableCard>
  );
}

/** One lesson of a curriculum, below the skipped weeks that postponed it. */
export function CycleWeekRow(props: CycleWeekRowProps): ReactElement {
  return (
    <View className="gap-2.5">
      <SkippedWeeksRow {...props} />
      <LessonRow {...props} />
    </View>
  );
}
