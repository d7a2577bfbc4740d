import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useChallengeList } from '@/hooks/challenges/useChallenges';
import type { ChallengeListItem } from '@/utils/challenges/challengeList';
import { formatCount } from '@/utils/numberFormat';

import { ActiveChallengeCard, FinishedChallengeCard } from './ChallengeCards';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function openNewChallenge(): void {
  router.navigate('/challenges/new');
}

function renderItem({ item }: { item: ChallengeListItem }): ReactElement {
  switch (item.type) {
    case 'header':
      return (
        <SectionHeader title={item.title}>
          <Text variant="caption" color="secondary">
            {formatCount(item.challengeCount, 'challenge')}
          </Text>
        </SectionHeader>
      );
    case 'active':
      return <ActiveChallengeCard progress={item.progress} />;
    case 'finished':
      return <FinishedChallengeCard progress={item.progress} />;
  }
}

export function ChallengesScreen(): ReactElement {
  const query = useChallengeList();
  return (
    <StackScreen
      title="Challenges"
      actions={<IconButton icon="add" label="New challenge" onPress={openNewChallenge} />}
    >
      <List
        data={query.data}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        {...query.listProps}
        ListFooterComponent={
          <QueryView query={query} errorTitle="Couldn’t load your challenges">
            {(items) =>
              items.length === 0 && (
                <EmptyState
                  icon="trophy"
                  color="orange"
                  title="No challenges yet"
                  description="Pick a technique, set a number and a deadline, and go hunting."
                  action={{ label: 'Choose a challenge', onPress: openNewChallenge }}
                />
              )
            }
          </QueryView>
        }
      />
    </StackScreen>
  );
}
