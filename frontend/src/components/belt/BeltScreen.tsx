import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBeltOverview } from '@/hooks/belt/useBelt';
import { useToday } from '@/hooks/useToday';
import type { TimelineEvent } from '@/utils/belt/timeline';

import { CurrentBeltCard, EarlierBeltsCard } from './BeltCards';
import { TimelineRow } from './TimelineRow';
import { useBeltSheets } from './useBeltSheets';
import { openSession } from '../session/openSession';
import { openSessions } from '../stats/openSessions';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';

export function BeltScreen(): ReactElement {
  const today = useToday();
  const query = useBeltOverview();
  const { sheet, showSheet, addPromotion, addBreak } = useBeltSheets(query.data?.latestPromotion);

  function openEvent(event: TimelineEvent): void {
    switch (event.type) {
      case 'promotion':
        return showSheet({ type: 'promotion', details: event });
      case 'break':
        return showSheet({ type: 'breakForm', trainingBreak: event.trainingBreak, isNew: false });
      case 'competition':
        return openSession(event.entry.id);
      case 'milestone':
        return openSessions({ range: event.range });
      case 'earlierMatTime':
        return showSheet({ type: 'earlierMatTime' });
    }
  }

  return (
    <StackScreen
      title="Belt"
      actions={
        <IconButton
          icon="add"
          label="Add to your story"
          onPress={() => showSheet({ type: 'menu' })}
        />
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load your belt"
        skeleton={{ rowCount: 2, rowHeight: 180 }}
      >
        {({
          latestPromotion,
          beltPeriods: [period, ...earlierPeriods],
          events,
          lifetimeMinutes,
        }) => (
          <List
            data={events}
            keyExtractor={({ key }) => key}
            renderItem={({ item, index }) => (
              <TimelineRow
                event={item}
                today={today}
                isFirst={index === 0}
                isLast={index === events.length - 1}
                onPress={() => openEvent(item)}
              />
            )}
            ItemSeparatorComponent={null}
            ListHeaderComponent={
              <View className="gap-2.5 pb-2.5">
                {latestPromotion && period ? (
                  <CurrentBeltCard
                    rank={latestPromotion}
                    period={period}
                    lifetimeMinutes={lifetimeMinutes}
                  />
                ) : (
                  <EmptyState
                    icon="ribbon"
                    color="blue"
                    title="What belt are you?"
                    description="See your time, sessions and hours at every belt and stripe."
                    action={{ label: 'Add your belt', onPress: addPromotion }}
                  >
                    <Button isCompact variant="secondary" label="Add a break" onPress={addBreak} />
                  </EmptyState>
                )}
                <EarlierBeltsCard periods={earlierPeriods} />
                {events.length > 0 && <SectionHeader title="Your story" />}
              </View>
            }
          />
        )}
      </QueryView>
      {sheet}
    </StackScreen>
  );
}
