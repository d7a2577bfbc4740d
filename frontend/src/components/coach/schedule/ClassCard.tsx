import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTimeRange } from '@/utils/coach/classTimes';
import { needsLesson, type ScheduledClass } from '@/utils/coach/schedule';
import { formatClockTime } from '@/utils/dateFormat';

import type { MainAction } from './classActions';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { BeltIcon } from '../common/BeltIcon';

interface ClassCardProps {
  scheduledClass: ScheduledClass;
  /** Writes reject an overlap, but sync or the deletion of a substitute can still produce one. */
  overlappingClass: ScheduledClass | undefined;
  mainAction: MainAction;
  onOpenMenu(): void;
}

export function ClassCard({
  scheduledClass,
  overlappingClass,
  mainAction,
  onOpenMenu,
}: ClassCardProps): ReactElement {
  const { classTitle, status, trainerName, trainerBelt, hasSubstitute, lessonTitle, notes } =
    scheduledClass;
  const accessibleName = `${classTitle} at ${formatClockTime(scheduledClass.startTime)}`;

  return (
    <Card role="group" aria-label={accessibleName} className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text
          variant="heading"
          color={status === 'cancelled' ? 'secondary' : 'foreground'}
          numberOfLines={3}
          className="max-w-full"
        >
          {classTitle}
        </Text>
        {status === 'taught' && <Badge label="Taught" color="brand" />}
        {status === 'cancelled' && <Badge label="Cancelled" color="destructive" />}
        <Text variant="number" className="ml-auto">
          {formatTimeRange(scheduledClass)}
        </Text>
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
          {lessonTitle !== null && ` · ${lessonTitle}`}
          {needsLesson(scheduledClass) && (
            <>
              {' · '}
              <Text color="warning">No lesson planned</Text>
            </>
          )}
        </Text>
      </View>
      {notes !== '' && <Text numberOfLines={2}>{notes}</Text>}
      {overlappingClass && (
        <Banner
          icon="warning"
          message={`${trainerName} also has ${overlappingClass.classTitle} at this time`}
        />
      )}
      <View className="mt-1 flex-row items-center gap-2">
        <Button
          {...mainAction}
          accessibleLabel={`${mainAction.label}: ${accessibleName}`}
          isCompact
          className="flex-1"
        />
        <IconButton
          icon="ellipsis-horizontal"
          label={`More for ${accessibleName}`}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}
