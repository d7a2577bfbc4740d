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
import { openTechnique } from '../techniques/openTechnique';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { List } from '../ui/List';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function TechniqueButtons({ technique }: { technique: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Chip
        icon="book"
        label="Technique"
        accessibleLabel={`Open ${technique} technique`}
        className="flex-1"
        onPress={() => openTechnique(technique)}
      />
      <Chip
        icon="play-circle"
        label="Videos"
        accessibleLabel={`Find ${technique} videos`}
        className="flex-1"
        onPress={() => router.navigate({ pathname: '/videos', params: { technique } })}
      />
    </View>
  );
}

function EmptyLog({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <Card className="gap-1 p-4">
      <Text variant="bodyBold">{isActive ? 'None landed yet' : 'Nothing was logged'}</Text>
      <Text variant="caption" color="secondary">
        {isActive
          ? 'What you mark as landed in your journal counts by itself. Use +1 for any others.'
          : 'A journal session from these dates still counts if you add it now.'}
      </Text>
    </Card>
  );
}

/** Virtualises `progress.events`, which can have hundreds of rows. The cards are the list header. */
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
          <TechniqueButtons technique={challenge.technique} />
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
