import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { cursorPageOptions, flattenPages } from '../../../api/pagination';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import {
  fetchNotifications,
  fetchUnreadNotificationCount,
  markNotificationsRead,
} from '../api/notificationsApi';

const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotificationsQuery() {
  const query = useInfiniteQuery({
    ...cursorPageOptions,
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list'],
    queryFn: ({ pageParam }) => fetchNotifications(pageParam),
    select: flattenPages,
  });
  useSocketEvent('notification.created', () => query.refetch());
  return query;
}

export function useUnreadNotificationCount() {
  const query = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
    queryFn: fetchUnreadNotificationCount,
  });
  useSocketEvent('notification.created', () => query.refetch());
  return query.data?.count ?? 0;
}

/** `mutate({ ids })` marks those notifications as read, and `mutate({})` all of them. */
export function useMarkNotificationsRead(mutationOptions) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
    ...mutationOptions,
  });
}
