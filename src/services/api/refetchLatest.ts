import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the queries under `queryKey` after any running request. Cancelling that request
 * instead would starve a slow connection, where changes arrive faster than responses.
 */
export async function refetchLatest(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const refetch = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  // The first call only joins the running request, whose response may predate the change.
  if (queryClient.isFetching({ queryKey }) > 0) await refetch();
  await refetch();
}
