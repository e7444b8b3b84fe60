import { useRuntime } from '../../contexts/RuntimeContext';
import { listCommunities, type Community, type CommunityKind } from '../../services/api/generated';
import { listCommunitiesQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 20;

/** The communities of `kind` that match `searchText`, largest first. */
export function useCommunityDirectory(
  kind: CommunityKind | undefined,
  searchText: string,
): PagedQuery<Community> {
  const { client } = useRuntime();
  const filter = { kind, query: searchText || undefined, limit: PAGE_SIZE };
  const { query, items } = usePagedQuery({
    queryKey: listCommunitiesQueryKey({ client, query: filter }),
    fetchPage: (cursor) => listCommunities({ client, query: { ...filter, cursor } }),
    keepsPreviousData: true,
  });
  // A community can be on two pages when member counts change between the requests.
  const communitiesById = new Map(items.map((community) => [community.id, community]));
  return { query, items: [...communitiesById.values()] };
}
