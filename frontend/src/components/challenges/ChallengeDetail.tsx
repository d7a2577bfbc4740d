import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isChallengeOpen } from '@/utils/challenges/challenge';
import { getChallengeStatus } from '@/utils/challenges/progress';

import { CountButtons } from './CountButtons';
import { LogRow } from './LogRow';
import { PaceCard } from './PaceCard';
import { ProgressCard } from './ProgressCard';
import { RestartButton } from './RestartButton';
import type { ProgressProps } from './progressProps';
import { Card, PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function FindVideosCard({ technique }: { technique: string }): ReactElement {
  const label = `Find ${technique} videos`;
  return (
    <PressableCard
      aria-label={label}
      onPress={() => router.navigate({ pathname: '/videos', params: { technique } })}
      contentClassName="flex-row items-center gap-3 p-4"
    >
      <Icon name="play-circle" size={22} color="brand" />
      <Text variant="bodyBold" numberOfLines={2} className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </PressableCard>
  );
}

function EmptyLog({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <Card className="gap-1 p-4">
      <Text variant="bodyBold">{isActive ? 'No taps yet' : 'Nothing was logged'}</Text>
      <Text variant="caption" color="secondary">
        {isActive
          ? 'Submissions you mark as landed in your journal count by themselves. Use +1 for any others.'
          : 'A journal session from these dates still counts if you add it now.'}
      </Text>
    </Card>
  );
}

/** The log is the list, because it can have hundreds of rows. Everything else is its header. */
export function ChallengeDetail({ progress, today }: ProgressProps): ReactElement {
  const { challenge, count, manualCount, events } = progress;
  const isActive = getChallengeStatus(progress, today) === 'active';

  return (
    <List
      data={[...events].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <LogRow
          event={item}
          today={today}
          isFirst={index === 0}
          isLast={index === events.length - 1}
        />
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-2.5 pb-2.5">
          <ProgressCard progress={progress} today={today} />
          {isChallengeOpen(challenge, today) && <CountButtons progress={progress} today={today} />}
          {!isActive && <RestartButton goal={challenge} />}
          <FindVideosCard technique={challenge.technique} />
          {events.length > 0 && <PaceCard progress={progress} today={today} />}
          <SectionHeader title="Log">
            {count > 0 && (
              <Text variant="caption" color="secondary">
                {count - manualCount} from journal · {manualCount} added here
              </Text>
            )}
          </SectionHeader>
          {events.length === 0 && <EmptyLog isActive={isActive} />}
        </View>
      }
    />
  );
}
