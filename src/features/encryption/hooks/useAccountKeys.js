import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { fetchAccountKeys } from '../api/encryptionApi';

const ACCOUNT_KEYS_QUERY_KEY = ['accountKeys'];

/** The account's public keys and encrypted backups. A verifier has none. */
export function useAccountKeysQuery() {
  const { role } = useCurrentUser();
  return useQuery({
    queryKey: ACCOUNT_KEYS_QUERY_KEY,
    queryFn: fetchAccountKeys,
    enabled: role !== 'verifier',
    meta: { persist: 'always' },
  });
}

/**
 * For components that `EncryptionGate` mounts, which loads the data first.
 *
 * @returns {import('../api/encryptionApi').AccountKeys}
 */
export function useAccountKeys() {
  return useAccountKeysQuery().data;
}

/** Returns a function that caches the response of a write to the keys or backups. */
export function useStoreAccountKeys() {
  const queryClient = useQueryClient();
  return async accountKeys => {
    // A fetch that started before the write would overwrite it with older data.
    await queryClient.cancelQueries({ queryKey: ACCOUNT_KEYS_QUERY_KEY });
    queryClient.setQueryData(ACCOUNT_KEYS_QUERY_KEY, accountKeys);
  };
}
