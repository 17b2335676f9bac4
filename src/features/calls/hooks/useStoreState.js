import { useSyncExternalStore } from 'react';

/** Returns the current state of a call session or of its local media. */
export function useStoreState(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}
