import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  description?: string;
  onRetry(): void;
}

export function ErrorState({
  title,
  description = 'Nothing you saved is lost.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      color="destructive"
      title={title}
      description={description}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
