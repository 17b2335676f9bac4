import { createContext, useContext, useSyncExternalStore } from 'react';

export const UploadStoreContext = createContext(null);

/** @returns {ReturnType<typeof import('../utils/uploadStore').createUploadStore>} */
export function useUploadStore() {
  return useContext(UploadStoreContext);
}

/** Returns a consultation's unfinished uploads, and re-renders with their progress. */
export function useUploads(consultationId) {
  const { subscribe, getUploads } = useUploadStore();
  return useSyncExternalStore(subscribe, getUploads).filter(
    upload => upload.consultationId === consultationId,
  );
}
