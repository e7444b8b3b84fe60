import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  listNotifications,
  markNotificationsRead,
  type InboxNotification,
} from '../../services/api/generated';
import {
  listNotificationsOptions,
  listNotificationsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '../useCurrentUser';
import { useInvalidate } from '../useInvalidate';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

/** The event stream does not replay what it missed while reconnecting. */
const UNREAD_REFRESH_INTERVAL_MS = 60_000;

export function useInbox(): PagedQuery<InboxNotification> {
  const { client } = useRuntime();
  return usePagedQuery({
    queryKey: listNotificationsQueryKey({ client }),
    fetchPage: (cursor) => listNotifications({ client, query: { cursor } }),
    enabled: useIsSignedIn(),
  });
}

export function useUnreadCount(): number {
  const { client } = useRuntime();
  const { data } = useQuery({
    ...listNotificationsOptions({ client, query: { limit: 1 } }),
    refetchInterval: UNREAD_REFRESH_INTERVAL_MS,
    enabled: useIsSignedIn(),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkRead(): { markOneRead: (id: string) => void; markAllRead: () => void } {
  const { client } = useRuntime();
  const invalidate = useInvalidate();
  const onSuccess = (): void => invalidate('listNotifications');
  const markOne = useMutation({
    mutationFn: (id: string) => markNotificationsRead({ client, body: { ids: [id] } }),
    onSuccess,
    // It accompanies opening a pin, whose screen reports a lost connection itself.
    meta: { isErrorHandled: true },
  });
  const markAll = useMutation({
    mutationFn: () => markNotificationsRead({ client, body: {} }),
    onSuccess,
  });
  return { markOneRead: markOne.mutate, markAllRead: () => markAll.mutate() };
}
