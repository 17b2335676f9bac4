import { useState } from 'react';

import { generateKeyPair } from '../../../crypto/keyPair';
import { createKey } from '../api/encryptionApi';
import { useStoreAccountKeys } from './useAccountKeys';
import { useKeyPairStore } from './useKeyPairStore';
import { useSetupProgress } from './useSetupProgress';

/**
 * Returns an async function that makes a new key pair the account's current one.
 * A retry sends the same key. Replacing a key takes a `reauthentication`.
 */
export function useCreateKey() {
  const [keyPair] = useState(generateKeyPair);
  const keyPairStore = useKeyPairStore();
  const storeAccountKeys = useStoreAccountKeys();
  const { startSetup } = useSetupProgress();

  return async reauthentication => {
    const { id, publicKey } = keyPair;
    // Saved first: peers encrypt for the key as soon as the server has it.
    await keyPairStore.saveKeyPair(keyPair);
    await startSetup(id);
    await storeAccountKeys(
      await createKey({ id, publicKey, reauthentication }),
    );
  };
}
