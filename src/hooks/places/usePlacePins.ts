import { useRuntime } from '../../contexts/RuntimeContext';
import { listPlacePins, type Pin } from '../../services/api/generated';
import { listPlacePinsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** A short page keeps the memories below it within reach. */
const PAGE_SIZE = 5;

export function usePlacePins(placeId: string): PagedQuery<Pin> {
  const request = { client: useRuntime().client, path: { id: placeId } };
  return usePagedQuery({
    queryKey: listPlacePinsQueryKey(request),
    fetchPage: (cursor) => listPlacePins({ ...request, query: { cursor, limit: PAGE_SIZE } }),
  });
}
