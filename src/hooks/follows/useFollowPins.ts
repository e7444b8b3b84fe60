import { useRuntime } from '../../contexts/RuntimeContext';
import { listFollowPins, type Pin } from '../../services/api/generated';
import { listFollowPinsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** The live pins of an area, newest first. Its card and its screen share the query. */
export function useFollowPins(followId: string): PagedQuery<Pin> {
  const { client } = useRuntime();
  const path = { id: followId };
  return usePagedQuery({
    queryKey: listFollowPinsQueryKey({ client, path }),
    fetchPage: (cursor) => listFollowPins({ client, path, query: { cursor } }),
  });
}
