import { createContext, useContext } from 'react';

export const PeerKeyStoreContext = createContext(null);

/** @returns {ReturnType<typeof import('../utils/peerKeyStore').createPeerKeyStore>} */
export function usePeerKeyStore() {
  return useContext(PeerKeyStoreContext);
}
