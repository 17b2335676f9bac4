import { useQuery } from '@tanstack/react-query';

import { fetchUnreadThreads } from '../api/messagingApi';

export const UNREAD_THREADS_QUERY_KEY = ['unreadThreads'];

export function useUnreadThreadsQuery(options) {
  return useQuery({
    queryKey: UNREAD_THREADS_QUERY_KEY,
    queryFn: fetchUnreadThreads,
    ...options,
  });
}

function useUnreadSum(isIncluded) {
  const { data = 0 } = useUnreadThreadsQuery({
    // MessagingProvider keeps the query current, so a badge in each list row sends no request.
    refetchOnMount: false,
    select: threads =>
      threads
        .filter(isIncluded)
        .reduce((sum, thread) => sum + thread.unreadCount, 0),
  });
  return data;
}

export function useUnreadCount(consultationId) {
  return useUnreadSum(thread => thread.consultationId === consultationId);
}

export function useUnreadTotal() {
  return useUnreadSum(() => true);
}
