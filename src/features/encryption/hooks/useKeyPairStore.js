import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { usePlatform } from '../../../hooks/usePlatform';
import { createKeyPairStore } from '../utils/keyPairStore';

export function useKeyPairStore() {
  const { secureStore } = usePlatform();
  return createKeyPairStore({ secureStore, userId: useCurrentUser().id });
}
