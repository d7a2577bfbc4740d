import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="compass"
        title="You rolled off the mat"
        description="That link doesn’t lead anywhere in Underhook."
        action={{ label: 'Open the journal', onPress: () => router.dismissTo('/journal') }}
      />
    </StackScreen>
  );
}
