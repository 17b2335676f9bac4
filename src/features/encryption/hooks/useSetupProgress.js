import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useStorage } from '../../../hooks/useStorage';

const STORAGE_KEY = 'encryption/setupKeyId';
const QUERY_KEY = ['setupKeyId'];

/**
 * `setupKeyId` is the id of a new key for which the user has neither made nor
 * skipped a backup. It is stored, so that a restart does not skip the offer.
 */
export function useSetupProgress() {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => storage.getItem(STORAGE_KEY),
    networkMode: 'always',
    staleTime: 'static',
    meta: { persist: false },
  });

  return {
    isLoaded: query.isFetched,
    setupKeyId: query.data,
    async startSetup(keyId) {
      await storage.setItem(STORAGE_KEY, keyId);
      queryClient.setQueryData(QUERY_KEY, keyId);
    },
    async finishSetup() {
      queryClient.setQueryData(QUERY_KEY, null);
      await storage.removeItem(STORAGE_KEY);
    },
  };
}
