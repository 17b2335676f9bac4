import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

/** How long unused data stays available offline. */
export const QUERY_CACHE_MAX_AGE_MS = 21 * 24 * 60 * 60 * 1000;
const MAX_QUERY_RETRY_COUNT = 2;

/**
 * @param {object} options
 * @param {(error: Error) => void} options.onMutationError Called for every failed
 *   mutation without `meta.showsOwnError`.
 */
export function createQueryClient({ onMutationError }) {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: QUERY_CACHE_MAX_AGE_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && isTransientError(error),
      },
      // Fail at once when offline: a paused payment must not resume unattended.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsOwnError) {
          onMutationError(error);
        }
      },
    }),
  });
}
