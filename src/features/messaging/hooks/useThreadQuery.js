import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMessagingStores } from './useMessagingStores';

/** Polling recovers a lost event that no later event reveals as a gap. */
export const POLLING_INTERVAL_MS = 60_000;

export function getThreadQueryKey(consultationId) {
  return ['thread', consultationId];
}

/**
 * Returns a query result whose `data` is the thread's messages. They are in the thread
 * store; React Query only schedules the synchronization and reports its state.
 */
export function useThreadQuery(consultationId) {
  const { threadStore } = useMessagingStores();
  const messages = useSyncExternalStore(threadStore.subscribe, () =>
    threadStore.getMessages(consultationId),
  );

  const {
    data: isSynchronized,
    error,
    isError,
    refetch,
  } = useQuery({
    queryKey: getThreadQueryKey(consultationId),
    async queryFn() {
      await threadStore.synchronizeThread(consultationId);
      return true;
    },
    refetchInterval: POLLING_INTERVAL_MS,
    meta: { persist: false },
  });

  useEffect(() => {
    threadStore.loadThread(consultationId);
  }, [threadStore, consultationId]);

  const hasData = isSynchronized || messages?.length > 0;
  return { data: hasData ? messages : undefined, error, isError, refetch };
}
