import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonProps } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  errorTitle: string;
  skeleton?: SkeletonProps;
  children(data: Data): ReactNode;
}

/** Renders a query's error with Retry, a skeleton while it loads, or its data. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState title={errorTitle} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <Skeleton {...skeleton} />;
  return children(query.data);
}
