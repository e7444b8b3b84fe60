import { useRuntime } from '../../contexts/RuntimeContext';
import { listMemories, type Memory } from '../../services/api/generated';
import { listMemoriesQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useMemories(placeId: string): PagedQuery<Memory> {
  const request = { client: useRuntime().client, path: { id: placeId } };
  return usePagedQuery({
    queryKey: listMemoriesQueryKey(request),
    fetchPage: (cursor) => listMemories({ ...request, query: { cursor } }),
  });
}
