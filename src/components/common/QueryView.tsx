import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isNotFound } from '../../services/api/errors';
import { ErrorState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, its error with a retry, or its data. A failed refetch keeps the data. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isRemoved = isNotFound(query.error);
  if (query.data !== undefined && !isRemoved) return children(query.data);
  if (!query.error || (query.isFetching && !isRemoved)) return skeleton;
  return (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} isCompact={isCompact} />
  );
}
