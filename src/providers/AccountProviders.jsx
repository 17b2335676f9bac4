import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { createPersistOptions } from '../api/queryPersistence';
import { usePlatform } from '../hooks/usePlatform';
import { StorageContext } from '../hooks/useStorage';
import { createEncryptedStorage } from '../storage/encryptedStorage';
import { SocketProvider } from './SocketProvider';
import { useNewQueryClient } from './useNewQueryClient';

/**
 * The storage, query cache and socket of one session. Mount it with `token` as
 * its key, so that nothing passes from one account to the next.
 */
export function AccountProviders({ userId, token, children }) {
  const { secureStore } = usePlatform();
  const queryClient = useNewQueryClient();
  const [storage] = useState(() =>
    createEncryptedStorage({ secureStore, userId }),
  );
  const [persistOptions] = useState(() => createPersistOptions(storage));

  return (
    <StorageContext value={storage}>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={persistOptions}
      >
        <SocketProvider token={token}>{children}</SocketProvider>
      </PersistQueryClientProvider>
    </StorageContext>
  );
}
