import type { ReactElement } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';

import { EmptyState } from '../ui/EmptyState';

export function DeletedSession(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <EmptyState
      icon="book"
      title="This session was deleted"
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}
