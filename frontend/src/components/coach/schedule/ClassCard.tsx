import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { formatTimeRange } from '@/utils/coach/classTimes';
import { needsLesson, type ScheduledClass } from '@/utils/coach/schedule';
import { formatClockTime } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatBlocks } from '@/utils/timer/timerFormat';

import type { MainAction } from './classActions';
import { BeltIcon } from '../../belt/BeltIcon';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { Action } from '../../ui/TextButton';
import { openLesson, openTaughtClass } from '../common/navigation';

interface ClassCardProps extends Pick<ViewProps, 'onLayout'> {
  scheduledClass: ScheduledClass;
  today: Day;
  /** Marks the current or next class. */
  timingLabel: string | null;
  /** Writes reject an overlap, but sync or the deletion of a substitute can still produce one. */
  overlappingClass: ScheduledClass | undefined;
  mainAction: MainAction;
  /** Takes the button of `mainAction`, which becomes an icon. */
  runAction: Action | null;
  onOpenMenu(): void;
}

export function ClassCard({
  scheduledClass,
  today,
  timingLabel,
  overlappingClass,
  mainAction,
  runAction,
  onOpenMenu,
  onLayout,
}: ClassCardProps): ReactElement {
  const {
    id,
    lessonPlanId,
    blocks,
    classTitle,
    status,
    trainerName,
    trainerBelt,
    hasSubstitute,
    lessonTitle,
    notes,
  } = scheduledClass;
  const accessibleName = `${classTitle} at ${formatClockTime(scheduledClass.startTime)}`;
  const buttonAction = runAction ?? mainAction;

  return (
    <Card role="group" aria-label={accessibleName} className="gap-2 p-4" onLayout={onLayout}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            variant="heading"
            color={status === 'cancelled' ? 'secondary' : 'foreground'}
            numberOfLines={3}
            className="max-w-full"
          >
            {classTitle}
          </Text>
          {timingLabel !== null && <Badge label={timingLabel} color="highlight" />}
          {status === 'taught' && <Badge label="Taught" color="brand" />}
          {status === 'cancelled' && <Badge label="Cancelled" color="destructive" />}
        </View>
        <Text variant="number">{formatTimeRange(scheduledClass)}</Text>
      </View>
      <View className="flex-row gap-2">
        {trainerBelt && (
          <View className="pt-1">
            <BeltIcon belt={trainerBelt} />
          </View>
        )}
        <Text color="secondary" className="flex-1">
          {trainerName ?? 'No trainer'}
          {hasSubstitute && <Text color="highlight"> (substitute)</Text>}
          {needsLesson(scheduledClass, today) && (
            <>
              {' · '}
              <Text color="warning">No lesson planned</Text>
            </>
          )}
        </Text>
      </View>
      {lessonTitle !== null && (
        <ListRow
          aria-label={`Open lesson: ${lessonTitle}`}
          title={lessonTitle}
          subtitle={blocks.length > 0 ? formatBlocks(blocks) : undefined}
          leading={<Icon name="document-text-outline" color="purple" />}
          trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
          // A taught class keeps the text of a plan that has been deleted.
          onPress={() => (lessonPlanId ? openLesson(lessonPlanId, id) : openTaughtClass(id))}
        />
      )}
      {notes !== '' && <Text numberOfLines={2}>{notes}</Text>}
      {overlappingClass && (
        <Banner
          icon="warning"
          message={`${trainerName} also has ${overlappingClass.classTitle} at this time`}
        />
      )}
      <View className="mt-1 flex-row items-center gap-2">
        <Button
          {...buttonAction}
          accessibleLabel={`${buttonAction.label}: ${accessibleName}`}
          isCompact
          className="flex-1"
        />
        {runAction && (
          <IconButton
            icon={mainAction.icon}
            label={`${mainAction.label}: ${accessibleName}`}
            onPress={mainAction.onPress}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${accessibleName}`}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
