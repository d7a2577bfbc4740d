import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';

export function DeletedSession({ onClose }: { onClose(): void }): ReactElement {
  return (
    <EmptyState
      icon="book"
      title="This session was deleted"
      action={{ label: 'Go back', onPress: onClose }}
    />
  );
}
