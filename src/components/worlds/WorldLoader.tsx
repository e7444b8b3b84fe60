import type { ReactElement } from 'react';
import { useWorld, type WorldParams, type WorldQuery } from '../../hooks/worlds/useWorld';
import { getFailureCode } from '../../services/api/errors';
import type { WorldDetail } from '../../services/api/generated';
import { ErrorState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** The screen of a World's query that is loading or has failed. */
export function PendingWorld({ query }: { query: WorldQuery }): ReactElement {
  return (
    <Screen>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={200} />
          <SkeletonBlock height={28} width="70%" />
          <SkeletonBlock height={20} width="50%" />
          <SkeletonBlock height={220} />
        </Skeleton>
      )}
    </Screen>
  );
}

interface WorldLoaderProps extends WorldParams {
  /** Returns a whole `Screen`, because its header and footer depend on the World. */
  children: (world: WorldDetail, query: WorldQuery) => ReactElement;
}

export function WorldLoader({ children, ...params }: WorldLoaderProps): ReactElement {
  const query = useWorld(params);
  const isRemoved = getFailureCode(query.error) === 'not_found';
  return query.data && !isRemoved ? children(query.data, query) : <PendingWorld query={query} />;
}
