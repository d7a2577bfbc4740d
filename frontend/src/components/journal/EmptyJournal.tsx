import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyJournal(): ReactElement {
  return (
    <EmptyState
      icon="book"
      title="No sessions yet"
      description="Log a class, a roll or an open mat, and watch the hours add up."
      action={{ label: 'Log a session', onPress: () => router.navigate('/entry/new') }}
    >
      <Button
        isCompact
        variant="secondary"
        label="Import history"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  );
}
