import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MEDAL_COLORS } from '@/constants/journal';
import { describeTimelineEvent } from '@/utils/belt/beltText';
import type { TimelineEvent } from '@/utils/belt/timeline';
import type { Day } from '@/utils/dates';

import { BeltIcon } from './BeltIcon';
import { CardRow } from '../ui/CardRow';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICON_SIZE = 26;

function EventIcon({ event }: { event: TimelineEvent }): ReactElement {
  switch (event.type) {
    case 'promotion': {
      const { belt, stripeCount } = event.promotion;
      return <BeltIcon belt={belt} stripeCount={stripeCount} width={50} />;
    }
    case 'competition': {
      const { medal } = event.entry;
      const color = medal ? MEDAL_COLORS[medal] : 'gray';
      return <Icon name={medal ? 'medal' : 'podium'} size={ICON_SIZE} color={color} />;
    }
    case 'break':
      return <Icon name="bandage" size={ICON_SIZE} color="orange" />;
    case 'milestone':
      return <Icon name="time" size={ICON_SIZE} color="highlight" />;
    case 'earlierMatTime':
      return <Icon name="hourglass" size={ICON_SIZE} color="gray" />;
  }
}

interface TimelineRowProps {
  event: TimelineEvent;
  today: Day;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

export function TimelineRow({
  event,
  today,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): ReactElement {
  const { title, subtitle } = describeTimelineEvent(event, today);
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={`${title}, ${subtitle}`}
        onPress={onPress}
        className={`flex-row items-center gap-3 border-border py-3.5 active:opacity-50 ${isFirst ? '' : 'border-t'}`}
      >
        <View aria-hidden className="w-[50px] items-center">
          <EventIcon event={event} />
        </View>
        <View className="flex-1">
          <Text variant="bodyBold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
      </Pressable>
    </CardRow>
  );
}
