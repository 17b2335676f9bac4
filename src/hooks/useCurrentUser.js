import { useQuery } from '@tanstack/react-query';

import { fetchCurrentUser } from '../api/currentUserApi';

export const CURRENT_USER_QUERY_KEY = ['currentUser'];
const CURRENT_USER_STALE_TIME_MS = 60_000;

export function useCurrentUserQuery() {
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: fetchCurrentUser,
    staleTime: CURRENT_USER_STALE_TIME_MS,
    meta: { persist: 'always' },
  });
}

/**
 * Returns the signed-in user, which is loaded before any signed-in screen mounts.
 *
 * @returns {import('../api/currentUserApi').User}
 */
export function useCurrentUser() {
  return useCurrentUserQuery().data;
}
