import { useAccountKeysQuery } from './useAccountKeys';
import { useKeyPairStore } from './useKeyPairStore';

/** Returns an async function that removes the account's private keys from this device. */
export function useRemoveDeviceKeys() {
  const keyPairStore = useKeyPairStore();
  const keys = useAccountKeysQuery().data?.keys ?? [];
  return () => Promise.all(keys.map(keyPairStore.removeKeyPair));
}
