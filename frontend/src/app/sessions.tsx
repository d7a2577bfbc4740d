import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalList } from '@/components/journal/JournalList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useCloseScreen } from '@/hooks/useCloseScreen';

/** The sessions with one partner or one technique. */
export default function SessionsRoute(): ReactElement {
  const { partnerName, techniqueName } = useLocalSearchParams<{
    partnerName?: string;
    techniqueName?: string;
  }>();
  const closeScreen = useCloseScreen();
  return (
    <StackScreen title={partnerName ? `With ${partnerName}` : (techniqueName ?? 'Sessions')}>
      <JournalList
        filter={{ partnerName, techniqueName }}
        emptyState={
          <EmptyState
            icon="search"
            title="No sessions match"
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        }
      />
    </StackScreen>
  );
}
