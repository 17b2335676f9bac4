import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createFakeSecureStore } from '../../test/platform/secureStore';
import { createEncryptedStorage } from '../storage/encryptedStorage';
import {
  createPersistOptions,
  MAX_QUERY_CACHE_CHARACTERS,
} from './queryPersistence';

const OVER_HALF_THE_LIMIT = ['x'.repeat(MAX_QUERY_CACHE_CHARACTERS / 2)];

function createClient() {
  return new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });
}

function addQuery(queryClient, { name, data, updatedAt, meta }) {
  queryClient.setQueryDefaults([name], { meta });
  queryClient.setQueryData([name], data, { updatedAt });
}

async function listQueriesAfterRestart(queryClient) {
  const storage = createEncryptedStorage({
    secureStore: createFakeSecureStore(),
    userId: 'user-1',
  });
  const restartedClient = createClient();
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(storage),
  });
  await persistQueryClientRestore({
    queryClient: restartedClient,
    ...createPersistOptions(storage),
  });
  return restartedClient.getQueriesData({}).map(([[name]]) => name);
}

describe('query persistence', () => {
  it('keeps data whose refetch failed', async () => {
    const queryClient = createClient();
    addQuery(queryClient, { name: 'consultations', data: [1] });
    await queryClient.prefetchQuery({
      queryKey: ['consultations'],
      queryFn: () => Promise.reject(new Error('Network Error')),
    });

    expect(await listQueriesAfterRestart(queryClient)).toEqual([
      'consultations',
    ]);
  });

  it('leaves out a query with meta.persist false', async () => {
    const queryClient = createClient();
    addQuery(queryClient, {
      name: 'idCard',
      data: 'bytes',
      meta: { persist: false },
    });

    expect(await listQueriesAfterRestart(queryClient)).toEqual([]);
  });

  it('drops the oldest data at the size limit', async () => {
    const queryClient = createClient();
    addQuery(queryClient, {
      name: 'older',
      data: OVER_HALF_THE_LIMIT,
      updatedAt: 1,
    });
    addQuery(queryClient, {
      name: 'newer',
      data: OVER_HALF_THE_LIMIT,
      updatedAt: 2,
    });

    expect(await listQueriesAfterRestart(queryClient)).toEqual(['newer']);
  });

  it("keeps a query with meta.persist 'always' ahead of newer data", async () => {
    const queryClient = createClient();
    addQuery(queryClient, {
      name: 'currentUser',
      data: OVER_HALF_THE_LIMIT,
      updatedAt: 1,
      meta: { persist: 'always' },
    });
    addQuery(queryClient, {
      name: 'newer',
      data: OVER_HALF_THE_LIMIT,
      updatedAt: 2,
    });

    expect(await listQueriesAfterRestart(queryClient)).toEqual(['currentUser']);
  });
});
