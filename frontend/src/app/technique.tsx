import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JournalList } from '@/components/journal/JournalList';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { getCanonicalTechniqueName } from '@/utils/techniques/names';

/** The sessions that log or mention the technique `name`. */
export default function TechniqueRoute(): ReactElement {
  const { name = 'Technique' } = useLocalSearchParams<{ name?: string }>();
  const closeScreen = useCloseScreen();
  return (
    <StackScreen title={getCanonicalTechniqueName(name)}>
      <JournalList
        filter={{ techniqueName: name }}
        emptyState={
          <EmptyState
            icon="book"
            title="Not in your journal yet"
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        }
      />
    </StackScreen>
  );
}
