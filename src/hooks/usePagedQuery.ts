import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  /** The operation's generated key, so that `useInvalidate` finds the query. */
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>;
  enabled?: boolean;
  /** Shows the previous list while one with another key loads. */
  keepsPreviousData?: boolean;
}

export interface PagedQuery<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  /** The items of all loaded pages. */
  items: Item[];
}

/** Reads an `{ items, nextCursor }` list page by page. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousData,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
