import { createContext, useContext } from 'react';

export const StorageContext = createContext(null);

/** @returns {ReturnType<typeof import('../storage/encryptedStorage').createEncryptedStorage>} */
export function useStorage() {
  return useContext(StorageContext);
}
