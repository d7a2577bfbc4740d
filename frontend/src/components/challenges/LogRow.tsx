import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatSessionTitle } from '@/utils/challenges/challengeText';
import type { ChallengeEvent } from '@/utils/challenges/progress';
import { formatRelativeDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { openSession } from '../session/openSession';
import { CardRow } from '../ui/CardRow';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface LogRowProps {
  event: ChallengeEvent;
  today: Day;
  isFirst: boolean;
  isLast: boolean;
}

export const LogRow = memo(function LogRow({
  event,
  today,
  isFirst,
  isLast,
}: LogRowProps): ReactElement {
  const { day, delta, session } = event;
  const deltaText = (
    <Text variant="number" color={delta > 0 ? 'brand' : 'destructive'} className="min-w-6">
      {delta > 0 ? `+${delta}` : `−${-delta}`}
    </Text>
  );
  const dayText = (
    <Text variant="caption" color="secondary">
      {formatRelativeDay(day, today)}
    </Text>
  );

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      {session ? (
        <ListRow
          role="link"
          title={formatSessionTitle(session)}
          leading={deltaText}
          trailing={
            <View className="-mr-1 flex-row items-center gap-1">
              {dayText}
              <Icon name="chevron-forward" size={16} color="secondary" />
            </View>
          }
          onPress={() => openSession(session.id)}
        />
      ) : (
        <View accessible className="min-h-11 flex-row items-center gap-3 pr-4">
          {deltaText}
          <Text className="flex-1">{delta > 0 ? 'Added here' : 'Taken back'}</Text>
          {dayText}
        </View>
      )}
    </CardRow>
  );
});
