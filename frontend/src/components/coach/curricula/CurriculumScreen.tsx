import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCurriculumDetails } from '@/hooks/coach/useCurricula';
import { useShareText } from '@/hooks/useShareText';
import { useToday } from '@/hooks/useToday';
import { type CurriculumSummary, formatCycleProgress } from '@/utils/coach/curriculumCycle';
import { formatCurriculumText } from '@/utils/coach/shareText';
import { formatShortDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { CycleProgress } from './CycleProgress';
import { CycleWeekRow } from './CycleWeekRow';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { List } from '../../ui/List';
import { StackScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RecordView } from '../common/RecordScreen';

function CycleProgressCard({
  curriculum,
  today,
}: {
  curriculum: CurriculumSummary;
  today: Day;
}): ReactElement {
  const { weeks, repeats, weeklyClassCount, restartDate } = curriculum;
  const details = [
    weeklyClassCount > 0
      ? `${formatCount(weeklyClassCount, 'class', 'classes')} a week`
      : 'No class follows it. Edit it to choose some.',
    restartDate && `Starts again ${formatShortDay(restartDate, today)}`,
  ];
  return (
    <Card className="mb-2.5 gap-2.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title">{formatCycleProgress(curriculum, today)}</Text>
        {repeats && <Badge label="Repeats" color="brand" />}
      </View>
      <CycleProgress weeks={weeks} />
      <Text variant="caption" color="secondary">
        {joinDetails(details)}
      </Text>
    </Card>
  );
}

export function CurriculumScreen({ id }: { id: string }): ReactElement {
  const today = useToday();
  const query = useCurriculumDetails(id, today);
  const shareText = useShareText();
  const { data: details } = query;
  const actions = details && (
    <>
      <IconButton
        icon="share-outline"
        label="Share curriculum"
        onPress={() => shareText(formatCurriculumText(details, today))}
      />
      <IconButton
        icon="create-outline"
        label="Edit curriculum"
        onPress={() => router.navigate({ pathname: '/coach/curriculum/[id]/edit', params: { id } })}
      />
    </>
  );

  return (
    <StackScreen title={details?.name ?? 'Curriculum'} actions={actions}>
      <RecordView kind="curriculum" query={query}>
        {(curriculum) => (
          <List
            data={curriculum.weeks}
            renderItem={({ item }) => <CycleWeekRow curriculum={curriculum} week={item} />}
            keyExtractor={(_week, index) => String(index)}
            ListHeaderComponent={<CycleProgressCard curriculum={curriculum} today={today} />}
            ListFooterComponent={
              <Button
                label="Reorder lessons"
                variant="secondary"
                icon="swap-vertical"
                isCompact
                className="mt-2.5"
                onPress={() =>
                  router.navigate({ pathname: '/coach/curriculum/[id]/order', params: { id } })
                }
              />
            }
          />
        )}
      </RecordView>
    </StackScreen>
  );
}
