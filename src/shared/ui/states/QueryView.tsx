import type { ReactNode } from 'react';
import { isTransientError } from '@/shared/api';
import { ErrorState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';

export type QueryState<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

type QueryViewProps<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

/** Cached data stays on screen through an outage, but not after the server has refused it. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (error && (data === undefined || !isTransientError(error))) {
    return <ErrorState error={error} onRetry={() => refetch()} />;
  }
  return data === undefined ? <SkeletonRows /> : children(data);
}
