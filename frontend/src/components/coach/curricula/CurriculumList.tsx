import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurriculumSummaries } from '@/hooks/coach/useCurricula';
import {
  type CurriculumSummary,
  findWeekPlan,
  formatCycleProgress,
} from '@/utils/coach/curriculumCycle';
import type { Day } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CycleProgress } from './CycleProgress';
import { Button } from '../../ui/Button';
import { PressableCard } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Text } from '../../ui/Text';

function CurriculumCard({
  curriculum,
  today,
}: {
  curriculum: CurriculumSummary;
  today: Day;
}): ReactElement {
  const { id, name, weeks } = curriculum;
  const currentPlan = findWeekPlan(
    curriculum,
    weeks.find(({ status }) => status === 'current'),
  );
  const summary = joinDetails([formatCycleProgress(curriculum, today), currentPlan?.title]);
  return (
    <PressableCard
      aria-label={`${name} curriculum, ${summary}`}
      onPress={() => router.navigate({ pathname: '/coach/curriculum/[id]', params: { id } })}
      contentClassName="gap-2 px-4 py-3"
    >
      <Text variant="heading" numberOfLines={2}>
        {name}
      </Text>
      <CycleProgress weeks={weeks} />
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {summary}
      </Text>
    </PressableCard>
  );
}

export function CurriculumList({ today }: { today: Day }): ReactElement {
  const query = useCurriculumSummaries(today);
  return (
    <View className="gap-2.5 pb-3">
      <QueryView query={query} errorTitle="Couldn’t load your curricula" skeleton={{ rowCount: 1 }}>
        {(curricula) =>
          curricula.map((curriculum) => (
            <CurriculumCard key={curriculum.id} curriculum={curriculum} today={today} />
          ))
        }
      </QueryView>
      <Button
        label="New curriculum"
        variant="secondary"
        icon="repeat"
        isCompact
        onPress={() => router.navigate('/coach/curriculum/new')}
      />
    </View>
  );
}
