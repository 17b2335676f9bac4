import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccountKeysQuery } from './useAccountKeys';
import { useKeyPairStore } from './useKeyPairStore';

/** Returns those of the account's `keyPairs` that this device holds, undefined while they load. */
export function useDeviceKeyPairs() {
  const queryClient = useQueryClient();
  const keyPairStore = useKeyPairStore();
  const publicKeys = useAccountKeysQuery().data?.keys;
  const queryKey = ['deviceKeyPairs', publicKeys];
  const { data: keyPairs } = useQuery({
    queryKey,
    queryFn: publicKeys
      ? () => keyPairStore.loadKeyPairs(publicKeys)
      : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    // The garbage collection timer would keep the private keys in memory after sign-out.
    gcTime: 0,
    meta: { persist: false },
  });

  async function addKeyPairs(newKeyPairs) {
    await Promise.all(newKeyPairs.map(keyPairStore.saveKeyPair));
    queryClient.setQueryData(queryKey, [...keyPairs, ...newKeyPairs]);
  }

  return {
    keyPairs,
    addKeyPairs,
    hasKey: keyId => keyPairs?.some(({ id }) => id === keyId) ?? false,
  };
}
